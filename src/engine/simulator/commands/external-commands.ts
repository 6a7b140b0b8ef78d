import type { CommandDefinition } from '../command';
import { BASENAME_COMMAND } from './files/basename';
import { CHMOD_COMMAND } from './files/chmod';
import { DIRNAME_COMMAND } from './files/dirname';
import { MKDIR_COMMAND } from './files/mkdir';
import { RM_COMMAND } from './files/rm';
import { RMDIR_COMMAND } from './files/rmdir';
import { TOUCH_COMMAND } from './files/touch';
import { FIND_COMMAND } from './find/find';
import { EGREP_COMMAND, FGREP_COMMAND, GREP_COMMAND } from './grep/grep';
import { LS_COMMAND } from './ls/ls';
import { SORT_COMMAND } from './sort/sort';
import { CLEAR_COMMAND } from './system/clear';
import { DATE_COMMAND } from './system/date';
import { ENV_COMMAND } from './system/env';
import { MAN_COMMAND } from './system/man';
import { PRINTENV_COMMAND } from './system/printenv';
import { WHICH_COMMAND } from './system/which';
import { WHOAMI_COMMAND } from './system/whoami';
import { CAT_COMMAND } from './text/cat';
import { CUT_COMMAND } from './text/cut';
import { HEAD_COMMAND } from './text/head';
import { LESS_COMMAND } from './text/less';
import { SEQ_COMMAND } from './text/seq';
import { TAIL_COMMAND } from './text/tail';
import { TEE_COMMAND } from './text/tee';
import { UNIQ_COMMAND } from './text/uniq';
import { WC_COMMAND } from './text/wc';
import { TR_COMMAND } from './tr/tr';
import { CP_COMMAND } from './transfer/cp';
import { MV_COMMAND } from './transfer/mv';
import { XARGS_COMMAND } from './xargs/xargs';

/** The simulated programs that are not also shell builtins. */
export const EXTERNAL_COMMANDS: ReadonlyMap<string, CommandDefinition> = new Map([
  ['basename', BASENAME_COMMAND],
  ['cat', CAT_COMMAND],
  ['chmod', CHMOD_COMMAND],
  ['clear', CLEAR_COMMAND],
  ['cp', CP_COMMAND],
  ['cut', CUT_COMMAND],
  ['date', DATE_COMMAND],
  ['dirname', DIRNAME_COMMAND],
  ['egrep', EGREP_COMMAND],
  ['env', ENV_COMMAND],
  ['fgrep', FGREP_COMMAND],
  ['find', FIND_COMMAND],
  ['grep', GREP_COMMAND],
  ['head', HEAD_COMMAND],
  ['less', LESS_COMMAND],
  ['ls', LS_COMMAND],
  ['man', MAN_COMMAND],
  ['mkdir', MKDIR_COMMAND],
  ['mv', MV_COMMAND],
  ['printenv', PRINTENV_COMMAND],
  ['rm', RM_COMMAND],
  ['rmdir', RMDIR_COMMAND],
  ['seq', SEQ_COMMAND],
  ['sort', SORT_COMMAND],
  ['tail', TAIL_COMMAND],
  ['tee', TEE_COMMAND],
  ['touch', TOUCH_COMMAND],
  ['tr', TR_COMMAND],
  ['uniq', UNIQ_COMMAND],
  ['wc', WC_COMMAND],
  ['which', WHICH_COMMAND],
  ['whoami', WHOAMI_COMMAND],
  ['xargs', XARGS_COMMAND],
]);
