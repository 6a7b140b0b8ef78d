import { expandParts } from '../../expansion/expand-parts';
import { expandWordToText, matchPatternWord } from '../../expansion/expand-word';
import type { ConditionalExpression, Word } from '../../syntax/nodes';
import { evaluateOrReport } from '../builtins/let';
import { BINARY_TESTS, INTEGER_TESTS, UNARY_TESTS } from '../builtins/test-operators';
import { matchGroups } from '../commands/regex/match-groups';
import { hasUnclosedBracket } from '../commands/regex/parse-regex';
import { escapeLiteral } from '../commands/regex/regex-node';
import { USAGE_EXIT_CODE } from '../process/exit-codes';
import type { ShellProcess } from '../process/shell-process';

const STEPS_PER_REGULAR_EXPRESSION = 20;
const STEPS_PER_PARSED_CHARACTER = 0.1;

/** Quoted text is escaped, except in a bracket expression, where a backslash would be one more member. */
function expandRegexWord({ parts }: Word, shell: ShellProcess): string {
  let pattern = '';
  for (const { kind, text } of expandParts(parts, false, shell)) {
    shell.consumeSteps(pattern.length * STEPS_PER_PARSED_CHARACTER);
    pattern += kind === 'quoted' && !hasUnclosedBracket(pattern) ? escapeLiteral(text) : text;
  }
  return pattern;
}

function runRegularExpressionTest(text: string, patternWord: Word, shell: ShellProcess): number {
  const pattern = expandRegexWord(patternWord, shell);
  shell.consumeSteps(STEPS_PER_REGULAR_EXPRESSION + pattern.length);
  const result = matchGroups(pattern, text, (stepCount) => shell.consumeSteps(stepCount));
  if ('error' in result) {
    return USAGE_EXIT_CODE;
  }
  shell.variables.setList('BASH_REMATCH', result.groups);
  return result.groups.length > 0 ? 0 : 1;
}

function evaluateComparison(left: string, operator: string, rightWord: Word, shell: ShellProcess): boolean {
  if (operator === '=' || operator === '==' || operator === '!=') {
    return matchPatternWord(left, rightWord, shell) !== (operator === '!=');
  }
  const right = expandWordToText(rightWord, shell);
  const compareIntegers = INTEGER_TESTS.get(operator);
  if (!compareIntegers) {
    return BINARY_TESTS.get(operator)?.(left, right, shell) ?? false;
  }
  const leftValue = evaluateOrReport('[[', left, shell);
  const rightValue = leftValue === undefined ? undefined : evaluateOrReport('[[', right, shell);
  return leftValue !== undefined && rightValue !== undefined && compareIntegers(leftValue, rightValue);
}

/** Runs `[[ expression ]]` and returns its exit code. */
export function runConditional(expression: ConditionalExpression, shell: ShellProcess): number {
  switch (expression.kind) {
    case 'not':
      return runConditional(expression.operand, shell) === 0 ? 1 : 0;
    case 'logical': {
      const isTrue = (operand: ConditionalExpression): boolean => runConditional(operand, shell) === 0;
      const { operator, operands } = expression;
      const result = operator === '&&' ? operands.every(isTrue) : operands.some(isTrue);
      return result ? 0 : 1;
    }
    case 'unary':
      return UNARY_TESTS.get(expression.operator)?.(expandWordToText(expression.operand, shell), shell) ? 0 : 1;
    case 'binary': {
      const { operator, left, right } = expression;
      if (operator === '=~') {
        return runRegularExpressionTest(expandWordToText(left, shell), right, shell);
      }
      return evaluateComparison(expandWordToText(left, shell), operator, right, shell) ? 0 : 1;
    }
  }
}
