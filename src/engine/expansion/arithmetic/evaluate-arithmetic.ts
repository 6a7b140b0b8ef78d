import type { ExpansionContext } from '../expansion-context';
import { ArithmeticError, ArithmeticLexer, wrapInteger } from './arithmetic-lexer';
import { BINARY_OPERATORS, type BinaryOperator, UNARY_OPERATORS } from './arithmetic-operators';

type ArithmeticResult = { ok: true; value: bigint } | { ok: false; message: string };

interface VariableReference {
  name: string;
  key: string | undefined;
  /** The offset of the name in the expression. */
  offset: number;
}

const ASSIGNMENT_PATTERN = /^(?:[-+*/%&|^]|<<|>>)?=$/;
const DECIMAL_PATTERN = /^(?:0|[1-9]\d{0,17})$/;
const MAX_DEPTH = 48;
const STEPS_PER_OPERAND = 0.1;
const INCREMENTS = new Map([
  ['++', 1n],
  ['--', -1n],
]);

/** Evaluates while it reads, so that effects and errors occur in the same order as in bash. */
class Evaluator {
  /** True in an operand whose value is not needed, which has no effects and cannot divide by zero. */
  private isSkipping = false;
  private depth: number;
  private readonly lexer: ArithmeticLexer;
  private readonly context: ExpansionContext;

  constructor(source: string, context: ExpansionContext, depth = 0) {
    this.lexer = new ArithmeticLexer(source);
    this.context = context;
    this.depth = depth;
  }

  evaluateSource(): bigint {
    const value = this.lexer.token.kind === 'end' ? 0n : this.evaluateList();
    if (this.lexer.token.kind !== 'end') {
      throw this.lexer.createError('syntax error in expression');
    }
    return value;
  }

  private evaluateList(): bigint {
    let value = this.evaluateConditional();
    while (this.lexer.acceptOperator(',')) {
      value = this.evaluateConditional();
    }
    return value;
  }

  private evaluateConditional(): bigint {
    const condition = this.evaluateBinary(0);
    if (ASSIGNMENT_PATTERN.test(this.lexer.token.text)) {
      throw this.lexer.createError('attempted assignment to non-variable');
    }
    if (!this.lexer.acceptOperator('?')) {
      return condition;
    }
    const consequent = this.evaluateNested(() => this.evaluateList(), condition === 0n);
    if (!this.lexer.acceptOperator(':')) {
      throw this.lexer.createError("`:' expected for conditional expression");
    }
    const alternate = this.evaluateNested(() => this.evaluateConditional(), condition !== 0n);
    return condition === 0n ? alternate : consequent;
  }

  private evaluateBinary(minPrecedence: number): bigint {
    let left = this.evaluateOperand();
    let operator = BINARY_OPERATORS.get(this.lexer.token.text);
    while (operator && operator.precedence >= minPrecedence) {
      const { symbol, precedence } = operator;
      this.lexer.consumeToken();
      const rightOffset = this.lexer.tokenOffset;
      const isShortCircuit = symbol === (left === 0n ? '&&' : '||');
      const rightPrecedence = symbol === '**' ? precedence : precedence + 1;
      const right = this.evaluateNested(() => this.evaluateBinary(rightPrecedence), isShortCircuit);
      left = this.applyOperator(operator, left, right, rightOffset);
      operator = BINARY_OPERATORS.get(this.lexer.token.text);
    }
    return left;
  }

  private evaluateOperand(): bigint {
    const { lexer } = this;
    const { kind, text } = lexer.token;
    this.context.consumeSteps(STEPS_PER_OPERAND);
    if (kind === 'name') {
      return this.evaluateVariable();
    }
    if (kind === 'number') {
      const value = lexer.parseNumber();
      lexer.consumeToken();
      return value;
    }
    if (lexer.acceptOperator('(')) {
      const value = this.evaluateNested(() => this.evaluateList());
      if (!lexer.acceptOperator(')')) {
        throw lexer.createError("missing `)'");
      }
      return value;
    }
    return this.evaluatePrefixOperator(text);
  }

  private evaluatePrefixOperator(symbol: string): bigint {
    const increment = INCREMENTS.get(symbol);
    if (increment !== undefined) {
      this.lexer.consumeToken();
      const reference = this.consumeReference();
      return this.storeValue(reference, this.loadValue(reference) + increment);
    }
    const applyUnary = UNARY_OPERATORS.get(symbol);
    if (!applyUnary) {
      throw this.lexer.createError('syntax error: operand expected');
    }
    this.lexer.consumeToken();
    return applyUnary(this.evaluateNested(() => this.evaluateOperand()));
  }

