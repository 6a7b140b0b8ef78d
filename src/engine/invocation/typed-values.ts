import type { ValueKind } from '../schema/manual-entry';
import { isRemainderOperand } from './bind-operands';
import type { Invocation } from './invocation';

/** An operand or option value to which the manual gives a `kind`. */
export interface TypedValue {
  kind: ValueKind;
  value: string;
  /** The half-open range of `Invocation.args` that holds the value. */
  startIndex: number;
  endIndex: number;
  /** True if the first word of the range also holds the option's name. */
  isAttached: boolean;
}

function listTypedOptionValues({ options, args }: Invocation): TypedValue[] {
  const typedValues: TypedValue[] = [];
  for (const { spec, value, argumentIndex, lastArgumentIndex, isValueAttached: isAttached } of options) {
    if (spec?.kind && value !== undefined) {
      // In a dashless cluster such as `tar fI a.tar zstd`, a value need not be the word after its option.
      const isSingleWord = value === args[lastArgumentIndex] && spec.kind !== 'python-module';
      const separateStartIndex = isSingleWord ? lastArgumentIndex : argumentIndex + 1;
      const startIndex = isAttached ? argumentIndex : separateStartIndex;
      typedValues.push({ kind: spec.kind, value, startIndex, endIndex: lastArgumentIndex + 1, isAttached });
    }
  }
  return typedValues;
}

function listTypedOperands({ operandBindings, args }: Invocation): TypedValue[] {
  const typedValues: TypedValue[] = [];
  for (const { spec, value, argumentIndex: startIndex } of operandBindings) {
    if (spec?.kind && isRemainderOperand(spec)) {
      const remainder = args.slice(startIndex).join(' ');
      typedValues.push({ kind: spec.kind, value: remainder, startIndex, endIndex: args.length, isAttached: false });
      break;
    }
    if (spec?.kind) {
      typedValues.push({ kind: spec.kind, value, startIndex, endIndex: startIndex + 1, isAttached: false });
    }
  }
  return typedValues;
}

/** Returns the typed option values of `invocation`, then its typed operands. */
export function listTypedValues(invocation: Invocation): TypedValue[] {
  return invocation.args.length === 0 ? [] : listTypedOptionValues(invocation).concat(listTypedOperands(invocation));
}
