import { listAssignments } from '../../invocation/assigned-values';
import type { LocatedInvocation, ScriptAnalysis } from '../../invocation/script-analysis';
import type { Command, Script, SimpleCommand, Word, WordPart } from '../../syntax/nodes';
import { listAssignmentWords, listNestedParts, listNestedScripts, listOwnWords } from '../../syntax/walk-script';
import { getUnquotedText } from '../../syntax/word-value';
import { getRedirectionTarget, listWriteTargets } from '../context/file-writes';
import { getFileKind } from '../paths/file-kind';
import { describeSocketHost } from '../paths/network-address';
import { listDisclosureFlows } from './disclosure-sinks';
import { isOnlyExpansions, listExecutionFlows } from './execution-sinks';
import { type FileTaints, getFileTaint, getSavedFileTaint, saveFileTaint } from './file-taints';
import { getOutputTaint } from './sources';
import { type InvocationInputs, mergeTaints, NO_TAINT, type Taint, type TaintFlow } from './taint';

interface TraceState {
  /** Keyed by the start offset of the command, which a substitution keeps in nested shell code. */
  invocationsByOffset: Map<number, LocatedInvocation[]>;
  outputsByOffset: Map<number, Taint>;
  scriptsByWrapper: Map<LocatedInvocation | undefined, Script[]>;
  variableTaints: Map<string, Taint>;
  functionTaints: Map<string, Taint>;
  fileTaints: FileTaints;
  flows: TaintFlow[];
}

// Each `trace…` function takes the taint of its node's standard input and returns that of its output or value.

function tracePart(part: WordPart, input: Taint, state: TraceState): Taint {
  if ('script' in part) {
    return traceScript(part.script, input, state);
  }
  const nestedTaints = listNestedParts(part).map((nestedPart) => tracePart(nestedPart, input, state));
  const variableTaint = part.kind === 'parameter' ? state.variableTaints.get(part.name) : undefined;
  return mergeTaints([variableTaint ?? NO_TAINT, ...nestedTaints]);
}

function traceWord({ parts }: Word, input: Taint, state: TraceState): Taint {
  const isPlainText = parts.length === 1 && parts[0]?.kind === 'literal';
  return isPlainText ? NO_TAINT : mergeTaints(parts.map((part) => tracePart(part, input, state)));
}

function traceWords(words: Word[], input: Taint, state: TraceState): Taint {
  return mergeTaints(words.map((word) => traceWord(word, input, state)));
}

function traceInvocation(invocation: LocatedInvocation, input: Taint, state: TraceState): Taint {
  const { commandName, nameWord, argumentWords, operands } = invocation;
  const nameTaint = traceWord(nameWord, input, state);
  const inputs: InvocationInputs = {
    standardInput: input,
    name: nameTaint.length > 0 && isOnlyExpansions(nameWord) ? nameTaint : NO_TAINT,
    argumentValues: argumentWords.map((word) => traceWord(word, input, state)),
    readSavedFile: (path) => getSavedFileTaint(state.fileTaints, path),
    readFile: (path, span) => getFileTaint(state.fileTaints, path, span),
  };
  state.flows.push(...listExecutionFlows(invocation, inputs), ...listDisclosureFlows(invocation, inputs));

  const nestedOutputs = (state.scriptsByWrapper.get(invocation) ?? []).map((script) =>
    traceScript(script, input, state),
  );
  const functionOutput = state.functionTaints.get(commandName) ?? NO_TAINT;
  const output = mergeTaints([getOutputTaint(invocation, inputs), functionOutput, ...nestedOutputs]);
  if (commandName === 'read') {
    operands.forEach((name) => state.variableTaints.set(name, input));
  } else if (output.length > 0) {
    listWriteTargets(invocation).forEach(({ path }) => saveFileTaint(state.fileTaints, path, output));
  }
  return output;
}

