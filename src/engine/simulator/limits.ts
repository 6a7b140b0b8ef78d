import type { VolumeLimits } from '../filesystem/volume';

/** The limits of the volume, then those of one line. Lengths count UTF-16 code units. */
export interface ShellLimits extends VolumeLimits {
  maxLineLength: number;
  maxStepCount: number;
  /** Applies to the terminal, and separately to each pipe and command substitution. */
  maxOutputLength: number;
  /** The number of words that one command can expand to. */
  maxFieldCount: number;
  /** The total length that one command can expand to. */
  maxExpansionLength: number;
  /** The nesting of compound commands, functions, substitutions and child processes. */
  maxRecursionDepth: number;
}

export const DEFAULT_LIMITS: ShellLimits = {
  maxNodeCount: 500,
  maxFileBytes: 64 * 1024,
  maxLineLength: 4000,
  maxStepCount: 25_000,
  maxOutputLength: 1024 * 1024,
  maxFieldCount: 20_000,
  maxExpansionLength: 256 * 1024,
  maxRecursionDepth: 100,
};
