import {
  applyMode,
  DEFAULT_UMASK,
  type ParsedMode,
  parseMode,
  SETGID_BIT,
  SETUID_BIT,
} from '../../../filesystem/permission-mode';
import { hasOption } from '../../../invocation/invocation';
import { getArgumentSpan } from '../../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { formatCodeList } from '../../../text/prose';
import { getFileKind } from '../../paths/file-kind';
import type { Risk, RiskDescription } from '../../risk';
import { describeSuppliedOperands } from '../../supplied-items';

const MODE_SETTING_NAMES = new Set(['chmod', 'mkdir', 'install', 'mkfifo', 'mknod']);
const OWNER_ALL_BITS = 0o700;
const OTHERS_ALL_BITS = 0o007;
const OTHERS_READ_BIT = 0o004;
const OTHERS_WRITE_BIT = 0o002;
const MINIMAL_MODE_ADVICE = 'Give only what is needed: `755` for folders and programs, `644` for other files.';

function isOwnerOnlyFile(path: string): boolean {
  return getFileKind(path) === 'private-key' || path === '/etc/shadow';
}

function describeOthersAccess(grantedBits: number, target: string, paths: string[]): RiskDescription | undefined {
  if ((grantedBits & OTHERS_ALL_BITS) === OTHERS_ALL_BITS) {
    const reason = `Every account and program on the computer may read, change and run ${target}.`;
    return { severity: 'danger', title: 'Open to everyone', reason, saferWay: MINIMAL_MODE_ADVICE };
  }
  if (grantedBits & OTHERS_WRITE_BIT && paths.some((path) => path.endsWith('docker.sock'))) {
    const reason = 'Every account and program may then control Docker, which is as good as being the administrator.';
    return { severity: 'caution', title: 'Anyone can control Docker', reason };
  }
  if (grantedBits & OTHERS_WRITE_BIT) {
    const reason = `Every account and program on the computer may change ${target}.`;
    return { severity: 'caution', title: 'Anyone can change it', reason, saferWay: MINIMAL_MODE_ADVICE };
  }
  if (grantedBits & OTHERS_READ_BIT && paths.some(isOwnerOnlyFile)) {
    return {
      severity: 'caution',
      title: 'Exposes a secret',
      reason: `Every account on the computer may read ${target}, which should stay private.`,
      saferWay: 'Use the mode `600`, which lets only the owner read it.',
    };
  }
  return undefined;
}

function describeSetId(grantedBits: number, target: string): RiskDescription | undefined {
  if (grantedBits & SETUID_BIT) {
    const reason = `Whoever starts ${target} gets the rights of its owner. If that is the administrator, any account could take over the computer.`;
    return { severity: 'caution', title: 'Runs as its owner', reason };
  }
  if (grantedBits & SETGID_BIT) {
    const reason = `Marks ${target} so that a program runs with its group’s rights, whoever starts it. On a folder, it only makes new files join that group.`;
    return { severity: 'caution', title: 'Runs as its group', reason };
  }
  return undefined;
}

function describeLostOwnerAccess(mode: ParsedMode, target: string): RiskDescription | undefined {
  const remainingBits = applyMode(mode, { currentMode: OWNER_ALL_BITS, isDirectory: true, umask: DEFAULT_UMASK });
  if (remainingBits & OWNER_ALL_BITS) {
    return undefined;
  }
  return {
    severity: 'caution',
    title: 'Locks you out',
    reason: `Even the owner can no longer open ${target}, until the permissions are changed back.`,
  };
}

export function checkUnsafeMode(invocation: LocatedInvocation): Risk[] {
  if (!MODE_SETTING_NAMES.has(invocation.commandName)) {
    return [];
  }
  const modeValue = invocation.typedValues.find(({ kind }) => kind === 'mode');
  const mode = modeValue && parseMode(modeValue.value);
  if (!mode) {
    return [];
  }
  const grantedBits = applyMode(mode, { currentMode: 0, isDirectory: true, umask: DEFAULT_UMASK });
  const operands = invocation.operandBindings.filter(({ spec }) => spec?.kind !== 'mode').map(({ value }) => value);
  const paths = invocation.commandName === 'install' ? operands.slice(-1) : operands;
  const isRecursive = hasOption(invocation, '--recursive');
  const suffix = isRecursive ? ' and everything inside' : '';
  const target = describeSuppliedOperands(invocation) ?? (formatCodeList(paths) || 'the file') + suffix;
  return [
    describeOthersAccess(grantedBits, target, paths),
    describeSetId(grantedBits, target),
    isRecursive ? describeLostOwnerAccess(mode, target) : undefined,
  ]
    .filter((description) => description !== undefined)
    .map((description) => ({ ...description, span: getArgumentSpan(invocation, modeValue.startIndex) }));
}
