import type { Manual } from '../schema/manual-entry';
import { MAX_NESTING_DEPTH } from '../syntax/nesting-limit';
import type { Script, Word } from '../syntax/nodes';
import { compareBySpanStart } from '../syntax/span';
import { type ScriptVisitor, walkScript } from '../syntax/walk-script';
import { flattenWordParts, hasAssignmentPrefix, isCommentSubstitution, isTextPart } from '../syntax/word-value';
import { expandLiteralVariable, findAssignedValue, recordAssignedValues } from './assigned-values';
import { expandBraceWord, hasBracePart } from './brace-words';
import { createLocatedInvocation, type InvocationOrigin } from './locate-invocation';
import { isCommandTerminator } from './parse-invocation';
import { parseShellCode } from './parse-shell-code';
import { resolveCommandName, type ResolvedName } from './resolve-command-name';
import type { AnalysisOptions, AnalyzedScript, LocatedInvocation, ScriptAnalysis } from './script-analysis';
import { listInputTexts, readsShellCodeFromInput, recordPipeSources } from './standard-input';
import type { TypedValue } from './typed-values';

/** Bounds the characters of nested code plus the words of wrapped commands, which `eval eval …` makes quadratic. */
const MAX_NESTED_SIZE = 8000;
/** Bounds the number of words that brace expansion adds. Later braces stay as written. */
const MAX_BRACE_WORD_COUNT = 200;

interface AnalysisContext {
  analysis: ScriptAnalysis;
  functionNames: Set<string>;
  /** A substitution in `sh -c "a $(b)"` is in both the outer and the inner tree, and is collected once. */
  visitedSubstitutionOffsets: Set<number>;
  /** The code in a variable is parsed at each `eval`, and is collected once. */
  visitedCommandOffsets: Set<number>;
  nestedSize: number;
  braceWordCount: number;
}

/** Returns false, and records `wrapper` as unparsed, if analysing nested code of `size` would exceed a limit. */
function reserveNestedSize(size: number, wrapper: LocatedInvocation, context: AnalysisContext): boolean {
  if (wrapper.depth >= MAX_NESTING_DEPTH || context.nestedSize + size > MAX_NESTED_SIZE) {
    context.analysis.unparsedCodeWrappers.push(wrapper);
    return false;
  }
  context.nestedSize += size;
  return true;
}

function collectShellCode(
  codeWords: Word[],
  prefixLength: number,
  wrapper: LocatedInvocation,
  context: AnalysisContext,
): void {
  const words = codeWords.map((word) => findAssignedValue(word, context.analysis.assignedValues) ?? word);
  const characterCount = words.reduce((sum, { text }) => sum + text.length + 1, 0);
  if (!reserveNestedSize(characterCount, wrapper, context)) {
    return;
  }
  const hasFixedText = words.flatMap(flattenWordParts).some(isTextPart);
  const result = hasFixedText ? parseShellCode(words, context.analysis, prefixLength) : undefined;
  if (!result || result.error) {
    context.analysis.unparsedCodeWrappers.push(wrapper);
  }
  if (result) {
    context.analysis.scripts.push({ script: result.script, wrapper, depth: wrapper.depth + 1 });
  }
}

/** Returns the end of `typedValue` without the `;` of `find -exec` or the `:::` item list of `parallel`. */
function findCommandEndIndex(
  { kind, startIndex, endIndex }: TypedValue,
  { commandName, args }: LocatedInvocation,
): number {
  if (kind === 'terminated-command' && isCommandTerminator(args, endIndex - 1)) {
    return endIndex - 1;
  }
  const itemListIndex = commandName === 'parallel' ? args.findIndex((argument) => argument.startsWith(':::')) : -1;
  return itemListIndex > startIndex ? Math.min(itemListIndex, endIndex) : endIndex;
}

function collectTypedValue(typedValue: TypedValue, wrapper: LocatedInvocation, context: AnalysisContext): void {
  const { kind, value, startIndex, isAttached } = typedValue;
  const words = wrapper.argumentWords.slice(startIndex, findCommandEndIndex(typedValue, wrapper));
  const args = wrapper.args.slice(startIndex, startIndex + words.length);
  const origin = { node: wrapper.node, wrapper, depth: wrapper.depth };

  if (kind === 'shell-code' || kind === 'joined-shell-code') {
    collectShellCode(words, isAttached ? args.join(' ').length - value.length : 0, wrapper, context);
  } else if (kind === 'python-module') {
    const entry = context.analysis.manual.getPythonModuleEntry(value);
    collectInvocation(words, origin, context, { name: value, entry, resolution: entry ? 'manual' : 'unknown' });
  } else if (kind === 'command' || kind === 'terminated-command') {
    const nameIndex = args.findIndex((argument) => !hasAssignmentPrefix(argument));
    const hasCommandName = nameIndex !== -1 && !args[nameIndex]?.startsWith('-');
    if (hasCommandName && reserveNestedSize(words.length, wrapper, context)) {
      collectInvocation(words.slice(nameIndex), origin, context);
    }
  }
}

