import { wrapInteger } from './arithmetic-lexer';

export interface BinaryOperator {
  symbol: string;
  /** A higher value binds more tightly. */
  precedence: number;
  apply: (left: bigint, right: bigint) => bigint | boolean;
}

const SHIFT_MASK = 63n;

/** Wraps after each multiplication, so that a huge `exponent` costs no more than its bit count. */
function raiseToPower(base: bigint, exponent: bigint): bigint {
  if (exponent === 0n) {
    return 1n;
  }
  const evenPower = raiseToPower(wrapInteger(base * base), exponent / 2n);
  return exponent % 2n === 0n ? evenPower : wrapInteger(evenPower * base);
}

const PRECEDENCE_LEVELS: Record<string, BinaryOperator['apply']>[] = [
  { '||': (left, right) => left !== 0n || right !== 0n },
  { '&&': (left, right) => left !== 0n && right !== 0n },
  { '|': (left, right) => left | right },
  { '^': (left, right) => left ^ right },
  { '&': (left, right) => left & right },
  { '==': (left, right) => left === right, '!=': (left, right) => left !== right },
  {
    '<': (left, right) => left < right,
    '<=': (left, right) => left <= right,
    '>': (left, right) => left > right,
    '>=': (left, right) => left >= right,
  },
  { '<<': (left, right) => left << (right & SHIFT_MASK), '>>': (left, right) => left >> (right & SHIFT_MASK) },
  { '+': (left, right) => left + right, '-': (left, right) => left - right },
  { '*': (left, right) => left * right, '/': (left, right) => left / right, '%': (left, right) => left % right },
  { '**': raiseToPower },
];

export const BINARY_OPERATORS: ReadonlyMap<string, BinaryOperator> = new Map(
  PRECEDENCE_LEVELS.flatMap((level, precedence) =>
    Object.entries(level).map(([symbol, apply]) => [symbol, { symbol, precedence, apply }] as const),
  ),
);

export const UNARY_OPERATORS = new Map<string, (operand: bigint) => bigint>([
  ['+', (operand) => operand],
  ['-', (operand) => wrapInteger(-operand)],
  ['~', (operand) => ~operand],
  ['!', (operand) => BigInt(operand === 0n)],
]);
