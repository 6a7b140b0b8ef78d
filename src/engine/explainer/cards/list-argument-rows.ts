import { isRemainderOperand } from '../../invocation/bind-operands';
import { matchesPattern } from '../../invocation/condition';
import {
  isOptionDisabled,
  isValueMissing,
  type OperandBinding,
  type ParsedOption,
  type ParsedSubcommand,
} from '../../invocation/invocation';
import { getArgumentSpan, getOptionSpan } from '../../invocation/invocation-spans';
import { isCommandTerminator } from '../../invocation/parse-invocation';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import type { OperandSpec, OptionSpec } from '../../schema/manual-entry';
import { compareBySpanStart, mergeSpans } from '../../syntax/span';
import { hasAssignmentPrefix } from '../../syntax/word-value';
import { revealBlankText } from '../../text/hidden-characters';
import type { ArgumentRow } from '../explanation';
import { describeMode } from './describe-mode';
import { describeSummary } from './describe-summary';
import { findAmbiguousOption, listStrayOperands } from './operand-ambiguity';

const MAC_ONLY_NOTE = 'Mac only. The usual Linux version does not have this flag.';
const UNKNOWN_OPERAND_DESCRIPTION = 'Passed to the command. The manual cannot say what for.';
const DASH_TEXT_DESCRIPTION = 'Text that starts with a dash, which the command may mistake for a flag.';
const MISSING_TERMINATOR_DESCRIPTION =
  'Should run this command, but it does not end with `\\;` or `{} +`, so `find` stops with an error.';
