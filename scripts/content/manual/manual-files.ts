import { existsSync, readdirSync, readFileSync } from 'node:fs';

import type { ManualEntry } from '@/engine/schema/manual-entry';

const MANUAL_DIRECTORY = 'content/manual';

/** `<area>/<name>.json`, and the files in `<area>/<name>/` if the command is split by subcommand. */
export interface CommandFiles {
  entryPath: string;
  subcommandPaths: string[];
}

function listJsonFiles(directory: string): string[] {
  const fileNames = existsSync(directory) ? readdirSync(directory).sort() : [];
  return fileNames.filter((fileName) => fileName.endsWith('.json')).map((fileName) => `${directory}/${fileName}`);
}

export function listCommandFiles(): CommandFiles[] {
  return readdirSync(MANUAL_DIRECTORY, { withFileTypes: true })
    .filter((area) => area.isDirectory())
    .flatMap((area) => listJsonFiles(`${MANUAL_DIRECTORY}/${area.name}`))
    .sort()
    .map((entryPath) => ({ entryPath, subcommandPaths: listJsonFiles(entryPath.replace(/\.json$/, '')) }));
}

export function readManualFile(path: string): ManualEntry {
  return JSON.parse(readFileSync(path, 'utf8'));
}
