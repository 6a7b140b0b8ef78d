import type { ShellProcess } from '../../process/shell-process';

const INTEGER_PREFIX_PATTERN = /^\s*([+-]?)(0[Xx][\dA-Fa-f]+|0[0-7]*|\d+)/;
const FLOAT_PREFIX_PATTERN = /^\s*(?:0x[\da-f]+|[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?)/i;
const NON_FINITE_PATTERN = /^[+-]?(?:inf|infinity|nan)$/i;
const MAX_SIGNED_INTEGER = BigInt('0x7fffffffffffffff');
const MAX_UNSIGNED_INTEGER = BigInt('0xffffffffffffffff');
const MAX_INTEGER_DIGIT_COUNT = 24;

/** An argument that starts with a quote stands for the code of its next character. */
function getCharacterCode(text: string): number | undefined {
  return /^["']/.test(text) ? (text.codePointAt(1) ?? 0) : undefined;
}

/** The arguments after the format. A missing one reads as empty text or zero. */
export class PrintfArguments {
  exitCode = 0;
  consumedCount = 0;
  private readonly values: readonly string[];
  private readonly shell: ShellProcess;

  constructor(values: readonly string[], shell: ShellProcess) {
    this.values = values;
    this.shell = shell;
  }

  consumeText(): string {
    this.consumedCount += 1;
    return this.values[this.consumedCount - 1] ?? '';
  }

  consumeInteger({ isSigned } = { isSigned: true }): bigint {
    const text = this.consumeText();
    const characterCode = getCharacterCode(text);
    if (characterCode !== undefined) {
      return BigInt(characterCode);
    }
    const [prefix = '', sign, digits = '0'] = INTEGER_PREFIX_PATTERN.exec(text) ?? [];
    this.checkFullyParsed(text, prefix);
    const magnitude = BigInt(digits.slice(0, MAX_INTEGER_DIGIT_COUNT).replace(/^0(?=\d)/, '0o'));
    const maxSignedMagnitude = sign === '-' ? MAX_SIGNED_INTEGER + 1n : MAX_SIGNED_INTEGER;
    const maxMagnitude = isSigned ? maxSignedMagnitude : MAX_UNSIGNED_INTEGER;
    if (magnitude > maxMagnitude) {
      this.shell.reportError(`printf: warning: ${text}: Numerical result out of range`);
    }
    return (magnitude > maxMagnitude ? maxMagnitude : magnitude) * (sign === '-' ? -1n : 1n);
  }

  consumeFloat(): number {
    const text = this.consumeText();
    const characterCode = getCharacterCode(text);
    if (characterCode !== undefined) {
      return characterCode;
    }
    if (NON_FINITE_PATTERN.test(text)) {
      return Number(text.replace(/inf.*/i, 'Infinity'));
    }
    const [prefix = ''] = FLOAT_PREFIX_PATTERN.exec(text) ?? [];
    this.checkFullyParsed(text, prefix);
    return Number(prefix);
  }

  private checkFullyParsed(text: string, parsedPrefix: string): void {
    if (parsedPrefix !== text) {
      const radixName = text.startsWith('0x') ? 'hex' : 'octal';
      const numberKind = /^0[\dx]/.test(text) ? `${radixName} number` : 'number';
      this.exitCode = this.shell.reportError(`printf: ${text}: invalid ${numberKind}`);
    }
  }
}