  /** Evaluates a name together with the assignment or postfix operator that follows it. */
  private evaluateVariable(): bigint {
    const reference = this.consumeReference();
    const symbol = this.lexer.token.text;
    const value = symbol === '=' ? 0n : this.loadValue(reference);
    const increment = INCREMENTS.get(symbol);
    if (increment !== undefined) {
      this.lexer.consumeToken();
      this.storeValue(reference, value + increment);
    } else if (ASSIGNMENT_PATTERN.test(symbol)) {
      this.lexer.consumeToken();
      const rightOffset = this.lexer.tokenOffset;
      const right = this.evaluateNested(() => this.evaluateConditional());
      const operator = BINARY_OPERATORS.get(symbol.slice(0, -1));
      return this.storeValue(reference, operator ? this.applyOperator(operator, value, right, rightOffset) : right);
    }
    return value;
  }

  private checkDepth(errorOffset: number): void {
    if (this.depth >= MAX_DEPTH) {
      throw this.lexer.createError('expression recursion level exceeded', errorOffset);
    }
  }

  private evaluateNested(evaluate: () => bigint, shouldSkip = false): bigint {
    this.checkDepth(this.lexer.tokenOffset);
    const wasSkipping = this.isSkipping;
    this.isSkipping ||= shouldSkip;
    this.depth += 1;
    const value = evaluate();
    this.depth -= 1;
    this.isSkipping = wasSkipping;
    return value;
  }

  /** Evaluates the value or subscript of the variable at `offset`. */
  private evaluateText(text: string, offset: number): bigint {
    if (this.isSkipping) {
      return 0n;
    }
    if (DECIMAL_PATTERN.test(text)) {
      return BigInt(text);
    }
    this.checkDepth(offset);
    return this.evaluateNested(() => new Evaluator(text, this.context, this.depth).evaluateSource());
  }

  private applyOperator({ symbol, apply }: BinaryOperator, left: bigint, right: bigint, rightOffset: number): bigint {
    if (this.isSkipping) {
      return 0n;
    }
    if (right === 0n && (symbol === '/' || symbol === '%')) {
      throw this.lexer.createError('division by 0', rightOffset);
    }
    if (right < 0n && symbol === '**') {
      throw this.lexer.createError('exponent less than 0');
    }
    return wrapInteger(BigInt(apply(left, right)));
  }

  private consumeReference(): VariableReference {
    const offset = this.lexer.tokenOffset;
    const { text } = this.lexer.consumeToken();
    const bracketIndex = text.indexOf('[');
    if (bracketIndex === -1) {
      return { name: text, key: undefined, offset };
    }
    const name = text.slice(0, bracketIndex);
    const subscript = text.slice(bracketIndex + 1, -1);
    const isAssociative = this.context.variables.hasAttribute(name, 'associative');
    return { name, key: isAssociative ? subscript : String(this.evaluateText(subscript, offset)), offset };
  }

  private loadValue({ name, key, offset }: VariableReference): bigint {
    const { context } = this;
    const text = context.variables.getValue(name, key) ?? context.getSpecialParameter(name);
    if (text === undefined && context.options.has('nounset') && !this.isSkipping) {
      context.abortCommand(`${name}: unbound variable`, { isFatal: true });
    }
    return this.evaluateText(text ?? '', offset);
  }

  private storeValue({ name, key }: VariableReference, value: bigint): bigint {
    const { variables } = this.context;
    if (!this.isSkipping) {
      if (variables.hasAttribute(name, 'readonly')) {
        throw new ArithmeticError(`${name}: readonly variable`);
      }
      this.context.consumeSteps(key === undefined ? 0 : variables.getElements(name).size * STEPS_PER_OPERAND);
      variables.setElement(name, key, String(wrapInteger(value)));
    }
    return wrapInteger(value);
  }
}

/** Evaluates `source`, whose substitutions have been made, in signed 64-bit arithmetic. */
export function evaluateArithmetic(source: string, context: ExpansionContext): ArithmeticResult {
  try {
    return { ok: true, value: new Evaluator(source, context).evaluateSource() };
  } catch (error) {
    if (error instanceof ArithmeticError) {
      return { ok: false, message: error.message };
    }
    throw error;
  }
}

export function evaluateArithmeticOrAbort(source: string, context: ExpansionContext): bigint {
  const result = evaluateArithmetic(source, context);
  return result.ok ? result.value : context.abortCommand(result.message);
}