/** Captures the default in a meaning such as "Connects on this port instead of 5432." */
const DEFAULT_VALUE_PATTERN = / instead of (?:the usual )?(?:(\d+)|`([^`]+)`)(?=\.(?: |$))/;
const ENVIRONMENT_ASSIGNMENT_SPEC: OperandSpec = {
  name: 'assignment',
  meaning: 'Sets a variable for the command that follows.',
};

/** "Instead of" is false if `value` is the default that `meaning` names. */
function adaptToDefaultValue(meaning: string, value: string): string {
  const [, defaultNumber, defaultText] = DEFAULT_VALUE_PATTERN.exec(meaning) ?? [];
  const isDefault = value === (defaultNumber ?? defaultText);
  return isDefault ? meaning.replace(DEFAULT_VALUE_PATTERN, ', as it normally does anyway') : meaning;
}

function describeValue({ meaning, kind, knownValues }: OptionSpec | OperandSpec, value: string | undefined): string {
  if (value === undefined) {
    return meaning;
  }
  const modeDescription = kind === 'mode' ? describeMode(value) : undefined;
  if (modeDescription) {
    return `${meaning} ${modeDescription}`;
  }
  return (
    knownValues?.find(({ pattern }) => matchesPattern(value, pattern))?.meaning ?? adaptToDefaultValue(meaning, value)
  );
}

function describeUnlistedSubcommand(argumentIndex: number, invocation: LocatedInvocation): string {
  const isPossibleOptionValue = findAmbiguousOption(invocation)?.argumentIndex === argumentIndex - 1;
  return isPossibleOptionValue ? UNKNOWN_OPERAND_DESCRIPTION : 'subcommand not in the manual';
}

function createSubcommandRow(
  { name, entry, argumentIndex }: ParsedSubcommand,
  invocation: LocatedInvocation,
): ArgumentRow {
  return {
    kind: 'subcommand',
    code: name,
    description: entry ? describeSummary(entry, invocation) : describeUnlistedSubcommand(argumentIndex, invocation),
    isKnown: entry !== undefined,
    macNote: entry?.macNote,
    span: getArgumentSpan(invocation, argumentIndex),
  };
}

function formatOption(
  { name, value, isValueAttached, argumentIndex }: ParsedOption,
  { args }: LocatedInvocation,
): string {
  if (value === undefined) {
    return name;
  }
  const word = args[argumentIndex] ?? '';
  const visibleValue = revealBlankText(value);
  return isValueAttached && word.startsWith(name)
    ? word.slice(0, word.length - value.length) + visibleValue
    : `${name} ${visibleValue || '""'}`;
}

function describeOption(option: ParsedOption, { args, commandName }: LocatedInvocation): string {
  const { name, spec, value, lastArgumentIndex } = option;
  if (!spec) {
    return name.includes(' ') ? DASH_TEXT_DESCRIPTION : 'flag not in the manual';
  }
  if (isOptionDisabled(option)) {
    return `Turns this off, if the command accepts such a value. When it is on: ${spec.meaning}`;
  }
  if (commandName === 'find' && spec.kind === 'terminated-command' && !isCommandTerminator(args, lastArgumentIndex)) {
    return MISSING_TERMINATOR_DESCRIPTION;
  }
  return isValueMissing(option) ? `${spec.meaning} Its value is missing here.` : describeValue(spec, value);
}

function getMacNote(spec: OptionSpec, { entry }: LocatedInvocation): string | undefined {
  return spec.macNote ?? (entry?.macOptions?.includes(spec) ? MAC_ONLY_NOTE : undefined);
}

function createOptionRow(option: ParsedOption, invocation: LocatedInvocation): ArgumentRow {
  const { spec, argumentIndex } = option;
  const hasWrappedCommand =
    spec?.kind === 'terminated-command' || spec?.kind === 'python-module' || spec?.kind === 'command';
  return {
    kind: 'option',
    code: formatOption(option, invocation),
    description: describeOption(option, invocation),
    isKnown: spec !== undefined,
    macNote: spec && getMacNote(spec, invocation),
    span: hasWrappedCommand ? getArgumentSpan(invocation, argumentIndex) : getOptionSpan(invocation, option),
  };
}

/** Gives the `LANG=C` of `env LANG=C sort` its own role, apart from the wrapped command. */
function bindEnvironmentAssignments(bindings: OperandBinding[]): OperandBinding[] {
  const nameBinding = bindings.find(({ spec, value }) => spec?.kind === 'command' && !hasAssignmentPrefix(value));
  const nameIndex = nameBinding?.argumentIndex ?? Infinity;
  return bindings.map((binding) =>
    binding.spec?.kind === 'command' && binding.argumentIndex < nameIndex
      ? { ...binding, spec: ENVIRONMENT_ASSIGNMENT_SPEC }
      : binding,
  );
}

/** In a list of operands, one that is empty or contains a space keeps its quotes. */
function formatOperand({ value, spec, argumentIndex }: OperandBinding, { argumentWords }: LocatedInvocation): string {
  return spec?.isRepeated && /\s|^$/.test(value)
    ? (argumentWords[argumentIndex]?.text ?? value)
    : revealBlankText(value);
}

/** Adjacent operands with the same description share one row. */
function listOperandRows(bindings: OperandBinding[], invocation: LocatedInvocation): ArgumentRow[] {
  const rows: ArgumentRow[] = [];
  bindings.forEach((binding, index) => {
    const { value, spec, argumentIndex } = binding;
    const isAdjacent = bindings[index - 1]?.argumentIndex === argumentIndex - 1;
    const code = formatOperand(binding, invocation);
    const span = getArgumentSpan(invocation, argumentIndex);
    const description = spec ? describeValue(spec, value) : UNKNOWN_OPERAND_DESCRIPTION;
    const lastRow = rows.at(-1);
    if (isAdjacent && lastRow?.description === description) {
      lastRow.code += ` ${code}`;
      lastRow.span = mergeSpans(lastRow.span, span);
    } else {
      const kind = spec && isRemainderOperand(spec) ? 'wrapped-command' : 'operand';
      rows.push({ kind, code, description, isKnown: spec !== undefined, span });
    }
  });
  return rows;
}

function removeRoles(bindings: OperandBinding[], uncertainBindings: ReadonlySet<OperandBinding>): OperandBinding[] {
  return uncertainBindings.size === 0
    ? bindings
    : bindings.map((binding) => (uncertainBindings.has(binding) ? { ...binding, spec: undefined } : binding));
}

/** Returns the rows in pasted order. Operands get no role unless `hasCertainOperandRoles` is true. */
export function listArgumentRows(invocation: LocatedInvocation, hasCertainOperandRoles: boolean): ArgumentRow[] {
  const { args, subcommands, options, operandBindings } = invocation;
  if (args.length === 0) {
    return [];
  }
  const uncertainBindings = hasCertainOperandRoles ? listStrayOperands(invocation) : operandBindings;
  const bindings = bindEnvironmentAssignments(removeRoles(operandBindings, new Set(uncertainBindings)));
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
