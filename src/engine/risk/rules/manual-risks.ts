import { findMatchingOption, matchesCondition, matchesPattern } from '../../invocation/condition';
import { getCommandSpan, getOptionSpan } from '../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { listInputTexts } from '../../invocation/standard-input';
import { fillTemplate } from '../../invocation/template';
import type { ManualEntry, RiskSpec } from '../../schema/manual-entry';
import { joinUnquotedTexts } from '../../syntax/word-value';
import type { RiskContext } from '../context/risk-context';
import type { Risk } from '../risk';

const FIND_PLACEHOLDER_PATTERN = / `\{\}`/g;

function createRisk(spec: RiskSpec, invocation: LocatedInvocation): Risk {
  const option = findMatchingOption(invocation, { withAnyOption: spec.withAllOptions, ...spec });
  return {
    severity: spec.severity,
    title: spec.title,
    reason: fillTemplate(spec.reason, invocation).replace(FIND_PLACEHOLDER_PATTERN, ' each match'),
    saferWay: spec.saferWay && fillTemplate(spec.saferWay, invocation),
    span: option ? getOptionSpan(invocation, option) : getCommandSpan(invocation),
  };
}

/** The operands of `redis-cli` are one command of the server, without being marked as code. */
function hasCodeOperands({ names, operands = [] }: ManualEntry): boolean {
  return names.includes('redis-cli') || operands.some(({ kind }) => kind === 'foreign-code');
}

/** Returns the pattern with which `spec` tests the code that an option or the operands hold. */
function getCodePattern(spec: RiskSpec, entry: ManualEntry): string | undefined {
  const { withAnyOption, valuePattern, operandPattern } = spec;
  if (!withAnyOption) {
    return hasCodeOperands(entry) ? operandPattern : undefined;
  }
  const codeOptions = valuePattern && entry.options ? entry.options.filter(({ kind }) => kind === 'foreign-code') : [];
  return codeOptions.some(({ names }) => names.some((name) => withAnyOption.includes(name))) ? valuePattern : undefined;
}

/** A client such as `psql` runs its standard input if it is given no code or script. */
function matchesInputCode(
  spec: RiskSpec,
  { entry, node, typedValues }: LocatedInvocation,
  { pipeSources }: RiskContext,
): boolean {
  const pattern = entry && typedValues.length === 0 ? getCodePattern(spec, entry) : undefined;
  return (
    pattern !== undefined &&
    listInputTexts(node, pipeSources).some((words) => matchesPattern(joinUnquotedTexts(words), pattern))
  );
}

/** Reports the risks of the command's entry and of each subcommand. Specs that share a title are alternatives. */
export function checkManualRisks(invocation: LocatedInvocation, context: RiskContext): Risk[] {
  if (!invocation.entry?.risks && invocation.subcommands.length === 0) {
    return [];
  }
  return [invocation, ...invocation.subcommands]
    .flatMap(({ entry }) => entry?.risks ?? [])
    .filter((spec) => matchesCondition(invocation, spec) || matchesInputCode(spec, invocation, context))
    .filter((spec, index, specs) => specs.findIndex(({ title }) => title === spec.title) === index)
    .map((spec) => createRisk(spec, invocation));
}
