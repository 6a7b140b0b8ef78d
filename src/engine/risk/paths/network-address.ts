import { getOptionValues, type Invocation } from '../../invocation/invocation';
import { formatCode } from '../../text/prose';

const URL_SCHEME_PATTERN = /^[a-z][a-z\d+]*:\/\//i;
/** Matches `host:path`, `user@host:path` and URLs. */
const REMOTE_PATH_PATTERN = /^[^/:]+:/;
const SOCAT_ADDRESS_PATTERN = /^(?:tcp|udp|openssl)[46]?(?:-connect)?:(.+)/i;

export function isUrl(text: string): boolean {
  return URL_SCHEME_PATTERN.test(text);
}

/** Bash opens a network connection for a redirection to such a path. */
export function isSocketPath(path: string): boolean {
  return path.startsWith('/dev/tcp/') || path.startsWith('/dev/udp/');
}

export function isRemotePath(text: string): boolean {
  return REMOTE_PATH_PATTERN.test(text);
}

/** Splits a URL, with or without a scheme, or the `user@host:path` of scp. */
export function parseAddress(address: string): { userInfo: string; host: string } {
  const [authority = ''] = address.replace(URL_SCHEME_PATTERN, '').split(/[/?#]/, 1);
  const separatorIndex = authority.lastIndexOf('@');
  const [host = ''] = authority.slice(separatorIndex + 1).split(':', 1);
  return { userInfo: authority.slice(0, Math.max(0, separatorIndex)), host };
}

/** Returns the arguments of a network client that name the other computer. */
export function listAddresses(invocation: Invocation): string[] {
  if (invocation.commandName === 'socat') {
    return invocation.operands.flatMap((operand) => SOCAT_ADDRESS_PATTERN.exec(operand)?.[1] ?? []);
  }
  const candidates = invocation.entry
    ? [...invocation.operands, ...getOptionValues(invocation, '--url')]
    : invocation.args;
  const urls = candidates.filter(isUrl);
  return urls.length > 0 ? urls : invocation.operands.slice(0, 1);
}

/** Returns prose for the host of `address`, or `fallback` if the host is absent or computed. */
export function describeHost(address: string | undefined, fallback = 'another computer'): string {
  const { host } = parseAddress(address ?? '');
  return /^\d*$|[$`]/.test(host) ? fallback : formatCode(host);
}

/** Returns prose for the host of `/dev/tcp/host/port`. */
export function describeSocketHost(socketPath: string): string {
  return describeHost(socketPath.split('/')[3]);
}
