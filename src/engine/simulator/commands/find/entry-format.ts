import { decodeEscapes } from '../../builtins/printing/decode-escapes';
import { formatInteger, formatText } from '../../builtins/printing/format-number';
import { getEntryField, isSimulatedConversion } from './entry-fields';
import type { FoundEntry, Search } from './predicate';

type EntryFormatter = (entry: FoundEntry) => string;

/** A directive, a run of octal escapes, another escape, or literal text. */
const FORMAT_PIECE_PATTERN =
  /%(?<flags>[-+ #0]*)(?<width>\d{0,3})(?:\.(?<precision>\d{1,3}))?(?<conversion>T.|[^]?)|(?:\\[0-7]{1,3})+|\\[^]?|[^%\\]+/g;
const KNOWN_ESCAPE_PATTERN = /^\\[0-7abfnrtv\\]/;
/** The real conversions without a simulated field. A digit is the rest of an overlong width or precision. */
const UNSIMULATED_CONVERSION_PATTERN = /^[aABcCDFilSYZ\d]$/;
/** The only conversions that find formats as numbers, with their printf(3) letters. */
const NUMERIC_CONVERSIONS = new Map([
  ['d', 'd'],
  ['m', 'o'],
]);

/** `\c` ends the format. */
function splitFormat(format: string): RegExpExecArray[] {
  const pieces = [...format.matchAll(FORMAT_PIECE_PATTERN)];
  const stopIndex = pieces.findIndex(([text]) => text === '\\c');
  return stopIndex === -1 ? pieces : pieces.slice(0, stopIndex);
}

export function findUnsimulatedDirective(format: string): string | undefined {
  return splitFormat(format).find(({ groups }) => UNSIMULATED_CONVERSION_PATTERN.test(groups?.conversion ?? ''))?.[0];
}

function compileDirective(groups: Partial<Record<string, string>>, search: Search): EntryFormatter {
  const { flags = '', width, precision: precisionText, conversion = '' } = groups;
  const precision = precisionText === undefined ? undefined : Number(precisionText);
  const specification = { flags, width: Number(width), precision, letter: NUMERIC_CONVERSIONS.get(conversion) ?? 's' };
  return (entry) => {
    const value = getEntryField(conversion, entry, search) ?? '';
    return NUMERIC_CONVERSIONS.has(conversion)
      ? formatInteger(BigInt(value), specification)
      : formatText(String(value), specification);
  };
}

function compilePiece({ 0: text, groups = {} }: RegExpExecArray, search: Search): EntryFormatter {
  if (isSimulatedConversion(groups.conversion ?? '')) {
    return compileDirective(groups, search);
  }
  if (KNOWN_ESCAPE_PATTERN.test(text)) {
    const decodedText = decodeEscapes(text, 'printf-format').text;
    return () => decodedText;
  }
  if (text === '\\') {
    search.diagnostics.reportWarning("warning: escape `\\' followed by nothing at all");
  } else if (/^[%\\]/.test(text)) {
    search.diagnostics.reportWarning(
      `warning: unrecognized ${text.startsWith('%') ? 'format directive' : 'escape'} \`${text}'`,
    );
  }
  return () => text;
}

/** Returns a function that formats an entry as `find -printf format` does. */
export function compileEntryFormat(format: string, search: Search): EntryFormatter | { error: string } {
  const pieces = splitFormat(format);
  const lastPiece = pieces.at(-1);
  if (lastPiece?.groups?.conversion === '') {
    return { error: `error: ${lastPiece[0]} at end of format string` };
  }
  const formatters = pieces.map((piece) => compilePiece(piece, search));
  return (entry) => formatters.map((formatPiece) => formatPiece(entry)).join('');
}
