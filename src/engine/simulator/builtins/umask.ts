import { applyMode, formatMode, parseMode, PERMISSION_BITS } from '../../filesystem/permission-mode';
import { hasOption, type Invocation } from '../../invocation/invocation';
import { formatOctalMode } from '../commands/support/inode-details';
import type { ShellProcess } from '../process/shell-process';
import { printLines } from './builtin';

/** The characters of chmod's mode syntax that umask accepts. */
const MASK_PATTERN = /^(?:\d+|[ugoa+=,rwx-]+)$/;

function formatSymbolicMask(umask: number): string {
  const triplets = formatMode(PERMISSION_BITS & ~umask).match(/.../g) ?? [];
  return triplets.map((triplet, index) => `${'ugo'.charAt(index)}=${triplet.replaceAll('-', '')}`).join(',');
}

function describeInvalidMask(text: string): string {
  if (/^\d/.test(text)) {
    return `${text}: octal number out of range`;
  }
  const [, operator, invalidCharacter] = /^(?:[ugoa]*[-+=][rwx]*,)*[ugoa]*([-+=][rwx]*)?(.?)/.exec(text) ?? [];
  return `\`${invalidCharacter}': invalid symbolic mode ${operator ? 'character' : 'operator'}`;
}

export function runUmask(invocation: Invocation, shell: ShellProcess): number {
  const { filesystem } = shell;
  const [maskText] = invocation.operands;
  const isSymbolic = hasOption(invocation, '-S');
  if (maskText === undefined) {
    const text = isSymbolic ? formatSymbolicMask(filesystem.umask) : formatOctalMode(filesystem.umask);
    return printLines([hasOption(invocation, '-p') ? `umask ${isSymbolic ? '-S ' : ''}${text}` : text], shell);
  }
  const parsedMode = MASK_PATTERN.test(maskText) ? parseMode(maskText) : undefined;
  if (!parsedMode) {
    return shell.reportError(`umask: ${describeInvalidMask(maskText)}`);
  }
  const mode = applyMode(parsedMode, {
    currentMode: PERMISSION_BITS & ~filesystem.umask,
    isDirectory: false,
    umask: 0,
  });
  // An octal mask names the permissions to withhold, and a symbolic one those to allow.
  filesystem.umask = PERMISSION_BITS & (/^\d/.test(maskText) ? mode : ~mode);
  return printLines(isSymbolic ? [formatSymbolicMask(filesystem.umask)] : [], shell);
}
