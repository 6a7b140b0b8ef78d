import { type AssignedValues, expandPathVariable } from '../../invocation/assigned-values';
import type { LocatedInvocation, PipeSources, ScriptAnalysis } from '../../invocation/script-analysis';
import { listInputTexts, listPrintedTexts } from '../../invocation/standard-input';
import type { Command, Word } from '../../syntax/nodes';
import { type FileKind, getFileKind } from '../paths/file-kind';
import { expandLoopVariable, type LoopVariables } from './loop-variables';
import { getRedirectionTarget, listWriteTargets, type WriteTarget } from './write-targets';

export interface FileWrite extends WriteTarget {
  fileKind: FileKind;
  command: Command;
  /** The program that opens the file. Undefined for a redirection. */
  invocation: LocatedInvocation | undefined;
}

/** Expands the variable at the start of the path. Of the values of a loop variable, the first sensitive one is used. */
function resolveTargetPath(
  { path, span }: WriteTarget,
  assignedValues: AssignedValues,
  loopVariables: LoopVariables,
): string {
  const loopPath = expandLoopVariable(path, span, loopVariables).find((value) => getFileKind(value) !== 'ordinary');
  return loopPath ?? expandPathVariable(path, span, assignedValues);
}

export function listFileWrites(
  { commands, invocations, assignedValues }: ScriptAnalysis,
  loopVariables: LoopVariables,
): FileWrite[] {
  function createFileWrite(target: WriteTarget, command: Command, invocation?: LocatedInvocation): FileWrite {
    const { isOverwrite, span } = target;
    const path = resolveTargetPath(target, assignedValues, loopVariables);
    return { path, isOverwrite, span, fileKind: getFileKind(path), command, invocation };
  }
  const redirectionWrites = commands
    .filter(({ redirections }) => redirections.length > 0)
    .flatMap((command) =>
      command.redirections
        .map(getRedirectionTarget)
        .filter((target) => target !== undefined)
        .map((target) => createFileWrite(target, command)),
    );
  const programWrites = invocations
    .filter(({ entry, args }) => entry && args.length > 0)
    .flatMap((invocation) =>
      listWriteTargets(invocation, assignedValues).map((target) =>
        createFileWrite(target, invocation.node, invocation),
      ),
    );
  return [...redirectionWrites, ...programWrites];
}

/** Returns the texts in the source that a write stores, as in `echo text >> file` and `tee file <<EOF`. */
export function listWrittenTexts({ command, invocation }: FileWrite, pipeSources: PipeSources): Word[][] {
  return invocation ? listInputTexts(command, pipeSources) : listPrintedTexts(command);
}
