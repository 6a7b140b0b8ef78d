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

export function listTypedValues({ options, operandBindings, args }: Invocation): TypedValue[] {
  if (args.length === 0) {
    return [];
  }
  const typedValues: TypedValue[] = [];
  for (const { spec, value, argumentIndex, lastArgumentIndex, isValueAttached: isAttached } of options) {
    if (spec?.kind && value !== undefined) {
      const isSingleWord = value === args[lastArgumentIndex] && spec.kind !== 'python-module';
      const separateStartIndex = isSingleWord ? lastArgumentIndex : argumentIndex + 1;
      const startIndex = isAttached ? argumentIndex : separateStartIndex;
      typedValues.push({ kind: spec.kind, value, startIndex, endIndex: lastArgumentIndex + 1, isAttached });
    }
  }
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
