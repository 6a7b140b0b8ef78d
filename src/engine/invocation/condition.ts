import type { Condition } from '../schema/manual-entry';
import { hasOption, type Invocation, isOptionNamed, type ParsedOption } from './invocation';

type ConditionSubject = Pick<Invocation, 'options' | 'operands'>;

function matchesPattern(text: string, pattern: string | undefined): boolean {
  return pattern === undefined || new RegExp(pattern, 'i').test(text);
}

/** Returns the first option that satisfies `withAnyOption` and `valuePattern`. */
export function findMatchingOption(
  { options }: ConditionSubject,
  { withAnyOption = [], valuePattern }: Condition,
): ParsedOption | undefined {
  return options.find(
    (option) =>
      withAnyOption.some((name) => isOptionNamed(option, name)) && matchesPattern(option.value ?? '', valuePattern),
  );
}

export function matchesCondition(subject: ConditionSubject, condition: Condition): boolean {
  const { withAnyOption, withAllOptions = [], withoutOptions = [], operandPattern } = condition;
  return (
    (withAnyOption === undefined || findMatchingOption(subject, condition) !== undefined) &&
    withAllOptions.every((name) => hasOption(subject, name)) &&
    !withoutOptions.some((name) => hasOption(subject, name)) &&
    (operandPattern === undefined || matchesPattern(subject.operands.join(' '), operandPattern))
  );
}
