import type { ConditionalExpression } from '../../syntax/nodes';
import { formatCode } from '../../text/prose';

const PREDICATES = new Map(
  Object.entries({
    '-e': 'exists',
    '-f': 'is a file',
    '-d': 'is a folder',
    '-L': 'is a link',
    '-h': 'is a link',
    '-s': 'is a file with something in it',
    '-r': 'can be read',
    '-w': 'can be changed',
    '-x': 'can be run',
    '-z': 'is empty',
    '-n': 'is not empty',
    '-v': 'is a variable that is set',
    '-t': 'is a channel connected to a terminal',
    '=': 'matches',
    '==': 'matches',
    '!=': 'does not match',
    '=~': 'matches the regular expression',
    '<': 'sorts before',
    '>': 'sorts after',
    '-eq': 'equals',
    '-ne': 'does not equal',
    '-lt': 'is less than',
    '-le': 'is at most',
    '-gt': 'is more than',
    '-ge': 'is at least',
    '-nt': 'is newer than',
    '-ot': 'is older than',
    '-ef': 'is the same file as',
  }),
);

function describePredicate(operator: string): string {
  return PREDICATES.get(operator) ?? `passes the check ${formatCode(operator)}`;
}

/** Returns the expression of `[[ ]]` as a clause, such as "`notes.txt` is a file". */
export function describeCondition(expression: ConditionalExpression, isNested = false): string {
  switch (expression.kind) {
    case 'unary':
      return `${formatCode(expression.operand.text)} ${describePredicate(expression.operator)}`;
    case 'binary':
      return `${formatCode(expression.left.text)} ${describePredicate(expression.operator)} ${formatCode(expression.right.text)}`;
    case 'not':
      return `it is not true that ${describeCondition(expression.operand, true)}`;
    case 'logical': {
      const clauses = expression.operands.map((operand) => describeCondition(operand, true));
      const clause = clauses.join(expression.operator === '&&' ? ', and ' : ', or ');
      return isNested ? `(${clause})` : clause;
    }
  }
}
