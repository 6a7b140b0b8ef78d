import { isOptionNamed, type ParsedOption } from '../../invocation/invocation';
import type { LocatedInvocation, ScriptAnalysis } from '../../invocation/script-analysis';
import { hasRedirectedInput } from '../../invocation/standard-input';
import type { Command } from '../../syntax/nodes';
import { indexByOffset } from '../../syntax/span';
import type { TaintFlow } from '../taint/taint';
import { traceTaintFlows } from '../taint/trace-taint';
import { type FileWrite, listFileWrites } from './file-writes';
import { collectLoopVariables, type LoopVariables } from './loop-variables';
import { listVariableChanges, type VariableChange } from './variable-changes';

/** On macOS these take `--help` after an operand for a file name, and run as usual. */
const BSD_COMMAND_NAMES = new Set(['rm', 'mv', 'cp', 'chmod', 'chown', 'chgrp', 'tee']);

/** The analysis and the facts that several rules share, each computed once. */
export interface RiskContext extends ScriptAnalysis {
  loopVariables: LoopVariables;
  fileWrites: FileWrite[];
  variableChanges: VariableChange[];
  taintFlows: TaintFlow[];
  /** For each source offset, a command around it whose standard input is not the terminal. */
  inputReceiversByOffset: (Command | undefined)[];
}

function isHelpOption(option: ParsedOption): boolean {
  return option.name === '--help' || isOptionNamed(option, '--help');
}

function isHelpRequest({ commandName, args, subcommands, options, operandBindings }: LocatedInvocation): boolean {
  if (options.length === 0) {
    return commandName === 'aws' && args.at(-1) === 'help';
  }
  // After a subcommand, a final `-h` that the manual does not list has no other common meaning.
  if (subcommands.length > 0 && args.at(-1) === '-h' && options.some(({ name, spec }) => name === '-h' && !spec)) {
    return true;
  }
  const firstOperand = BSD_COMMAND_NAMES.has(commandName) ? operandBindings[0] : undefined;
  const optionEndIndex = firstOperand?.argumentIndex ?? Infinity;
  return options.some((option) => isHelpOption(option) && option.argumentIndex < optionEndIndex);
}

export function createRiskContext(fullAnalysis: ScriptAnalysis): RiskContext {
  const invocations = fullAnalysis.invocations.filter((invocation) => !isHelpRequest(invocation));
  const analysis = { ...fullAnalysis, invocations };
  const inputReceivers = analysis.commands.filter((command) => hasRedirectedInput(command, analysis.pipeSources));
  const loopVariables = collectLoopVariables(analysis.commands);
  return {
    ...analysis,
    loopVariables,
    fileWrites: listFileWrites(analysis, loopVariables),
    variableChanges: listVariableChanges(analysis),
    taintFlows: traceTaintFlows(analysis),
    inputReceiversByOffset: indexByOffset(inputReceivers, analysis.source.length),
  };
}
