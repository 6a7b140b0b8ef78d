import type { InvocationRule, ScriptRule } from './rule';
import { checkPrivilegeEscalation } from './rules/access/privilege-escalation';
import { checkRemoteShell } from './rules/access/remote-shell';
import { checkSecretDisclosure } from './rules/access/secret-disclosure';
import { checkSystemPermissions } from './rules/access/system-permissions';
import { checkUnsafeMode } from './rules/access/unsafe-mode';
import { checkHomoglyphs } from './rules/deception/homoglyphs';
import { checkInvisibleCharacters } from './rules/deception/invisible-characters';
import { checkMisleadingUrl } from './rules/deception/misleading-url';
import { checkBulkRemove } from './rules/deletion/bulk-remove';
import { checkEmptyVariable } from './rules/deletion/empty-variable';
import { checkNullDevice } from './rules/deletion/null-device';
import { checkRecursiveRemove } from './rules/deletion/recursive-remove';
import { checkSensitiveRemove } from './rules/deletion/sensitive-remove';
import { checkUncheckedDirectoryChange } from './rules/deletion/unchecked-directory-change';
import { checkHistoryTampering } from './rules/environment/history-tampering';
import { checkSearchPath } from './rules/environment/search-path';
import { checkUnsafeVariable } from './rules/environment/unsafe-variable';
import { checkForkBomb } from './rules/execution/fork-bomb';
import { checkInlineCode } from './rules/execution/inline-code';
import { checkUntrustedCode } from './rules/execution/untrusted-code';
import { checkInsecureSetting } from './rules/writes/insecure-setting';
import { checkOverwriteRedirection } from './rules/writes/overwrite-redirection';
import { checkSensitiveWrite } from './rules/writes/sensitive-write';

export const INVOCATION_RULES: InvocationRule[] = [checkPrivilegeEscalation, checkInlineCode];

/** These examine arguments, so they see only the invocations that have one or get one from a wrapper. */
export const ARGUMENT_RULES: InvocationRule[] = [
  checkRecursiveRemove,
  checkBulkRemove,
  checkSensitiveRemove,
  checkNullDevice,
  checkUnsafeMode,
  checkSystemPermissions,
  checkMisleadingUrl,
];

export const SCRIPT_RULES: ScriptRule[] = [
  checkUntrustedCode,
  checkRemoteShell,
  checkSecretDisclosure,
  checkForkBomb,
  checkEmptyVariable,
  checkUncheckedDirectoryChange,
  checkSensitiveWrite,
  checkOverwriteRedirection,
  checkInsecureSetting,
  checkSearchPath,
  checkUnsafeVariable,
  checkHistoryTampering,
  checkInvisibleCharacters,
  checkHomoglyphs,
];
