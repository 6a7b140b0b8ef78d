import type { Command } from '../../../syntax/nodes';
import { getUnquotedText } from '../../../syntax/word-value';
import { formatCode } from '../../../text/prose';
import type { FileWrite } from '../../context/file-writes';
import type { RiskContext } from '../../context/risk-context';
import { normalizePath } from '../../paths/normalize-path';
import type { Risk } from '../../risk';

/** Commands whose operands are files that they read. */
const FILTER_NAMES = new Set(
  'cat tac sort uniq grep sed awk jq yq head tail cut tr nl rev shuf paste column fmt fold iconv base64 envsubst perl'.split(
    ' ',
  ),
);

/** Bounds the search for a reader among the earlier stages of a pipeline. */
const MAX_EXAMINED_STAGE_COUNT = 8;

function listInputPaths(command: Command): string[] {
  const isFilter = command.kind === 'simple' && FILTER_NAMES.has(command.words[0]?.text ?? '');
  const redirectedWords = command.redirections.filter(({ operator }) => operator === '<').map(({ target }) => target);
  return [...(isFilter ? command.words.slice(1) : []), ...redirectedWords].map(getUnquotedText);
}

/** Returns a predicate that holds if the command of a write, or a stage before it, reads the written file. */
function createInputPredicate({ pipeSources }: RiskContext): (fileWrite: FileWrite) => boolean {
  const inputPathsByCommand = new Map<Command, Set<string>>();
  return ({ command, path }) => {
    let stage: Command | undefined = command;
    for (let stageCount = 0; stage && stageCount < MAX_EXAMINED_STAGE_COUNT; stageCount += 1) {
      const inputPaths = inputPathsByCommand.get(stage) ?? new Set(listInputPaths(stage));
      inputPathsByCommand.set(stage, inputPaths);
      if (inputPaths.has(path)) {
        return true;
      }
      stage = pipeSources.get(stage);
    }
    return false;
  };
}

function createRisk({ path, span }: FileWrite, isInput: boolean): Risk {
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
  const isInput = createInputPredicate(context);
  const risksByPath = new Map<string, Risk>();
  for (const fileWrite of context.fileWrites) {
    if (fileWrite.isOverwrite && !fileWrite.invocation && fileWrite.fileKind === 'ordinary') {
      const risk = createRisk(fileWrite, isInput(fileWrite));
      const path = normalizePath(fileWrite.path);
      if (risk.severity === 'danger' || !risksByPath.has(path)) {
        risksByPath.set(path, risk);
      }
    }
  }
  return [...risksByPath.values()];
}
