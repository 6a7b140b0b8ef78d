import { getBaseName } from '../../filesystem/path';
import { hasOption } from '../../invocation/invocation';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { isStandardInputPath, readsShellCodeFromInput, SHELL_NAMES } from '../../invocation/standard-input';

/** Interpreters that run their standard input if they are given no program. */
const INTERPRETER_NAME_PATTERN =
  /^(?:(?:python|pypy|perl|ruby|php|lua|tclsh)[\d.]*|py|node(?:js)?|luajit|julia|osascript|nu|elvish|xonsh|pwsh|powershell|iex|invoke-expression)$/i;
/** Interpreters that run their standard input only if the program is given as `-`. */
const EXPLICIT_INPUT_INTERPRETER_NAMES = new Set(['deno', 'bun', 'uv', 'Rscript', 'swift']);
const SHELL_VARIABLE_PATTERN = /^\$\{?(?:SHELL|BASH|0)\b/;
const INPUT_EVALUATION_PATTERN = /(?<![.\w])(?:exec|eval)\b.{0,40}(?:stdin|<>|\binput\(|readFileSync\(0)/i;
const SYNTAX_CHECK_OPTIONS = new Map([
  ['node', '--check'],
  ['ruby', '-c'],
  ['php', '-l'],
]);

export const DOWNLOADING_CODE_PATTERN = /https?:\/\/|\b(?:urlopen|requests\.get|curl|wget|irm|iwr|DownloadString)\b/i;
export const DECODING_CODE_PATTERN =
  /base64|b64decode|decode64|\batob\b|fromhex|unhexlify|decompress|\bpack\b|rot_?13/i;

/** Also accepts an interpreter at any path, such as `.venv/Scripts/python`. */
export function isInterpreter({ commandName }: LocatedInvocation): boolean {
  return INTERPRETER_NAME_PATTERN.test(getBaseName(commandName));
}

function hasProgramArgument(invocation: LocatedInvocation): boolean {
  const { entry, args, commandName, operandBindings } = invocation;
  if (!entry) {
    return !args.includes('-') && !args.includes('-s') && args.some((argument) => !argument.startsWith('-'));
  }
  const [firstOperand] = operandBindings;
  // `php -- --quiet` passes the words after `--` to the program on its standard input.
  const isScriptArgument = commandName === 'php' && firstOperand && args[firstOperand.argumentIndex - 1] === '--';
  const program = invocation.typedValues[0]?.value ?? firstOperand?.value;
  return !isScriptArgument && program !== undefined && !isStandardInputPath(program);
}

/** Returns the program in the arguments of an interpreter for another language, or an empty string. */
export function getInlineCode(invocation: LocatedInvocation): string {
  if (!invocation.entry) {
    return invocation.args.length > 0 && isInterpreter(invocation) ? invocation.args.join(' ') : '';
  }
  return invocation.typedValues
    .filter(({ kind }) => kind === 'foreign-code')
    .map(({ value }) => value)
    .join('\n');
}

/** Returns true if `invocation` parses its program without running it. */
export function isSyntaxCheck(invocation: LocatedInvocation): boolean {
  const optionName = SHELL_NAMES.has(invocation.commandName) ? '-n' : SYNTAX_CHECK_OPTIONS.get(invocation.commandName);
  return optionName !== undefined && hasOption(invocation, optionName);
}

/** Returns true if `invocation` runs its standard input as code in any language. */
export function runsStandardInput(invocation: LocatedInvocation): boolean {
  const { commandName, entry, args } = invocation;
  if (EXPLICIT_INPUT_INTERPRETER_NAMES.has(commandName)) {
    return isStandardInputPath((entry ? invocation.operands[0] : args.at(-1)) ?? '');
  }
  const isUnlistedShell =
    !entry && (SHELL_NAMES.has(getBaseName(commandName)) || SHELL_VARIABLE_PATTERN.test(commandName));
  if (isUnlistedShell || isInterpreter(invocation)) {
    return !hasProgramArgument(invocation) || INPUT_EVALUATION_PATTERN.test(getInlineCode(invocation));
  }
  return readsShellCodeFromInput(invocation);
}
