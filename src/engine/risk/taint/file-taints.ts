import type { Span } from '../../syntax/span';
import { formatCode } from '../../text/prose';
import { getFileKind } from '../paths/file-kind';
import { describeSocketHost } from '../paths/network-address';
import { getFileName, normalizePath } from '../paths/normalize-path';
import { describeSecretPath } from '../paths/secret-path';
import { mergeTaints, NO_TAINT, type Taint } from './taint';

/** Keyed by file name without its directory, because a `cd` may lie between a write and a read. */
export type FileTaints = Map<string, Taint>;

function getFileKey(path: string): string {
  return getFileName(normalizePath(path)).replace(/[{}]/g, '');
}

export function saveFileTaint(fileTaints: FileTaints, path: string, taint: Taint): void {
  if (getFileKind(path) !== 'stream') {
    fileTaints.set(
      getFileKey(path),
      taint.map((source) => ({ ...source, savedPath: path })),
    );
  }
}

export function getSavedFileTaint(fileTaints: FileTaints, path: string): Taint {
  return (fileTaints.size > 0 ? fileTaints.get(getFileKey(path)) : undefined) ?? NO_TAINT;
}

export function getFileTaint(fileTaints: FileTaints, path: string, span: Span): Taint {
  if (path === '') {
    return NO_TAINT;
  }
  if (getFileKind(path) === 'socket') {
    return [{ kind: 'socket', description: describeSocketHost(path), span }];
  }
  const secret = describeSecretPath(path);
  const secretTaint: Taint = secret
    ? [{ kind: 'secret', description: `${secret} (${formatCode(path)})`, span }]
    : NO_TAINT;
  return mergeTaints([secretTaint, getSavedFileTaint(fileTaints, path)]);
}
