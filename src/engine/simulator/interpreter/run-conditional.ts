import { RE2JS } from 're2js';

import { expandParts } from '../../expansion/expand-parts';
import { expandWordToText, matchPatternWord } from '../../expansion/expand-word';
import { joinPatternSegments } from '../../expansion/segment';
import type { ConditionalExpression, Word } from '../../syntax/nodes';
import { evaluateOrReport } from '../builtins/let';
import { BINARY_TESTS, INTEGER_TESTS, UNARY_TESTS } from '../builtins/test-operators';
import { compileRe2 } from '../commands/regex/compile-re2';
import { USAGE_EXIT_CODE } from '../process/exit-codes';
import type { ShellProcess } from '../process/shell-process';

const STEPS_PER_REGULAR_EXPRESSION = 20;
const STEPS_PER_SEARCHED_CHARACTER = 0.02;

function runRegularExpressionTest(text: string, patternWord: Word, shell: ShellProcess): number {
  const pattern = joinPatternSegments(expandParts(patternWord.parts, false, shell), RE2JS.quote);
  shell.consumeSteps(STEPS_PER_REGULAR_EXPRESSION + pattern.length);
  const expression = compileRe2(pattern, RE2JS.LONGEST_MATCH | RE2JS.DOTALL);
  if (!expression) {
    return USAGE_EXIT_CODE;
  }
  shell.consumeSteps(expression.programSize() * (1 + text.length * STEPS_PER_SEARCHED_CHARACTER));
  const matcher = expression.matcher(text);
  const isMatch = matcher.find();
  const groups = Array.from(
    { length: isMatch ? matcher.groupCount() + 1 : 0 },
    (_group, index) => matcher.group(index) ?? '',
  );
  shell.variables.setList('BASH_REMATCH', groups);
  return isMatch ? 0 : 1;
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
