import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { NULL_DEVICE_PATH } from '../../../syntax/redirection';
import type { Span } from '../../../syntax/span';
import type { RiskContext } from '../../context/risk-context';
import type { VariableChange } from '../../context/variable-changes';
import { getFileKind } from '../../paths/file-kind';
import type { Finding } from '../../rule';

const SIZE_VARIABLE_NAMES = new Set(['HISTSIZE', 'HISTFILESIZE', 'SAVEHIST']);
const ERASING_COMMAND_NAMES = new Set(['rm', 'unlink', 'shred', 'truncate']);

function disablesHistory({ name, value }: VariableChange): boolean {
  return name === 'HISTFILE' ? !value || value === NULL_DEVICE_PATH : SIZE_VARIABLE_NAMES.has(name) && value === '0';
}

function disablesHistoryOption({ commandName, args }: LocatedInvocation): boolean {
  return commandName === 'set' && args.join(' ').includes('+o history');
}

function erasesHistoryFile({ commandName, operands }: LocatedInvocation): boolean {
  return ERASING_COMMAND_NAMES.has(commandName) && operands.some((path) => getFileKind(path) === 'history');
}

function createDisabledFinding(span: Span, supersededInvocation?: LocatedInvocation): Finding {
  const reason = 'The shell stops keeping its record of your commands, so you cannot check later what was run.';
  return { severity: 'caution', title: 'Hides what is run', reason, span, supersededInvocation };
}

function createErasedFinding(span: Span, supersededInvocation?: LocatedInvocation): Finding {
  const reason = 'Wipes the record of the commands you have typed. Harmful scripts do this to cover their tracks.';
  return { severity: 'caution', title: 'Erases your command history', reason, span, supersededInvocation };
}

export function checkHistoryTampering({ variableChanges, invocations, fileWrites }: RiskContext): Finding[] {
  return [
    ...variableChanges.filter(disablesHistory).map(({ span }) => createDisabledFinding(span)),
    ...invocations
      .filter(disablesHistoryOption)
      .map((invocation) => createDisabledFinding(invocation.span, invocation)),
    ...invocations.filter(erasesHistoryFile).map((invocation) => createErasedFinding(invocation.span, invocation)),
    ...fileWrites
      .filter(({ fileKind, isOverwrite }) => fileKind === 'history' && isOverwrite)
      .map(({ span, invocation }) => createErasedFinding(span, invocation)),
  ];
}
