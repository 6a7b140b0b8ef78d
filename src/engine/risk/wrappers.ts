import type { LocatedInvocation } from '../invocation/script-analysis';

export const PRIVILEGE_COMMAND_NAMES: ReadonlySet<string> = new Set([
  'sudo',
  'sudoedit',
  'su',
  'doas',
  'pkexec',
  'run0',
]);
const FILE_SUPPLIER_NAMES = new Set(['find', 'fd', 'xargs', 'parallel']);

/** Returns the innermost invocation around `invocation` whose name is in `commandNames`. */
export function findWrapper(
  { wrapper }: LocatedInvocation,
  commandNames: ReadonlySet<string>,
): LocatedInvocation | undefined {
  return !wrapper || commandNames.has(wrapper.commandName) ? wrapper : findWrapper(wrapper, commandNames);
}

/** Returns prose for the operands that `find -exec` or `xargs` supplies, or undefined if there are none. */
export function describeSuppliedOperands(invocation: LocatedInvocation): string | undefined {
  const supplierName = findWrapper(invocation, FILE_SUPPLIER_NAMES)?.commandName;
  const verb = supplierName === 'find' || supplierName === 'fd' ? 'matches' : 'passes on';
  return supplierName && `everything that \`${supplierName}\` ${verb}`;
}
