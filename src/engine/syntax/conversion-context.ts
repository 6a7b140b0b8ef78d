import type { ParsedScript } from 'unbash';

import type { Script, Token } from './nodes';
import type { ParseError } from './parse-error';
import type { Span } from './span';

export interface UnbashRange {
  pos: number;
  end: number;
}

/** unbash parses `script` when it is first read. */
export interface UnbashSubstitution extends UnbashRange {
  script: ParsedScript | undefined;
}

/** The state shared by the functions that convert an unbash tree to the nodes of `nodes.ts`. */
export interface ConversionContext {
  /** The text that unbash positions index. */
  text: string;
  /** Maps an offset in `text` to an offset in the outermost source. One past the end maps to the end. */
  mapOffset(offset: number): number;
  convertSubstitution(substitution: UnbashSubstitution, context: ConversionContext): Script;
  nestingDepth: number;
  errors: ParseError[];
  /** The first token of each compound command that is not closed, innermost first. */
  unclosedKeywords: Token[];
}

export function convertSpan({ pos, end }: UnbashRange, context: ConversionContext): Span {
  return { start: context.mapOffset(pos), end: context.mapOffset(end) };
}

export function sliceText({ pos, end }: UnbashRange, context: ConversionContext): string {
  return context.text.slice(pos, end);
}

export function createToken<Text extends string>(text: Text, pos: number, context: ConversionContext): Token<Text> {
  return { text, span: { start: context.mapOffset(pos), end: context.mapOffset(pos + text.length) } };
}
