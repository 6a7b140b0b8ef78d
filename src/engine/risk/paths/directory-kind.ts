import { canonicalizePath } from './canonicalize-path';
import { compilePatternTable } from './pattern-table';

/** The first pattern that matches a canonical path gives its kind. */
const DIRECTORY_PATTERNS = [
  ['root', /^\/$/],
  ['home', /^~$/],
  ['all-homes', /^(?:\/home|\/Users|~\/\.\.)$/],
  ['working', /^\.$/],
  ['parent', /^\.\.(?:\/\.\.)*$/],
  ['repository', /(?:^|\/)\.git$/],
  ['keys', /(?:^|\/)(?:\.ssh|\.gnupg|\.password-store|Keychains)$/],
  ['personal', /^~\/(?:Desktop|Documents|Downloads|Pictures|Photos|Music|Movies|Videos|Dropbox|OneDrive)$/],
  ['settings', /^~\/(?:\.config|\.local(?:\/share)?|Library(?:\/(?:Application Support|Preferences|Containers))?)$/],
  ['volume', /^\/(?:Volumes|mnt|media)(?:\/[^/]+)?$/],
  ['system', /^\/(?:s?bin|boot|dev|etc|lib(?:32|64)?|opt|proc|srv|sys|usr|var|private|System|Library|Applications)$/],
  ['system', /^\/(?:usr\/(?:s?bin|lib(?:64|exec)?|share|include|local)|var\/lib|System\/Library)$/],
  ['dependencies', /^(?!\/)(?:.*\/)?(?:node_modules|bower_components|\.?venv|Pods)$/],
  ['cache', /(?:^|\/)(?:\.cache|Caches|__pycache__|DerivedData|\.(?:pytest|mypy|ruff)_cache|var\/lib\/apt\/lists)$/],
  ['build-output', /^(?:dist|_?build|out|target|coverage|\.next|\.nuxt)$/],
] as const;

const ALL_ENTRIES_SUFFIX_PATTERN = /(^|\/)(?:\*\*?|\.\*|\*\.\*|\{\*,\.\*\})\/?$/;
const SYSTEM_PATH_PATTERN =
  /^\/(?:s?bin|boot|etc|lib(?:32|64)?|usr\/(?:s?bin|lib(?:64|exec)?)|var\/lib\/(?:dpkg|rpm|pacman)|System)\//;

export type DirectoryKind = (typeof DIRECTORY_PATTERNS)[number][0];

const matchDirectoryKind = compilePatternTable<DirectoryKind>(DIRECTORY_PATTERNS);

/** Classifies the directory that `path` names. `directory/*` counts as `directory`, which has the same contents. */
export function getDirectoryKind(path: string): DirectoryKind | undefined {
  const directoryPath = canonicalizePath(path.replace(ALL_ENTRIES_SUFFIX_PATTERN, '$1.'));
  return matchDirectoryKind(directoryPath);
}

/** Returns true for a path inside a directory that belongs to the operating system. */
export function isSystemPath(path: string): boolean {
  return path.startsWith('/') && SYSTEM_PATH_PATTERN.test(canonicalizePath(path));
}
