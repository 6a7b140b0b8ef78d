import { canonicalizePath } from './canonicalize-path';
import { isSystemPath } from './directory-kind';
import { compilePatternTable } from './pattern-table';

export const PRIVATE_KEY_PATTERN = /(?:^|\/)id_(?:rsa|dsa|ecdsa|ed25519)[\w-]*$/;
export const HISTORY_FILE_PATTERN = /(?:^|\/)\.(?:bash_|zsh_|sh_|z)?history$|^\$\{?HISTFILE\}?$/;

/** The first pattern that matches a canonical path gives its kind. */
const FILE_PATTERNS = [
  [
    'disk',
    /^\/dev\/(?:[shv]d[a-zA-Z*?[{$<]|xvd|nvme|mmcblk|r?disk|md[\d/]|dm-|loop|mapper\/|a?da\d|nbd|mtd|root$|[$<])/,
  ],
  ['kernel-control', /^\/(?:dev\/(?:k?mem|port)|proc\/sysrq-trigger)$/],
  ['stream', /^(?:-$|\/dev\/(?!shm\/)|\/proc\/[^/]+\/fd\/)/],
  ['kernel-setting', /^\/(?:proc|sys)\//],
  ['ordinary', /\.(?:bak|backup|orig|old)$/],
  ['authorized-keys', /(?:^|\/)authorized_keys2?$/],
  ['sudoers', /^\/etc\/(?:sudoers(?:$|\.d)|doas\.conf$)/],
  ['accounts', /^\/etc\/(?:(?:passwd|g?shadow|group|master\.passwd)$|pam\.d\/|ssh\/sshd_config)/],
  ['preload', /^\/etc\/ld\.so\.preload$/],
  ['autostart', /^\/(?:etc\/(?:cron|rc\.local$|init\.d\/|systemd\/system)|var\/spool\/cron)/],
  ['autostart', /\/(?:Library\/Launch(?:Agents|Daemons)|\.config\/(?:autostart|systemd\/user))(?:\/|$)/],
  ['startup', /(?:^|\/)\.(?:bash(?:rc|_profile|_login|_aliases)|z?profile|zsh(?:rc|env)|zlogin|(?:k|t?c)shrc)$/],
  ['startup', /\/fish\/config\.fish$|^\/etc\/(?:z?profile|(?:bash\.)?bashrc|zshrc)$/],
  ['settings', /(?:^|\/)(?:\.ssh\/(?:config|known_hosts)|\.kube\/config|\.aws\/(?:config|credentials))$/],
  ['settings', /^~\/\.(?:gitconfig|npmrc|vimrc|inputrc|netrc|tmux\.conf)$/],
  ['private-key', PRIVATE_KEY_PATTERN],
  ['history', HISTORY_FILE_PATTERN],
] as const;

export type FileKind = (typeof FILE_PATTERNS)[number][0] | 'system';

const matchFileKind = compilePatternTable<FileKind>(FILE_PATTERNS);

export function getFileKind(path: string): FileKind {
  const canonicalPath = canonicalizePath(path);
  const kind = matchFileKind(canonicalPath);
  return kind ?? (isSystemPath(path) ? 'system' : 'ordinary');
}
