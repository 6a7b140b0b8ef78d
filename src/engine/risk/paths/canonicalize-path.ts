const PLAIN_NAME_PATTERN = /^[^/~$`]*$/;
const HOME_PREFIX_PATTERN =
  /^(?:~[\w.]*|\$HOME|\$\{HOME(?::\?[^}]*)?\}|\/root|\/(?:home|Users)\/(?!linuxbrew|Shared)[^/*]+)(?=\/|$)/;
const WORKING_DIRECTORY_PREFIX_PATTERN = /^(?:\$PWD|\$\{PWD\}|\$\(pwd\)|`pwd`)(?=\/|$)/;
/** On macOS, `/etc`, `/var` and `/tmp` are links into `/private`. */
const PRIVATE_PREFIX_PATTERN = /^\/private(?=\/)/;
/** Matches a `.` segment, a repeated slash or a trailing slash. */
const REDUNDANT_SEGMENT_PATTERN = /^\.\/|\/\.?(?:\/|$)/;

function removeRedundantSegments(path: string): string {
  if (!REDUNDANT_SEGMENT_PATTERN.test(path)) {
    return path;
  }
  const segments = path.split('/').filter((segment) => segment !== '' && segment !== '.');
  return (path.startsWith('/') ? '/' : '') + segments.join('/') || '.';
}

/** Returns one spelling of `path`: any home directory is `~`, and `.` segments and surplus slashes are removed. */
export function canonicalizePath(path: string): string {
  if (PLAIN_NAME_PATTERN.test(path)) {
    return path;
  }
  const shortPath = removeRedundantSegments(path.replace(WORKING_DIRECTORY_PREFIX_PATTERN, '.'));
  return shortPath.replace(PRIVATE_PREFIX_PATTERN, '').replace(HOME_PREFIX_PATTERN, '~');
}
