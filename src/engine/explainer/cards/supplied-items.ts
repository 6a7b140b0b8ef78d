import { getOptionValue, hasOption } from '../../invocation/invocation';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { findFileSupplier } from '../../risk/wrappers';

const DEFAULT_PLACEHOLDER = '{}';
/** Matches `{}` and the variants of `fd` and `parallel`, such as `{.}` and `{1}`. */
const PLACEHOLDER_VARIANT_PATTERN = /\{[\d./#]*\}/;

/** How `find`, `fd`, `xargs` or `parallel` passes its items to a command. */
export type SuppliedItems =
  { kind: 'appended'; supplierName: string } | { kind: 'substituted'; supplierName: string; placeholder: string };

/** Returns undefined if `supplier` appends its items. */
function getPlaceholder(supplier: LocatedInvocation): string | undefined {
  switch (supplier.commandName) {
    case 'find':
      return DEFAULT_PLACEHOLDER;
    case 'xargs':
      return hasOption(supplier, '-i')
        ? (getOptionValue(supplier, '-i') ?? DEFAULT_PLACEHOLDER)
        : (getOptionValue(supplier, '-I') ?? getOptionValue(supplier, '-J'));
    default:
      return PLACEHOLDER_VARIANT_PATTERN.test(supplier.args.join(' ')) ? DEFAULT_PLACEHOLDER : undefined;
  }
}

/** `parallel` joins its words into shell code, so its command has a node of its own. */
function isLastCommand({ node, span }: LocatedInvocation, supplier: LocatedInvocation): boolean {
  return supplier.commandName === 'parallel'
    ? supplier.argumentWords.some((word) => word.span.end === span.end)
    : supplier.node === node;
}

/** Looks through other wrappers, as in `xargs sudo rm`. Returns undefined if `invocation` receives no items. */
export function findSuppliedItems(invocation: LocatedInvocation): SuppliedItems | undefined {
  const supplier = findFileSupplier(invocation);
  if (!supplier) {
    return undefined;
  }
  const supplierName = supplier.commandName;
  const placeholder = getPlaceholder(supplier);
  if (placeholder === undefined) {
    return isLastCommand(invocation, supplier) ? { kind: 'appended', supplierName } : undefined;
  }
  const hasPlaceholder = invocation.args.some((argument) => argument.includes(placeholder));
  return hasPlaceholder ? { kind: 'substituted', supplierName, placeholder } : undefined;
}
