import type { AssignedValues } from '../../invocation/assigned-values';
import type { LocatedInvocation, ScriptAnalysis } from '../../invocation/script-analysis';
import type { Command, Pipeline, Script, SimpleCommand, Word, WordPart } from '../../syntax/nodes';
import { isInlineInput, isInputRedirection } from '../../syntax/redirection';
import {
  listAssignments,
  listAssignmentWords,
  listNestedParts,
  listNestedScripts,
  listOwnWords,
} from '../../syntax/walk-script';
import { getUnquotedText, isPlainWord, isProcessSubstitution, isTextPart } from '../../syntax/word-value';
import { appendToGroup } from '../context/append-to-group';
import { getRedirectionTarget, listWriteTargets } from '../context/write-targets';
import { describeSocketHost, isSocketPath } from '../paths/network-address';
import { listDisclosureFlows } from './disclosure-sinks';
import { getExecutedTaint, isOnlyExpansions } from './execution-sinks';
import { getFileTaint, saveFileTaint, saveFoundFileTaint } from './file-taints';
import { getOutputTaint, getOwnTaint, getVariableTaint } from './sources';
import {
  type FileTaints,
  type InvocationInputs,
  mergeTaintPair,
  mergeTaints,
  NO_TAINT,
  type Taint,
  type TaintFlow,
} from './taint';

interface TraceState {
  assignedValues: AssignedValues;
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
  if (isTextPart(part)) {
    return NO_TAINT;
  }
  if ('script' in part) {
    return traceScript(part.script, input, state);
  }
  const nestedTaint = traceParts(listNestedParts(part), input, state);
  return part.kind === 'parameter'
    ? mergeTaintPair(state.variableTaints.get(part.name) ?? getVariableTaint(part), nestedTaint)
    : nestedTaint;
}

function traceParts(parts: WordPart[], input: Taint, state: TraceState): Taint {
  return parts.reduce((taint, part) => mergeTaintPair(taint, tracePart(part, input, state)), NO_TAINT);
}

function traceWord(word: Word, input: Taint, state: TraceState): Taint {
  return isPlainWord(word) ? NO_TAINT : traceParts(word.parts, input, state);
}

function traceWords(words: Word[], input: Taint, state: TraceState): Taint {
  return mergeTaints(words.map((word) => traceWord(word, input, state)));
}

function recordFlows(invocation: LocatedInvocation, inputs: InvocationInputs, { flows }: TraceState): void {
  getExecutedTaint(invocation, inputs).forEach((source) =>
    flows.push({ source, sink: { kind: 'execution', span: invocation.nameWord.span, invocation } }),
  );
  listDisclosureFlows(invocation, inputs).forEach((flow) => flows.push(flow));
}

/** Covers the shell code in the arguments of `invocation`, or the body of the function that it calls. */
function traceCalledCode(invocation: LocatedInvocation, input: Taint, state: TraceState): Taint {
  const scripts = state.scriptsByWrapper.get(invocation);
  return scripts
    ? mergeTaints(scripts.map((script) => traceScript(script, input, state)))
    : (state.functionTaints.get(invocation.commandName) ?? NO_TAINT);
}

/** Updates the taint of the variables and files that `invocation` writes. */
function recordSideEffects(invocation: LocatedInvocation, input: Taint, output: Taint, state: TraceState): void {
  const { commandName, entry, operands } = invocation;
  if (commandName === 'read') {
    operands.forEach((name) => state.variableTaints.set(name, input));
  } else if (commandName === 'find') {
    saveFoundFileTaint(state.fileTaints, invocation);
  } else if (entry && output.length > 0) {
    listWriteTargets(invocation, state.assignedValues).forEach(({ path }) =>
      saveFileTaint(state.fileTaints, path, output),
    );
  }
}

function traceInvocation(invocation: LocatedInvocation, input: Taint, state: TraceState): Taint {
  const { nameWord, argumentWords } = invocation;
  const nameTaint = traceWord(nameWord, input, state);
  const hasIncomingData =
    argumentWords.length > 0 || input.length > 0 || nameTaint.length > 0 || state.fileTaints.size > 0;
  if (!hasIncomingData) {
    return mergeTaintPair(getOwnTaint(invocation), traceCalledCode(invocation, input, state));
  }
  const inputs: InvocationInputs = {
    standardInput: input,
    name: nameTaint.length > 0 && isOnlyExpansions(nameWord) ? nameTaint : NO_TAINT,
    argumentValues: argumentWords.map((word) => traceWord(word, input, state)),
    fileTaints: state.fileTaints,
  };
  recordFlows(invocation, inputs, state);

  const output = mergeTaintPair(getOutputTaint(invocation, inputs), traceCalledCode(invocation, input, state));
  recordSideEffects(invocation, input, output, state);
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
  listAssignments(command).forEach((assignment) =>
    state.variableTaints.set(assignment.name, traceWords(listAssignmentWords(assignment), input, state)),
  );
  const invocations = state.invocationsByOffset.get(offset) ?? [];
  const output = invocations.reduce(
    (taint, invocation) => mergeTaintPair(taint, traceInvocation(invocation, input, state)),
    NO_TAINT,
  );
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
  for (const redirection of redirections.filter(isInputRedirection)) {
    const { target, hereDocument } = redirection;
    const valueTaint = traceWord(hereDocument?.body ?? target, pipeInput, state);
    const isFile = !isInlineInput(redirection) && !isProcessSubstitution(target);
    input = isFile ? getFileTaint(state.fileTaints, getUnquotedText(target), target.span) : valueTaint;
  }
  return input;
}

function traceOutputRedirections({ redirections }: Command, output: Taint, state: TraceState): void {
  for (const redirection of redirections.filter((candidate) => !isInputRedirection(candidate))) {
    traceWord(redirection.target, output, state);
    const path = output.length > 0 ? getRedirectionTarget(redirection)?.path : undefined;
    if (path !== undefined && isSocketPath(path)) {
      const recipient = describeSocketHost(path);
      output.forEach((source) =>
        state.flows.push({ source, sink: { kind: 'network', recipient, span: redirection.span } }),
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
  let output = NO_TAINT;
  const traceStage = (pipeInput: Taint, command: Command): Taint => traceCommand(command, pipeInput, state);
  const mergePipelineOutput = ({ commands }: Pipeline): void => {
    output = mergeTaintPair(output, commands.reduce(traceStage, input));
  };
  statements.forEach(({ pipelines }) => pipelines.forEach(mergePipelineOutput));
  return output;
}

/**
 * Follows downloads, decoded text and secrets through pipes, substitutions, variables and files, in one pass in
 * execution order. Returns each source that reaches an interpreter, the network or the clipboard.
 */
export function traceTaintFlows({ scripts, invocations, assignedValues }: ScriptAnalysis): TaintFlow[] {
  const state: TraceState = {
    assignedValues,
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
  traceScript(scripts[0].script, NO_TAINT, state);
  return state.flows;
}
