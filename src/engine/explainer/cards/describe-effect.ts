import { matchesCondition } from '../../invocation/condition';
import { getActiveEntry, hasOption, isOptionNamed } from '../../invocation/invocation';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { canFillTemplate, fillTemplate } from '../../invocation/template';
import type { SuppliedItems } from '../../risk/supplied-items';
import { getUnquotedText } from '../../syntax/word-value';
import { formatCode } from '../../text/prose';
import { describeOperandAmbiguity, listStrayOperands } from './operand-ambiguity';

/** A `--version` that takes a value chooses a version, as in `cargo install`. */
function isVersionRequest({ options }: LocatedInvocation): boolean {
  return options.some((option) => isOptionNamed(option, '--version') && option.spec?.value === undefined);
}

/** In `sort a > a`, the shell truncates the operand before the command reads it. */
function hasTruncatedOperand({ node, operands }: LocatedInvocation): boolean {
  return node.redirections.some(
    ({ operator, target }) => operator === '>' && operands.includes(getUnquotedText(target)),
  );
}

/** An unlisted option may change what the command does, so an effect needs every option to be known. */
function hasPredictableEffect(invocation: LocatedInvocation): boolean {
  return (
    invocation.options.every(({ spec }) => spec) &&
    !hasOption(invocation, '--help') &&
    !isVersionRequest(invocation) &&
    !hasTruncatedOperand(invocation) &&
    describeOperandAmbiguity(invocation) === undefined &&
    listStrayOperands(invocation).length === 0
  );
}

/** Returns the manual's sentence about the whole command, or undefined if it might not hold for these arguments. */
export function describeEffect(invocation: LocatedInvocation, items: SuppliedItems | undefined): string | undefined {
  const effects = getActiveEntry(invocation)?.effects;
  if (!effects || items?.kind === 'appended' || !hasPredictableEffect(invocation)) {
    return undefined;
  }
  const effect = effects.find(
    (candidate) => matchesCondition(invocation, candidate) && canFillTemplate(candidate.text, invocation),
  );
  const text = effect && fillTemplate(effect.text, invocation);
  return items ? text?.replaceAll(formatCode(items.placeholder), 'each item') : text;
}
