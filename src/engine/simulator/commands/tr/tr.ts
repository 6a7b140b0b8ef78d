import { decodeBytes, encodeBytes } from '../../../filesystem/utf8';
import { hasOption, type Invocation } from '../../../invocation/invocation';
import { type CommandRun, defineCommand } from '../support/define-command';
import { readInput, STDIN_OPERAND } from '../support/input-files';
import { quoteText } from '../support/quoting';
import { consumeItemSteps } from '../support/step-costs';
import { ALL_BYTES, expandCharacterSet, parseCharacterSet, type SetElement } from './character-set';

function findOperandError(invocation: Invocation): string | undefined {
  const [firstSet, secondSet, extraOperand] = invocation.operands;
  const isDeleting = hasOption(invocation, '--delete');
  const isSqueezing = hasOption(invocation, '--squeeze-repeats');
  if (firstSet === undefined) {
    return 'missing operand';
  }
  if (secondSet === undefined && isDeleting === isSqueezing) {
    const activity = isDeleting ? 'both deleting and squeezing repeats' : 'translating';
    return `missing operand after ${quoteText(firstSet)}\nTwo strings must be given when ${activity}.`;
  }
  if (secondSet !== undefined && isDeleting && !isSqueezing) {
    const advice =
      extraOperand === undefined ? '\nOnly one string may be given when deleting without squeezing repeats.' : '';
    return `extra operand ${quoteText(secondSet)}${advice}`;
  }
  return extraOperand === undefined ? undefined : `extra operand ${quoteText(extraOperand)}`;
}

function isCaseClass({ className }: SetElement): boolean {
  return className === 'upper' || className === 'lower';
}

function listCaseClassOffsets(elements: readonly SetElement[]): number[] {
  return elements.flatMap((element, index) =>
    isCaseClass(element) ? expandCharacterSet(elements.slice(0, index)).length : [],
  );
}

function findTranslationError(
  sourceSet: SetElement[],
  targetSet: SetElement[],
  invocation: Invocation,
): string | undefined {
  if (targetSet.some((element) => element.className !== undefined && !isCaseClass(element))) {
    return "when translating, the only character classes that may appear in\nstring2 are 'upper' and 'lower'";
  }
  const sourceOffsets = listCaseClassOffsets(sourceSet);
  if (listCaseClassOffsets(targetSet).some((offset) => !sourceOffsets.includes(offset))) {
    return 'misaligned [:upper:] and/or [:lower:] construct';
  }
  return sourceSet.length > 0 && targetSet.length === 0 && !hasOption(invocation, '--truncate-set1')
    ? 'when not truncating set1, string2 must be non-empty'
    : undefined;
}

function formatByteClass(bytes: string): string {
  return `[${bytes.replace(/[-\\\]^]/g, '\\$&')}]`;
}

/** The last byte of `targetBytes` is repeated for the rest of `sourceBytes`. */
function translateBytes(bytes: string, sourceBytes: string, targetBytes: string): string {
  const replacements = new Map(
    [...sourceBytes].map((byte, index) => [byte, targetBytes[index] ?? targetBytes.slice(-1)]),
  );
  return bytes.replace(new RegExp(formatByteClass(sourceBytes), 'g'), (byte) => replacements.get(byte) ?? byte);
}

function transformBytes(
  bytes: string,
  sourceSet: SetElement[],
  targetSet: SetElement[] | undefined,
  invocation: Invocation,
): string {
  const listedBytes = expandCharacterSet(sourceSet);
  const sourceBytes = hasOption(invocation, '--complement') ? translateBytes(ALL_BYTES, listedBytes, '') : listedBytes;
  const targetBytes = targetSet ? expandCharacterSet(targetSet, sourceBytes.length) : sourceBytes;
  const translatedBytes = hasOption(invocation, '--truncate-set1')
    ? sourceBytes.slice(0, targetBytes.length)
    : sourceBytes;
  const result = translateBytes(bytes, translatedBytes, hasOption(invocation, '--delete') ? '' : targetBytes);
  return hasOption(invocation, '--squeeze-repeats')
    ? result.replace(new RegExp(`(${formatByteClass(targetBytes)})\\1+`, 'g'), '$1')
    : result;
}

function runTr({ invocation, context, diagnostics }: CommandRun): number {
  const operandError = findOperandError(invocation);
  if (operandError) {
    return diagnostics.reportUsageError(operandError);
  }
  const [sourceSet = [], targetSet] = invocation.operands.map((text) => parseCharacterSet(text, diagnostics));
  if (diagnostics.hasFailed()) {
    return diagnostics.exitCode;
  }
  if (sourceSet.some(({ isPadding }) => isPadding)) {
    return diagnostics.reportError('the [c*] repeat construct may not appear in string1');
  }
  const isTranslating = targetSet !== undefined && !hasOption(invocation, '--delete');
  const translationError = isTranslating && findTranslationError(sourceSet, targetSet, invocation);
  if (translationError) {
    return diagnostics.reportError(translationError);
  }
  const content = readInput(STDIN_OPERAND, context);
  if (!content.ok) {
    return diagnostics.reportErrno('read error', content.errno);
  }
  const bytes = encodeBytes(content.value);
  consumeItemSteps(bytes.length, context);
  context.stdout.write(decodeBytes(transformBytes(bytes, sourceSet, targetSet, invocation)));
  return 0;
}

export const TR_COMMAND = defineCommand(runTr, { simulatedOptions: ['-d', '-s', '-c', '-t'] });
