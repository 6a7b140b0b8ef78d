import { findMatchingOption, matchesCondition } from '../../invocation/condition';
import { getCommandSpan, getOptionSpan } from '../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { fillTemplate } from '../../invocation/template';
import type { RiskSpec } from '../../schema/manual-entry';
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

/** Reports the risks of the command's entry and of each subcommand. Specs that share a title are alternatives. */
export function checkManualRisks(invocation: LocatedInvocation): Risk[] {
  if (!invocation.entry?.risks && invocation.subcommands.length === 0) {
    return [];
  }
  return [invocation, ...invocation.subcommands]
    .flatMap(({ entry }) => entry?.risks ?? [])
    .filter((spec) => matchesCondition(invocation, spec))
    .filter((spec, index, specs) => specs.findIndex(({ title }) => title === spec.title) === index)
    .map((spec) => createRisk(spec, invocation));
}
