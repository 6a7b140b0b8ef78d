import { USAGE_EXIT_CODE } from '../process/exit-codes';
import type { ShellProcess } from '../process/shell-process';
import { isInteger } from './builtin';
import { BINARY_TESTS, INTEGER_TESTS, UNARY_TESTS } from './test-operators';

/** Unwinds the evaluation. `runTest` reports it. */
class TestSyntaxError extends Error {}

function isBinaryOperator(word = ''): boolean {
  return BINARY_TESTS.has(word) || INTEGER_TESTS.has(word);
}

function parseIntegerOperand(text: string): bigint {
  if (!isInteger(text)) {
    throw new TestSyntaxError(`${text}: integer expression expected`);
  }
  return BigInt(text);
}

function evaluateUnary([operator = '', operand = '']: readonly string[], shell: ShellProcess): boolean {
  const isMatch = UNARY_TESTS.get(operator);
  if (!isMatch) {
    throw new TestSyntaxError(`${operator}: unary operator expected`);
  }
  return isMatch(operand, shell);
}

function evaluateBinary([left = '', operator = '', right = '']: readonly string[], shell: ShellProcess): boolean {
  const result =
    INTEGER_TESTS.get(operator)?.(parseIntegerOperand(left), parseIntegerOperand(right)) ??
    BINARY_TESTS.get(operator)?.(left, right, shell);
  if (result === undefined) {
    throw new TestSyntaxError(`${operator}: binary operator expected`);
  }
  return result;
}

/** Each `consume` function removes the words that it evaluates from the front of `words`. */
function consumeWord(words: string[], expectedWord: string): boolean {
  return words[0] === expectedWord && words.shift() !== undefined;
}

function consumeTerm(words: string[], shell: ShellProcess): boolean {
  const { line } = shell.terminal;
  if (words.length === 0) {
    throw new TestSyntaxError('argument expected');
  }
  if (consumeWord(words, '!')) {
    return !line.runNested(() => consumeTerm(words, shell));
  }
  if (consumeWord(words, '(')) {
    const result = line.runNested(() => consumeDisjunction(words, shell));
    if (!consumeWord(words, ')')) {
      throw new TestSyntaxError(words.length > 0 ? `\`)' expected, found ${words[0]}` : "`)' expected");
    }
    return result;
  }
  if (words.length >= 3 && isBinaryOperator(words[1])) {
    return evaluateBinary(words.splice(0, 3), shell);
  }
  return words.length >= 2 && UNARY_TESTS.has(words[0] ?? '')
    ? evaluateUnary(words.splice(0, 2), shell)
    : words.shift() !== '';
}

function consumeConjunction(words: string[], shell: ShellProcess): boolean {
  let result = consumeTerm(words, shell);
  while (consumeWord(words, '-a')) {
    result = consumeTerm(words, shell) && result;
  }
  return result;
}

function consumeDisjunction(words: string[], shell: ShellProcess): boolean {
  let result = consumeConjunction(words, shell);
  while (consumeWord(words, '-o')) {
    result = consumeConjunction(words, shell) || result;
  }
  return result;
}

function evaluateByPrecedence(args: readonly string[], shell: ShellProcess): boolean {
  const words = [...args];
  const result = consumeDisjunction(words, shell);
  const [extraWord] = words;
  if (extraWord !== undefined) {
    throw new TestSyntaxError(
      extraWord.startsWith('-') ? `syntax error: \`${extraWord}' unexpected` : 'too many arguments',
    );
  }
  return result;
}

/** POSIX decides the meaning of up to four arguments by their number, and of more by operator precedence. */
function evaluateArguments(args: readonly string[], shell: ShellProcess): boolean {
  const [first = '', second, third = ''] = args;
  if (args.length <= 1) {
    return first !== '';
  }
  if (args.length > 4) {
    return evaluateByPrecedence(args, shell);
  }
  if (args.length === 3 && (second === '-a' || second === '-o')) {
    return second === '-a' ? first !== '' && third !== '' : first !== '' || third !== '';
  }
  if (args.length === 3 && isBinaryOperator(second)) {
    return evaluateBinary(args, shell);
  }
  if (first === '!') {
    return !evaluateArguments(args.slice(1), shell);
  }
  if (args.length === 2) {
    return evaluateUnary(args, shell);
  }
  if (first === '(' && args.at(-1) === ')') {
    return evaluateArguments(args.slice(1, -1), shell);
  }
  return args.length === 3 ? evaluateBinary(args, shell) : evaluateByPrecedence(args, shell);
}

/** Runs `test` or `[`. */
export function runTest(args: readonly string[], shell: ShellProcess, commandName: string): number {
  const isBracketForm = commandName === '[';
  if (isBracketForm && args.at(-1) !== ']') {
    return shell.reportError("[: missing `]'", USAGE_EXIT_CODE);
  }
  try {
    return evaluateArguments(isBracketForm ? args.slice(0, -1) : args, shell) ? 0 : 1;
  } catch (error) {
    if (error instanceof TestSyntaxError) {
      return shell.reportError(`${commandName}: ${error.message}`, USAGE_EXIT_CODE);
    }
    throw error;
  }
}
