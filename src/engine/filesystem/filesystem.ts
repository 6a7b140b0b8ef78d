import { isPermitted, type Permission } from './access';
import { createFailure, createSuccess, type Errno, type FsResult, SUCCESS } from './errno';
import {
  appendContent,
  getInodeSize,
  type Inode,
  type InodeMetadata,
  listChildNames,
  replaceDescendant,
} from './inode';
import { locatePath, type Location, UNLINKED_DIRECTORY } from './locate-path';
import { getBaseName, isPathWithin, splitPath } from './path';
import type { Volume } from './volume';

interface WriteOptions {
  shouldAppend?: boolean;
  /** True for a write through an open descriptor, whose permission was checked when it was opened. */
  isAlreadyOpen?: boolean;
  /** The mode of a new file, before the umask is applied. */
  mode?: number;
}

const STEPS_PER_PATH_CHARACTER = 0.01;
const STEPS_PER_READ_CHARACTER = 0.002;
const STEPS_PER_LOOKUP = 0.2;
const DEFAULT_UMASK = 0o022;
const FILE_CREATION_MODE = 0o666;
const DIRECTORY_CREATION_MODE = 0o777;

function getAbsolutePath({ segments }: Pick<Location, 'segments'>): string {
  return `/${segments.join('/')}`;
}

