import { SPACE_CHARACTERS, WORD_CHARACTERS } from '../../../expansion/character-classes';
import { EMPTY_BRACKET_MESSAGE, parseBracketExpression, UNMATCHED_BRACKET_MESSAGE } from './parse-bracket-expression';
import { combineNodes, PATTERN_TOO_BIG_MESSAGE, type RegexNode } from './regex-node';

interface ParsedRegex {
  /** Incomplete if `error` is set. */
  node: RegexNode;
  groupCount: number;
  error?: string;
  warnings: string[];
}

interface Quantifier {
  minCount: number;
  maxCount: number;
}

/** Bounds the depth of the tree, and with it every recursion over the tree. */
const MAX_OPERATOR_COUNT = 250;

/** The operators that need a backslash in a basic regular expression. */
const BACKSLASHED_OPERATORS = '(){}|+?';

const QUANTIFIERS = new Map<string, Quantifier>([
  ['*', { minCount: 0, maxCount: Infinity }],
  ['+', { minCount: 1, maxCount: Infinity }],
  ['?', { minCount: 0, maxCount: 1 }],
]);

const ESCAPE_NODES = new Map<string, RegexNode>([
  ['w', { kind: 'set', source: `[${WORD_CHARACTERS}]` }],
  ['W', { kind: 'set', source: `[^${WORD_CHARACTERS}]` }],
  ['s', { kind: 'set', source: `[${SPACE_CHARACTERS}]` }],
  ['S', { kind: 'set', source: `[^${SPACE_CHARACTERS}]` }],
  ['b', { kind: 'word-edge', isMatch: (isWordBefore, isWordAfter) => isWordBefore !== isWordAfter }],
  ['B', { kind: 'word-edge', isMatch: (isWordBefore, isWordAfter) => isWordBefore === isWordAfter }],
  ['<', { kind: 'word-edge', isMatch: (isWordBefore, isWordAfter) => !isWordBefore && isWordAfter }],
  ['>', { kind: 'word-edge', isMatch: (isWordBefore, isWordAfter) => isWordBefore && !isWordAfter }],
  ['`', { kind: 'line-start' }],
  ["'", { kind: 'line-end' }],
]);

class RegexParser {
  private readonly pattern: string;
  private readonly isExtended: boolean;
  private readonly warnings: string[] = [];
  private error: string | undefined;
  private offset = 0;
  private groupCount = 0;
  private readonly openGroupNumbers: number[] = [];
  private operatorCount = 0;

  constructor(pattern: string, isExtended: boolean) {
    this.pattern = pattern;
    this.isExtended = isExtended;
  }

  parsePattern(): ParsedRegex {
    const node = this.parseAlternation();
    return { node, groupCount: this.groupCount, error: this.error, warnings: this.warnings };
  }

  /** Keeps the first error and skips the rest of the pattern, which ends every loop. Returns an empty node. */
  private recordError(message: string): RegexNode {
    this.error ??= message;
    this.offset = this.pattern.length;
    return { kind: 'literal', text: '' };
  }

  private formatOperator(operator: string): string {
    return !this.isExtended && BACKSLASHED_OPERATORS.includes(operator) ? `\\${operator}` : operator;
  }

  private isAtOperator(operator: string): boolean {
    return this.pattern.startsWith(this.formatOperator(operator), this.offset);
  }

  private consumeOperator(operator: string): boolean {
    const isPresent = this.isAtOperator(operator);
    this.offset += isPresent ? this.formatOperator(operator).length : 0;
    return isPresent;
  }

  private consumeCharacter(): string {
    const [character = ''] = this.pattern.slice(this.offset, this.offset + 2);
    this.offset += character.length;
    return character;
  }

  private countOperator(): void {
    this.operatorCount += 1;
    if (this.operatorCount > MAX_OPERATOR_COUNT) {
      this.recordError(PATTERN_TOO_BIG_MESSAGE);
    }
  }

  private isAtSequenceEnd(): boolean {
    const isAtGroupEnd = this.openGroupNumbers.length > 0 && this.isAtOperator(')');
    return this.offset >= this.pattern.length || this.isAtOperator('|') || isAtGroupEnd;
  }

  private parseAlternation(): RegexNode {
    const branches = [this.parseSequence()];
    while (this.consumeOperator('|')) {
      branches.push(this.parseSequence());
    }
    return combineNodes('alternation', branches);
  }

