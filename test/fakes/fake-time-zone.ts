import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process.env`, and only the original controls `Date`. */
const processEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const systemTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string): void {
  processEnvironment.TZ = timeZone;
}

export function restoreTimeZone(): void {
  setTimeZone(systemTimeZone);
}