/** Returns the error of rename(2) for putting `source` in the position of the existing `target`. */
function checkReplacement(source: Inode, target: Inode | undefined): Errno | undefined {
  if (target?.kind !== 'dir') {
    return target && source.kind === 'dir' ? 'ENOTDIR' : undefined;
  }
  if (source.kind !== 'dir') {
    return 'EISDIR';
  }
  return target.children.size > 0 ? 'ENOTEMPTY' : undefined;
}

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

  /** Returns the canonical absolute path, which identifies a file. The last component need not exist. */
  resolvePath(path: string): FsResult<string> {
    const location = this.locateEntry(path);
    return location.ok ? createSuccess(getAbsolutePath(location.value)) : location;
  }

  /** stat(2) */
  getInode(path: string): FsResult<Inode> {
    const location = this.locateExisting(path);
    return location.ok ? createSuccess(location.value.inode) : location;
  }

  /** open(2) and read(2). Only EISDIR comes from the read. */
  readFile(path: string): FsResult<string> {
    const location = this.locateExisting(path);
    if (!location.ok) {
      return location;
    }
    const { inode } = location.value;
    if (!this.hasPermission(inode, 'read')) {
      return createFailure('EACCES');
    }
    if (inode.kind !== 'file') {
      return inode.kind === 'dir' ? createFailure('EISDIR') : createSuccess('');
    }
    this.volume.consumeSteps(inode.content.length * STEPS_PER_READ_CHARACTER);
    this.volume.readPaths.add(getAbsolutePath(location.value));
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
    const { inode, segments } = location.value;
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
    return inode ? this.storeInode(segments, file) : this.addEntry(location.value, file);
  }

  /** mkdir(2). The umask is applied to `mode`. */
  createDirectory(path: string, mode = DIRECTORY_CREATION_MODE): FsResult {
    const location = this.locateEntry(path);
    if (!location.ok) {
      return location;
    }
    return location.value.inode
      ? createFailure('EEXIST')
      : this.addEntry(location.value, { kind: 'dir', ...this.createMetadata(mode), children: new Map() });
  }

  /** unlink(2) */
  removeFile(path: string): FsResult {
    const location = this.locateExisting(path);
    if (!location.ok) {
      return location;
    }
    const errno = location.value.inode.kind === 'dir' ? 'EISDIR' : this.checkParentWritable(location.value);
    return errno ? createFailure(errno) : this.removeEntry(location.value);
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
    const errno = this.checkParentWritable(location.value);
    if (errno || inode.kind !== 'dir') {
      return createFailure(errno ?? 'ENOTDIR');
    }
    return inode.children.size > 0 ? createFailure('ENOTEMPTY') : this.removeEntry(location.value);
  }

  /** rename(2). EINVAL means that `targetPath` is inside `sourcePath`. */
  renamePath(sourcePath: string, targetPath: string): FsResult {
    const source = this.locateExisting(sourcePath);
    if (!source.ok) {
      return source;
    }
    const target = this.locateEntry(targetPath);
    if (!target.ok) {
      return target;
    }
    if (!source.value.parent || !target.value.parent) {
      return createFailure('EBUSY');
    }
    return source.value.inode.kind !== 'dir' && targetPath.endsWith('/')
      ? createFailure('ENOTDIR')
      : this.moveEntry(source.value, target.value);
  }

  /** chmod(2) */
  setMode(path: string, mode: number): FsResult {
    const location = this.locateExisting(path);
    if (!location.ok) {
      return location;
    }
    const { inode, segments } = location.value;
    return inode.owner === this.volume.userName
      ? this.storeInode(segments, { ...inode, mode })
      : createFailure('EPERM');
  }

  /** utimensat(2). Without `mtime` it sets the current time, for which write permission is sufficient. */
  setModificationTime(path: string, mtime?: number): FsResult {
    const location = this.locateExisting(path);
    if (!location.ok) {
      return location;
    }
    const { inode, segments } = location.value;
    if (inode.owner !== this.volume.userName && (mtime !== undefined || !this.hasPermission(inode, 'write'))) {
      return createFailure(mtime === undefined ? 'EACCES' : 'EPERM');
    }
    return this.storeInode(segments, { ...inode, mtime: mtime ?? this.volume.getCurrentTime() });
  }

  private locateEntry(path: string): FsResult<Location> {
    this.volume.consumeSteps(STEPS_PER_LOOKUP + path.length * STEPS_PER_PATH_CHARACTER);
    return locatePath(path, this.volume.root, this.workingSegments, this.volume.userName);
  }

  private locateExisting(path: string): FsResult<Location & { inode: Inode }> {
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

  private checkParentWritable({ parent }: Location): Errno | undefined {
    if (!parent || parent === UNLINKED_DIRECTORY) {
      return parent ? 'ENOENT' : 'EBUSY';
    }
    return this.hasPermission(parent, 'write') ? undefined : 'EACCES';
  }

  private addEntry(location: Location, inode: Inode): FsResult {
    const errno = this.checkParentWritable(location);
    if (errno || this.volume.nodeCount >= this.volume.limits.maxNodeCount) {
      return createFailure(errno ?? 'ENOSPC');
    }
    this.volume.nodeCount += 1;
    return this.storeInode(location.segments, inode);
  }

  private removeEntry({ segments }: Location): FsResult {
    this.volume.nodeCount -= 1;
    return this.storeInode(segments, undefined);
  }

  private moveEntry(source: Location & { inode: Inode }, target: Location): FsResult {
    const sourcePath = getAbsolutePath(source);
    const targetPath = getAbsolutePath(target);
    if (isPathWithin(targetPath, sourcePath)) {
      return targetPath === sourcePath ? SUCCESS : createFailure('EINVAL');
    }
    const errno =
      this.checkParentWritable(source) ??
      this.checkParentWritable(target) ??
      checkReplacement(source.inode, target.inode);
    // A directory that changes its parent has its `..` entry rewritten.
    const needsOwnWritePermission = source.inode.kind === 'dir' && source.parent !== target.parent;
    if (errno || (needsOwnWritePermission && !this.hasPermission(source.inode, 'write'))) {
      return createFailure(errno ?? 'EACCES');
    }
    this.followRename(sourcePath, targetPath);
    if (target.inode) {
      this.removeEntry(target);
    }
    this.storeInode(source.segments, undefined);
    return this.storeInode(target.segments, source.inode);
  }

  /** A process stays in its working directory when that is renamed, also by a child process. */
  private followRename(sourcePath: string, targetPath: string): void {
    const workingDirectory = this.getWorkingDirectory();
    if (isPathWithin(workingDirectory, sourcePath)) {
      this.workingSegments = splitPath(targetPath + workingDirectory.slice(sourcePath.length));
    }
    this.parentView?.followRename(sourcePath, targetPath);
  }

  private storeInode(segments: readonly string[], inode: Inode | undefined): FsResult {
    this.volume.root = replaceDescendant(this.volume.root, segments, inode, this.volume.getCurrentTime());
    return SUCCESS;
  }
}
