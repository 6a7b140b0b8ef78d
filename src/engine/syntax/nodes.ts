import type { Span } from './span';

/** Every span indexes the outermost source text, also in substitutions and nested shell code. */
interface Located {
  span: Span;
}

export interface Token<Text extends string = string> extends Located {
  text: Text;
}

export interface Script extends Located {
  statements: Statement[];
}

/** Pipelines joined by `&&` and `||`. `operators[index]` follows `pipelines[index]`. */
export interface Statement extends Located {
  pipelines: Pipeline[];
  operators: Token<'&&' | '||'>[];
  terminator: Token<';' | '&'> | undefined;
}

/** `operators[index]` follows `commands[index]`. */
export interface Pipeline extends Located {
  commands: Command[];
  operators: Token<'|' | '|&'>[];
  prefixes: Token<'!' | 'time'>[];
}

export type Command =
  | SimpleCommand
  | IfCommand
  | ForCommand
  | ArithmeticForCommand
  | WhileCommand
  | CaseCommand
  | GroupCommand
  | FunctionDefinition
  | ConditionalCommand
  | ArithmeticCommand;

interface CommandBase extends Located {
  redirections: Redirection[];
}

export interface SimpleCommand extends CommandBase {
  kind: 'simple';
  /** The assignments before the command name. */
  assignments: Assignment[];
  /** The command name and its arguments; empty for a bare assignment or redirection. */
  words: Word[];
}

export interface IfCommand extends CommandBase {
  kind: 'if';
  /** The `if` branch, then each `elif` branch. */
  branches: { condition: Script; body: Script }[];
  elseBody: Script | undefined;
}

export interface ForCommand extends CommandBase {
  kind: 'for' | 'select';
  variableName: string;
  /** Undefined without `in`, which iterates over the positional parameters. */
  words: Word[] | undefined;
  body: Script;
}

export interface ArithmeticForCommand extends CommandBase {
  kind: 'arithmetic-for';
  initializer: ArithmeticExpression | undefined;
  condition: ArithmeticExpression | undefined;
  update: ArithmeticExpression | undefined;
  body: Script;
}

export interface WhileCommand extends CommandBase {
  kind: 'while' | 'until';
  condition: Script;
  body: Script;
}

export interface CaseCommand extends CommandBase {
  kind: 'case';
  subject: Word;
  items: { patterns: Word[]; body: Script; terminator: ';;' | ';&' | ';;&' }[];
}

interface GroupCommand extends CommandBase {
  kind: 'subshell' | 'group' | 'coprocess';
  body: Script;
}

export interface FunctionDefinition extends CommandBase {
  kind: 'function';
  name: Token;
  body: Command;
}

/** `[[ expression ]]` */
interface ConditionalCommand extends CommandBase {
  kind: 'conditional';
  expression: ConditionalExpression;
}

/** `(( expression ))` */
interface ArithmeticCommand extends CommandBase {
  kind: 'arithmetic';
  expressionText: string;
  expression: ArithmeticExpression | undefined;
}

export type ConditionalExpression =
  | { kind: 'unary'; operator: string; operand: Word }
  | { kind: 'binary'; operator: string; left: Word; right: Word }
  | { kind: 'logical'; operator: '&&' | '||'; operands: ConditionalExpression[] }
  | { kind: 'not'; operand: ConditionalExpression };

export type ArithmeticExpression =
  | { kind: 'operand'; word: Word }
  | { kind: 'unary'; operator: string; isPrefix: boolean; operand: ArithmeticExpression }
  | { kind: 'binary'; operator: string; left: ArithmeticExpression; right: ArithmeticExpression }
  | {
      kind: 'ternary';
      condition: ArithmeticExpression;
      consequent: ArithmeticExpression;
      alternate: ArithmeticExpression;
    };

export interface Assignment extends Located {
  name: string;
  index: Word | undefined;
  isAppend: boolean;
  /** An array of words for `name=(a b)`. */
  value: Word | Word[];
}

export interface Redirection extends Located {
  operator: '>' | '>>' | '>|' | '&>' | '&>>' | '>&' | '<' | '<>' | '<&' | '<<<' | '<<' | '<<-';
  /** The file descriptor number written before `operator`. */
  descriptor: number | undefined;
  /** The path, descriptor, here-string or here-document delimiter. */
  target: Word;
  hereDocument: HereDocument | undefined;
}

export interface HereDocument {
  /** Expands as if inside double quotes. It is one literal part if `isQuoted` is true. */
  body: Word;
  isQuoted: boolean;
  isTerminated: boolean;
}

export interface Word extends Token {
  parts: WordPart[];
  /** Set for a `name=value` argument of `export`, `declare`, `local` and `readonly`, which is not split. */
  assignment?: Assignment;
}

export type WordPart =
  | TextPart
  | DoubleQuotedPart
  | TildePart
  | GlobPart
  | BracePart
  | ParameterPart
  | CommandSubstitutionPart
  | ProcessSubstitutionPart
  | ArithmeticPart;

/** Fixed text. `value` is `text` without its quotes or backslash; an `escape` holds one character. */
export interface TextPart extends Token {
  kind: 'literal' | 'escape' | 'single-quoted' | 'ansi-c-quoted';
  value: string;
}

export interface DoubleQuotedPart extends Token {
  kind: 'double-quoted';
  parts: WordPart[];
}

export interface TildePart extends Token {
  kind: 'tilde';
  /** The text after `~`: empty, `+`, `-` or a login name. */
  suffix: string;
}

/** An unquoted `*`, `?`, bracket expression or extended glob. `parts` covers the text between its brackets. */
interface GlobPart extends Token {
  kind: 'glob';
  parts: WordPart[];
}

/** `{a,b}` or `{1..5}`. `parts` covers the text between the outer braces, commas and inner braces included. */
interface BracePart extends Token {
  kind: 'brace';
  parts: WordPart[];
}

export interface ParameterPart extends Token {
  kind: 'parameter';
  name: string;
  prefix: '!' | '#' | undefined;
  index: Word | undefined;
  /** `${name/a/b}` has the operator `/` and the operands `a` and `b`. */
  operation: { operator: string; operands: Word[] } | undefined;
}

interface CommandSubstitutionPart extends Token {
  kind: 'command-substitution';
  script: Script;
}

interface ProcessSubstitutionPart extends Token {
  kind: 'process-substitution';
  operator: '<' | '>';
  script: Script;
}

interface ArithmeticPart extends Token {
  kind: 'arithmetic';
  expression: ArithmeticExpression | undefined;
}
