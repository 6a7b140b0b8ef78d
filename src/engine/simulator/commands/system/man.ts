import { hasAnyOption } from '../../../invocation/invocation';
import { formatManualPage } from '../../manual-page';
import { type CommandRun, defineCommand } from '../support/define-command';
import { COMMAND_SECTION, PAGE_NOT_FOUND_EXIT_CODE, searchManual } from './man-search';

function showPages({ invocation, context, diagnostics }: CommandRun): number {
  const [firstOperand, ...otherOperands] = invocation.operands;
  if (firstOperand === undefined) {
    context.stderr.write("What manual page do you want?\nFor example, try 'man man'.\n");
    return diagnostics.recordFailure();
  }
  const hasSection = /^\d$/.test(firstOperand) && otherOperands.length > 0;
  if (hasSection && firstOperand !== COMMAND_SECTION) {
    return context.reportNotSimulated(`man ${firstOperand}`);
  }
  const pages = (hasSection ? otherOperands : invocation.operands).flatMap((name) => {
    const entry = context.manual.getEntry(name);
    if (entry) {
      return formatManualPage(entry, context.columnCount);
    }
    context.stderr.write(`No manual entry for ${name}${hasSection ? ` in section ${COMMAND_SECTION}` : ''}\n`);
    diagnostics.recordFailure(PAGE_NOT_FOUND_EXIT_CODE);
    return [];
  });
  if (!context.stdout.isTerminal) {
    context.stdout.write(pages.join('\n'));
  } else if (pages.length > 0) {
    context.openPager(pages.join('\n'));
  }
  return diagnostics.exitCode;
}

function runMan(run: CommandRun): number {
  return hasAnyOption(run.invocation, ['-k', '-f']) ? searchManual(run) : showPages(run);
}

export const MAN_COMMAND = defineCommand(runMan, { simulatedOptions: ['-k', '-f'] });
