import { decodeBytes, encodeBytes, getByteLength } from '../../../filesystem/utf8';

/** One `%` specification of printf(3). */
export interface Conversion {
  flags: string;
  width: number;
  precision: number | undefined;
  letter: string;
}

const DEFAULT_PRECISION = 6;
/** `toFixed` and `toExponential` accept at most 100 digits, of which the last ones serve to detect a tie. */
const MAX_PRECISION = 70;
const TIE_DIGIT_COUNT = 30;
const MIN_FIXED_EXPONENT = -4;
const FIRST_EXPONENTIAL_MAGNITUDE = 1e21;
const RADIXES = new Map(Object.entries({ o: 8, x: 16, X: 16 }));
const RADIX_PREFIXES = new Map(Object.entries({ o: '0', x: '0x', X: '0X' }));

/** The width counts bytes, as it does in C. */
export function padText(text: string, { flags, width }: Conversion): string {
  const padding = ' '.repeat(Math.max(0, width - getByteLength(text)));
  return flags.includes('-') ? text + padding : padding + text;
}

/** Follows `%s`, whose precision also counts bytes. */
export function formatText(text: string, conversion: Conversion): string {
  const { precision } = conversion;
  return padText(precision === undefined ? text : decodeBytes(encodeBytes(text).slice(0, precision)), conversion);
}

function padNumber(prefix: string, digits: string, isZeroPaddingAllowed: boolean, conversion: Conversion): string {
  const { flags, width, letter } = conversion;
  const hasZeroPadding = isZeroPaddingAllowed && flags.includes('0') && !flags.includes('-');
  const text = prefix + digits.padStart(hasZeroPadding ? width - prefix.length : 0, '0');
  return padText(letter === letter.toUpperCase() ? text.toUpperCase() : text, conversion);
}

function getSign(isNegative: boolean, { flags }: Conversion): string {
  return isNegative ? '-' : (['+', ' '].find((flag) => flags.includes(flag)) ?? '');
}

export function formatInteger(value: bigint, conversion: Conversion): string {
  const { flags, precision, letter } = conversion;
  const isSigned = letter === 'd' || letter === 'i';
  const magnitude = isSigned && value < 0n ? -value : BigInt.asUintN(64, value);
  const radixPrefix = flags.includes('#') && value !== 0n ? (RADIX_PREFIXES.get(letter) ?? '') : '';
  const significantDigits = magnitude === 0n ? '' : magnitude.toString(RADIXES.get(letter) ?? 10);
  const digits = significantDigits.padStart(precision ?? 1, '0');
  return padNumber(
    isSigned ? getSign(value < 0n, conversion) : radixPrefix,
    digits,
    precision === undefined,
    conversion,
  );
}

/** C rounds an exact tie to the even digit, where `toFixed` rounds it up. */
function formatFixed(magnitude: number, precision: number): string {
  if (magnitude >= FIRST_EXPONENTIAL_MAGNITUDE) {
    return String(BigInt(magnitude)) + (0).toFixed(precision).slice(1);
  }
  const exactText = magnitude.toFixed(Math.min(precision, MAX_PRECISION) + TIE_DIGIT_COUNT);
  const truncatedText = exactText.slice(0, -TIE_DIGIT_COUNT).replace(/\.$/, '');
  const isEvenTie = /^50*$/.test(exactText.slice(-TIE_DIGIT_COUNT)) && /[02468]$/.test(truncatedText);
  return isEvenTie ? truncatedText : magnitude.toFixed(precision);
}

function formatExponential(magnitude: number, precision: number): string {
  return magnitude.toExponential(precision).replace(/[+-](?=\d$)/, (sign) => `${sign}0`);
}

function formatGeneral(magnitude: number, significantDigitCount: number): string {
  const exponent = Number(magnitude.toExponential(significantDigitCount - 1).split('e')[1]);
  const text =
    exponent < MIN_FIXED_EXPONENT || exponent >= significantDigitCount
      ? formatExponential(magnitude, significantDigitCount - 1)
      : formatFixed(magnitude, significantDigitCount - 1 - exponent);
  return text.includes('.') ? text.replace(/\.?0*(?=e|$)/, '') : text;
}

function formatMagnitude(magnitude: number, { letter, precision = DEFAULT_PRECISION }: Conversion): string {
  if (!Number.isFinite(magnitude)) {
    return Number.isNaN(magnitude) ? 'nan' : 'inf';
  }
  const digitCount = Math.min(precision, MAX_PRECISION);
  switch (letter.toLowerCase()) {
    case 'e':
      return formatExponential(magnitude, digitCount);
    case 'g':
      return formatGeneral(magnitude, digitCount || 1);
    default:
      return formatFixed(magnitude, digitCount);
  }
}

export function formatFloat(value: number, conversion: Conversion): string {
  return padNumber(
    getSign(value < 0, conversion),
    formatMagnitude(Math.abs(value), conversion),
    Number.isFinite(value),
    conversion,
  );
}
