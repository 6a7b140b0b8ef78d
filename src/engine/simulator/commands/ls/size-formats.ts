import { getOptionValue } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import { findLastOption } from '../support/option-values';
import { quoteName } from '../support/quoting';
import { KIBIBYTE, KILOBYTE, parseSize, SIZE_SUFFIXES } from '../support/sizes';

type SizeFormat = (byteCount: number) => string;

export interface SizeFormats {
  formatFileSize: SizeFormat;
  formatAllocatedSize: SizeFormat;
}

/** Rounds up, to one decimal below 10, as gnulib's `human_readable` does. */
function formatHumanSize(byteCount: number, base: number): string {
  if (byteCount < base) {
    return String(byteCount);
  }
  let exponent = 1;
  while (Math.ceil(byteCount / base ** exponent) >= base) {
    exponent += 1;
  }
  const tenths = Math.ceil((byteCount * 10) / base ** exponent);
  const suffix = base === KILOBYTE && exponent === 1 ? 'k' : SIZE_SUFFIXES.charAt(exponent - 1);
  return `${tenths < 100 ? (tenths / 10).toFixed(1) : Math.ceil(tenths / 10)}${suffix}`;
}

function readBlockSizeFormat({ invocation, diagnostics }: CommandRun): SizeFormat | undefined {
  const text = getOptionValue(invocation, '--block-size') ?? '';
  const blockSize = parseSize(text);
  if (!blockSize) {
    diagnostics.reportFatalError(`invalid --block-size argument ${quoteName(text)}`);
    return undefined;
  }
  // The unit is printed only if it was given without a number.
  const suffix = /\d/.test(text) ? '' : text.replace(/^./, (letter) => letter.toUpperCase()).replace('KB', 'kB');
  return (byteCount) => `${Math.ceil(byteCount / blockSize)}${suffix}`;
}

function readExplicitFormat(run: CommandRun): SizeFormat | undefined {
  switch (findLastOption(run.invocation, ['--human-readable', '--si', '--block-size'])) {
    case '--human-readable':
      return (byteCount) => formatHumanSize(byteCount, KIBIBYTE);
    case '--si':
      return (byteCount) => formatHumanSize(byteCount, KILOBYTE);
    case '--block-size':
      return readBlockSizeFormat(run);
    case undefined:
      return undefined;
  }
}

export function readSizeFormats(run: CommandRun): SizeFormats {
  const explicitFormat = readExplicitFormat(run);
  return {
    formatFileSize: explicitFormat ?? String,
    formatAllocatedSize: explicitFormat ?? ((byteCount) => String(byteCount / KIBIBYTE)),
  };
}
