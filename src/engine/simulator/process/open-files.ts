import { createFailure, createSuccess, type Errno, type FsResult, SUCCESS } from '../../filesystem/errno';
import type { Filesystem } from '../../filesystem/filesystem';
import { STDERR, STDIN, STDOUT } from '../../syntax/descriptors';
import { formatKeyboardNote, NOTES } from '../notes';
import { createNullInput, createTextInput, type InputStream, type OutputStream } from '../streams';
import { LimitStop, LineStop } from './control-flow';
import { INTERRUPTED_EXIT_CODE } from './exit-codes';
import type { Terminal } from './terminal';

export interface FallibleOutputStream extends OutputStream {
  /** The error of a failed write. Later writes are dropped until the shell has reported and cleared it. */
  errno?: Errno;
}

/** What a file descriptor refers to. */
export interface OpenFile {
  input?: InputStream;
  output?: FallibleOutputStream;
}

export type DescriptorTable = ReadonlyMap<number, OpenFile>;

const STEPS_PER_FILE_WRITE = 0.2;
const STEPS_PER_WRITTEN_CHARACTER = 0.002;

function createFailingInput(kind: InputStream['kind'], createStop: () => LineStop): InputStream {
  function stopLine(): never {
    throw createStop();
  }
  return { kind, readAll: stopLine, readLine: stopLine, readCodeUnit: stopLine };
}

export function createTerminalDescriptors(terminal: Terminal): DescriptorTable {
  const input = createFailingInput(
    'terminal',
    () => new LineStop(formatKeyboardNote(terminal.line.commandName), INTERRUPTED_EXIT_CODE),
  );
  const createOutput = (stream: 'stdout' | 'stderr'): OutputStream => ({
    isTerminal: true,
    write: (text, style) => terminal.line.writeOutput(stream, text, terminal.isColorEnabled ? style : undefined),
  });
  return new Map([
    [STDIN, { input, output: createOutput('stdout') }],
    [STDOUT, { input, output: createOutput('stdout') }],
    [STDERR, { input, output: createOutput('stderr') }],
  ]);
}

function consumeWriteSteps(text: string, { line }: Terminal): void {
  line.consumeSteps(STEPS_PER_FILE_WRITE + text.length * STEPS_PER_WRITTEN_CHARACTER);
}

export function createClosedOutput(terminal: Terminal): FallibleOutputStream {
  const output: FallibleOutputStream = {
    isTerminal: false,
    write(text) {
      consumeWriteSteps(text, terminal);
      output.errno = 'EBADF';
    },
  };
  return output;
}

/** Collects the output for a pipe or a command substitution. */
export function createOutputBuffer({ line, limits }: Terminal): OutputStream & { getText(): string } {
  let bufferedText = '';
  return {
    isTerminal: false,
    getText: () => bufferedText,
    write(text) {
      bufferedText += text;
      if (bufferedText.length > limits.maxOutputLength) {
        throw new LimitStop(NOTES.outputLimit, INTERRUPTED_EXIT_CODE);
      }
      line.consumeSteps(text.length * STEPS_PER_WRITTEN_CHARACTER);
    },
  };
}

/** The read end of a pipe whose writer reached a limit. A reader that needs more than `text` raises `stop`. */
export function createTruncatedInput(text: string, stop: LimitStop): InputStream {
  const available = createTextInput(text);
  const missing = createFailingInput('pipe', () => stop);
  return {
    ...missing,
    readLine: () => available.readLine() ?? missing.readLine(),
    readCodeUnit: () => available.readCodeUnit() ?? missing.readCodeUnit(),
  };
}

/** Takes the content at the first read, because a later redirection may empty the file, as in `sort < a > a`. */
function createFileInput(path: string, openedContent: string, filesystem: Filesystem): InputStream {
  let input: InputStream | undefined;
  function getInput(): InputStream {
    if (!input) {
      const inode = filesystem.findInode(path);
      input = createTextInput(inode?.kind === 'file' ? inode.content : openedContent);
    }
    return input;
  }
  return {
    kind: 'file',
    path,
    readAll: () => getInput().readAll(),
    readLine: () => getInput().readLine(),
    readCodeUnit: () => getInput().readCodeUnit(),
  };
}

export function openInputFile(path: string, filesystem: Filesystem): FsResult<OpenFile> {
  const content = filesystem.readFile(path);
  if (!content.ok) {
    const { errno } = content;
    return errno === 'EISDIR' ? createSuccess({ input: createTextInput('', { kind: 'device', errno }) }) : content;
  }
  const absolutePath = getRegularFilePath(path, filesystem);
  const input = absolutePath ? createFileInput(absolutePath, content.value, filesystem) : createNullInput();
  return createSuccess({ input });
}

/** Returns the absolute path if `path` is an existing regular file. */
function getRegularFilePath(path: string, filesystem: Filesystem): string | undefined {
  const absolutePath = filesystem.resolvePath(path);
  return absolutePath.ok && filesystem.findInode(path)?.kind === 'file' ? absolutePath.value : undefined;
}

/** Two descriptors for one file have separate offsets, so they overwrite each other. A removed file discards writes. */
function writeAtOffset(path: string, offset: number, text: string, filesystem: Filesystem): FsResult {
  const inode = filesystem.findInode(path);
  if (inode?.kind !== 'file') {
    return SUCCESS;
  }
  const { content } = inode;
  const shouldAppend = offset >= content.length;
  const writtenText = shouldAppend ? text : content.slice(0, offset) + text + content.slice(offset + text.length);
  return filesystem.writeFile(path, writtenText, { shouldAppend, isAlreadyOpen: true });
}

/** `overwrite` keeps the content and writes from its start. */
export function openOutputFile(
  path: string,
  mode: 'truncate' | 'append' | 'overwrite',
  filesystem: Filesystem,
  terminal: Terminal,
): FsResult<OpenFile> {
  const opened = filesystem.writeFile(path, '', { shouldAppend: mode !== 'truncate' });
  if (!opened.ok) {
    return createFailure(opened.errno);
  }
  let offset = mode === 'append' ? Infinity : 0;
  const output: FallibleOutputStream = {
    isTerminal: false,
    path: getRegularFilePath(path, filesystem),
    write(text) {
      consumeWriteSteps(text, terminal);
      if (output.path !== undefined && output.errno === undefined) {
        const result = writeAtOffset(output.path, offset, text, filesystem);
        output.errno = result.ok ? undefined : result.errno;
        offset += text.length;
      }
    },
  };
  return createSuccess({ output });
}

/** Unlike a real descriptor, the result has separate offsets for reading and writing. */
export function openReadWriteFile(path: string, filesystem: Filesystem, terminal: Terminal): FsResult<OpenFile> {
  const writable = openOutputFile(path, 'overwrite', filesystem, terminal);
  if (!writable.ok) {
    return writable;
  }
  const readable = openInputFile(path, filesystem);
  return readable.ok ? createSuccess({ ...readable.value, ...writable.value }) : readable;
}
