import { isPermitted, type Permission } from './access';
import { addEntry, checkParentWritable, moveEntry, removeEntry, storeInode } from './directory-entries';
import { createFailure, createSuccess, type FsResult, SUCCESS } from './errno';
import {
  appendContent,
  type FileInode,
  getInheritedModeBits,
  getInodeSize,
  type Inode,
  type InodeMetadata,
  listChildNames,
} from './inode';
import { type ExistingLocation, getAbsolutePath, locatePath, type Location } from './locate-path';
import { getBaseName, isPathWithin, splitPath } from './path';
import { DEFAULT_UMASK } from './permission-mode';
import type { Volume } from './volume';

interface WriteOptions {
  shouldAppend?: boolean;
  /** True for a write through an open descriptor, whose permission was checked when it was opened. */
  isAlreadyOpen?: boolean;
  /** The mode of a new file, before the umask is applied. */
  mode?: number;
}

const STEPS_PER_PATH_CHARACTER = 0.02;
const STEPS_PER_DIRECTORY_LEVEL = 0.05;
const STEPS_PER_READ_CHARACTER = 0.002;
const STEPS_PER_LOOKUP = 0.2;
const FILE_CREATION_MODE = 0o666;
const DIRECTORY_CREATION_MODE = 0o777;
/** Linux clamps a time to this range on ext4. It also keeps the year at the four digits that a record requires. */
const MIN_MTIME = Date.parse('1901-12-13T20:45:52Z');
const MAX_MTIME = Date.parse('2446-05-10T22:38:55Z');

/**
 * One process's view of a volume. Each method checks permissions and fails as the Linux system call that it names
 * does. A call that fails changes nothing.
 */
export class Filesystem {
  umask = DEFAULT_UMASK;
  private readonly volume: Volume;
  private workingSegments: readonly string[];
  private parentView: Filesystem | undefined;

  constructor(volume: Volume, workingDirectory: string) {
    this.volume = volume;
    this.workingSegments = splitPath(workingDirectory);
  }

  /** Returns a view for a child process, with its own working directory and umask. */
  forkView(): Filesystem {
    const view = new Filesystem(this.volume, this.getWorkingDirectory());
    view.umask = this.umask;
    view.parentView = this;
    return view;
  }

  getWorkingDirectory(): string {
    return getAbsolutePath({ segments: this.workingSegments });
  }

  /** chdir(2) */
  changeDirectory(path: string): FsResult {
    const location = this.locateExisting(path);
    if (!location.ok) {
      return location;
    }
    const { inode, segments } = location.value;
    if (inode.kind !== 'dir' || !this.hasPermission(inode, 'execute')) {
      return createFailure(inode.kind === 'dir' ? 'EACCES' : 'ENOTDIR');
    }
    this.workingSegments = segments;
    return SUCCESS;
  }

  hasPermission(inode: Inode, permission: Permission): boolean {
    return isPermitted(inode, permission, this.volume.userName);
  }

  isExecutableFile(inode: Inode | undefined): inode is FileInode {
    return inode?.kind === 'file' && this.hasPermission(inode, 'execute');
  }

  /** Returns the canonical absolute path, which identifies a file. The last component need not exist. */
  resolvePath(path: string): FsResult<string> {
    const location = this.locateEntry(path);
    return location.ok ? createSuccess(getAbsolutePath(location.value)) : location;
  }

  /** Returns true if both paths name one existing file or directory. */
  isSameFile(leftPath: string, rightPath: string): boolean {
    const left = this.locateExisting(leftPath);
    const right = this.locateExisting(rightPath);
    return left.ok && right.ok && getAbsolutePath(left.value) === getAbsolutePath(right.value);
  }

  /** stat(2) */
  getInode(path: string): FsResult<Inode> {
    const location = this.locateExisting(path);
    return location.ok ? createSuccess(location.value.inode) : location;
  }

  /** Returns undefined if stat(2) fails. */
  findInode(path: string): Inode | undefined {
    const location = this.locateExisting(path);
    return location.ok ? location.value.inode : undefined;
  }

