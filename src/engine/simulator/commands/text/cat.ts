import { encodeBytes } from '../../../filesystem/utf8';
import { hasAnyOption, hasOption, type Invocation } from '../../../invocation/invocation';
import { type CommandRun, defineCommand } from '../support/define-command';
import { getInputPaths, isOutputFile, readInput } from '../support/input-files';
import { splitAfterNewlines } from '../support/lines';
import { quoteLabel } from '../support/quoting';

const LINE_NUMBER_WIDTH = 6;
const META_BIT = 0x80;
const CONTROL_BIT = 0x40;

/** Returns the caret and `M-` notation of one byte. */
function escapeByte(byte: string): string {
  const code = byte.charCodeAt(0);
  if (code & META_BIT) {
    return `M-${escapeByte(String.fromCharCode(code & ~META_BIT))}`;
  }
  return /[ -~]/.test(byte) ? byte : `^${String.fromCharCode(code ^ CONTROL_BIT)}`;
}

function escapeNonprinting(text: string, invocation: Invocation): string {
  const shownText = hasAnyOption(invocation, ['-v', '-A', '-e', '-t'])
    ? encodeBytes(text).replace(/[^\t\n -~]/g, escapeByte)
    : text;
  return hasAnyOption(invocation, ['-T', '-A', '-t']) ? shownText.replace(/\t/g, escapeByte) : shownText;
}

/** The returned function keeps its state between calls, because a line can continue in the next file. */
function createLineFormatter(invocation: Invocation): (line: string) => string {
  const shouldNumberText = hasAnyOption(invocation, ['-n', '-b']);
  const shouldNumberBlank = shouldNumberText && !hasOption(invocation, '-b');
  const shouldSqueeze = hasOption(invocation, '--squeeze-blank');
  const shouldShowEnds = hasAnyOption(invocation, ['-E', '-A', '-e']);
  let lineNumber = 0;
  let isAtLineStart = true;
  let isAfterBlank = false;
  return (line) => {
    const isBlank = isAtLineStart && line === '\n';
    if (shouldSqueeze && isBlank && isAfterBlank) {
      return '';
    }
    const isNumbered = isAtLineStart && (isBlank ? shouldNumberBlank : shouldNumberText);
    lineNumber += isNumbered ? 1 : 0;
    isAtLineStart = line.endsWith('\n');
    isAfterBlank = isBlank;
    const prefix = isNumbered ? `${String(lineNumber).padStart(LINE_NUMBER_WIDTH)}\t` : '';
    return prefix + (shouldShowEnds ? line.replace('\r\n', '^M\n').replace('\n', '$\n') : line);
  };
}

function runCat({ invocation, context, diagnostics }: CommandRun): number {
  const formatLine = createLineFormatter(invocation);
  for (const path of getInputPaths(invocation.operands)) {
    const content = readInput(path, context);
    if (!content.ok) {
      diagnostics.reportErrno(quoteLabel(path), content.errno);
    } else if (content.value !== '' && isOutputFile(path, context)) {
      diagnostics.reportError(`${quoteLabel(path)}: input file is output file`);
    } else if (invocation.options.length === 0) {
      context.stdout.write(content.value);
    } else {
      const lines = splitAfterNewlines(escapeNonprinting(content.value, invocation));
      context.stdout.write(lines.map(formatLine).join(''));
    }
  }
  return diagnostics.exitCode;
}

export const CAT_COMMAND = defineCommand(runCat, {
  simulatedOptions: ['-n', '-b', '-s', '-A', '-E', '-T', '-v', '-e', '-t', '-u'],
});
