import { escapeWord } from '../../expansion/quote-word';
import type { Inode } from '../../filesystem/inode';
import type { Word, WordPart } from '../../syntax/nodes';
import { flattenWordParts, getLiteralValue } from '../../syntax/word-value';
import { openDirectory } from '../commands/support/directories';
import type { ShellProcess } from '../process/shell-process';
import type { Completion } from '../shell-types';
import { CURSOR_MARKER } from './locate-word';

export type Candidate = Omit<Completion, 'span'>;

/** Returns the value of a leading `~` or `$NAME`, which a completion keeps as it was typed. */
function getLeadingExpansion(part: WordPart | undefined, { variables }: ShellProcess): string | undefined {
  if (part?.kind === 'tilde' && part.suffix === '') {
    return variables.getValue('HOME');
  }
  return part?.kind === 'parameter' && !part.operation && !part.prefix ? variables.getValue(part.name) : undefined;
}

/** Returns nothing for a directory that the user may not list. */
export function listEntries(directoryPath: string, { filesystem }: ShellProcess): [name: string, inode: Inode][] {
  const directory = openDirectory(directoryPath || '.', filesystem);
  return directory.ok ? [...directory.value.children] : [];
}

/** Directories are always offered, because they can lead to a file for which `isFileAccepted` holds. */
export function listPathCandidates(
  word: Word,
  isFileAccepted: (inode: Inode) => boolean,
  shell: ShellProcess,
): Candidate[] {
  const parts = flattenWordParts(word);
  const expansionValue = getLeadingExpansion(parts[0], shell);
  const expansionText = expansionValue === undefined ? '' : parts[0]?.text;
  const typedPath = getLiteralValue({ parts: parts.slice(expansionText ? 1 : 0) })?.slice(0, -CURSOR_MARKER.length);
  if (typedPath === undefined || (expansionText && !typedPath.includes('/'))) {
    return [];
  }
  const directoryPath = typedPath.slice(0, typedPath.lastIndexOf('/') + 1);
  const namePrefix = typedPath.slice(directoryPath.length);
  const createCandidate = (name: string, isDirectory: boolean): Candidate => {
    // A name that starts with a dash would be read as an option.
    const path = directoryPath === '' && name.startsWith('-') ? `./${name}` : directoryPath + name;
    return {
      kind: isDirectory ? 'directory' : 'file',
      label: isDirectory ? `${name}/` : name,
      replacement: expansionText + escapeWord(path) + (isDirectory ? '/' : ' '),
    };
  };
  if (namePrefix === '..') {
    return [createCandidate(namePrefix, true)];
  }
  return listEntries((expansionValue ?? '') + directoryPath, shell)
    .filter(([name]) => name.startsWith(namePrefix) && (namePrefix !== '' || !name.startsWith('.')))
    .filter(([, inode]) => inode.kind === 'dir' || isFileAccepted(inode))
    .map(([name, inode]) => createCandidate(name, inode.kind === 'dir'));
}