  /** open(2) and read(2). Only EISDIR comes from the read. */
  readFile(path: string): FsResult<string> {
    const location = this.locateExisting(path);
    return location.ok ? this.readInode(location.value.inode, getAbsolutePath(location.value)) : location;
  }

  /** Like `readFile`, without the lookup. The caller must have found `inode` at `absolutePath`. */
  readInode(inode: Inode, absolutePath: string): FsResult<string> {
    if (!this.hasPermission(inode, 'read')) {
      return createFailure('EACCES');
    }
    if (inode.kind !== 'file') {
      return inode.kind === 'dir' ? createFailure('EISDIR') : createSuccess('');
    }
    this.volume.consumeSteps(inode.content.length * STEPS_PER_READ_CHARACTER);
    this.volume.readPaths.add(absolutePath);
    return createSuccess(inode.content);
  }

  /** readdir(3), sorted and without `.` and `..`. */
  listDirectory(path: string): FsResult<readonly string[]> {
    const inode = this.getInode(path);
    if (!inode.ok) {
      return inode;
    }
    if (inode.value.kind !== 'dir') {
      return createFailure('ENOTDIR');
    }
    return this.hasPermission(inode.value, 'read')
      ? createSuccess(listChildNames(inode.value))
      : createFailure('EACCES');
  }

  /** open(2) with O_CREAT, then write(2). */
  writeFile(path: string, content: string, options: WriteOptions = {}): FsResult {
    const { shouldAppend, isAlreadyOpen, mode = FILE_CREATION_MODE } = options;
    const location = this.locateEntry(path);
    if (!location.ok) {
      return location;
    }
    const { inode } = location.value;
    if (inode?.kind === 'dir' || path.endsWith('/')) {
      return createFailure('EISDIR');
    }
    if (inode && !isAlreadyOpen && !this.hasPermission(inode, 'write')) {
      return createFailure('EACCES');
    }
    if (inode?.kind === 'device' || (inode && shouldAppend && content === '')) {
      return SUCCESS;
    }
    const emptyFile = { ...(inode ?? this.createMetadata(mode)), kind: 'file' as const, content: '' };
    const file = appendContent(inode && shouldAppend ? inode : emptyFile, content, this.volume.getCurrentTime());
    if (getInodeSize(file) > this.volume.limits.maxFileBytes) {
      return createFailure('ENOSPC');
    }
    return inode ? storeInode(location.value, file, this.volume) : addEntry(location.value, file, this.volume);
  }

  /** mkdir(2). The umask is applied to `mode`, and the set-group-ID bit is inherited. */
  createDirectory(path: string, mode = DIRECTORY_CREATION_MODE): FsResult {
    const location = this.locateEntry(path);
    if (!location.ok) {
      return location;
    }
    const { inode, parent } = location.value;
    if (inode) {
      return createFailure('EEXIST');
    }
    const metadata = this.createMetadata(mode | getInheritedModeBits(parent));
    return addEntry(location.value, { kind: 'dir', ...metadata, children: new Map() }, this.volume);
  }

  /** unlink(2) */
  removeFile(path: string): FsResult {
    const location = this.locateExisting(path);
    if (!location.ok) {
      return location;
    }
    const errno = location.value.inode.kind === 'dir' ? 'EISDIR' : checkParentWritable(location.value, this.volume);
    return errno ? createFailure(errno) : removeEntry(location.value, this.volume);
  }

  /** rmdir(2) */
  removeDirectory(path: string): FsResult {
    const location = this.locateExisting(path);
    if (!location.ok) {
      return location;
    }
    const { inode, parent, segments } = location.value;
    if (!parent && segments.length > 0) {
      return createFailure(getBaseName(path) === '.' ? 'EINVAL' : 'ENOTEMPTY');
    }
    const errno = checkParentWritable(location.value, this.volume);
    if (errno || inode.kind !== 'dir') {
      return createFailure(errno ?? 'ENOTDIR');
    }
    return inode.children.size > 0 ? createFailure('ENOTEMPTY') : removeEntry(location.value, this.volume);
  }

