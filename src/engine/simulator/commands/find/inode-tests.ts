import type { Permission } from '../../../filesystem/access';
import { describeErrno } from '../../../filesystem/errno';
import { getInodeSize, type Inode } from '../../../filesystem/inode';
import { applyMode, parseMode } from '../../../filesystem/permission-mode';
import { getAccountId, getLinkCount } from '../support/inode-details';
import { quoteText } from '../support/quoting';
import { KIBIBYTE, POSIX_BLOCK_BYTES } from '../support/sizes';
import { DAY_MS, MINUTE_MS } from '../time/calendar';
import { parseDate } from '../time/parse-date';
import {
  type FoundEntry,
  type Predicate,
  type PredicateFactory,
  type PredicateResult,
  type Primary,
  requireInode,
  type Search,
} from './predicate';

const SIZE_UNITS = new Map([
  ['c', 1],
  ['w', 2],
  ['b', POSIX_BLOCK_BYTES],
  ['k', KIBIBYTE],
  ['M', KIBIBYTE ** 2],
  ['G', KIBIBYTE ** 3],
]);

function createInodeTest(search: Search, isMatch: (inode: Inode, entry: FoundEntry) => boolean): Predicate {
  return {
    category: 'inode',
    evaluate: (entry) => {
      const inode = requireInode(entry, search);
      return inode !== undefined && isMatch(inode, entry);
    },
  };
}

/** Parses `+N` (more than N), `-N` (less than N) and `N`. A fraction is rounded up before it is tested for equality. */
function parseComparison(text: string): ((actual: number) => boolean) | undefined {
  const [, sign, digits] = /^([-+]?)(\d+(?:\.\d+)?)$/.exec(text) ?? [];
  const limit = Number(digits);
  switch (sign) {
    case '+':
      return (actual) => actual > limit;
    case '-':
      return (actual) => actual < limit;
    case '':
      return (actual) => Math.ceil(actual) === limit;
    default:
      return undefined;
  }
}

function defineNumericTest(
  getValue: (inode: Inode, search: Search) => number,
  { isFractionAllowed = false } = {},
): PredicateFactory {
  return ({ name, value }, search) => {
    const isMatch = parseComparison(value);
    return isMatch && (isFractionAllowed || !value.includes('.'))
      ? createInodeTest(search, (inode) => isMatch(getValue(inode, search)))
      : { error: `invalid argument \`${value}' to \`${name}'` };
  };
}

function defineAgeTest(convertAge: (ageMs: number) => number): PredicateFactory {
  return defineNumericTest(({ mtime }, { context }) => convertAge(context.getCurrentTime() - mtime), {
    isFractionAllowed: true,
  });
}

function createSizeTest({ value }: Primary, search: Search): PredicateResult {
  if (value === '') {
    return { error: 'invalid null argument to -size' };
  }
  const suffix = /\D?$/.exec(value)?.[0] ?? '';
  const unitSize = SIZE_UNITS.get(suffix || 'b');
  const isMatch = parseComparison(value.slice(0, value.length - suffix.length));
  if (unitSize === undefined) {
    return { error: `invalid -size type \`${suffix}'` };
  }
  return isMatch && !value.includes('.')
    ? createInodeTest(search, (inode) => isMatch(Math.ceil(getInodeSize(inode) / unitSize)))
    : { error: `Invalid argument \`${value}' to -size` };
}

function createEmptyTest(_primary: Primary, search: Search): Predicate {
  return createInodeTest(search, (inode, { path }) => {
    if (inode.kind !== 'dir') {
      return inode.kind === 'file' && inode.content === '';
    }
    const names = search.context.filesystem.listDirectory(path);
    if (!names.ok) {
      search.diagnostics.reportErrno(quoteText(path), names.errno);
    }
    return names.ok && names.value.length === 0;
  });
}

