import type { Risk } from '../risk/risk';
import type { Severity } from '../schema/manual-entry';
import type { Span } from '../syntax/span';

/** The highest severity at each offset of the source. */
export type SeverityMap = readonly (Severity | undefined)[];

const ASCENDING_SEVERITIES: Severity[] = ['caution', 'danger'];

export function createSeverityMap(sourceLength: number, risks: Risk[]): SeverityMap {
  const severityMap = new Array<Severity | undefined>(sourceLength).fill(undefined);
  for (const severity of ASCENDING_SEVERITIES) {
    for (const { span } of risks.filter((risk) => risk.severity === severity)) {
      severityMap.fill(severity, span.start, span.end);
    }
  }
  return severityMap;
}

export function getHighestSeverity(severityMap: SeverityMap, spans: Span[]): Severity | undefined {
  let highestSeverity: Severity | undefined;
  spans.forEach(({ start, end }) => {
    for (let offset = start; offset < end && highestSeverity !== 'danger'; offset += 1) {
      highestSeverity = severityMap[offset] ?? highestSeverity;
    }
  });
  return highestSeverity;
}