  /** rename(2). EINVAL means that `targetPath` is inside `sourcePath`. `isNoReplace` is RENAME_NOREPLACE. */
  renamePath(sourcePath: string, targetPath: string, { isNoReplace = false } = {}): FsResult {
    const source = this.locateExisting(sourcePath);
    if (!source.ok) {
      return source;
    }
    const target = this.locateEntry(targetPath);
    if (!target.ok) {
      return target;
    }
    if (isNoReplace && target.value.inode) {
      return createFailure('EEXIST');
    }
    if (!source.value.parent || !target.value.parent) {
      return createFailure('EBUSY');
    }
    if (source.value.inode.kind !== 'dir' && targetPath.endsWith('/')) {
      return createFailure('ENOTDIR');
    }
    const result = moveEntry(source.value, target.value, this.volume);
    if (result.ok && source.value.inode.kind === 'dir') {
      this.followRename(getAbsolutePath(source.value), getAbsolutePath(target.value));
    }
    return result;
  }

  /** chmod(2) */
  setMode(path: string, mode: number): FsResult {
    const location = this.locateExisting(path);
    if (!location.ok) {
      return location;
    }
    const { inode } = location.value;
    return inode.owner === this.volume.userName
      ? storeInode(location.value, { ...inode, mode }, this.volume)
      : createFailure('EPERM');
  }

  /** The permission check of utimensat(2). Without `time`, which means the current time, write permission is enough. */
  checkTimeChange(path: string, time?: number): FsResult<ExistingLocation> {
    const location = this.locateExisting(path);
    if (!location.ok) {
      return location;
    }
    const { inode } = location.value;
    if (inode.owner !== this.volume.userName && (time !== undefined || !this.hasPermission(inode, 'write'))) {
      return createFailure(time === undefined ? 'EACCES' : 'EPERM');
    }
    return location;
  }

  /** utimensat(2). `mtime` defaults to the current time. */
  setModificationTime(path: string, mtime?: number): FsResult {
    const location = this.checkTimeChange(path, mtime);
    if (!location.ok) {
      return location;
    }
    const { inode } = location.value;
    const storedMtime = Math.min(Math.max(mtime ?? this.volume.getCurrentTime(), MIN_MTIME), MAX_MTIME);
    return storeInode(location.value, { ...inode, mtime: storedMtime }, this.volume);
  }

  private locateEntry(path: string): FsResult<Location> {
    const depthCost = this.workingSegments.length * STEPS_PER_DIRECTORY_LEVEL + path.length * STEPS_PER_PATH_CHARACTER;
    this.volume.consumeSteps(STEPS_PER_LOOKUP + depthCost);
    return locatePath(path, this.volume.root, this.workingSegments, this.volume.userName);
  }

  private locateExisting(path: string): FsResult<ExistingLocation> {
    const location = this.locateEntry(path);
    if (!location.ok) {
      return location;
    }
    const { segments, inode, parent } = location.value;
    if (!inode || (inode.kind !== 'dir' && path.endsWith('/'))) {
      return createFailure(inode ? 'ENOTDIR' : 'ENOENT');
    }
    return createSuccess({ segments, inode, parent });
  }

  private createMetadata(mode: number): InodeMetadata {
    const { userName, getCurrentTime } = this.volume;
    return { mode: mode & ~this.umask, mtime: getCurrentTime(), owner: userName, group: userName };
  }

  /** A process stays in its working directory when that is renamed, also by a child process. */
  private followRename(sourcePath: string, targetPath: string): void {
    const workingDirectory = this.getWorkingDirectory();
    if (isPathWithin(workingDirectory, sourcePath)) {
      this.workingSegments = splitPath(targetPath + workingDirectory.slice(sourcePath.length));
    }
    this.parentView?.followRename(sourcePath, targetPath);
  }
}
