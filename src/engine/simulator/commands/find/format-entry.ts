import { getInodeSize, type Inode } from '../../../filesystem/inode';
import { getDirectoryName } from '../../../filesystem/path';
import { decodeEscapes } from '../../builtins/printing/decode-escapes';
import { formatTypeAndMode, getAccountId, getAllocatedSize, getLinkCount } from '../support/inode-details';
import { KIBIBYTE, POSIX_BLOCK_BYTES } from '../support/sizes';
import { formatTime } from '../time/format-time';
import { TYPE_LETTERS } from './dirent-tests';
import { type FoundEntry, requireInode, type Search } from './predicate';

const DIRECTIVE_PATTERN = /%(-?)(\d{0,3})(?:\.(\d+))?(T.|.)/g;

const ENTRY_FIELDS = new Map<string, (entry: FoundEntry) => string | number>([
  ['%', () => '%'],
  ['p', ({ path }) => path],
  ['f', ({ name }) => name],
  ['h', ({ path }) => getDirectoryName(path)],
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
  ['m', ({ mode }) => mode.toString(8)],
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

function formatField(conversion: string, entry: FoundEntry, search: Search): string | number | undefined {
  if (ENTRY_FIELDS.has(conversion)) {
    return ENTRY_FIELDS.get(conversion)?.(entry);
  }
  const inode = requireInode(entry, search);
  if (inode && isTimeConversion(conversion)) {
    return formatTime(TIME_FORMATS.get(conversion) ?? `%${conversion.slice(1)}`, inode.mtime);
  }
  return inode && INODE_FIELDS.get(conversion)?.(inode, search.context.userName);
}

export function findUnsupportedDirective(format: string): string | undefined {
  return [...format.matchAll(DIRECTIVE_PATTERN)].find(
    ([, , , , conversion = '']) =>
      !ENTRY_FIELDS.has(conversion) && !INODE_FIELDS.has(conversion) && !isTimeConversion(conversion),
  )?.[0];
}

/** Returns a function that formats an entry as `find -printf format` does. */
export function compileEntryFormat(format: string, search: Search): (entry: FoundEntry) => string {
  const decodedFormat = decodeEscapes(format, 'printf-format').text;
  return (entry) =>
    decodedFormat.replace(
      DIRECTIVE_PATTERN,
      (_directive, leftFlag: string, width: string, precision: string | undefined, conversion: string) => {
        const text = String(formatField(conversion, entry, search) ?? '').slice(0, Number(precision ?? Infinity));
        return leftFlag ? text.padEnd(Number(width)) : text.padStart(Number(width));
      },
    );
}
