import { quoteWord } from '../../expansion/quote-word';
import { getBaseName } from '../../filesystem/path';
import { formatCode } from '../../text/prose';
import type { ShellProcess } from '../process/shell-process';
import { findFirstHint } from './failed-command';

const MAX_NAME_WORD_COUNT = 4;

/** Returns the existing path that differs from `path` only in case, if each component has exactly one such match. */
function correctCase(path: string, shell: ShellProcess): string | undefined {
  let prefix = '';
  for (const component of path.split('/')) {
    const listing = shell.filesystem.listDirectory(prefix || '.');
    const matches = (listing.ok ? listing.value : []).filter((name) => name.toLowerCase() === component.toLowerCase());
    prefix += `${matches.length === 1 ? matches[0] : component}/`;
  }
  const correctedPath = prefix.slice(0, -1);
  return shell.filesystem.findInode(correctedPath) ? correctedPath : undefined;
}

/** Explains why `path`, which does not exist, was probably meant as another path that does. */
export function explainMissingPath(path: string, shell: ShellProcess): string | undefined {
  const correctedPath = correctCase(path, shell);
  if (correctedPath !== undefined) {
    return `Capitals matter in names. It is spelled ${formatCode(correctedPath)}.`;
  }
  if (path.startsWith('/') && shell.filesystem.findInode(path.slice(1))) {
    return `A \`/\` at the front starts from the top of the computer. For the one here, leave it off: ${formatCode(path.slice(1))}.`;
  }
  if (path.includes('/') && shell.filesystem.findInode(`/${path}`)) {
    return `A full address starts with \`/\`: ${formatCode(`/${path}`)}.`;
  }
  if (/^~[^/]/.test(path) && shell.filesystem.findInode(`${shell.terminal.homeDirectory}/${path.slice(1)}`)) {
    return `A \`/\` is missing after the \`~\`: ${formatCode(`~/${path.slice(1)}`)}.`;
  }
  return path === getBaseName(shell.logicalDirectory) ? `You are already inside ${formatCode(path)}.` : undefined;
}

/** Finds adjacent operands that are one existing name when joined by spaces. */
export function explainUnquotedSpace(operands: readonly string[], shell: ShellProcess): string | undefined {
  return findFirstHint(operands, (_operand, start) => {
    for (let end = start + 2; end <= Math.min(operands.length, start + MAX_NAME_WORD_COUNT); end += 1) {
      const path = operands.slice(start, end).join(' ');
      if (shell.filesystem.findInode(path)) {
        return `A space splits a name in two. Put it in quotes: ${formatCode(quoteWord(path))}.`;
      }
    }
    return undefined;
  });
}
