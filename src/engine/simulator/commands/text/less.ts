import { describeErrno } from '../../../filesystem/errno';
import { hasOption, type Invocation } from '../../../invocation/invocation';
import type { CommandContext } from '../../command';
import { type CommandRun, defineCommand } from '../support/define-command';
import { getInputPaths, readInput } from '../support/input-files';
import { splitAfterNewlines } from '../support/lines';

const LINE_NUMBER_WIDTH = 7;
/** These affect only how the pager looks or responds, so the file still opens after their note. */
const UNSIMULATED_DISPLAY_OPTIONS = ['-S', '-R', '-r', '-X', '-F', '-i', '-I', '-m', '-M', '+G'];
const MULTIPLE_FILES_NOTE =
  'A real `less` shows one file at a time, and `:n` moves to the next. Here they follow each other.';

function readTexts(paths: readonly string[], context: CommandContext): string[] {
  return paths.flatMap((path) => {
    const content = readInput(path, context);
    if (content.ok) {
      return content.value;
    }
    context.stderr.write(
      content.errno === 'EISDIR' ? `${path} is a directory\n` : `${path}: ${describeErrno(content.errno)}\n`,
    );
    return [];
  });
}

function formatPage(text: string, invocation: Invocation): string {
  const shownText = hasOption(invocation, '--squeeze-blank-lines') ? text.replace(/\n{3,}/g, '\n\n') : text;
  if (!hasOption(invocation, '-N')) {
    return shownText;
  }
  return splitAfterNewlines(shownText)
    .map((line, index) => `${String(index + 1).padStart(LINE_NUMBER_WIDTH)} ${line}`)
    .join('');
}

function runLess({ invocation, context, diagnostics }: CommandRun): number {
  if (invocation.operands.length === 0 && context.stdin.kind === 'terminal') {
    context.stderr.write('Missing filename ("less --help" for help)\n');
    return 0;
  }
  const texts = readTexts(getInputPaths(invocation.operands), context);
  if (texts.length === 0) {
    return diagnostics.recordFailure();
  }
  if (!context.stdout.isTerminal) {
    context.stdout.write(texts.join(''));
    return 0;
  }
  for (const name of UNSIMULATED_DISPLAY_OPTIONS) {
    if (hasOption(invocation, name)) {
      context.reportNotSimulated(`less ${name}`);
    }
  }
  if (texts.length > 1) {
    context.showNote(MULTIPLE_FILES_NOTE);
  }
  context.openPager(texts.map((text) => formatPage(text, invocation)).join(''));
  return 0;
}

export const LESS_COMMAND = defineCommand(runLess, {
  simulatedOptions: ['-N', '-n', '-s', ...UNSIMULATED_DISPLAY_OPTIONS],
});
