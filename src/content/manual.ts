import type { Manual, ManualEntry } from '@/engine/schema/manual-entry';

import { cacheById } from './cache-by-id';
import { listManualFileLoaders, type ManualFileLoader } from './manual-index.generated';

let loadersByKey: Map<string, ManualFileLoader> | undefined;

function loadEntry(key: string): ManualEntry | undefined {
  loadersByKey ??= new Map(
    listManualFileLoaders().flatMap(([keys, loadFiles]) => keys.map((name) => [name, loadFiles])),
  );
  const [entry, ...subcommands] = loadersByKey.get(key)?.() ?? [];
  return entry && subcommands.length > 0 ? { ...entry, subcommands } : entry;
}

/** `entryPath` is a command name followed by subcommand names, such as `docker compose up`. */
function loadEntryAtPath(entryPath: string): ManualEntry {
  const [commandName = '', ...subcommandNames] = entryPath.split(' ');
  let entry = loadEntry(commandName);
  for (const subcommandName of subcommandNames) {
    entry = entry?.subcommands?.find(({ names }) => names.includes(subcommandName));
  }
  if (!entry) {
    throw new Error(`sameAs="${entryPath}" does not reference a manual entry`);
  }
  return entry;
}

function resolveReferences(entry: ManualEntry): ManualEntry {
  const baseEntry = entry.sameAs === undefined ? undefined : resolveReferences(loadEntryAtPath(entry.sameAs));
  const subcommands = entry.subcommands?.map(resolveReferences) ?? baseEntry?.subcommands;
  return { ...baseEntry, ...entry, subcommands };
}

const getEntry = cacheById((key) => {
  const entry = loadEntry(key);
  return entry && resolveReferences(entry);
});

/** The bundled manual. An entry's JSON is evaluated on first use. */
export const manual: Manual = {
  getEntry: (commandName) => (commandName.includes(' ') ? undefined : getEntry(commandName)),
  getPythonModuleEntry: (moduleName) => getEntry(`python -m ${moduleName}`),
};
