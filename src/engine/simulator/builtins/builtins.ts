import type { BuiltinDefinition } from './builtin';
import { runCd, runPwd } from './cd';
import { runDirs, runPopd, runPushd } from './directory-stack';
import { runExit, runLoopControl, runReturn } from './execution/jumps';
import { runEval, runExec, runSourceBuiltin } from './execution/run-code';
import { runTrap } from './execution/trap';
import { runWait } from './execution/wait';
import { runHistory } from './history';
import { runLet } from './let';
import { runAlias, runUnalias } from './lookup/alias';
import { runBuiltinBuiltin, runCommandBuiltin } from './lookup/command';
import { runHash } from './lookup/hash';
import { runHelp } from './lookup/help';
import { runType } from './lookup/type';
import { runEcho } from './printing/echo';
import { runPrintf } from './printing/printf';
import { runSet, runShopt } from './shell-options';
import { runTest } from './test-builtin';
import { runUmask } from './umask';
import { runDeclare, runExport, runReadonly } from './variables/declare';
import { runGetopts } from './variables/getopts';
import { runMapfile } from './variables/mapfile';
import { runRead } from './variables/read';
import { runShift } from './variables/shift';
import { runUnset } from './variables/unset';

const NO_OPERATION: BuiltinDefinition = { runUnparsed: () => 0 };
const DECLARE: BuiltinDefinition = { run: runDeclare, unsimulatedOptions: ['-n', '-I', '-t'] };
const MAPFILE: BuiltinDefinition = { run: runMapfile, unsimulatedOptions: ['-d', '-n', '-O', '-s', '-u', '-C', '-c'] };

export const BUILTINS: ReadonlyMap<string, BuiltinDefinition> = new Map<string, BuiltinDefinition>([
  ['.', { run: runSourceBuiltin }],
  [':', NO_OPERATION],
  ['[', { runUnparsed: runTest }],
  ['alias', { run: runAlias }],
  ['break', { runUnparsed: runLoopControl, hasHelpOption: true }],
  ['builtin', { run: runBuiltinBuiltin }],
  ['cd', { run: runCd, unsimulatedOptions: ['-@'] }],
  ['command', { run: runCommandBuiltin, unsimulatedOptions: ['-p'] }],
  ['continue', { runUnparsed: runLoopControl, hasHelpOption: true }],
  ['declare', DECLARE],
  ['dirs', { run: runDirs }],
  ['echo', { run: runEcho }],
  ['eval', { run: runEval }],
  ['exec', { run: runExec, unsimulatedOptions: ['-a', '-c', '-l'] }],
  ['exit', { runUnparsed: runExit, hasHelpOption: true }],
  ['export', { run: runExport }],
  ['false', { runUnparsed: () => 1 }],
  ['getopts', { run: runGetopts }],
  ['hash', { run: runHash, unsimulatedOptions: ['-d', '-l', '-p', '-t'] }],
  ['help', { run: runHelp }],
  ['history', { run: runHistory, unsimulatedOptions: ['-d', '-a', '-n', '-r', '-w', '-p', '-s'] }],
  ['let', { runUnparsed: runLet, hasHelpOption: true }],
  ['local', DECLARE],
  ['mapfile', MAPFILE],
  ['popd', { run: runPopd, unsimulatedOptions: ['-n'] }],
  ['printf', { run: runPrintf }],
  ['pushd', { run: runPushd, unsimulatedOptions: ['-n'] }],
  ['pwd', { run: runPwd }],
  ['read', { run: runRead, unsimulatedOptions: ['-N'] }],
  ['readarray', MAPFILE],
  ['readonly', { run: runReadonly, unsimulatedOptions: ['-A', '-f'] }],
  ['return', { runUnparsed: runReturn, hasHelpOption: true }],
  ['set', { run: runSet }],
  ['shift', { runUnparsed: runShift, hasHelpOption: true }],
  ['shopt', { run: runShopt, unsimulatedOptions: ['-o', '-p'] }],
  ['source', { run: runSourceBuiltin }],
  ['test', { runUnparsed: runTest }],
  ['trap', { run: runTrap, unsimulatedOptions: ['-l'] }],
  ['true', NO_OPERATION],
  ['type', { run: runType }],
  ['typeset', DECLARE],
  ['umask', { run: runUmask }],
  ['unalias', { run: runUnalias }],
  ['unset', { run: runUnset, unsimulatedOptions: ['-n'] }],
  ['wait', { run: runWait, unsimulatedOptions: ['-f', '-n', '-p'] }],
]);
