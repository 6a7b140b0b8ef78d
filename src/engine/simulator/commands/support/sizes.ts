export const KIBIBYTE = 1024;
export const KILOBYTE = 1000;
/** The unit of the suffix `b`. */
export const POSIX_BLOCK_BYTES = 512;

/** The suffixes for successive powers of 1,024 or 1,000. */
export const SIZE_SUFFIXES = 'KMGTPE';

const SIZE_PATTERN = /^\s*\+?(\d*)(?:(b)|([kKmMGTPE])(B|iB)?)?$/;

/** Returns 1 for `K`, 2 for `M` and so on, or 0 without a suffix. */
export function getSuffixExponent(suffix: string | undefined): number {
  return suffix ? SIZE_SUFFIXES.indexOf(suffix.toUpperCase()) + 1 : 0;
}

/** Parses a count with an optional unit, such as `10`, `2K` or `1MB`. */
export function parseSize(text: string): number | undefined {
  const [, digits, blockSuffix, powerSuffix, baseSuffix] = SIZE_PATTERN.exec(text) ?? [];
  if (!digits && !blockSuffix && !powerSuffix) {
    return undefined;
  }
  const exponent = getSuffixExponent(powerSuffix);
  const unitSize = blockSuffix ? POSIX_BLOCK_BYTES : (baseSuffix === 'B' ? KILOBYTE : KIBIBYTE) ** exponent;
  return Number(digits || 1) * unitSize;
}
