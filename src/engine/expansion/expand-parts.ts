import type { TildePart, WordPart } from '../syntax/nodes';
import { parseScript } from '../syntax/parse-script';
import { evaluateArithmeticOrAbort } from './arithmetic/evaluate-arithmetic';
import type { ExpansionContext } from './expansion-context';
import { expandParameter } from './parameters/expand-parameter';
import { joinSegments, type Segment } from './segment';

const SUBSTITUTION_START_PATTERN = /[$`"]/;
const STEPS_PER_SEGMENT = 0.05;
const STEPS_PER_CHARACTER = 0.004;
const TILDE_VARIABLES = new Map([
  ['', 'HOME'],
  ['+', 'PWD'],
  ['-', 'OLDPWD'],
]);

function expandTilde({ suffix, text }: TildePart, context: ExpansionContext): string {
  const variableName = TILDE_VARIABLES.get(suffix);
  return (variableName && context.variables.getValue(variableName)) ?? context.getHomeDirectory(suffix) ?? text;
}

function trimTrailingNewlines(text: string): string {
  let end = text.length;
  while (text[end - 1] === '\n') {
    end -= 1;
  }
  return text.slice(0, end);
}

/** Makes the substitutions in the source of an arithmetic expression, which behaves as if in double quotes. */
export function substituteArithmeticSource(source: string, context: ExpansionContext): string {
  if (!SUBSTITUTION_START_PATTERN.test(source)) {
    return source;
  }
  const { script, error } = parseScript(`"${source}"`);
  const command = script.statements[0]?.pipelines[0]?.commands[0];
  if (error || command?.kind !== 'simple') {
    return source;
  }
  context.consumeSteps(1);
  return command.words.map(({ parts }) => joinSegments(expandParts(parts, true, context))).join(' ');
}

function expandPart(
  part: WordPart,
  siblingParts: readonly WordPart[],
  isQuoted: boolean,
  context: ExpansionContext,
): Segment | Segment[] {
  const literalKind = isQuoted ? 'quoted' : 'literal';
  const substitutedKind = isQuoted ? 'quoted' : 'substituted';
  const expandEnclosed = (opening: string, parts: WordPart[], closing: string): Segment[] => [
    { kind: literalKind, text: opening },
    ...expandParts(parts, isQuoted, context),
    { kind: literalKind, text: closing },
  ];
  switch (part.kind) {
    case 'literal':
      return { kind: literalKind, text: part.value };
    case 'escape':
    case 'single-quoted':
    case 'ansi-c-quoted':
      return { kind: 'quoted', text: part.value };
    case 'double-quoted':
      return expandParts(part.parts, true, context);
    case 'tilde':
      return { kind: 'quoted', text: expandTilde(part, context) };
    case 'glob':
      if (part.text.endsWith(')')) {
        return context.stopAsNotSimulated(part.text);
      }
      return part.parts.length > 0 ? expandEnclosed('[', part.parts, ']') : { kind: literalKind, text: part.text };
    case 'brace':
      return expandEnclosed('{', part.parts, '}');
    case 'parameter':
      return expandParameter({
        part,
        siblingParts,
        isQuoted,
        context,
        expandParts: (parts, isOperandQuoted) => expandParts(parts, isOperandQuoted, context),
      });
    case 'command-substitution':
      // The parser accepts `${ command; }`, which bash 5.2 does not have.
      if (part.text.startsWith('${')) {
        return context.abortCommand(`${part.text}: bad substitution`);
      }
      return { kind: substitutedKind, text: trimTrailingNewlines(context.captureOutput(part.script)) };
    case 'process-substitution':
      return part.operator === '<'
        ? { kind: 'quoted', text: context.createPipePath(context.captureOutput(part.script)) }
        : context.stopAsNotSimulated('>( )');
    case 'arithmetic': {
      const source = part.text.startsWith('$[') ? part.text.slice(2, -1) : part.text.slice(3, -2);
      const value = evaluateArithmeticOrAbort(substituteArithmeticSource(source, context), context);
      return { kind: substitutedKind, text: String(value) };
    }
  }
}

/** Performs tilde, parameter, command and arithmetic substitution, from left to right. */
export function expandParts(parts: readonly WordPart[], isQuoted: boolean, context: ExpansionContext): Segment[] {
  if (parts.length === 0) {
    return isQuoted ? [{ kind: 'quoted', text: '' }] : [];
  }
  const segments = parts.flatMap((part) => expandPart(part, parts, isQuoted, context));
  const totalLength = segments.reduce((length, { text }) => length + text.length, 0);
  context.checkExpansionSize(1, totalLength);
  context.consumeSteps(segments.length * STEPS_PER_SEGMENT + totalLength * STEPS_PER_CHARACTER);
  return segments;
}
