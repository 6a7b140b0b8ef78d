const PLAIN_NAME_PATTERN = /^[^/~$`]*$/;
const HOME_PREFIX_PATTERN =
  /^(?:~[\w.]*|\$HOME|\$\{HOME(?::\?[^}]*)?\}|\/root|\/(?:home|Users)\/(?!linuxbrew|Shared)[^/*]+)(?=\/|$)/;
const WORKING_DIRECTORY_PREFIX_PATTERN = /^(?:\$PWD|\$\{PWD\}|\$\(pwd\)|`pwd`)(?=\/|$)/;
/** On macOS, `/etc`, `/var` and `/tmp` are links into `/private`. */
const PRIVATE_PREFIX_PATTERN = /^\/private(?=\/)/;

/** Returns one spelling of `path`: any home directory is `~`, and `.` segments and surplus slashes are removed. */
export function normalizePath(path: string): string {
  if (PLAIN_NAME_PATTERN.test(path)) {
    return path;
  }
  const segments = path
    .replace(WORKING_DIRECTORY_PREFIX_PATTERN, '.')
    .split('/')
    .filter((segment) => segment !== '' && segment !== '.');
  const joinedPath = (path.startsWith('/') ? '/' : '') + segments.join('/');
  if (joinedPath === '') {
    return '.';
  }
  return joinedPath.replace(PRIVATE_PREFIX_PATTERN, '').replace(HOME_PREFIX_PATTERN, '~');
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
