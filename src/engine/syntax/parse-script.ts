import { parse, type ParsedScript } from 'unbash';

import {
  type ConversionContext,
  convertSpan,
  sliceText,
  type UnbashRange,
  type UnbashSubstitution,
} from './conversion-context';
import { convertError } from './convert-error';
import { convertNestedScript, convertScript } from './convert-script';
import { findExcessiveNesting } from './nesting-limit';
import type { Script } from './nodes';
import type { ParseError } from './parse-error';
import { maskSpans, type Span } from './span';

/** An ordinary word character that cannot extend a variable name before it. */
const LITERAL_MASK_CHARACTER = '%';

export interface ParseResult {
  /** If `error` is set, this holds only what could be recovered and must not be executed. */
  script: Script;
  error: ParseError | undefined;
}

interface ParseOptions {
  /** Sorted ranges to read as plain word characters, such as the placeholder `<your name>`. */
  literalSpans?: readonly Span[];
  /** Maps an offset in `source` to the offset that spans and errors report. */
  mapOffset?: (offset: number) => number;
  /** The scripts of substitutions that are already parsed, keyed by mapped start offset. */
  parsedSubstitutions?: ReadonlyMap<number, Script>;
}

function reportFirstError({ errors = [] }: ParsedScript, context: ConversionContext): void {
  if (errors[0]) {
    context.errors.push(convertError(errors[0], context));
  }
}

/** The positions in a backtick substitution with escapes index `decodedText`, in which the backslashes are gone. */
function createBacktickContext(decodedText: string, range: UnbashRange, context: ConversionContext): ConversionContext {
  const body = { pos: range.pos + 1, end: range.end - 1 };
  const offsets = Array.from(sliceText(body, context).matchAll(/\\[$`\\]|[^]/g), ({ index }) => body.pos + index);
  return { ...context, text: decodedText, mapOffset: (offset) => context.mapOffset(offsets[offset] ?? body.end) };
}

function convertSubstitution(substitution: UnbashSubstitution, context: ConversionContext): Script {
  const node = substitution.script;
  if (!node) {
    return { span: convertSpan(substitution, context), statements: [] };
  }
  const innerContext = node.source === undefined ? context : createBacktickContext(node.source, substitution, context);
  const script = convertNestedScript(node, innerContext);
  reportFirstError(node, innerContext);
  return script;
}

function endsWithContinuation(source: string, node: ParsedScript): boolean {
  let backslashCount = 0;
  while (source[source.length - 1 - backslashCount] === '\\') {
    backslashCount += 1;
  }
  const trailingText = source.slice(Math.max(node.commands.at(-1)?.end ?? 0, source.lastIndexOf('\n')));
  return backslashCount % 2 === 1 && !trailingText.includes('#');
}

export function parseScript(source: string, options: ParseOptions = {}): ParseResult {
  const { literalSpans = [], mapOffset, parsedSubstitutions } = options;
  const clampOffset = (offset: number): number => (offset < source.length ? Math.max(0, offset) : source.length);
  const context: ConversionContext = {
    text: source,
    mapOffset: mapOffset ? (offset) => mapOffset(clampOffset(offset)) : clampOffset,
    convertSubstitution: (substitution, currentContext) =>
      parsedSubstitutions?.get(currentContext.mapOffset(substitution.pos)) ??
      convertSubstitution(substitution, currentContext),
    nestingDepth: 0,
    errors: [],
    unclosedKeywords: [],
  };

  const nestingOffset = findExcessiveNesting(source);
  if (nestingOffset !== undefined) {
    const script = { span: convertSpan({ pos: 0, end: source.length }, context), statements: [] };
    return { script, error: { kind: 'nesting-limit', position: context.mapOffset(nestingOffset) } };
  }

  const node = parse(`${maskSpans(source, literalSpans, LITERAL_MASK_CHARACTER)}\n`);
  const script = convertScript(node, context);
  reportFirstError(node, context);
  if (endsWithContinuation(source, node)) {
    context.errors.push({ kind: 'trailing-operator', operator: '\\', position: context.mapOffset(source.length - 1) });
  }
  return { script, error: context.errors.sort((left, right) => left.position - right.position)[0] };
}