  private parseSequence(): RegexNode {
    const items: RegexNode[] = this.consumeOperator('^') ? [{ kind: 'line-start' }] : [];
    // With nothing to repeat, a quantifier is ignored in an extended expression and is a literal in a basic one.
    while (this.isExtended && QUANTIFIERS.has(this.pattern.charAt(this.offset))) {
      this.warnings.push(`${this.consumeCharacter()} at start of expression`);
    }
    if (this.isExtended && this.isAtOperator('{') && this.parseInterval()) {
      this.warnings.push('{...} at start of expression');
    }
    while (!this.isAtSequenceEnd()) {
      let item = this.parseAtom();
      for (let quantifier = this.parseQuantifier(); quantifier; quantifier = this.parseQuantifier()) {
        this.countOperator();
        item = { kind: 'repetition', body: item, ...quantifier };
      }
      items.push(item);
    }
    return combineNodes('sequence', items);
  }

  private parseQuantifier(): Quantifier | undefined {
    for (const [operator, quantifier] of QUANTIFIERS) {
      if (this.consumeOperator(operator)) {
        return quantifier;
      }
    }
    return this.isAtOperator('{') ? this.parseInterval() : undefined;
  }

  /** In an extended expression, a `{` that starts no interval is a literal. */
  private parseInterval(): Quantifier | undefined {
    const remainingText = this.pattern.slice(this.offset);
    const match = (this.isExtended ? /^\{(\d*)(,\d*)?\}/ : /^\\\{(\d*)(,\d*)?\\\}/).exec(remainingText);
    const [text = '', minText = '', maxText] = match ?? [];
    const minCount = Number(minText);
    const maxCount = maxText === undefined ? minCount : Number(maxText.slice(1) || Infinity);
    if ((minText || maxText) && minCount <= maxCount) {
      this.offset += text.length;
      return { minCount, maxCount };
    }
    if (match || !this.isExtended) {
      this.recordError(
        remainingText.includes(this.formatOperator('}')) ? 'Invalid content of \\{\\}' : 'Unmatched \\{',
      );
    }
    return undefined;
  }

  private parseAtom(): RegexNode {
    if (this.consumeOperator('(')) {
      return this.parseGroup();
    }
    if (this.isAtOperator('[')) {
      return this.parseSet();
    }
    const character = this.consumeCharacter();
    if (character === '\\') {
      return this.parseEscape();
    }
    if (character === '^' && this.isExtended) {
      return { kind: 'line-start' };
    }
    if (character === '$' && (this.isExtended || this.isAtSequenceEnd())) {
      return { kind: 'line-end' };
    }
    return character === '.' ? { kind: 'set', source: '.' } : { kind: 'literal', text: character };
  }

  private parseGroup(): RegexNode {
    this.countOperator();
    this.groupCount += 1;
    const groupNumber = this.groupCount;
    this.openGroupNumbers.push(groupNumber);
    const body = this.parseAlternation();
    this.openGroupNumbers.pop();
    return this.consumeOperator(')') ? { kind: 'group', groupNumber, body } : this.recordError('Unmatched ( or \\(');
  }

  private parseSet(): RegexNode {
    const result = parseBracketExpression(this.pattern, this.offset);
    if ('error' in result) {
      return this.recordError(result.error);
    }
    this.offset = result.end;
    return { kind: 'set', source: result.source };
  }

  private parseEscape(): RegexNode {
    const character = this.consumeCharacter();
    if (character === '') {
      return this.recordError('Trailing backslash');
    }
    if (character === ')' && !this.isExtended) {
      return this.recordError('Unmatched ) or \\)');
    }
    if (/[1-9]/.test(character)) {
      const groupNumber = Number(character);
      return groupNumber > this.groupCount || this.openGroupNumbers.includes(groupNumber)
        ? this.recordError('Invalid back reference')
        : { kind: 'back-reference', groupNumber };
    }
    return ESCAPE_NODES.get(character) ?? { kind: 'literal', text: character };
  }
}

/** Parses a POSIX basic or extended regular expression with the GNU extensions. Messages are those of GNU grep. */
export function parseRegex(pattern: string, isExtended: boolean): ParsedRegex {
  return new RegexParser(pattern, isExtended).parsePattern();
}

/** Returns true if the extended expression `pattern` ends inside a bracket expression. */
export function hasUnclosedBracket(pattern: string): boolean {
  const { error } = parseRegex(pattern, true);
  return error === EMPTY_BRACKET_MESSAGE || error === UNMATCHED_BRACKET_MESSAGE;
}
