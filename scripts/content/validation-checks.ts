import * as v from 'valibot';

export function findDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

export function listSchemaErrors(schema: v.GenericSchema, value: unknown): string[] {
  const { issues = [] } = v.safeParse(schema, value);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

/** Returns `error` as a list, or an empty list if `isValid` is true. */
export function checkCondition(isValid: boolean, error: string): string[] {
  return isValid ? [] : [error];
}

export function prefixErrors(prefix: string, errors: readonly string[]): string[] {
  return errors.map((error) => `${prefix}: ${error}`);
}
