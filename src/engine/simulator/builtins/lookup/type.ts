import { hasAnyOption, hasOption, type Invocation } from '../../../invocation/invocation';
import type { ShellProcess } from '../../process/shell-process';
import { handleOperands, printLines } from '../builtin';
import { listFileResolutions, listShellResolutions, reportUnresolvedName } from './resolve-name';

function describeName(name: string, invocation: Invocation, shell: ShellProcess): number {
  const shouldListAll = hasOption(invocation, '-a');
  const shouldPrintKind = hasOption(invocation, '-t');
  const shouldPrintPath = hasAnyOption(invocation, ['-p', '-P']);
  const resolutions = [
    ...(hasOption(invocation, '-P') ? [] : listShellResolutions(name, shell)),
    ...listFileResolutions(name, !shouldListAll, shell),
  ].filter(({ kind }) => kind !== 'function' || !hasOption(invocation, '-f'));
  if (resolutions.length === 0) {
    return reportUnresolvedName(name, shouldPrintKind || shouldPrintPath ? undefined : 'type', shell);
  }
  const lines = resolutions.slice(0, shouldListAll ? undefined : 1).flatMap(({ kind, description, reusableText }) => {
    if (shouldPrintPath) {
      return kind === 'file' ? reusableText : [];
    }
    return shouldPrintKind ? kind : `${name} is ${description}`;
  });
  return printLines(lines, shell);
}

export function runType(invocation: Invocation, shell: ShellProcess): number {
  return handleOperands(invocation.operands, (name) => describeName(name, invocation, shell));
}
