import type { Errno } from '../filesystem/errno';

/** What a piece of output is, in place of the color that `ls` or `grep` would give it. */
export type TextStyle = 'directory' | 'executable' | 'device' | 'match' | 'path' | 'line-number' | 'separator';

/** Reading from the terminal stops the line with a note, so a command needs no special case for it. */
export interface InputStream {
  readonly kind: 'terminal' | 'pipe' | 'file' | 'device';
  /** The absolute path, if `kind` is `file`. */
  readonly path?: string;
  /** Set if read(2) would fail, as for `cat < directory`. The stream then reads as empty. */
  readonly errno?: Errno;
  /** Consumes the rest of the input. */
  readAll(): string;
  /** Consumes the next line, including its newline if it has one. Returns undefined at the end of the input. */
  readLine(): string | undefined;
  /** Consumes one UTF-16 code unit. Returns undefined at the end of the input. */
  readCodeUnit(): string | undefined;
}

/** The shell reports a failed write after the command ends, so a command needs no special case for it. */
export interface OutputStream {
  readonly isTerminal: boolean;
  /** The absolute path, if the stream is redirected to a regular file. */
  readonly path?: string;
  /** `style` is dropped unless the stream is a terminal with color. */
  write(text: string, style?: TextStyle): void;
}

export function createTextInput(
  text: string,
  source: Pick<InputStream, 'kind' | 'path' | 'errno'> = { kind: 'pipe' },
): InputStream {
  let offset = 0;
  function readUntil(end: number): string | undefined {
    const consumedText = text.slice(offset, end);
    offset += consumedText.length;
    return consumedText || undefined;
  }
  return {
    ...source,
    readAll: () => readUntil(text.length) ?? '',
    readLine: () => readUntil(text.indexOf('\n', offset) + 1 || text.length),
    readCodeUnit: () => readUntil(offset + 1),
  };
}

/** Returns `/dev/null` as an input. */
export function createNullInput(): InputStream {
  return createTextInput('', { kind: 'device' });
}
