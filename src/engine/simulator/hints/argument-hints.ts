import { quoteWord } from '../../expansion/quote-word';
import type { Inode } from '../../filesystem/inode';
import { getDirectoryName } from '../../filesystem/path';
import { hasAnyOption, type Invocation } from '../../invocation/invocation';
import { formatCode } from '../../text/prose';
import type { ShellProcess } from '../process/shell-process';
import { parseArguments } from '../programs/parse-arguments';
import { type FailedCommand, findFirstHint, type HintRule } from './failed-command';
import { explainMissingPath, explainUnquotedSpace } from './path-hints';

const MAX_CHECKED_OPERAND_COUNT = 20;
const FILE_READERS = ['cat', 'cut', 'head', 'less', 'sort', 'tail', 'wc'];

/** For each command, the arguments of `slice` that select the operands that must exist. */
const EXISTING_PATH_RANGES = new Map<string, [start: number, end?: number]>([
  ...[...FILE_READERS, 'cd', 'ls', 'rm', 'rmdir'].map((name): [string, [number]] => [name, [0]]),
  ['chmod', [1]],
  ['grep', [1]],
  ['cp', [0, -1]],
  ['mv', [0, -1]],
  ['find', [0, 1]],
  ['uniq', [0, 1]],
]);

const RECURSIVE_OPTION_EFFECTS = new Map([
  ['cp', 'copy it and everything inside it'],
  ['grep', 'search every file inside it'],
  ['rm', 'delete it and everything inside it, with no undo'],
]);

function explainSpacedEquals({ name, args }: FailedCommand): string | undefined {
  const hasAssignmentOperands = ['alias', 'declare', 'export', 'local', 'readonly'].includes(name);
  const hasSpacedEquals = args
    .slice(1)
    .some((argument, index) => argument.startsWith('=') || args[index]?.endsWith('='));
  return hasAssignmentOperands && hasSpacedEquals
    ? `Put no spaces around the \`=\`: ${formatCode(`${name} NAME=value`)}.`
    : undefined;
}

function explainAttachedBracket({ name, args }: FailedCommand): string | undefined {
  return name === '[' && /.\]$/.test(args.at(-1) ?? '') ? 'The closing `]` needs a space before it.' : undefined;
}

function explainMissingParent({ name, args, shell }: FailedCommand): string | undefined {
  const invocation = name === 'mkdir' ? parseArguments(name, args, shell.terminal.manual) : undefined;
  return findFirstHint(invocation?.options.length === 0 ? invocation.operands : [], (path) => {
    const parentPath = getDirectoryName(path);
    return isMissing(parentPath, shell)
      ? (explainMissingPath(parentPath, shell) ??
          `${formatCode(parentPath)} does not exist yet. Add \`-p\` to create it too.`)
      : undefined;
  });
}

function isMissing(path: string, { filesystem }: ShellProcess): boolean {
  const inode = filesystem.getInode(path);
  return !inode.ok && inode.errno === 'ENOENT';
}

function explainMistypedOption(operand: string, nextOperand = ''): string | undefined {
  if (/^[–—]\w/.test(operand)) {
    return `${formatCode(operand)} starts with a long dash. A flag needs the plain \`-\`.`;
  }
  return operand === '-' && /^[A-Za-z]{1,3}$/.test(nextOperand)
    ? `A flag has no space after its dash: ${formatCode(`-${nextOperand}`)}.`
    : undefined;
}

function explainDirectoryOperand(path: string, invocation: Invocation): string | undefined {
  const effect = RECURSIVE_OPTION_EFFECTS.get(invocation.commandName);
  if (effect !== undefined && !hasAnyOption(invocation, ['-r', '-R', '--archive'])) {
    return `${formatCode(path)} is a folder. Add \`-r\` to ${effect}.`;
  }
  return FILE_READERS.includes(invocation.commandName)
    ? `${formatCode(path)} is a folder, not a file. See what is in it with ${formatCode(`ls ${quoteWord(path)}`)}.`
    : undefined;
}

function explainFileOperand(
  path: string,
  inode: Inode,
  { commandName }: Invocation,
  shell: ShellProcess,
): string | undefined {
  if (commandName === 'cd') {
    return `${formatCode(path)} is a file, and \`cd\` only goes into folders. To read it, type ${formatCode(`cat ${quoteWord(path)}`)}.`;
  }
  if (!FILE_READERS.includes(commandName) || shell.filesystem.hasPermission(inode, 'read')) {
    return undefined;
  }
  return inode.owner === shell.terminal.volume.userName
    ? `This file is yours, but its read permission is off. Turn it on with ${formatCode(`chmod u+r ${quoteWord(path)}`)}.`
    : `This file belongs to ${formatCode(inode.owner)}, who has not let you read it.`;
}

function explainPathOperands({ name, args, shell }: FailedCommand): string | undefined {
  const range = EXISTING_PATH_RANGES.get(name);
  const invocation = range && parseArguments(name, args, shell.terminal.manual);
  if (!invocation || invocation.options.some(({ spec }) => !spec)) {
    return undefined;
  }
  const paths = invocation.operands.slice(...range).slice(0, MAX_CHECKED_OPERAND_COUNT);
  return (
    explainUnquotedSpace(invocation.operands.slice(0, MAX_CHECKED_OPERAND_COUNT), shell) ??
    findFirstHint(paths, (path, index) => {
      if (isMissing(path, shell)) {
        return explainMistypedOption(path, paths[index + 1]) ?? explainMissingPath(path, shell);
      }
      const inode = shell.filesystem.findInode(path);
      return inode?.kind === 'dir'
        ? explainDirectoryOperand(path, invocation)
        : inode && explainFileOperand(path, inode, invocation, shell);
    })
  );
}

/** For a command that ran and failed, in order of priority. */
export const ARGUMENT_RULES: readonly HintRule[] = [
  explainSpacedEquals,
  explainAttachedBracket,
  explainMissingParent,
  explainPathOperands,
];
