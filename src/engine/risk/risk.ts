import type { Severity } from '../schema/manual-entry';
import type { Span } from '../syntax/span';

export interface Risk {
  severity: Severity;
  /** A few plain words, shown after "Danger ·" or "Caution ·". */
  title: string;
  /** Prose that names the files and commands involved. */
  reason: string;
  saferWay?: string;
  /** The part of the source that is underlined. */
  span: Span;
}

export type RiskDescription = Omit<Risk, 'span'>;