function createModeTest({ value }: Primary, search: Search): PredicateResult {
  const mode = parseMode(value.replace(/^[-/]/, ''));
  if (!mode || /^\+\d/.test(value)) {
    return { error: `invalid mode ${quoteText(value)}` };
  }
  const getBits = (isDirectory: boolean): number => applyMode(mode, { currentMode: 0, isDirectory, umask: 0 });
  if (value.startsWith('/') && getBits(true) === 0) {
    search.diagnostics.reportWarning(
      `warning: you have specified a mode pattern ${value} (which is equivalent to /000). The meaning of -perm /000 ` +
        'has now been changed to be consistent with -perm -000; that is, while it used to match no files, it now ' +
        'matches all files.',
    );
  }
  return createInodeTest(search, (inode) => {
    const bits = getBits(inode.kind === 'dir');
    if (value.startsWith('/')) {
      return bits === 0 || (inode.mode & bits) !== 0;
    }
    return (value.startsWith('-') ? inode.mode & bits : inode.mode) === bits;
  });
}

function createNewerFileTest({ value }: Primary, search: Search): PredicateResult {
  const reference = search.context.filesystem.getInode(value);
  return reference.ok
    ? createInodeTest(search, ({ mtime }) => mtime > reference.value.mtime)
    : { error: `${quoteText(value)}: ${describeErrno(reference.errno)}` };
}

function createNewerDateTest({ value }: Primary, search: Search): PredicateResult {
  const time = parseDate(value, search.context.getCurrentTime());
  return time === undefined
    ? { error: `I cannot figure out how to interpret ${quoteText(value)} as a date or time` }
    : createInodeTest(search, ({ mtime }) => mtime > time);
}

function hasMatchInTree(inode: Inode, isMatch: (inode: Inode) => boolean): boolean {
  return (
    isMatch(inode) ||
    (inode.kind === 'dir' && [...inode.children.values()].some((child) => hasMatchInTree(child, isMatch)))
  );
}

/** There is no account database, so an account exists if some file belongs to it. */
function defineAccountTest(field: 'owner' | 'group', description: string): PredicateFactory {
  return ({ value }, search) => {
    const { filesystem, userName } = search.context;
    const isNumeric = /^\d+$/.test(value);
    const isMatch = (inode: Inode): boolean =>
      isNumeric ? getAccountId(inode[field], userName) === Number(value) : inode[field] === value;
    const root = filesystem.getInode('/');
    return isNumeric || (root.ok && hasMatchInTree(root.value, isMatch))
      ? createInodeTest(search, isMatch)
      : { error: `${quoteText(value)} is not the name of ${description}` };
  };
}

/** access(2) fails without a message, so a missing inode is not reported. */
function defineAccessTest(permission: Permission): PredicateFactory {
  return (_primary, { context }) => ({
    category: 'inode',
    evaluate: ({ inode }) => inode !== undefined && context.filesystem.hasPermission(inode, permission),
  });
}

export const INODE_TESTS = new Map<string, PredicateFactory>([
  ['-size', createSizeTest],
  ['-empty', createEmptyTest],
  ['-perm', createModeTest],
  ['-newer', createNewerFileTest],
  ['-newermm', createNewerFileTest],
  ['-newermt', createNewerDateTest],
  ['-mtime', defineAgeTest((ageMs) => Math.floor(ageMs / DAY_MS))],
  ['-mmin', defineAgeTest((ageMs) => ageMs / MINUTE_MS)],
  ['-links', defineNumericTest(getLinkCount)],
  ['-uid', defineNumericTest(({ owner }, { context }) => getAccountId(owner, context.userName))],
  ['-gid', defineNumericTest(({ group }, { context }) => getAccountId(group, context.userName))],
  ['-user', defineAccountTest('owner', 'a known user')],
  ['-group', defineAccountTest('group', 'an existing group')],
  ['-nouser', (_primary, search) => createInodeTest(search, () => false)],
  ['-nogroup', (_primary, search) => createInodeTest(search, () => false)],
  ['-readable', defineAccessTest('read')],
  ['-writable', defineAccessTest('write')],
  ['-executable', defineAccessTest('execute')],
]);
