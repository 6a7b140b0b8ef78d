import { quoteWord } from '../../expansion/quote-word';
import { isIdentifier } from '../../expansion/variable-store';
import { formatCode } from '../../text/prose';
import { DEFAULT_PATH, findExecutables } from '../path-lookup';
import type { ShellProcess } from '../process/shell-process';
import { getPathVariable } from '../programs/command-hash';
import type { FailedCommand, HintRule } from './failed-command';
import { explainMissingPath } from './path-hints';

const MAX_COMMAND_NAME_LENGTH = 12;
const PROMPT_PATTERN = /^(?:[$%]|\w+@[^@]*\$)$/;
const WINDOWS_EQUIVALENTS = new Map(
  Object.entries({ cls: 'clear', copy: 'cp', del: 'rm', dir: 'ls', md: 'mkdir', move: 'mv', ren: 'mv' }),
);

export function isAvailableCommand(name: string, shell: ShellProcess, pathVariable = getPathVariable(shell)): boolean {
  return (
    shell.interpreter.builtinNames.includes(name) ||
    shell.functions.has(name) ||
    findExecutables(name, pathVariable, shell.filesystem).length > 0
  );
}

function explainCopiedPrompt({ name }: FailedCommand): string | undefined {
  return PROMPT_PATTERN.test(name)
    ? `${formatCode(name)} is the prompt, which guides show before a command. Type only what follows it.`
    : undefined;
}

function explainMalformedAssignment({ command, name, args }: FailedCommand): string | undefined {
  const [, dollarName] = /^\$([A-Za-z_]\w*)=/.exec(command.words[0]?.text ?? '') ?? [];
  if (dollarName !== undefined) {
    return `Leave out the \`$\` when you set a variable: ${formatCode(`${dollarName}=value`)}. The \`$\` is for reading it.`;
  }
  return isIdentifier(name) && args[0]?.startsWith('=')
    ? `To set a variable, put no spaces around the \`=\`: ${formatCode(`${name}=value`)}.`
    : undefined;
}

function explainSplitValue({ command, name }: FailedCommand): string | undefined {
  const assignment = command.assignments.at(-1);
  if (!assignment || Array.isArray(assignment.value) || name.includes('/')) {
    return undefined;
  }
  return assignment.value.text === ''
    ? `The space after \`=\` made ${formatCode(name)} a command. Close it up: ${formatCode(`${assignment.name}=${quoteWord(name)}`)}.`
    : `The space ended the value, so ${formatCode(name)} was run as a command. A value with spaces needs quotes.`;
}

function explainChangedPath({ name, shell }: FailedCommand): string | undefined {
  return isAvailableCommand(name, shell, DEFAULT_PATH)
    ? `${formatCode(name)} is still installed, but \`PATH\` no longer lists its folder. Restore it with ${formatCode(`PATH=${DEFAULT_PATH}`)}.`
    : undefined;
}

function explainPathAsCommand({ name, shell }: FailedCommand): string | undefined {
  const inode = shell.filesystem.findInode(name);
  const word = quoteWord(name);
  if (inode?.kind !== 'file') {
    return inode?.kind === 'dir'
      ? `${formatCode(name)} is a folder. To go into it, type ${formatCode(`cd ${word}`)}.`
      : undefined;
  }
  const isScript =
    inode.content.startsWith('#!') || name.endsWith('.sh') || shell.filesystem.hasPermission(inode, 'execute');
  if (!isScript) {
    return `${formatCode(name)} is a file, not a command. To read it, type ${formatCode(`cat ${word}`)}.`;
  }
  if (!name.includes('/')) {
    return `The shell does not look for commands in the folder you are in. Say where it is: ${formatCode(`./${word}`)}.`;
  }
  return inode.owner === shell.terminal.volume.userName
    ? `This file does not have permission to run yet. Give it with ${formatCode(`chmod u+x ${word}`)}.`
    : undefined;
}

function explainCommandCase({ name, shell }: FailedCommand): string | undefined {
  return isAvailableCommand(name.toLowerCase(), shell)
    ? `Capitals matter. The command is ${formatCode(name.toLowerCase())}.`
    : undefined;
}

function explainMissingSpace({ name, shell }: FailedCommand): string | undefined {
  if (name.startsWith('[')) {
    return '`[` is a command, so it needs a space after it, and `]` needs one before it.';
  }
  for (let length = Math.min(name.length - 1, MAX_COMMAND_NAME_LENGTH); length >= 2; length -= 1) {
    const commandName = name.slice(0, length);
    const rest = name.slice(length);
    if (isIdentifier(commandName) && isAvailableCommand(commandName, shell)) {
      if (rest.startsWith(' ')) {
        return `The quotes made ${formatCode(name)} a single name. Leave them off the command.`;
      }
      if (/^(?:-|\.\.|[/~])/.test(rest) || shell.filesystem.findInode(rest)) {
        return `A space is missing after the command. Type ${formatCode(`${commandName} ${rest}`)} instead.`;
      }
    }
  }
  return undefined;
}

function explainWindowsCommand({ name }: FailedCommand): string | undefined {
  const equivalent = WINDOWS_EQUIVALENTS.get(name);
  return equivalent && `${formatCode(name)} is a Windows command. Here it is called ${formatCode(equivalent)}.`;
}

function explainSwappedLetters({ name, shell }: FailedCommand): string | undefined {
  const candidates = Array.from(
    name.slice(1, MAX_COMMAND_NAME_LENGTH),
    (letter, index) => name.slice(0, index) + letter + name.charAt(index) + name.slice(index + 2),
  );
  const commandName = candidates.find((candidate) => isIdentifier(candidate) && isAvailableCommand(candidate, shell));
  return commandName && `Two letters are the wrong way round. The command is ${formatCode(commandName)}.`;
}

function explainMistypedPath({ name, shell }: FailedCommand): string | undefined {
  return name.includes('/') && !shell.filesystem.findInode(name) ? explainMissingPath(name, shell) : undefined;
}

function explainHistoryExpansion({ name }: FailedCommand): string | undefined {
  return /^![!\w]/.test(name)
    ? 'In a real terminal, `!` brings back an earlier command. Here, use the up arrow instead.'
    : undefined;
}

/** For a name that could not be run, in order of priority. */
export const COMMAND_NAME_RULES: readonly HintRule[] = [
  explainCopiedPrompt,
  explainChangedPath,
  explainMalformedAssignment,
  explainPathAsCommand,
  explainCommandCase,
  explainMissingSpace,
  explainWindowsCommand,
  explainSwappedLetters,
  explainMistypedPath,
  explainSplitValue,
  explainHistoryExpansion,
];
