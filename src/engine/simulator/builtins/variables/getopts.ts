import { assignVariableOrAbort } from '../../../expansion/parameters/assign-variable';
import { isIdentifier } from '../../../expansion/variable-store';
import type { ShellProcess } from '../../process/shell-process';
import type { KnownInvocation } from '../../programs/parse-arguments';
import { reportInvalidIdentifier, reportUsage } from '../builtin';

interface ScannedOption {
  /** The option letter, or `?` or `:` for an error. */
  result: string;
  argument?: string;
}

/** A leading colon in `optionString` asks for errors as values instead of messages. */
function reportOptionError(letter: string, isKnown: boolean, optionString: string, shell: ShellProcess): ScannedOption {
  if (optionString.startsWith(':')) {
    return { result: isKnown ? ':' : '?', argument: letter };
  }
  shell.stderr.write(
    `${shell.scriptName}: ${isKnown ? 'option requires an argument' : 'illegal option'} -- ${letter}\n`,
  );
  return { result: '?' };
}

/** Advances OPTIND past the next option of `args`. Returns undefined at the end of the options. */
function scanOption(optionString: string, args: readonly string[], shell: ShellProcess): ScannedOption | undefined {
  const index = Number(shell.variables.getValue('OPTIND')) || 1;
  const word = args[index - 1] ?? '';
  const skipWords = (wordCount: number): void => {
    shell.variables.setValue('OPTIND', String(index + wordCount));
    shell.optionLetterIndex = wordCount === 0 ? shell.optionLetterIndex + 1 : 1;
  };
  if (word === '--') {
    skipWords(1);
  }
  if (word === '--' || word === '-' || !word.startsWith('-')) {
    return undefined;
  }
  const letter = word.charAt(shell.optionLetterIndex);
  const attachedText = word.slice(shell.optionLetterIndex + 1);
  const isKnown = letter !== ':' && optionString.includes(letter);
  if (!isKnown || !optionString.includes(`${letter}:`)) {
    skipWords(attachedText === '' ? 1 : 0);
    return isKnown ? { result: letter } : reportOptionError(letter, false, optionString, shell);
  }
  const argument = attachedText || args[index];
  skipWords(attachedText === '' && argument !== undefined ? 2 : 1);
  return argument === undefined ? reportOptionError(letter, true, optionString, shell) : { result: letter, argument };
}

export function runGetopts(invocation: KnownInvocation, shell: ShellProcess): number {
  const [optionString, name, ...args] = invocation.operands;
  if (optionString === undefined || name === undefined) {
    return reportUsage(invocation, shell);
  }
  if (!isIdentifier(name)) {
    return reportInvalidIdentifier('getopts', name, shell);
  }
  const option = scanOption(optionString, args.length > 0 ? args : shell.positionalParameters, shell);
  assignVariableOrAbort({ name }, option?.result ?? '?', shell);
  if (option?.argument === undefined) {
    shell.variables.removeVariable('OPTARG');
  } else {
    shell.variables.setValue('OPTARG', option.argument);
  }
  return option ? 0 : 1;
}
