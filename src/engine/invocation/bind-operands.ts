import type { OperandSpec } from '../schema/manual-entry';
import { matchesCondition } from './condition';
import { getActiveEntry, type Invocation } from './invocation';

/** Returns true if the operand takes every remaining word, including words that look like options. */
export function isRemainderOperand({ kind }: OperandSpec): boolean {
  return kind === 'command' || kind === 'joined-shell-code';
}

/** Returns the operand specs of the active entry whose conditions hold for the options of `invocation`. */
export function getOperandSpecs(invocation: Invocation): OperandSpec[] {
  return (getActiveEntry(invocation)?.operands ?? []).filter((spec) => matchesCondition(invocation, spec));
}

/**
 * Returns the spec of each of `operandCount` operands. Each required spec takes one operand. The surplus goes from
 * left to right: one operand to an optional spec and all that remain to a repeated one.
 */
export function assignOperandSpecs(specs: OperandSpec[], operandCount: number): OperandSpec[] {
  let surplusCount = Math.max(0, operandCount - specs.filter(({ isOptional }) => !isOptional).length);
  return specs.flatMap((spec) => {
    const minimumCount = spec.isOptional ? 0 : 1;
    const maximumCount = spec.isRepeated || isRemainderOperand(spec) ? Infinity : 1;
    const extraCount = Math.min(surplusCount, maximumCount - minimumCount);
    surplusCount -= extraCount;
    return new Array<OperandSpec>(minimumCount + extraCount).fill(spec);
  });
}
