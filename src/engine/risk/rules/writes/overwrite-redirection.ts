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

function readsPath(command: Command, path: string): boolean {
  const words =
    command.kind === 'simple' && FILTER_NAMES.has(command.words[0]?.text ?? '') ? command.words.slice(1) : [];
  const inputWord = command.redirections.find(({ operator }) => operator === '<')?.target;
  return [...words, ...(inputWord ? [inputWord] : [])].some((word) => getUnquotedText(word) === path);
}

function getFirstStage(command: Command, { pipeSources }: RiskContext): Command {
  let firstStage = command;
  for (let stage = pipeSources.get(command); stage; stage = pipeSources.get(stage)) {
    firstStage = stage;
  }
  return firstStage;
}

function createRisk({ path, command, span }: FileWrite, context: RiskContext): Risk {
  const file = formatCode(path);
  if (readsPath(command, path) || readsPath(getFirstStage(command, context), path)) {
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
  const risksByPath = new Map<string, Risk>();
  for (const fileWrite of context.fileWrites) {
    if (fileWrite.isOverwrite && !fileWrite.invocation && fileWrite.fileKind === 'ordinary') {
      const risk = createRisk(fileWrite, context);
      const path = normalizePath(fileWrite.path);
      if (risk.severity === 'danger' || !risksByPath.has(path)) {
        risksByPath.set(path, risk);
      }
    }
  }
  return [...risksByPath.values()];
}
