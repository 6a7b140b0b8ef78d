import type { Volume } from '../../filesystem/volume';
import type { Manual } from '../../schema/manual-entry';
import type { ShellLimits } from '../limits';
import type { LineState } from './line-state';

/** The state that every process started from one prompt shares. */
export interface Terminal {
  readonly manual: Manual;
  readonly volume: Volume;
  readonly limits: ShellLimits;
  readonly homeDirectory: string;
  readonly isColorEnabled: boolean;
  columnCount: number;
  history: readonly string[];
  line: LineState;
  /** The state of the generator behind `$RANDOM`. */
  randomSeed: number;
}