function traceSimpleCommand(command: SimpleCommand, input: Taint, state: TraceState): Taint {
  const offset = command.span.start;
  const knownOutput = state.outputsByOffset.get(offset);
  if (knownOutput) {
    return knownOutput;
  }
  // Ends the recursion of `code='eval "$code"'; eval "$code"`.
  state.outputsByOffset.set(offset, NO_TAINT);
  for (const assignment of listAssignments(command)) {
    state.variableTaints.set(assignment.name, traceWords(listAssignmentWords(assignment), input, state));
  }
  const invocations = state.invocationsByOffset.get(offset) ?? [];
  const output = mergeTaints(invocations.map((invocation) => traceInvocation(invocation, input, state)));
  state.outputsByOffset.set(offset, output);
  return output;
}

function traceCommandBody(command: Command, input: Taint, state: TraceState): Taint {
  if (command.kind === 'simple') {
    return traceSimpleCommand(command, input, state);
  }
  if (command.kind === 'function') {
    state.functionTaints.set(command.name.text, traceCommand(command.body, input, state));
    return NO_TAINT;
  }
  const wordTaint = traceWords(listOwnWords(command), input, state);
  if (command.kind === 'for') {
    state.variableTaints.set(command.variableName, wordTaint);
  }
  return mergeTaints(listNestedScripts(command).map((script) => traceScript(script, input, state)));
}

function traceInputRedirections({ redirections }: Command, pipeInput: Taint, state: TraceState): Taint {
  let input = pipeInput;
  for (const { operator, target, hereDocument } of redirections.filter(({ operator }) => operator.startsWith('<'))) {
    const valueTaint = traceWord(hereDocument?.body ?? target, pipeInput, state);
    const isFile = !operator.startsWith('<<') && target.parts[0]?.kind !== 'process-substitution';
    input = isFile ? getFileTaint(state.fileTaints, getUnquotedText(target), target.span) : valueTaint;
  }
  return input;
}

function traceOutputRedirections({ redirections }: Command, output: Taint, state: TraceState): void {
  for (const redirection of redirections.filter(({ operator }) => !operator.startsWith('<'))) {
    traceWord(redirection.target, output, state);
    const path = output.length > 0 ? getRedirectionTarget(redirection)?.path : undefined;
    if (path !== undefined && getFileKind(path) === 'socket') {
      const description = describeSocketHost(path);
      output.forEach((source) =>
        state.flows.push({ source, sink: { kind: 'network', description, span: redirection.span } }),
      );
    } else if (path !== undefined) {
      saveFileTaint(state.fileTaints, path, output);
    }
  }
}

function traceCommand(command: Command, input: Taint, state: TraceState): Taint {
  if (command.redirections.length === 0) {
    return traceCommandBody(command, input, state);
  }
  const output = traceCommandBody(command, traceInputRedirections(command, input, state), state);
  traceOutputRedirections(command, output, state);
  return output;
}

function traceScript({ statements }: Script, input: Taint, state: TraceState): Taint {
  const outputs = statements
    .flatMap(({ pipelines }) => pipelines)
    .map(({ commands }) => commands.reduce((pipeInput, command) => traceCommand(command, pipeInput, state), input));
  return mergeTaints(outputs);
}

function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key) ?? [];
  group.push(value);
  groups.set(key, group);
}

/**
 * Follows downloads, decoded text and secrets through pipes, substitutions, variables and files, in one pass in
 * execution order. Returns each source that reaches an interpreter, the network or the clipboard.
 */
export function traceTaintFlows({ scripts, invocations }: ScriptAnalysis): TaintFlow[] {
  const state: TraceState = {
    invocationsByOffset: new Map(),
    outputsByOffset: new Map(),
    scriptsByWrapper: new Map(),
    variableTaints: new Map(),
    functionTaints: new Map(),
    fileTaints: new Map(),
    flows: [],
  };
  invocations.forEach((invocation) => appendToGroup(state.invocationsByOffset, invocation.node.span.start, invocation));
  scripts.forEach(({ wrapper, script }) => appendToGroup(state.scriptsByWrapper, wrapper, script));
  state.scriptsByWrapper.get(undefined)?.forEach((script) => traceScript(script, NO_TAINT, state));
  return state.flows;
}
