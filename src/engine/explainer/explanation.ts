import type { LocatedInvocation } from '../invocation/script-analysis';
import type { Risk } from '../risk/risk';
import type { Severity } from '../schema/manual-entry';
import type { HighlightedToken, SyntaxRole } from '../syntax/highlight';
import type { Span } from '../syntax/span';

export interface SourceToken extends HighlightedToken {
  /** The highest severity of the risks that cover the token. */
  severity: Severity | undefined;
  isErrorPosition: boolean;
}

/** A remark on how the text was copied, such as a prompt, a placeholder or a curly quote. */
export interface PasteNote {
  title: string;
  description: string;
  span: Span;
}

/** One thing that the shell does with a piece of syntax. */
export interface SyntaxStep {
  kind: 'syntax';
  code: string;
  role: SyntaxRole;
  description: string;
  span: Span;
}

/** The words of one simple command, with their quotes removed. */
export interface WordsStep {
  kind: 'words';
  words: { text: string; role: SyntaxRole }[];
  span: Span;
}

export type ShellStep = SyntaxStep | WordsStep;

/** The steps of the statements that start on one line. */
export interface StepGroup {
  lineNumber: number;
  steps: ShellStep[];
}

export interface ArgumentRow {
  kind: 'subcommand' | 'option' | 'operand' | 'wrapped-command';
  code: string;
  description: string;
  isKnown: boolean;
  macNote?: string;
  span: Span;
}

export interface CommandCard {
  invocation: LocatedInvocation;
  name: string;
  /** The manual's summary, or the reason why there is none. */
  summary: string;
  /** What the command does with the pasted arguments. */
  effect: string | undefined;
  remarks: string[];
  macNote: string | undefined;
  rows: ArgumentRow[];
  severity: Severity | undefined;
}

export type UncheckedKind =
  | 'unknown-command'
  | 'unknown-subcommand'
  | 'unknown-option'
  | 'script-file'
  | 'dynamic-name'
  | 'inline-code'
  | 'deep-nesting';

/** Something in the source whose effect the app cannot tell. */
export interface UncheckedItem {
  kind: UncheckedKind;
  code: string;
}

interface AnnotatedSource {
  /** The pasted text with LF line endings. Every span indexes this string. */
  source: string;
  tokens: SourceToken[];
  notes: PasteNote[];
  risks: Risk[];
}

export interface Explanation extends AnnotatedSource {
  kind: 'explanation';
  stepGroups: StepGroup[];
  cards: CommandCard[];
  uncheckedItems: UncheckedItem[];
}

/** `risks` covers what could be parsed, because a shell runs the complete lines before the error. */
export interface ParseFailure extends AnnotatedSource {
  kind: 'parse-failure';
  position: number;
  title: string;
  description: string;
}

export interface LengthRefusal {
  kind: 'too-long';
  characterCount: number;
}

export type ExplainResult = Explanation | ParseFailure | LengthRefusal;
