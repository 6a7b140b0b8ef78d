import { resolveSubscript } from '../../expansion/parameters/assign-variable';
import { parseVariableReference } from '../../expansion/variable-store';
import type { Permission } from '../../filesystem/access';
import { getInodeSize, type Inode } from '../../filesystem/inode';
import { SETGID_BIT, SETUID_BIT, STICKY_BIT } from '../../filesystem/permission-mode';
import { isListOperator } from '../../syntax/list-operator';
import type { ShellProcess } from '../process/shell-process';

type UnaryTest = (operand: string, shell: ShellProcess) => boolean;
type BinaryTest = (left: string, right: string, shell: ShellProcess) => boolean;

function createFileTest(isMatch: (inode: Inode, shell: ShellProcess) => boolean): UnaryTest {
  return (path, shell) => {
    const inode = shell.filesystem.getInode(path);
    return inode.ok && isMatch(inode.value, shell);
  };
}

function createPermissionTest(permission: Permission): UnaryTest {
  return createFileTest((inode, { filesystem }) => filesystem.hasPermission(inode, permission));
}

function createModeTest(bit: number): UnaryTest {
  return createFileTest(({ mode }) => (mode & bit) !== 0);
}

/** A missing file is older than every file. */
function getModificationTime(path: string, { filesystem }: ShellProcess): number {
  return filesystem.findInode(path)?.mtime ?? -Infinity;
}

function isVariableSet(text: string, shell: ShellProcess): boolean {
  const reference = parseVariableReference(text);
  if (!reference) {
    return /^\d+$/.test(text) && Number(text) <= shell.positionalParameters.length;
  }
  const { name, subscript } = reference;
  return isListOperator(subscript)
    ? shell.variables.getElements(name).size > 0
    : shell.variables.getValue(name, subscript && resolveSubscript(name, subscript, shell)) !== undefined;
}

/** These test for links, block devices, pipes, sockets, access times and name references, none of which exist here. */
const ALWAYS_FALSE_OPERATORS = ['-L', '-h', '-b', '-p', '-S', '-N', '-R'];

export const UNARY_TESTS: ReadonlyMap<string, UnaryTest> = new Map<string, UnaryTest>([
  ['-z', (text) => text === ''],
  ['-n', (text) => text !== ''],
  ['-v', isVariableSet],
  ['-o', (name, { options }) => options.has(name)],
  ['-t', (descriptor, { descriptors }) => descriptors.get(Number(descriptor))?.input?.kind === 'terminal'],
  ['-a', createFileTest(() => true)],
  ['-e', createFileTest(() => true)],
  ['-f', createFileTest(({ kind }) => kind === 'file')],
  ['-d', createFileTest(({ kind }) => kind === 'dir')],
  ['-c', createFileTest(({ kind }) => kind === 'device')],
  ['-s', createFileTest((inode) => getInodeSize(inode) > 0)],
  ['-O', createFileTest(({ owner }, { terminal }) => owner === terminal.volume.userName)],
  ['-G', createFileTest(({ group }, { terminal }) => group === terminal.volume.userName)],
  ['-r', createPermissionTest('read')],
  ['-w', createPermissionTest('write')],
  ['-x', createPermissionTest('execute')],
  ['-u', createModeTest(SETUID_BIT)],
  ['-g', createModeTest(SETGID_BIT)],
  ['-k', createModeTest(STICKY_BIT)],
  ...ALWAYS_FALSE_OPERATORS.map((operator): [string, UnaryTest] => [operator, () => false]),
]);

export const BINARY_TESTS: ReadonlyMap<string, BinaryTest> = new Map<string, BinaryTest>([
  ['=', (left, right) => left === right],
  ['==', (left, right) => left === right],
  ['!=', (left, right) => left !== right],
  ['<', (left, right) => left < right],
  ['>', (left, right) => left > right],
  ['-nt', (left, right, shell) => getModificationTime(left, shell) > getModificationTime(right, shell)],
  ['-ot', (left, right, shell) => getModificationTime(left, shell) < getModificationTime(right, shell)],
  ['-ef', (left, right, { filesystem }) => filesystem.isSameFile(left, right)],
]);

export const INTEGER_TESTS: ReadonlyMap<string, (left: bigint, right: bigint) => boolean> = new Map([
  ['-eq', (left, right) => left === right],
  ['-ne', (left, right) => left !== right],
  ['-lt', (left, right) => left < right],
  ['-le', (left, right) => left <= right],
  ['-gt', (left, right) => left > right],
  ['-ge', (left, right) => left >= right],
]);
