import { getOptionValue, getOptionValues, hasOption } from '../../../invocation/invocation';
import { decodeEscapes } from '../../builtins/printing/decode-escapes';
import { getLaunchFailureExitCode } from '../../process/exit-codes';
import { createNullInput } from '../../streams';
import { type CommandRun, defineCommand } from '../support/define-command';
import { readInput, STDIN_OPERAND } from '../support/input-files';
import { splitLines } from '../support/lines';
import { selectByLastOption } from '../support/option-values';
import { quoteNameIfNeeded, quoteText } from '../support/quoting';
import { consumeTextSteps } from '../support/step-costs';
import { type Batching, readBatching, readNumber } from './batching';
import { type InputItems, splitQuotedInput } from './split-input';

const CHILD_ABORT_REQUEST_EXIT_CODE = 255;
const CHILD_FAILED_EXIT_CODE = 123;
const ABORTED_EXIT_CODE = 124;

function readDelimiter({ invocation, diagnostics }: CommandRun): string | undefined {
  const text = selectByLastOption(invocation, {
    '--null': '\0',
    '--delimiter': getOptionValue(invocation, '--delimiter'),
  });
  const delimiter = text === undefined ? undefined : decodeEscapes(text, 'printf-format').text;
  if (delimiter !== undefined && delimiter.length !== 1) {
    diagnostics.reportFatalError(
      `Invalid input delimiter specification ${text}: ` +
        'the delimiter must be either a single character or an escape sequence starting with \\.',
    );
  }
  return delimiter;
}

function splitInput(text: string, delimiter: string | undefined, batching: Batching): InputItems {
  return delimiter === undefined
    ? splitQuotedInput(text, batching.kind !== '--replace')
    : { lines: splitLines(text, delimiter).map((item) => [item]) };
}

function buildCommands(
  { lines, error }: InputItems,
  batching: Batching,
  { invocation, context }: CommandRun,
): string[][] {
  const [commandName = 'echo', ...initialArguments] = invocation.operands;
  if (batching.kind === '--replace') {
    const { marker } = batching;
    const markerCount = initialArguments.join('').split(marker).length - 1;
    consumeTextSteps(markerCount * lines.join('').length, context);
    return lines.flat().map((item) => [commandName, ...initialArguments.map((word) => word.split(marker).join(item))]);
  }
  const units = batching.kind === '--max-args' ? lines.flat().map((item) => [item]) : lines;
  const batches: string[][] = [];
  for (let index = 0; index < units.length; index += batching.size) {
    batches.push(units.slice(index, index + batching.size).flat());
  }
  const shouldRunEmpty = batches.length === 0 && !error && !hasOption(invocation, '--no-run-if-empty');
  return (shouldRunEmpty ? [[]] : batches).map((batch) => [commandName, ...initialArguments, ...batch]);
}

function runCommands(commands: readonly string[][], { invocation, context, diagnostics }: CommandRun): number {
  const stdin = hasOption(invocation, '--arg-file') ? undefined : createNullInput();
  for (const args of commands) {
    if (hasOption(invocation, '--verbose')) {
      context.stderr.write(`${args.map(quoteNameIfNeeded).join(' ')}\n`);
    }
    const exitCode = context.runCommand(args, { stdin });
    if (!exitCode.ok) {
      return diagnostics.reportErrno(args[0] ?? '', exitCode.errno, getLaunchFailureExitCode(exitCode.errno));
    }
    if (exitCode.value === CHILD_ABORT_REQUEST_EXIT_CODE) {
      return diagnostics.reportError(`${args[0]}: exited with status ${exitCode.value}; aborting`, ABORTED_EXIT_CODE);
    }
    if (exitCode.value !== 0) {
      diagnostics.recordFailure(CHILD_FAILED_EXIT_CODE);
    }
  }
  return diagnostics.exitCode;
}

function runXargs(run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const batching = readBatching(run);
  getOptionValues(invocation, '-P').forEach((text) => readNumber('-P', text, 0, diagnostics));
  const delimiter = readDelimiter(run);
  if (diagnostics.hasFailed()) {
    return diagnostics.exitCode;
  }
  const inputPath = getOptionValue(invocation, '--arg-file') ?? STDIN_OPERAND;
  const content = readInput(inputPath, context);
  // A directory can be opened, so it reads as empty and fails only at the end.
  if (!content.ok && content.errno !== 'EISDIR') {
    return diagnostics.reportErrno(`Cannot open input file ${quoteText(inputPath)}`, content.errno);
  }
  const items = splitInput(content.ok ? content.value : '', delimiter, batching);
  const exitCode = runCommands(buildCommands(items, batching, run), run);
  const error = content.ok ? items.error : 'error closing file';
  return error ? diagnostics.reportError(error) : exitCode;
}

export const XARGS_COMMAND = defineCommand(runXargs, {
  // With -P the commands still run one after another, which is one of the orders that real xargs can produce.
  simulatedOptions: ['-n', '-L', '-l', '-I', '-i', '-0', '-d', '-a', '-r', '-t', '-P'],
});
