import type { ManualEntry, OptionSpec, ParsingStyle } from '../schema/manual-entry';

/** The options and parsing style in force after a command or subcommand name. */
export interface OptionScope {
  style: ParsingStyle;
  specsByName: ReadonlyMap<string, OptionSpec>;
  /** The options that remain valid after a subcommand. */
  globalSpecsByName: ReadonlyMap<string, OptionSpec>;
  childScopes: WeakMap<ManualEntry, OptionScope>;
}

export const ROOT_SCOPE: OptionScope = {
  style: {},
  specsByName: new Map(),
  globalSpecsByName: new Map(),
  childScopes: new WeakMap(),
};

function createChildScope(parent: OptionScope, entry: ManualEntry | undefined): OptionScope {
  const style = entry?.parsing ?? parent.style;
  const specsByName = new Map(parent.globalSpecsByName);
  for (const spec of entry?.options ?? []) {
    spec.names.forEach((name) => specsByName.set(name, spec));
  }
  const globalSpecsByName = style.hasGlobalOptions ? specsByName : parent.globalSpecsByName;
  return { style, specsByName, globalSpecsByName, childScopes: new WeakMap() };
}

/** `entry` is undefined for a subcommand that is not in the manual, which has only the global options. */
export function getChildScope(parent: OptionScope, entry: ManualEntry | undefined): OptionScope {
  if (!entry) {
    return createChildScope(parent, undefined);
  }
  const scope = parent.childScopes.get(entry) ?? createChildScope(parent, entry);
  parent.childScopes.set(entry, scope);
  return scope;
}
