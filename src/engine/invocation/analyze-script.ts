import type { Manual } from '../schema/manual-entry';
import { MAX_NESTING_DEPTH } from '../syntax/nesting-limit';
import type { Script, Word } from '../syntax/nodes';
import { compareBySpanStart, mergeSpans } from '../syntax/span';
import { walkScript } from '../syntax/walk-script';
import { flattenWordParts, getUnquotedText, isTextPart } from '../syntax/word-value';
import { getActiveEntry } from './invocation';
import { createUnparsedInvocation, isCommandTerminator, parseInvocation } from './parse-invocation';
import { parseShellCode } from './parse-shell-code';
import { type ResolvedName, resolveCommandName } from './resolve-command-name';
import type { AnalyzedScript, LocatedInvocation, ScriptAnalysis } from './script-analysis';
import { listTypedValues, type TypedValue } from './typed-values';

/** Bounds the total length of nested code and wrapped commands, which `eval eval …` makes quadratic. */
const MAX_NESTED_CHARACTER_COUNT = 20_000;

interface AnalysisContext {
  analysis: ScriptAnalysis;
  manual: Manual;
  functionNames: Set<string>;
  /** A substitution in `sh -c "a $(b)"` is in both the outer and the inner tree, and is collected once. */
  visitedCommandOffsets: Set<number>;
  nestedCharacterCount: number;
}

type InvocationOrigin = Pick<LocatedInvocation, 'node' | 'wrapper' | 'depth'>;

/** Returns true for the `LANG=C` of `env LANG=C sort`. */
export function isEnvironmentAssignment(argument: string): boolean {
  return /^[A-Za-z_]\w*=/.test(argument);
}

/** Returns false, and records `wrapper` as unparsed, if analysing `words` would exceed a limit. */
function reserveNestedWords(words: Word[], wrapper: LocatedInvocation, context: AnalysisContext): boolean {
  const characterCount = words.reduce((sum, { text }) => sum + text.length + 1, context.nestedCharacterCount);
  if (wrapper.depth >= MAX_NESTING_DEPTH || characterCount > MAX_NESTED_CHARACTER_COUNT) {
    context.analysis.unparsedCodeWrappers.push(wrapper);
    return false;
  }
  context.nestedCharacterCount = characterCount;
  return true;
}

function collectShellCode(
  words: Word[],
  prefixLength: number,
  wrapper: LocatedInvocation,
  context: AnalysisContext,
): void {
  if (!reserveNestedWords(words, wrapper, context)) {
    return;
  }
  const hasFixedText = words.flatMap(flattenWordParts).some(isTextPart);
  const result = hasFixedText ? parseShellCode(words, prefixLength) : undefined;
  if (!result || result.error) {
    context.analysis.unparsedCodeWrappers.push(wrapper);
  }
  if (result) {
    context.analysis.scripts.push({ script: result.script, wrapper, depth: wrapper.depth + 1 });
  }
}

function collectTypedValue(typedValue: TypedValue, wrapper: LocatedInvocation, context: AnalysisContext): void {
  const { kind, value, startIndex, endIndex, isAttached } = typedValue;
  const hasTerminator = kind === 'terminated-command' && isCommandTerminator(wrapper.args, endIndex - 1);
  const words = wrapper.argumentWords.slice(startIndex, hasTerminator ? endIndex - 1 : endIndex);
  const args = wrapper.args.slice(startIndex, startIndex + words.length);
  const origin = { node: wrapper.node, wrapper, depth: wrapper.depth };

  if (kind === 'shell-code' || kind === 'joined-shell-code') {
    collectShellCode(words, isAttached ? args.join(' ').length - value.length : 0, wrapper, context);
  } else if (kind === 'python-module') {
    const entry = context.manual.getPythonModuleEntry(value);
    collectInvocation(words, origin, context, { name: value, entry, resolution: entry ? 'manual' : 'unknown' });
  } else if (kind === 'command' || kind === 'terminated-command') {
    const nameIndex = args.findIndex((argument) => !isEnvironmentAssignment(argument));
    if (args[nameIndex]?.startsWith('-') === false && reserveNestedWords(words, wrapper, context)) {
      collectInvocation(words.slice(nameIndex), origin, context);
    }
  }
}

/** Returns true for a shell, `su` or `ssh` that was given no code or script, and therefore runs its standard input. */
export function readsShellCodeFromInput(invocation: LocatedInvocation): boolean {
  const { operands = [], options = [] } = getActiveEntry(invocation) ?? {};
  const codeSpecs = [...operands, ...options.filter(({ names }) => names.includes('-c'))];
  const acceptsShellCode = codeSpecs.some(({ kind }) => kind === 'shell-code' || kind === 'joined-shell-code');
  return acceptsShellCode && listTypedValues(invocation).length === 0;
}

function collectInlineInput(invocation: LocatedInvocation, context: AnalysisContext): void {
  for (const { operator, target, hereDocument } of invocation.node.redirections) {
    if (operator.startsWith('<<') && readsShellCodeFromInput(invocation)) {
      collectShellCode([hereDocument?.body ?? target], 0, invocation, context);
    }
  }
}

function collectInvocation(
  [nameWord, ...argumentWords]: Word[],
  origin: InvocationOrigin,
  context: AnalysisContext,
  resolvedName?: ResolvedName,
): void {
  if (!nameWord) {
    return;
  }
  const { name, resolution, entry } =
    resolvedName ?? resolveCommandName(nameWord, context.manual, context.functionNames);
  const args = argumentWords.map(getUnquotedText);
  const span = mergeSpans(nameWord.span, (argumentWords.at(-1) ?? nameWord).span);
  const parsedInvocation = entry ? parseInvocation(entry, args) : createUnparsedInvocation(name, args);
  const invocation = Object.assign(parsedInvocation, origin, { resolution, nameWord, argumentWords, span });
  context.analysis.invocations.push(invocation);
  listTypedValues(invocation).forEach((typedValue) => collectTypedValue(typedValue, invocation, context));
  collectInlineInput(invocation, context);
}

function collectScript({ script, wrapper, depth: scriptDepth }: AnalyzedScript, context: AnalysisContext): void {
  const { functionNames, visitedCommandOffsets } = context;
  walkScript(
    script,
    {
      visitCommand(node, depth) {
        if (node.kind === 'function') {
          functionNames.add(node.name.text);
        } else if (node.kind === 'simple' && !visitedCommandOffsets.has(node.span.start)) {
          visitedCommandOffsets.add(node.span.start);
          collectInvocation(node.words, { node, wrapper, depth }, context);
        }
      },
    },
    scriptDepth,
  );
}

/** Finds every command that `script` would run, looking through wrappers and into shell-code arguments. */
export function analyzeScript(source: string, script: Script, manual: Manual): ScriptAnalysis {
  const scripts = [{ script, wrapper: undefined, depth: 0 }];
  const analysis: ScriptAnalysis = { source, scripts, invocations: [], unparsedCodeWrappers: [] };
  const context: AnalysisContext = {
    analysis,
    manual,
    functionNames: new Set(),
    visitedCommandOffsets: new Set(),
    nestedCharacterCount: 0,
  };
  // `analysis.scripts` is a work queue: collecting a script appends the shell code nested in it.
  for (const analyzedScript of analysis.scripts) {
    collectScript(analyzedScript, context);
  }
  analysis.invocations.sort(compareBySpanStart);
  return analysis;
}
