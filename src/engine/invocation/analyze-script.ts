import type { Manual } from '../schema/manual-entry';
import { MAX_NESTING_DEPTH } from '../syntax/nesting-limit';
import type { Script, Word } from '../syntax/nodes';
import { compareBySpanStart, mergeSpans } from '../syntax/span';
import { walkScript } from '../syntax/walk-script';
import { flattenWordParts, getUnquotedText, isTextPart } from '../syntax/word-value';
import { type AssignedValues, expandLiteralVariable, findAssignedValue, recordAssignedValues } from './assigned-values';
import { createUnparsedInvocation, isCommandTerminator, parseInvocation } from './parse-invocation';
import { parseShellCode } from './parse-shell-code';
import { type ResolvedName, resolveCommandName } from './resolve-command-name';
import type { AnalyzedScript, LocatedInvocation, ScriptAnalysis } from './script-analysis';
import { listInputTexts, type PipeSources, readsShellCodeFromInput, recordPipeSources } from './standard-input';
import { listTypedValues, type TypedValue } from './typed-values';

/** Bounds the total length of nested code and wrapped commands, which `eval eval …` makes quadratic. */
const MAX_NESTED_CHARACTER_COUNT = 20_000;

interface AnalysisContext {
  analysis: ScriptAnalysis;
  functionNames: Set<string>;
  assignedValues: AssignedValues;
  pipeSources: PipeSources;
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
  codeWords: Word[],
  prefixLength: number,
  wrapper: LocatedInvocation,
  context: AnalysisContext,
): void {
  const words = codeWords.map((word) => findAssignedValue(word, context.assignedValues) ?? word);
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
    const entry = context.analysis.manual.getPythonModuleEntry(value);
    collectInvocation(words, origin, context, { name: value, entry, resolution: entry ? 'manual' : 'unknown' });
  } else if (kind === 'command' || kind === 'terminated-command') {
    const nameIndex = args.findIndex((argument) => !isEnvironmentAssignment(argument));
    if (args[nameIndex]?.startsWith('-') === false && reserveNestedWords(words, wrapper, context)) {
      collectInvocation(words.slice(nameIndex), origin, context);
    }
  }
}

/** The `bash` of `ssh host bash <<EOF` inherits the standard input of its wrapper. */
function collectInlineInput(invocation: LocatedInvocation, context: AnalysisContext): void {
  const { node, wrapper } = invocation;
  const ownTexts = listInputTexts(node, context.pipeSources);
  const canInheritInput = wrapper && ownTexts.length === 0 && !readsShellCodeFromInput(wrapper);
  const texts = canInheritInput ? listInputTexts(wrapper.node, context.pipeSources) : ownTexts;
  texts.forEach((words) => collectShellCode(words, 0, invocation, context));
}

function collectVariableCommand(wrapper: LocatedInvocation, context: AnalysisContext): void {
  const fieldWords = expandLiteralVariable(wrapper.nameWord, context.assignedValues);
  const words = [...fieldWords, ...wrapper.argumentWords];
  if (fieldWords.length > 0 && reserveNestedWords(words, wrapper, context)) {
    collectInvocation(words, { node: wrapper.node, wrapper, depth: wrapper.depth }, context);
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
    resolvedName ?? resolveCommandName(nameWord, context.analysis.manual, context.functionNames);
  const args = argumentWords.map(getUnquotedText);
  const span = mergeSpans(nameWord.span, (argumentWords.at(-1) ?? nameWord).span);
  const parsedInvocation = entry ? parseInvocation(entry, args) : createUnparsedInvocation(name, args);
  const invocation = Object.assign(parsedInvocation, origin, { resolution, nameWord, argumentWords, span });
  context.analysis.invocations.push(invocation);
  listTypedValues(invocation).forEach((typedValue) => collectTypedValue(typedValue, invocation, context));
  if (resolution === 'dynamic') {
    collectVariableCommand(invocation, context);
  } else if (readsShellCodeFromInput(invocation)) {
    collectInlineInput(invocation, context);
  }
}

function collectScript({ script, wrapper, depth: scriptDepth }: AnalyzedScript, context: AnalysisContext): void {
  const { functionNames, visitedCommandOffsets } = context;
  walkScript(
    script,
    {
      visitPipeline: (pipeline) => recordPipeSources(pipeline, context.pipeSources),
      visitCommand(node, depth) {
        if (node.kind === 'function') {
          functionNames.add(node.name.text);
        } else if (node.kind === 'simple' && !visitedCommandOffsets.has(node.span.start)) {
          visitedCommandOffsets.add(node.span.start);
          collectInvocation(node.words, { node, wrapper, depth }, context);
          recordAssignedValues(node, context.assignedValues);
        }
      },
    },
    scriptDepth,
  );
}

/** Finds every command that `script` would run, looking through wrappers and into shell-code arguments. */
export function analyzeScript(source: string, script: Script, manual: Manual): ScriptAnalysis {
  const scripts = [{ script, wrapper: undefined, depth: 0 }];
  const analysis: ScriptAnalysis = { source, manual, scripts, invocations: [], unparsedCodeWrappers: [] };
  const context: AnalysisContext = {
    analysis,
    functionNames: new Set(),
    assignedValues: new Map(),
    pipeSources: new Map(),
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
