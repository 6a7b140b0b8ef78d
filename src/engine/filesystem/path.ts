/** Returns the non-empty components of `path`. */
export function splitPath(path: string): string[] {
  return path.split('/').filter(Boolean);
}

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath.endsWith('/') ? directoryPath + name : `${directoryPath}/${name}`;
}

/** Resolves `path` against the absolute `basePath` lexically, without consulting a filesystem. */
export function normalizePath(basePath: string, path: string): string {
  const segments = path.startsWith('/') ? [] : splitPath(basePath);
  for (const segment of splitPath(path)) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '.') {
      segments.push(segment);
    }
  }
  return `/${segments.join('/')}`;
}

export function trimTrailingSlashes(path: string): string {
  let end = path.length;
  while (end > 1 && path[end - 1] === '/') {
    end -= 1;
  }
  return path.slice(0, end);
}

/** Follows basename(1). */
export function getBaseName(path: string): string {
  const trimmedPath = trimTrailingSlashes(path);
  return trimmedPath === '/' ? '/' : trimmedPath.slice(trimmedPath.lastIndexOf('/') + 1);
}

/** Follows dirname(1). */
export function getDirectoryName(path: string): string {
  const slashIndex = trimTrailingSlashes(path).lastIndexOf('/');
  return slashIndex === -1 ? '.' : trimTrailingSlashes(path.slice(0, slashIndex + 1));
}

/** Returns true if the normalized `path` is `ancestorPath` or lies below it. */
export function isPathWithin(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || path.startsWith(joinPath(ancestorPath, ''));
}

/** Replaces a leading `homeDirectory` with `~`. */
export function abbreviateHomePath(path: string, homeDirectory: string): string {
  return homeDirectory.length > 1 && isPathWithin(path, homeDirectory) ? `~${path.slice(homeDirectory.length)}` : path;
}
