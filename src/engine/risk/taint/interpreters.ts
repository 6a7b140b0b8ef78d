import { hasOption } from '../../invocation/invocation';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { isStandardInputPath, readsShellCodeFromInput, SHELL_NAMES } from '../../invocation/standard-input';
import { listTypedValues } from '../../invocation/typed-values';
import { getFileName } from '../paths/normalize-path';

/** Interpreters that run their standard input if they are given no program. */
const INTERPRETER_NAME_PATTERN =
  /^(?:(?:python|pypy|perl|ruby|php|lua|tclsh)[\d.]*|py|node(?:js)?|luajit|julia|osascript|nu|elvish|xonsh|pwsh|powershell|iex|invoke-expression)$/i;
/** Interpreters that run their standard input only if the program is given as `-`. */
const EXPLICIT_INPUT_INTERPRETER_NAMES = new Set(['deno', 'bun', 'uv', 'Rscript', 'swift']);
const SHELL_VARIABLE_PATTERN = /^\$\{?(?:SHELL|BASH|0)\b|^(?:\$\(|`)(?:which|command -v) (?:ba|z)?sh\b/;
const SYNTAX_CHECK_OPTIONS = new Map([
  ['node', '--check'],
  ['ruby', '-c'],
  ['php', '-l'],
]);

/** Also accepts an interpreter outside the system directories, such as `.venv/bin/python`. */
export function isInterpreter({ commandName }: LocatedInvocation): boolean {
  return INTERPRETER_NAME_PATTERN.test(getFileName(commandName));
}

function hasProgramArgument(invocation: LocatedInvocation): boolean {
  const { entry, args, commandName, operandBindings } = invocation;
  if (!entry) {
    return !args.includes('-') && !args.includes('-s') && args.some((argument) => !argument.startsWith('-'));
  }
  const [firstOperand] = operandBindings;
  // `php -- --quiet` passes the words after `--` to the program on its standard input.
  const isScriptArgument = commandName === 'php' && firstOperand && args[firstOperand.argumentIndex - 1] === '--';
  const program = listTypedValues(invocation)[0]?.value ?? firstOperand?.value;
  return !isScriptArgument && program !== undefined && !isStandardInputPath(program);
}

/** Returns true if `invocation` runs its standard input as code in any language. */
export function runsStandardInput(invocation: LocatedInvocation): boolean {
  const { commandName, entry, args } = invocation;
  if (EXPLICIT_INPUT_INTERPRETER_NAMES.has(commandName)) {
    return isStandardInputPath((entry ? invocation.operands[0] : args.at(-1)) ?? '');
  }
  const isUnlistedShell =
    !entry && (SHELL_NAMES.has(getFileName(commandName)) || SHELL_VARIABLE_PATTERN.test(commandName));
  if (isUnlistedShell || isInterpreter(invocation)) {
    return !hasProgramArgument(invocation) && !hasOption(invocation, SYNTAX_CHECK_OPTIONS.get(commandName) ?? '');
  }
  return readsShellCodeFromInput(invocation);
}
