import type { LocatedInvocation, NameResolution, ScriptAnalysis } from '../invocation/script-analysis';
import type { ValueKind } from '../schema/manual-entry';
import { sliceSpan } from '../syntax/span';
import type { UncheckedItem, UncheckedKind } from './explanation';
import { MAX_EXPLAINED_DEPTH } from './limits';

const KINDS_BY_RESOLUTION: Partial<Record<NameResolution, UncheckedKind>> = {
  unknown: 'unknown-command',
  'case-variant': 'unknown-command',
  'local-file': 'script-file',
  dynamic: 'dynamic-name',
};

const KINDS_BY_VALUE_KIND: Partial<Record<ValueKind, UncheckedKind>> = {
  'script-path': 'script-file',
  'foreign-code': 'inline-code',
};

/** The manual describes what these files usually do, but each project has its own copy. */
const PROJECT_SCRIPT_NAMES = new Set(['manage.py', 'artisan']);

function listProjectScriptItems(name: string): UncheckedItem[] {
  return PROJECT_SCRIPT_NAMES.has(name) ? [{ kind: 'script-file', code: name }] : [];
}

function listArgumentItems({ commandName, subcommands, options, typedValues }: LocatedInvocation): UncheckedItem[] {
  if (subcommands.some(({ entry }) => !entry)) {
    return [{ kind: 'unknown-subcommand', code: [commandName, ...subcommands.map(({ name }) => name)].join(' ') }];
  }
  const optionItems = options
    .filter(({ spec }) => !spec)
    .map(({ name }): UncheckedItem => ({ kind: 'unknown-option', code: `${commandName} ${name}` }));
  const valueItems = typedValues.flatMap(({ kind: valueKind, value }) => {
    const kind = KINDS_BY_VALUE_KIND[valueKind];
    return kind && value !== '-' ? [{ kind, code: value }] : [];
  });
  return optionItems.concat(valueItems, listProjectScriptItems(subcommands[0]?.name ?? ''));
}

function listInvocationItems(invocation: LocatedInvocation): UncheckedItem[] {
  const { commandName, nameWord, args, resolution, depth } = invocation;
  const nameKind = depth > MAX_EXPLAINED_DEPTH ? 'deep-nesting' : KINDS_BY_RESOLUTION[resolution];
  if (nameKind) {
    return [{ kind: nameKind, code: commandName }];
  }
  const nameItems = listProjectScriptItems(nameWord.text);
  return args.length === 0 ? nameItems : listArgumentItems(invocation).concat(nameItems);
}

/** Lists, without duplicates, everything in `analysis` whose effect cannot be read from the text. */
export function listUncheckedItems({ source, invocations, unparsedCodeWrappers }: ScriptAnalysis): UncheckedItem[] {
  const itemsByKey = new Map<string, UncheckedItem>();
  const addItem = (item: UncheckedItem): void => {
    itemsByKey.set(`${item.kind} ${item.code}`, item);
  };
  invocations.forEach((invocation) => listInvocationItems(invocation).forEach(addItem));
  unparsedCodeWrappers.forEach(({ span }) => addItem({ kind: 'inline-code', code: sliceSpan(source, span) }));
  return [...itemsByKey.values()];
}
