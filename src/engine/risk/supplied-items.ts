import { getOptionValue, hasOption } from '../invocation/invocation';
import type { LocatedInvocation } from '../invocation/script-analysis';
import { findWrapper } from './wrappers';

const SUPPLIER_NAMES = new Set(['find', 'fd', 'xargs', 'parallel']);
const DEFAULT_PLACEHOLDER = '{}';
/** Matches `{}` and the variants of `fd` and `parallel`, such as `{.}` and `{1}`. */
const PLACEHOLDER_VARIANT_PATTERN = /\{[\d./#]*\}/;

/** How `find`, `fd`, `xargs` or `parallel` passes its items to a command. */
export type SuppliedItems =
  { kind: 'appended'; supplierName: string } | { kind: 'substituted'; supplierName: string; placeholder: string };

const placeholdersBySupplier = new WeakMap<LocatedInvocation, string | undefined>();

/** Returns undefined if `supplier` appends its items. */
function findPlaceholder(supplier: LocatedInvocation): string | undefined {
  switch (supplier.commandName) {
    case 'find':
      return DEFAULT_PLACEHOLDER;
    case 'xargs':
      return hasOption(supplier, '-i')
        ? (getOptionValue(supplier, '-i') ?? DEFAULT_PLACEHOLDER)
        : (getOptionValue(supplier, '-I') ?? getOptionValue(supplier, '-J'));
    default:
      return supplier.typedValues.some(({ value }) => PLACEHOLDER_VARIANT_PATTERN.test(value))
        ? DEFAULT_PLACEHOLDER
        : undefined;
  }
}

/** Caches the result, because one supplier may run hundreds of commands. */
function getPlaceholder(supplier: LocatedInvocation): string | undefined {
  if (!placeholdersBySupplier.has(supplier)) {
    placeholdersBySupplier.set(supplier, findPlaceholder(supplier));
  }
  return placeholdersBySupplier.get(supplier);
}

/** Looks through other wrappers, as in `xargs sudo rm`. Returns undefined if `invocation` receives no items. */
export function findSuppliedItems(invocation: LocatedInvocation): SuppliedItems | undefined {
  const supplier = findWrapper(invocation, SUPPLIER_NAMES);
  if (!supplier) {
    return undefined;
  }
  const supplierName = supplier.commandName;
  const placeholder = getPlaceholder(supplier);
  if (placeholder === undefined) {
    // The code of `xargs sh -c` gets no appended words. `parallel` appends them to its shell code.
    const isAppended = supplier.node === invocation.node || supplierName === 'parallel';
    return isAppended ? { kind: 'appended', supplierName } : undefined;
  }
  const hasPlaceholder = invocation.args.some((argument) => argument.includes(placeholder));
  return hasPlaceholder ? { kind: 'substituted', supplierName, placeholder } : undefined;
}

/** In `sh -c 'rm "$1"' sh {}` the items arrive through a parameter, so any expansion may hold them. */
function canReceiveItems({ args }: LocatedInvocation, supplier: LocatedInvocation): boolean {
  const placeholder = getPlaceholder(supplier);
  return placeholder === undefined || args.some((argument) => argument.includes(placeholder) || /[${]/.test(argument));
}

/** Returns prose for the operands that `find -exec` or `xargs` supplies, or undefined if there are none. */
export function describeSuppliedOperands(invocation: LocatedInvocation): string | undefined {
  const supplier = findWrapper(invocation, SUPPLIER_NAMES);
  if (!supplier || !canReceiveItems(invocation, supplier)) {
    return undefined;
  }
  const verb = supplier.commandName === 'find' || supplier.commandName === 'fd' ? 'matches' : 'passes on';
  return `everything that \`${supplier.commandName}\` ${verb}`;
}
