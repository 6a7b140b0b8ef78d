import { getOptionValue, hasOption } from '../../../invocation/invocation';
import { formatFloat } from '../../builtins/printing/format-number';
import { type CommandRun, defineCommand } from '../support/define-command';
import { quoteText } from '../support/quoting';
import { consumeItemSteps } from '../support/step-costs';

const NUMBER_PATTERN = /^[-+]?(?=\.?\d)\d*(?:\.(\d*))?(?:e([-+]?\d{1,2}))?$/i;
const HEX_OR_INFINITY_PATTERN = /^[-+]?(?:0x[\da-f.]+(?:p[-+]?\d+)?|inf|infinity)$/i;
const DIRECTIVE_PATTERN = /%([-+#0 ']*)(\d{0,4})(?:\.(\d*))?(.?)/g;
const MAX_DECIMAL_COUNT = 20;

/** Lets the last number count as reached despite binary rounding, as in `seq 1 0.1 1.3`. */
const ROUNDING_TOLERANCE = 1e-9;
const ZERO_TOLERANCE = 4 * Number.EPSILON;

function countDecimals(numberText: string): number {
  const [, fraction = '', exponent = '0'] = NUMBER_PATTERN.exec(numberText) ?? [];
  return Math.min(Math.max(0, fraction.length - Number(exponent)), MAX_DECIMAL_COUNT);
}

function findUsageError({ invocation }: CommandRun): string | undefined {
  const { operands } = invocation;
  const [, stepText = '', thirdOperand, extraOperand] = operands;
  const invalidOperand = operands.find((operand) => !NUMBER_PATTERN.test(operand) || !Number.isFinite(Number(operand)));
  if (operands.length === 0) {
    return 'missing operand';
  }
  if (extraOperand !== undefined) {
    return `extra operand ${quoteText(extraOperand)}`;
  }
  if (hasOption(invocation, '--format') && hasOption(invocation, '--equal-width')) {
    return 'format string may not be specified when printing equal width strings';
  }
  if (invalidOperand !== undefined) {
    return `invalid floating point argument: ${quoteText(invalidOperand)}`;
  }
  return thirdOperand !== undefined && Number(stepText) === 0
    ? `invalid Zero increment value: ${quoteText(stepText)}`
    : undefined;
}

function findFormatError(format: string): string | undefined {
  const [directive, extraDirective] = (format.match(DIRECTIVE_PATTERN) ?? []).filter((text) => text !== '%%');
  if (directive === undefined) {
    return 'has no % directive';
  }
  if (!/[efg]$/i.test(directive)) {
    return directive === '%' ? 'ends in %' : `has unknown %${directive.slice(-1)} directive`;
  }
  return extraDirective && 'has too many % directives';
}

function applyFormat(format: string, value: number): string {
  return format.replace(
    DIRECTIVE_PATTERN,
    (_directive, flags: string, width: string, precisionText: string | undefined, letter: string) => {
      const precision = precisionText === undefined ? undefined : Number(precisionText);
      return letter === '%' ? '%' : formatFloat(value, { flags, width: Number(width), precision, letter });
    },
  );
}

/** Leading zeros of the operand `limitText` count towards the width for `--equal-width`. */
function measureLimit(limitText: string, decimalCount: number): number {
  const leadingZeros = /^[-+]?(0*)\d/.exec(limitText)?.[1] ?? '';
  return leadingZeros.length + Number(limitText).toFixed(decimalCount).length;
}

function padWithZeros(numberText: string, width: number): string {
  return numberText.startsWith('-')
    ? `-${numberText.slice(1).padStart(width - 1, '0')}`
    : numberText.padStart(width, '0');
}

/** Returns an exact 0 where binary rounding would leave a remainder, as in `seq 0.3 -0.1 0`. */
function computeTerm(first: number, step: number, index: number): number {
  const value = first + index * step;
  return Math.abs(value) < Math.abs(first) * ZERO_TOLERANCE ? 0 : value;
}

function writeNumbers(format: string | undefined, { invocation, context }: CommandRun): void {
  const lastText = invocation.operands.at(-1) ?? '';
  const [firstText = '1', stepText = '1'] = invocation.operands.slice(0, -1);
  const first = Number(firstText);
  const step = Number(stepText);
  const lastIndex = Math.floor((Number(lastText) - first) / step + ROUNDING_TOLERANCE);
  const decimalCount = Math.max(countDecimals(firstText), countDecimals(stepText));
  const width = hasOption(invocation, '--equal-width')
    ? Math.max(measureLimit(firstText, decimalCount), measureLimit(lastText, decimalCount))
    : 0;
  const separator = getOptionValue(invocation, '--separator') ?? '\n';
  for (let index = 0; index <= lastIndex; index += 1) {
    consumeItemSteps(1, context);
    const value = computeTerm(first, step, index);
    const text = format === undefined ? padWithZeros(value.toFixed(decimalCount), width) : applyFormat(format, value);
    context.stdout.write(text + (index === lastIndex ? '\n' : separator));
  }
}

/** Returns a valid operand that is not decimal, or a start or step that a double cannot hold exactly. */
function findUnsimulatedOperand(operands: readonly string[]): string | undefined {
  return (
    operands.find((operand) => HEX_OR_INFINITY_PATTERN.test(operand)) ??
    operands.slice(0, -1).find((operand) => Math.abs(Number(operand)) > Number.MAX_SAFE_INTEGER)
  );
}

function runSeq(run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const unsimulatedOperand = findUnsimulatedOperand(invocation.operands);
  if (unsimulatedOperand !== undefined) {
    return context.reportNotSimulated(`seq ${unsimulatedOperand}`);
  }
  const usageError = findUsageError(run);
  if (usageError) {
    return diagnostics.reportUsageError(usageError);
  }
  const format = getOptionValue(invocation, '--format');
  const formatError = format === undefined ? undefined : findFormatError(format);
  if (format !== undefined && formatError) {
    return diagnostics.reportError(`format ${quoteText(format)} ${formatError}`);
  }
  writeNumbers(format, run);
  return 0;
}

export const SEQ_COMMAND = defineCommand(runSeq, { simulatedOptions: ['-s', '-w', '-f'] });
