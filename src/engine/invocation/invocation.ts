import type { ManualEntry, OperandSpec, OptionSpec } from '../schema/manual-entry';

export interface ParsedOption {
  /** The spelling that was used: `-r` for the second letter of `-fr`, `--rec` for an abbreviation, `-20`. */
  name: string;
  /** Undefined if the manual does not list the option. */
  spec: OptionSpec | undefined;
  /** Undefined if the option takes no value or its value is missing. */
  value: string | undefined;
  /** Index into `Invocation.args` of the word that holds the option. */
  argumentIndex: number;
  /** True if `value` starts inside the option's own word, as in `-n5` or `--lines=5`. */
  isValueAttached: boolean;
  /** Index into `Invocation.args` of the last word that the option consumes. */
  lastArgumentIndex: number;
}

export interface OperandBinding {
  value: string;
  /** Undefined if the manual has no role for the operand. */
  spec: OperandSpec | undefined;
  argumentIndex: number;
}

export interface ParsedSubcommand {
  name: string;
  /** Undefined if the manual does not list the subcommand. */
  entry: ManualEntry | undefined;
  argumentIndex: number;
}

/** The arguments of one command, classified by its manual entry. All lists are in source order. */
export interface Invocation {
  /** The canonical name of `entry` (`pip` for `/usr/bin/pip3`), or the name as written if `entry` is undefined. */
  commandName: string;
  /** Undefined for a command that is not in the manual. Only `args` is filled then. */
  entry: ManualEntry | undefined;
  /** The words after the command name, with quotes removed. */
  args: readonly string[];
  subcommands: ParsedSubcommand[];
  options: ParsedOption[];
  operands: string[];
  operandBindings: OperandBinding[];
}

/** Returns true if `name` is any spelling of `option`. */
export function isOptionNamed(option: ParsedOption, name: string): boolean {
  return option.spec?.names.includes(name) ?? false;
}

export function hasAnyName(option: ParsedOption, names: readonly string[]): boolean {
  return names.some((name) => isOptionNamed(option, name));
}

/** Returns true if `option` requires a value and has none. */
export function isValueMissing({ spec, value }: ParsedOption): boolean {
  return spec?.value !== undefined && spec.valueForm === undefined && value === undefined;
}

/** Returns true for a Boolean option that its value turns off, as in `--rm=false` and `--dry-run=none`. */
export function isOptionDisabled({ name, spec, value }: ParsedOption): boolean {
  return name === '--dry-run' ? value === 'false' || value === 'none' : value === 'false' && spec?.value === undefined;
}

/** A disabled option does not count. `name` is any spelling of the option in the manual, such as `--recursive` or `-r`. */
export function hasOption(invocation: Pick<Invocation, 'options'>, name: string): boolean {
  return invocation.options.some((option) => isOptionNamed(option, name) && !isOptionDisabled(option));
}

export function hasAnyOption(invocation: Pick<Invocation, 'options'>, names: readonly string[]): boolean {
  return invocation.options.some((option) => hasAnyName(option, names) && !isOptionDisabled(option));
}

export function getOptionValues(invocation: Pick<Invocation, 'options'>, name: string): string[] {
  const values: string[] = [];
  invocation.options.forEach((option) => {
    if (option.value !== undefined && isOptionNamed(option, name)) {
      values.push(option.value);
    }
  });
  return values;
}

/** Returns the value of the last occurrence of the option `name`. */
export function getOptionValue(invocation: Invocation, name: string): string | undefined {
  return getOptionValues(invocation, name).at(-1);
}

/** Returns the entry of the innermost subcommand, or of the command if it has no subcommand. */
export function getActiveEntry(invocation: Pick<Invocation, 'entry' | 'subcommands'>): ManualEntry | undefined {
  const subcommand = invocation.subcommands.at(-1);
  return subcommand ? subcommand.entry : invocation.entry;
}
