import type { LocatedInvocation, ScriptAnalysis } from '../../invocation/script-analysis';
import type { TaintFlow } from '../taint/taint';
import { traceTaintFlows } from '../taint/trace-taint';
import { type FileWrite, listFileWrites } from './file-writes';
import { listVariableChanges, type VariableChange } from './variable-changes';

/** On macOS these take `--help` after an operand for a file name, and run as usual. */
const BSD_COMMAND_NAMES = new Set(['rm', 'mv', 'cp', 'chmod', 'chown', 'chgrp', 'tee']);

/** The analysis and the facts that several rules share, each computed once. */
export interface RiskContext extends ScriptAnalysis {
  fileWrites: FileWrite[];
  variableChanges: VariableChange[];
  taintFlows: TaintFlow[];
}

function isHelpRequest({ commandName, options, operandBindings }: LocatedInvocation): boolean {
  const firstOperand = BSD_COMMAND_NAMES.has(commandName) ? operandBindings[0] : undefined;
  const optionEndIndex = firstOperand?.argumentIndex ?? Infinity;
  return options.some(({ name, argumentIndex }) => name === '--help' && argumentIndex < optionEndIndex);
}

export function createRiskContext(fullAnalysis: ScriptAnalysis): RiskContext {
  const invocations = fullAnalysis.invocations.filter((invocation) => !isHelpRequest(invocation));
  const analysis = { ...fullAnalysis, invocations };
  return {
    ...analysis,
    fileWrites: listFileWrites(analysis),
    variableChanges: listVariableChanges(analysis),
    taintFlows: traceTaintFlows(analysis),
  };
}
