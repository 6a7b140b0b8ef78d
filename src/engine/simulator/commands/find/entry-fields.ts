import { getInodeSize, type Inode } from '../../../filesystem/inode';
import { getDirectoryName, joinPath } from '../../../filesystem/path';
import { formatTypeAndMode, getAccountId, getAllocatedSize, getLinkCount } from '../support/inode-details';
import { KIBIBYTE, POSIX_BLOCK_BYTES } from '../support/sizes';
import { formatTime } from '../time/format-time';
import { TYPE_LETTERS } from './dirent-tests';
import { type FoundEntry, requireInode, type Search } from './predicate';

const ENTRY_FIELDS = new Map<string, (entry: FoundEntry) => string | number>([
  ['%', () => '%'],
  ['p', ({ path }) => path],
  ['f', ({ name, path }) => (path.endsWith('/') ? joinPath(name, '') : name)],
  ['h', ({ path }) => getDirectoryName(path).replace(/^\/$/, '')],
  ['P', ({ path, startPath }) => path.slice(startPath.length).replace(/^\//, '')],
  ['H', ({ startPath }) => startPath],
  ['d', ({ depth }) => depth],
  ['y', ({ kind }) => TYPE_LETTERS[kind]],
]);

const INODE_FIELDS = new Map<string, (inode: Inode, userName: string) => string | number>([
  ['s', getInodeSize],
  ['k', (inode) => getAllocatedSize(inode) / KIBIBYTE],
  ['b', (inode) => getAllocatedSize(inode) / POSIX_BLOCK_BYTES],
  ['n', getLinkCount],
  ['m', ({ mode }) => mode],
  ['M', formatTypeAndMode],
  ['u', ({ owner }) => owner],
  ['g', ({ group }) => group],
  ['U', ({ owner }, userName) => getAccountId(owner, userName)],
  ['G', ({ group }, userName) => getAccountId(group, userName)],
]);

/** The time conversions that differ from strftime(3), because find prints seconds with ten decimals. */
const TIME_FORMATS = new Map([
  ['t', '%a %b %e %T.%10N %Y'],
  ['T@', '%s.%10N'],
  ['T+', '%F+%T.%10N'],
  ['TT', '%T.%10N'],
  ['TS', '%S.%10N'],
]);

function isTimeConversion(conversion: string): boolean {
  return /^(t|T.)$/.test(conversion);
}

export function isSimulatedConversion(conversion: string): boolean {
  return ENTRY_FIELDS.has(conversion) || INODE_FIELDS.has(conversion) || isTimeConversion(conversion);
}

/** `conversion` is the `p` of `%p`. Returns undefined if it needs an inode that is inaccessible. */
export function getEntryField(conversion: string, entry: FoundEntry, search: Search): string | number | undefined {
  if (ENTRY_FIELDS.has(conversion)) {
    return ENTRY_FIELDS.get(conversion)?.(entry);
  }
  const inode = requireInode(entry, search);
  if (inode && isTimeConversion(conversion)) {
    return formatTime(TIME_FORMATS.get(conversion) ?? `%${conversion.slice(1)}`, inode.mtime);
  }
  return inode && INODE_FIELDS.get(conversion)?.(inode, search.context.userName);
}