/** The `bash` of `ssh host bash <<EOF` inherits the standard input of its wrapper. */
function collectInlineInput(invocation: LocatedInvocation, context: AnalysisContext): void {
  const { node, wrapper } = invocation;
  const ownTexts = listInputTexts(node, context.analysis.pipeSources);
  const shouldInheritInput = wrapper && ownTexts.length === 0 && !readsShellCodeFromInput(wrapper);
  const texts = shouldInheritInput ? listInputTexts(wrapper.node, context.analysis.pipeSources) : ownTexts;
  texts.forEach((words) => collectShellCode(words, 0, invocation, context));
}

function collectVariableCommand(wrapper: LocatedInvocation, context: AnalysisContext): void {
  const fieldWords = expandLiteralVariable(wrapper.nameWord, context.analysis.assignedValues);
  const words = [...fieldWords, ...wrapper.argumentWords];
  if (fieldWords.length > 0 && reserveNestedSize(words.length, wrapper, context)) {
    collectInvocation(words, { node: wrapper.node, wrapper, depth: wrapper.depth }, context);
  }
}

function collectInvocation(
  words: Word[],
  origin: InvocationOrigin,
  context: AnalysisContext,
  resolvedName?: ResolvedName,
): void {
  const nameWord = words[0];
  if (!nameWord) {
    return;
  }
  const { analysis, functionNames } = context;
  const name =
    resolvedName ?? resolveCommandName(nameWord, analysis.manual, functionNames, origin.wrapper?.commandName);
  const invocation = createLocatedInvocation(name, nameWord, words.slice(1), origin);
  analysis.invocations.push(invocation);
  invocation.typedValues.forEach((typedValue) => collectTypedValue(typedValue, invocation, context));
  if (invocation.resolution === 'dynamic') {
    collectVariableCommand(invocation, context);
  } else if (readsShellCodeFromInput(invocation)) {
    collectInlineInput(invocation, context);
  }
}

function expandBraceWords(words: Word[], context: AnalysisContext): Word[] {
  return words.flatMap((word) => {
    const expandedWords = context.braceWordCount < MAX_BRACE_WORD_COUNT ? expandBraceWord(word) : undefined;
    context.braceWordCount += expandedWords?.length ?? 0;
    return expandedWords ?? word;
  });
}

/** A comment in backticks expands to no word at all. */
function removeCommentWords(words: Word[]): Word[] {
  return words.filter(({ parts }) => parts.length !== 1 || !parts.every(isCommentSubstitution));
}

function collectScript({ script, wrapper, depth: scriptDepth }: AnalyzedScript, context: AnalysisContext): void {
  const { analysis, functionNames, visitedCommandOffsets, visitedSubstitutionOffsets } = context;
  const hasBacktickComment = analysis.source.includes('`#');
  const visitor: ScriptVisitor = {
    visitedSubstitutionOffsets,
    visitScript: (statementList) => analysis.statementLists.push(statementList),
    visitPipeline: (pipeline) => recordPipeSources(pipeline, analysis.pipeSources),
    visitCommand(node, depth) {
      analysis.commands.push(node);
      if (node.kind === 'function') {
        functionNames.add(node.name.text);
      } else if (node.kind === 'simple' && !visitedCommandOffsets.has(node.span.start)) {
        visitedCommandOffsets.add(node.span.start);
        const words = node.words.some(hasBracePart) ? expandBraceWords(node.words, context) : node.words;
        collectInvocation(hasBacktickComment ? removeCommentWords(words) : words, { node, wrapper, depth }, context);
        recordAssignedValues(node, analysis.assignedValues);
      }
    },
  };
  walkScript(script, visitor, scriptDepth);
}

/** Finds every command that `script` would run, looking through wrappers and into shell-code arguments. */
export function analyzeScript(
  source: string,
  script: Script,
  manual: Manual,
  { isVerbatim }: AnalysisOptions = { isVerbatim: false },
): ScriptAnalysis {
  const analysis: ScriptAnalysis = {
    source,
    manual,
    isVerbatim,
    scripts: [{ script, wrapper: undefined, depth: 0 }],
    statementLists: [],
    commands: [],
    pipeSources: new Map(),
    assignedValues: new Map(),
    invocations: [],
    unparsedCodeWrappers: [],
  };
  const context: AnalysisContext = {
    analysis,
    functionNames: new Set(),
    visitedSubstitutionOffsets: new Set(),
    visitedCommandOffsets: new Set(),
    nestedSize: 0,
    braceWordCount: 0,
  };
  // `analysis.scripts` is a work queue: collecting a script appends the shell code nested in it.
  for (const analyzedScript of analysis.scripts) {
    collectScript(analyzedScript, context);
  }
  analysis.invocations.sort(compareBySpanStart);
  return analysis;
}
