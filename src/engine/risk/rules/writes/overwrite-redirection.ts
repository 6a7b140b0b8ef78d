import { expandPathVariable } from '../../../invocation/assigned-values';
import type { PipeSources } from '../../../invocation/script-analysis';
import type { Command, Token } from '../../../syntax/nodes';
import { indexByOffset } from '../../../syntax/span';
import { listVersionConstraints } from '../../../syntax/version-constraints';
import { getUnquotedText } from '../../../syntax/word-value';
import { formatCode } from '../../../text/prose';
import { appendToGroup } from '../../context/append-to-group';
import { listInputArguments } from '../../context/file-reads';
import type { FileWrite } from '../../context/file-writes';
import type { RiskContext } from '../../context/risk-context';
import { canonicalizePath } from '../../paths/canonicalize-path';
import type { Risk } from '../../risk';

/** Bounds the search for a reader among the earlier stages of a pipeline. */
const MAX_EXAMINED_STAGE_COUNT = 8;

/** Maps each path to the commands that read it. */
function mapReadersByPath({ commands, invocations, assignedValues }: RiskContext): Map<string, Command[]> {
  const readersByPath = new Map<string, Command[]>();
  const addReader = (path: string, command: Command): void =>
    appendToGroup(readersByPath, expandPathVariable(path, command.span, assignedValues), command);
  invocations.forEach((invocation) => {
    listInputArguments(invocation).forEach(({ value }) => addReader(value, invocation.node));
  });
  commands.forEach((command) => {
    command.redirections
      .filter(({ operator }) => operator === '<')
      .forEach(({ target }) => addReader(getUnquotedText(target), command));
  });
  return readersByPath;
}

/** Returns true if `command`, or a stage before it in its pipeline, is one of `readers`. */
function hasReaderInPipeline(command: Command, readers: Command[], pipeSources: PipeSources): boolean {
  let stage: Command | undefined = command;
  for (let stageCount = 0; stage && stageCount < MAX_EXAMINED_STAGE_COUNT; stageCount += 1) {
    if (readers.includes(stage)) {
      return true;
    }
    stage = pipeSources.get(stage);
  }
  return false;
}

function isOrdinaryTruncation({ isOverwrite, invocation, fileKind }: FileWrite): boolean {
  return isOverwrite && !invocation && fileKind === 'ordinary';
}

function createConstraintRisk({ path, span }: FileWrite, constraint: Token): Risk {
  return {
    severity: 'caution',
    title: 'The version becomes a file',
    reason: `The shell takes the \`>\` in ${formatCode(constraint.text)} as a redirection. It creates or empties a file named ${formatCode(path)} and sends the output there, so the version limit is lost.`,
    saferWay: `Put quotes around it: ${formatCode(`"${constraint.text}"`)}.`,
    span,
  };
}

function createOverwriteRisk({ path, span }: FileWrite, isInput: boolean): Risk {
  const file = formatCode(path);
  if (isInput) {
    return {
      severity: 'danger',
      title: 'Empties its own input',
      reason: `The shell empties ${file} before the command can read it, so you lose what was in it and get no result.`,
      saferWay: 'Write to a new file, check it, then rename it with `mv`.',
      span,
    };
  }
  return {
    severity: 'caution',
    title: 'Replaces a file',
    reason: `If ${file} exists, it is emptied first, without asking. What it held is lost.`,
    saferWay: 'Use a name that is not taken, or `>>` to add to the end of the file.',
    span,
  };
}

/** Reports each ordinary file that `>` truncates, once. `checkSensitiveWrite` reports the other kinds of file. */
export function checkOverwriteRedirection(context: RiskContext): Risk[] {
  const fileWrites = context.fileWrites.filter(isOrdinaryTruncation);
  if (fileWrites.length === 0) {
    return [];
  }
  const readersByPath = mapReadersByPath(context);
  const { commands, source } = context;
  const constraintsByOffset = indexByOffset(listVersionConstraints(commands, source), source.length);
  const risksByPath = new Map<string, Risk>();
  for (const fileWrite of fileWrites) {
    const readers = readersByPath.get(fileWrite.path);
    const isInput = readers !== undefined && hasReaderInPipeline(fileWrite.command, readers, context.pipeSources);
    const path = canonicalizePath(fileWrite.path);
    if (isInput || !risksByPath.has(path)) {
      const constraint = constraintsByOffset[fileWrite.span.start];
      const risk = constraint ? createConstraintRisk(fileWrite, constraint) : createOverwriteRisk(fileWrite, isInput);
      risksByPath.set(path, risk);
    }
  }
  return [...risksByPath.values()];
}
