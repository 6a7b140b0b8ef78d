import type { Condition } from '../schema/manual-entry';
import {
  hasAnyName,
  hasAnyOption,
  hasOption,
  type Invocation,
  isOptionDisabled,
  type ParsedOption,
} from './invocation';

const SUBSTITUTION_START_PATTERN = /^(?:\$\(|`)/;

type ConditionSubject = Pick<Invocation, 'options' | 'operands'>;

export function matchesPattern(text: string, pattern: string | undefined): boolean {
  return pattern === undefined || new RegExp(pattern, 'i').test(text);
}

/** A substitution loses its spaces, so that a pattern does not take `$(git tag)` for two operands. */
function joinOperands({ operands }: ConditionSubject): string {
  return operands
    .map((operand) => (SUBSTITUTION_START_PATTERN.test(operand) ? operand.replace(/\s/g, '') : operand))
    .join(' ');
}

/** Returns the first option that satisfies `withAnyOption` and `valuePattern`. */
export function findMatchingOption(
  { options }: ConditionSubject,
  { withAnyOption = [], valuePattern }: Condition,
): ParsedOption | undefined {
  return options.find(
    (option) =>
      hasAnyName(option, withAnyOption) &&
      !isOptionDisabled(option) &&
      matchesPattern(option.value ?? '', valuePattern),
  );
}

export function matchesCondition(subject: ConditionSubject, condition: Condition): boolean {
  const { withAnyOption, withAllOptions = [], withoutOptions = [], operandPattern } = condition;
  return (
    (withAnyOption === undefined || findMatchingOption(subject, condition) !== undefined) &&
    withAllOptions.every((name) => hasOption(subject, name)) &&
    !hasAnyOption(subject, withoutOptions) &&
    (operandPattern === undefined || matchesPattern(joinOperands(subject), operandPattern))
  );
}
