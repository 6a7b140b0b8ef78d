import { hasOption, type Invocation } from '../../../invocation/invocation';
import { EXTERNAL_COMMANDS } from '../../commands/external-commands';
import { formatHelpText, formatManualPage, formatSynopsis, wrapProse } from '../../manual-page';
import type { ShellProcess } from '../../process/shell-process';
import { handleOperands } from '../builtin';

const LIST_INDENT = 2;

function printOverview({ interpreter, stdout, terminal: { columnCount } }: ShellProcess): number {
  const formatNames = (names: Iterable<string>): string =>
    wrapProse([...names].sort().join(' '), LIST_INDENT, columnCount);
  const sections = [
    wrapProse('Part of the shell. For details, type `help NAME`:', 0, columnCount) +
      formatNames(interpreter.builtinNames),
    wrapProse('Programs. For details, type `man NAME`:', 0, columnCount) + formatNames(EXTERNAL_COMMANDS.keys()),
  ];
  stdout.write(sections.join('\n'));
  return 0;
}

function printTopic(name: string, invocation: Invocation, shell: ShellProcess): number {
  const { manual, columnCount } = shell.terminal;
  const entry = shell.interpreter.builtinNames.includes(name) ? manual.getEntry(name) : undefined;
  if (!entry) {
    return shell.reportError(
      `help: no help topics match \`${name}'.  Try \`help help' or \`man -k ${name}' or \`info ${name}'.`,
    );
  }
  if (hasOption(invocation, '-d')) {
    shell.stdout.write(wrapProse(`${name} - ${entry.summary}`, 0, columnCount));
  } else if (hasOption(invocation, '-s')) {
    shell.stdout.write(`${name}: ${formatSynopsis(entry)}\n`);
  } else if (hasOption(invocation, '-m')) {
    shell.stdout.write(formatManualPage(entry, columnCount));
  } else {
    shell.stdout.write(formatHelpText(entry, columnCount, name));
  }
  return 0;
}

export function runHelp(invocation: Invocation, shell: ShellProcess): number {
  const { operands } = invocation;
  return operands.length === 0
    ? printOverview(shell)
    : handleOperands(operands, (name) => printTopic(name, invocation, shell));
}
