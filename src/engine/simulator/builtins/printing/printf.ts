import { quoteControlCharacters } from '../../../expansion/control-characters';
import { assignVariableOrAbort } from '../../../expansion/parameters/assign-variable';
import { escapeWord } from '../../../expansion/quote-word';
import { parseVariableReference } from '../../../expansion/variable-store';
import { getOptionValue } from '../../../invocation/invocation';
import { USAGE_EXIT_CODE } from '../../process/exit-codes';
import type { ShellProcess } from '../../process/shell-process';
import type { KnownInvocation } from '../../programs/parse-arguments';
import { reportInvalidIdentifier, reportUsage } from '../builtin';
import { decodeEscapes } from './decode-escapes';
import { type Conversion, formatFloat, formatInteger, formatText, padText } from './format-number';
import { PrintfArguments } from './printf-arguments';

interface PrintfRun {
  args: PrintfArguments;
  shell: ShellProcess;
  writeText: (text: string) => void;
}

const FORMAT_PIECE_PATTERN = /[^%]+|%%|%([-+ #0']*)(\*|\d*)(?:\.(\*|\d*))?[hjlLtz]*([^]?)/g;
const STEPS_PER_PIECE = 0.2;

function readConversion(
  [, flags = '', widthText, precisionText, letter = '']: RegExpExecArray,
  run: PrintfRun,
): Conversion {
  const readSize = (text = ''): number => Number(text === '*' ? run.args.consumeInteger() : text);
  const width = readSize(widthText);
  const precision = precisionText === undefined ? -1 : readSize(precisionText);
  run.shell.checkExpansionSize(1, Math.max(Math.abs(width), precision));
  return {
    flags: width < 0 ? `${flags}-` : flags,
    width: Math.abs(width),
    precision: precision < 0 ? undefined : precision,
    letter,
  };
}

function quoteArgument(text: string): string {
  return text === '' ? "''" : (quoteControlCharacters(text) ?? escapeWord(text).replaceAll(',', '\\,'));
}

function isUnsimulatedConversion({ flags, letter }: Conversion): boolean {
  return /[(aAnQ]/.test(letter) || (flags.includes('#') && /[efg]/i.test(letter));
}

/** Returns undefined for an unknown conversion letter. */
function formatArgument(conversion: Conversion, args: PrintfArguments): string | undefined {
  const { letter } = conversion;
  if (/[diouxX]/.test(letter)) {
    return formatInteger(args.consumeInteger({ isSigned: /[di]/.test(letter) }), conversion);
  }
  if (/[efg]/i.test(letter)) {
    return formatFloat(args.consumeFloat(), conversion);
  }
  switch (letter) {
    case 's':
      return formatText(args.consumeText(), conversion);
    case 'c':
      return padText(Array.from(args.consumeText())[0] ?? '\0', conversion);
    case 'q':
      return formatText(quoteArgument(args.consumeText()), conversion);
    default:
      return undefined;
  }
}

/** Returns false if the output ends here. */
function writeConversion(match: RegExpExecArray, run: PrintfRun): boolean {
  const { args, shell, writeText } = run;
  const conversion = readConversion(match, run);
  const { letter } = conversion;
  if (isUnsimulatedConversion(conversion)) {
    args.exitCode = shell.reportNotSimulated(`printf ${match[0]}`);
    return false;
  }
  if (letter === 'b') {
    const { text, isTerminated } = decodeEscapes(args.consumeText(), 'printf-argument');
    writeText(formatText(text, conversion));
    return !isTerminated;
  }
  const text = formatArgument(conversion, args);
  if (text !== undefined) {
    writeText(text);
  } else {
    const message =
      letter === '' ? `\`${match[0]}': missing format character` : `\`${letter}': invalid format character`;
    args.exitCode = shell.reportError(`printf: ${message}`);
  }
  return text !== undefined;
}

/** Returns false if the output ends before the end of `format`. */
function writeFormat(format: string, run: PrintfRun): boolean {
  for (const match of format.matchAll(FORMAT_PIECE_PATTERN)) {
    const [piece] = match;
    run.shell.consumeSteps(STEPS_PER_PIECE);
    if (piece === '%%') {
      run.writeText('%');
    } else if (!piece.startsWith('%')) {
      run.writeText(decodeEscapes(piece, 'printf-format').text);
    } else if (!writeConversion(match, run)) {
      return false;
    }
  }
  return true;
}

export function runPrintf(invocation: KnownInvocation, shell: ShellProcess): number {
  const [format, ...values] = invocation.operands;
  const variableName = getOptionValue(invocation, '-v');
  if (format === undefined) {
    return reportUsage(invocation, shell);
  }
  const variable = parseVariableReference(variableName ?? '');
  if (variableName !== undefined && !variable) {
    reportInvalidIdentifier('printf', variableName, shell);
    return USAGE_EXIT_CODE;
  }
  // Output is line-buffered, so an error message appears before the unfinished line that it belongs to.
  let bufferedText = '';
  function writeText(text: string): void {
    const flushedLength = variable ? 0 : text.lastIndexOf('\n') + 1;
    if (flushedLength > 0) {
      shell.stdout.write(bufferedText + text.slice(0, flushedLength));
      bufferedText = '';
    }
    bufferedText += text.slice(flushedLength);
    shell.checkExpansionSize(1, bufferedText.length);
  }

  const args = new PrintfArguments(values, shell);
  let shouldRepeatFormat = true;
  while (shouldRepeatFormat) {
    const isComplete = writeFormat(format, { args, shell, writeText });
    shouldRepeatFormat = isComplete && args.consumedCount > 0 && args.consumedCount < values.length;
  }
  if (variable) {
    assignVariableOrAbort(variable, bufferedText, shell);
  } else {
    shell.stdout.write(bufferedText);
  }
  return args.exitCode;
}
