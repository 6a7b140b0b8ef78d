import * as v from 'valibot';

import { getOutputText } from '@/engine/simulator/output-text';
import type { LineResult } from '@/engine/simulator/shell-types';

export function checkUnique(fieldName: string, values: readonly string[]): string[] {
  const duplicates = values.filter((value, index) => values.indexOf(value) !== index);
  return duplicates.map((value) => `duplicate ${fieldName} "${value}"`);
}

export function listSchemaErrors(schema: v.GenericSchema, value: unknown): string[] {
  const { issues = [] } = v.safeParse(schema, value);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

/** Returns `error` as a list, or an empty list if `isValid` is true. */
export function checkCondition(isValid: boolean, error: string): string[] {
  return isValid ? [] : [error];
}

/** The simulator emits a note when a line needs something that it does not implement. */
export function checkFullySimulated(line: string, result: LineResult): string[] {
  const note = getOutputText(result, 'note');
  return checkCondition(note === '', `line "${line}" is not fully simulated: ${note}`);
}

export function prefixErrors(prefix: string, errors: readonly string[]): string[] {
  return errors.map((error) => `${prefix}: ${error}`);
}
