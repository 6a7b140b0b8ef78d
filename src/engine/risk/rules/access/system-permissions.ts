import { hasOption } from '../../../invocation/invocation';
import { getArgumentSpan } from '../../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { formatCode } from '../../../text/prose';
import { getDirectoryKind, isSystemPath } from '../../paths/directory-kind';
import { getFileKind } from '../../paths/file-kind';
import type { RiskDescription } from '../../risk';
import type { Finding } from '../../rule';

const CHANGED_ATTRIBUTES = new Map([
  ['chmod', 'permissions'],
  ['chown', 'owner'],
  ['chgrp', 'group'],
]);
const SINGLE_TARGET_ADVICE = 'Change only the one file or folder that gave you the error.';

function describeRecursiveChange(path: string, attribute: string): RiskDescription | undefined {
  const change = `Changes the ${attribute} of everything in ${formatCode(path)}`;
  switch (getDirectoryKind(path)) {
    case 'root':
    case 'system':
    case 'all-homes':
      return {
        severity: 'danger',
        title: 'Can break the system',
        reason: `${change}. The system relies on the present settings, so programs, \`sudo\` or signing in may stop working, and there is no undo.`,
        saferWay: SINGLE_TARGET_ADVICE,
      };
    case 'home':
      return {
        severity: 'caution',
        title: 'Your whole home folder',
        reason: `${change}, including your private keys and the settings of your apps. There is no undo.`,
        saferWay: SINGLE_TARGET_ADVICE,
      };
    default:
      return undefined;
  }
}

function describeSingleChange(path: string, attribute: string): RiskDescription | undefined {
  const isAccessControlFile = ['accounts', 'sudoers'].includes(getFileKind(path));
  const isSystemProgram = isSystemPath(path) && path.includes('bin/');
  if (!isAccessControlFile && !isSystemProgram && getDirectoryKind(path) !== 'root') {
    return undefined;
  }
  const reason = `Changes the ${attribute} of ${formatCode(path)}, which belongs to the system. A wrong setting can lock you out or let others in.`;
  return { severity: 'caution', title: 'Changes system permissions', reason };
}

export function checkSystemPermissions(invocation: LocatedInvocation): Finding[] {
  const attribute = CHANGED_ATTRIBUTES.get(invocation.commandName);
  if (attribute === undefined) {
    return [];
  }
  const describeChange = hasOption(invocation, '-R') ? describeRecursiveChange : describeSingleChange;
  for (const { value, argumentIndex } of invocation.operandBindings) {
    const description = describeChange(value, attribute);
    if (description) {
      return [{ ...description, span: getArgumentSpan(invocation, argumentIndex), supersededInvocation: invocation }];
    }
  }
  return [];
}
