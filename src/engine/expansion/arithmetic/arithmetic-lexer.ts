/** Unwinds the recursive descent. `evaluateArithmetic` turns it into a result. */
export class ArithmeticError extends Error {}

export interface ArithmeticToken {
  kind: 'number' | 'name' | 'operator' | 'end';
  /** A name includes its subscript, as in `items[1]`. */
  text: string;
}

const TOKEN_PATTERN =
  /(\d[\w#@]*)|([A-Za-z_]\w*(?:\[(?:[^[\]]|\[[^\]]*\])*\])?)|\*\*|\+\+|--|&&|\|\||(?:<<|>>|[-+*/%&|^<>=!])=?|[~?:,()]/y;
const WHITESPACE_PATTERN = /\s*/y;
const NAME_START_PATTERN = /[A-Za-z_]/;
const DIGITS = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ@_';
const MAX_CASE_INSENSITIVE_BASE = 36;

export function wrapInteger(value: bigint): bigint {
  return BigInt.asIntN(64, value);
}

function splitBase(text: string): { base: number; digits: string } {
  const hashIndex = text.indexOf('#');
  if (hashIndex !== -1) {
    return { base: Number(text.slice(0, hashIndex)), digits: text.slice(hashIndex + 1) };
  }
  if (/^0x/i.test(text)) {
    return { base: 16, digits: text.slice(2) };
  }
  return { base: text.startsWith('0') ? 8 : 10, digits: text };
}

/** Reads an expression after its substitutions, which is when bash does: `$x` can supply operators too. */
export class ArithmeticLexer {
  token: ArithmeticToken = { kind: 'end', text: '' };
  /** The offset of the last token that was read, not counting the end of the input. */
  tokenOffset = 0;
  private offset = 0;
  private readonly source: string;

  constructor(source: string) {
    this.source = source;
    this.consumeToken();
  }

  /** Returns the current token and advances to the next. */
  consumeToken(): ArithmeticToken {
    const consumedToken = this.token;
    this.offset = this.skipWhitespace(this.offset);
    this.token = this.offset < this.source.length ? this.readToken() : { kind: 'end', text: '' };
    this.offset += this.token.text.length;
    return consumedToken;
  }

  /** Advances only if the current token is `operator`. */
  acceptOperator(operator: string): boolean {
    const isMatch = this.token.text === operator;
    if (isMatch) {
      this.consumeToken();
    }
    return isMatch;
  }

  /** Returns the value of the current token, which is a number. */
  parseNumber(): bigint {
    const { base, digits } = splitBase(this.token.text);
    if (!(base >= 2 && base <= DIGITS.length)) {
      throw this.createError('invalid arithmetic base', this.tokenOffset, this.offset);
    }
    let value = 0n;
    for (const digit of base <= MAX_CASE_INSENSITIVE_BASE ? digits.toLowerCase() : digits) {
      if (!DIGITS.slice(0, base).includes(digit)) {
        throw this.createError('value too great for base', this.tokenOffset, this.offset);
      }
      value = wrapInteger(value * BigInt(base) + BigInt(DIGITS.indexOf(digit)));
    }
    return value;
  }

  createError(reason: string, start = this.tokenOffset, end = this.source.length): ArithmeticError {
    const expression = this.source.slice(0, end);
    return new ArithmeticError(`${expression.trimStart()}: ${reason} (error token is "${expression.slice(start)}")`);
  }

  private skipWhitespace(offset: number): number {
    WHITESPACE_PATTERN.lastIndex = offset;
    return offset + (WHITESPACE_PATTERN.exec(this.source)?.[0].length ?? 0);
  }

  private readToken(): ArithmeticToken {
    const previousKind = this.token.kind;
    this.tokenOffset = this.offset;
    TOKEN_PATTERN.lastIndex = this.offset;
    const [text, numberText, nameText] = TOKEN_PATTERN.exec(this.source) ?? [];
    if (text === undefined) {
      const isAfterOperand = previousKind === 'number' || previousKind === 'name';
      throw this.createError(`syntax error: ${isAfterOperand ? 'invalid arithmetic operator' : 'operand expected'}`);
    }
    if (numberText || nameText) {
      return { kind: numberText ? 'number' : 'name', text };
    }
    // Unless it touches a name, `--` is two signs, as in `1--1`.
    const isDoubleSign =
      (text === '++' || text === '--') &&
      previousKind !== 'name' &&
      !NAME_START_PATTERN.test(this.source.charAt(this.skipWhitespace(this.offset + text.length)));
    return { kind: 'operator', text: isDoubleSign ? text.charAt(0) : text };
  }
}
