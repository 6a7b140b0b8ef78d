import { isEnvironmentAssignment } from '../../invocation/analyze-script';
import { isRemainderOperand } from '../../invocation/bind-operands';
import type { OperandBinding, ParsedOption, ParsedSubcommand } from '../../invocation/invocation';
import { getArgumentSpan, getOptionSpan } from '../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import type { OperandSpec, OptionSpec } from '../../schema/manual-entry';
import { compareBySpanStart, mergeSpans } from '../../syntax/span';
import type { ArgumentRow } from '../explanation';
import { describeMode } from './describe-mode';

const ENVIRONMENT_ASSIGNMENT_SPEC: OperandSpec = {
  name: 'assignment',
  meaning: 'Sets a variable for the command that follows.',
};

function describeValue({ meaning, kind }: OptionSpec | OperandSpec, value: string | undefined): string {
  const modeDescription = kind === 'mode' && value !== undefined ? describeMode(value) : undefined;
  return modeDescription ? `${meaning} ${modeDescription}` : meaning;
}

function createSubcommandRow(
  { name, entry, argumentIndex }: ParsedSubcommand,
  invocation: LocatedInvocation,
): ArgumentRow {
  return {
    kind: 'subcommand',
    code: name,
    description: entry?.summary ?? 'subcommand not in the manual',
    isKnown: entry !== undefined,
    macNote: entry?.macNote,
    span: getArgumentSpan(invocation, argumentIndex),
  };
}

function formatOption(
  { name, value, isValueAttached, argumentIndex }: ParsedOption,
  { args }: LocatedInvocation,
): string {
  const word = args[argumentIndex] ?? '';
  if (isValueAttached && word.startsWith(name)) {
    return word;
  }
  return value === undefined ? name : `${name} ${value || '""'}`;
}

function describeOption({ spec, value }: ParsedOption): string {
  if (!spec) {
    return 'flag not in the manual';
  }
  const isValueMissing = spec.value !== undefined && spec.valueForm === undefined && value === undefined;
  return isValueMissing ? `${spec.meaning} Its value is missing here.` : describeValue(spec, value);
}

function createOptionRow(option: ParsedOption, invocation: LocatedInvocation): ArgumentRow {
  const { spec, argumentIndex } = option;
  const hasWrappedCommand =
    spec?.kind === 'terminated-command' || spec?.kind === 'python-module' || spec?.kind === 'command';
  return {
    kind: 'option',
    code: formatOption(option, invocation),
    description: describeOption(option),
    isKnown: spec !== undefined,
    macNote: spec?.macNote,
    span: hasWrappedCommand ? getArgumentSpan(invocation, argumentIndex) : getOptionSpan(invocation, option),
  };
}

/** Adjacent operands with the same role share one row. */
function listOperandRows(bindings: OperandBinding[], invocation: LocatedInvocation): ArgumentRow[] {
  const rows: ArgumentRow[] = [];
  let previous: OperandBinding | undefined;
  for (const { value, argumentIndex, spec: boundSpec } of bindings) {
    const isAssignment =
      boundSpec?.kind === 'command' && previous?.spec !== boundSpec && isEnvironmentAssignment(value);
    const spec = isAssignment ? ENVIRONMENT_ASSIGNMENT_SPEC : boundSpec;
    const span = getArgumentSpan(invocation, argumentIndex);
    const code =
      spec?.isRepeated && /\s|^$/.test(value) ? (invocation.argumentWords[argumentIndex]?.text ?? value) : value;
    const lastRow = rows.at(-1);
    if (lastRow && previous?.spec === spec && previous?.argumentIndex === argumentIndex - 1) {
      lastRow.code += ` ${code}`;
      lastRow.span = mergeSpans(lastRow.span, span);
    } else {
      const kind = spec && isRemainderOperand(spec) ? 'wrapped-command' : 'operand';
      const description = spec ? describeValue(spec, value) : 'Passed to the command. The manual cannot say what for.';
      rows.push({ kind, code, description, isKnown: spec !== undefined, span });
    }
    previous = { value, argumentIndex, spec };
  }
  return rows;
}

/** Returns the rows in pasted order. Operands get no role unless `areOperandRolesCertain` is true. */
export function listArgumentRows(invocation: LocatedInvocation, areOperandRolesCertain: boolean): ArgumentRow[] {
  const { args, subcommands, options, operandBindings } = invocation;
  if (args.length === 0) {
    return [];
  }
  const bindings = areOperandRolesCertain
    ? operandBindings
    : operandBindings.map((binding) => ({ ...binding, spec: undefined }));
  // `-vvv` repeats one option, which needs one row.
  const distinctOptions = options.filter(
    ({ name, argumentIndex }, index) =>
      name !== options[index - 1]?.name || argumentIndex !== options[index - 1]?.argumentIndex,
  );
  return [
    ...subcommands.map((subcommand) => createSubcommandRow(subcommand, invocation)),
    ...distinctOptions.map((option) => createOptionRow(option, invocation)),
    ...listOperandRows(bindings, invocation),
  ].sort(compareBySpanStart);
}
