import { ALWAYS_TRUE, type Predicate, type PredicateResult, type Search } from './predicate';
import type { Operator, Token } from './read-tokens';

/** Bounds the recursion of the parser and of the evaluation. */
const MAX_NESTING_DEPTH = 100;

function combineCategories(predicates: readonly Predicate[]): Predicate['category'] {
  const categories = predicates.map(({ category }) => category);
  if (categories.includes('action')) {
    return 'action';
  }
  return categories.includes('inode') ? 'inode' : 'dirent';
}

/**
 * Moves tests that need no stat(2) before those that do, but never past an action, as GNU find's optimizer does. This
 * decides whether an inaccessible file causes an error.
 */
function reorderTests(predicates: readonly Predicate[]): Predicate[] {
  const orderedPredicates: Predicate[] = [];
  for (const predicate of predicates) {
    const index =
      predicate.category === 'dirent'
        ? orderedPredicates.findLastIndex(({ category }) => category !== 'inode') + 1
        : orderedPredicates.length;
    orderedPredicates.splice(index, 0, predicate);
  }
  return orderedPredicates;
}

/** `token` stands where an operand is required, and is undefined at the end of the expression. */
function describeMissingOperand(token: Token | undefined, previousToken: Token | undefined): string {
  if (token && token.operator !== ')') {
    return `invalid expression; you have used a binary operator '${token.text}' with nothing before it.`;
  }
  if (!previousToken) {
    return "invalid expression: expected expression before closing parentheses ')'.";
  }
  if (previousToken.operator === '(') {
    return token
      ? 'invalid expression; empty parentheses are not allowed.'
      : "invalid expression; expected to find a ')' but didn't see one. Perhaps you need an extra predicate after '('";
  }
  return token
    ? `expected an expression between '${previousToken.text}' and ')'`
    : `expected an expression after '${previousToken.text}'`;
}

class ExpressionParser {
  private readonly tokens: readonly Token[];
  private readonly search: Search;
  private index = 0;
  private error: string | undefined;

  constructor(tokens: readonly Token[], search: Search) {
    this.tokens = tokens;
    this.search = search;
  }

  parseTokens(): PredicateResult {
    const predicate = this.parseList(0);
    if (this.index < this.tokens.length) {
      this.recordError("you have too many ')'");
    }
    return this.error === undefined ? predicate : { error: this.error };
  }

  /** Keeps the first error and skips the remaining tokens, which ends every loop. */
  private recordError(message: string): Predicate {
    this.error ??= message;
    this.index = this.tokens.length;
    return ALWAYS_TRUE;
  }

  private consumeOperator(operator: Operator): boolean {
    const isPresent = this.tokens[this.index]?.operator === operator;
    this.index += isPresent ? 1 : 0;
    return isPresent;
  }

  private isAtOperand(): boolean {
    const token = this.tokens[this.index];
    return token?.predicate !== undefined || token?.operator === '(' || token?.operator === '!';
  }

  private parseList(depth: number): Predicate {
    const operands = [this.parseDisjunction(depth)];
    while (this.consumeOperator(',')) {
      operands.push(this.parseDisjunction(depth));
    }
    return {
      category: combineCategories(operands),
      evaluate: (entry) => operands.map(({ evaluate }) => evaluate(entry)).at(-1) === true,
    };
  }

  private parseDisjunction(depth: number): Predicate {
    const operands = [this.parseConjunction(depth)];
    while (this.consumeOperator('-o')) {
      operands.push(this.parseConjunction(depth));
    }
    const orderedOperands = reorderTests(operands);
    return {
      category: combineCategories(operands),
      evaluate: (entry) => orderedOperands.some(({ evaluate }) => evaluate(entry)),
    };
  }

  private parseConjunction(depth: number): Predicate {
    const operands = [this.parseOperand(depth)];
    while (this.consumeOperator('-a') || this.isAtOperand()) {
      operands.push(this.parseOperand(depth));
    }
    const orderedOperands = reorderTests(operands);
    return {
      category: combineCategories(operands),
      evaluate: (entry) => orderedOperands.every(({ evaluate }) => !this.search.hasQuit && evaluate(entry)),
    };
  }

  private parseOperand(depth: number): Predicate {
    if (depth > MAX_NESTING_DEPTH) {
      return this.recordError('invalid expression');
    }
    if (this.consumeOperator('!')) {
      const { category, evaluate } = this.parseOperand(depth + 1);
      return { category, evaluate: (entry) => !evaluate(entry) };
    }
    if (this.consumeOperator('(')) {
      const group = this.parseList(depth + 1);
      return this.consumeOperator(')')
        ? group
        : this.recordError("invalid expression; I was expecting to find a ')' somewhere but did not see one.");
    }
    const token = this.tokens[this.index];
    if (!token?.predicate) {
      return this.recordError(describeMissingOperand(token, this.tokens[this.index - 1]));
    }
    this.index += 1;
    return token.predicate;
  }
}

/** Combines `tokens` by find's precedence: `!`, then `-a`, then `-o`, then `,`. */
export function parseExpression(tokens: readonly Token[], search: Search): PredicateResult {
  return tokens.length === 0 ? ALWAYS_TRUE : new ExpressionParser(tokens, search).parseTokens();
}
