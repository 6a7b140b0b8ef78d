import * as v from 'valibot';

import { OptionalTrueSchema, TextSchema } from './content-fields';

const TextListSchema = v.pipe(v.array(TextSchema), v.nonEmpty());

/** What an operand or option value is, where the explainer or a risk rule treats it specially. */
const ValueKindSchema = v.picklist([
  // A permission mode in octal or symbolic notation, which is decoded.
  'mode',
  // A path whose existing content is replaced.
  'output-path',
  // A file that is run as code. The explainer counts it as unchecked.
  'script-path',
  // Inline code in another language (`python -c`). The explainer counts it as unchecked.
  'foreign-code',
  // One word that a shell parses (`sh -c`).
  'shell-code',
  // This word and all later ones are a command with its arguments (`sudo`, `xargs`).
  'command',
  // The words up to `;` or `{} +` are a command with its arguments (`find -exec`).
  'terminated-command',
  // This word and all later ones are joined by spaces and parsed by a shell (`ssh host`, `eval`).
  'joined-shell-code',
  // This word names a Python module and all later ones are its arguments (`python -m`).
  'python-module',
]);

/** Every field that is present must hold. An option is referenced by any of its names. */
const ConditionSchema = v.strictObject({
  withAnyOption: v.optional(TextListSchema),
  withAllOptions: v.optional(TextListSchema),
  withoutOptions: v.optional(TextListSchema),
  /** Case-insensitive regular expression for the value of an option in `withAnyOption`. */
  valuePattern: v.optional(TextSchema),
  /** Case-insensitive regular expression for the operands joined by spaces. */
  operandPattern: v.optional(TextSchema),
});

/** On a card, the first item that matches a value replaces the `meaning` of its option or operand. */
const KnownValuesSchema = v.array(
  v.strictObject({
    /** Case-insensitive regular expression for one value. */
    pattern: TextSchema,
    meaning: TextSchema,
  }),
);

const OptionSpecSchema = v.strictObject({
  /** Every spelling: `-r`, `--recursive`, `-name`, `+short`, `of=`, or a bare word such as `!`. */
  names: TextListSchema,
  meaning: TextSchema,
  /** Names the option's value. Absent if the option takes none. */
  value: v.optional(TextSchema),
  /**
   * By default the value is attached or is the next word. Each of these forms makes it optional. `attached` never
   * takes the next word (`--color=auto`, `-Xmx1g`). The others take it only if it is empty (`sed -i ''`), is a number
   * (`make -j 4`) or does not start with a dash.
   */
  valueForm: v.optional(v.picklist(['attached', 'attached-or-empty', 'optional-number', 'optional-word'])),
  /** The number of words in the value, if more than one (`jq --arg name text`). */
  valueCount: v.optional(v.pipe(v.number(), v.integer(), v.minValue(2))),
  kind: v.optional(ValueKindSchema),
  knownValues: v.optional(KnownValuesSchema),
  macNote: v.optional(TextSchema),
});

const OperandSpecSchema = v.strictObject({
  name: TextSchema,
  meaning: TextSchema,
  isOptional: OptionalTrueSchema,
  isRepeated: OptionalTrueSchema,
  kind: v.optional(ValueKindSchema),
  knownValues: v.optional(KnownValuesSchema),
  ...v.pick(ConditionSchema, ['withAnyOption', 'withoutOptions', 'operandPattern']).entries,
});

/** In `text`, `{name}` stands for the operands or the option value of that name, and `{name|x}` falls back to x. */
const EffectSpecSchema = v.strictObject({ text: TextSchema, ...ConditionSchema.entries });

/** `reason` and `saferWay` take the placeholders of an effect, each with a fallback. */
const RiskSpecSchema = v.strictObject({
  severity: v.picklist(['caution', 'danger']),
  title: TextSchema,
  reason: TextSchema,
  saferWay: v.optional(TextSchema),
  ...ConditionSchema.entries,
});

const ParsingStyleSchema = v.strictObject({
  /** `-name` is one option, not a cluster of four. */
  hasSingleDashLongOptions: OptionalTrueSchema,
  /** The first argument may be a cluster without a dash (`tar tzf`, `ps aux`). */
  hasDashlessOptions: OptionalTrueSchema,
  /** An unambiguous prefix stands for a long option, as in GNU getopt_long. */
  hasAbbreviations: OptionalTrueSchema,
  /** The options of this entry are also valid after its subcommands. */
  hasGlobalOptions: OptionalTrueSchema,
  /** Every word after the first operand is an operand (`bash script.sh -x`). */
  shouldStopAtFirstOperand: OptionalTrueSchema,
  /** The option for which `-20` is short (`-n` for `head`). */
  numericOption: v.optional(TextSchema),
  /** Regular expression for words that are operands although they start with a dash (`chmod -x`). */
  dashOperandPattern: v.optional(TextSchema),
});

const EntryFieldsSchema = v.strictObject({
  /** The canonical name, then its aliases. */
  names: TextListSchema,
  summary: TextSchema,
  synopsis: v.optional(TextSchema),
  macNote: v.optional(TextSchema),
  /** The path of another entry, such as `docker compose`, which supplies every field that this entry omits. */
  sameAs: v.optional(TextSchema),
  /** The name under which `python -m` runs this entry. */
  pythonModule: v.optional(TextSchema),
  /** A subcommand without `parsing` uses that of its parent. */
  parsing: v.optional(ParsingStyleSchema),
  options: v.optional(v.array(OptionSpecSchema)),
  /**
   * Options of the macOS version that the GNU version lacks or reads differently. Only the explainer uses them, for a
   * command line that `options` cannot explain.
   */
  macOptions: v.optional(v.array(OptionSpecSchema)),
  operands: v.optional(v.array(OperandSpecSchema)),
  /** The first effect whose condition holds and whose placeholders all have values is shown. */
  effects: v.optional(v.array(EffectSpecSchema)),
  risks: v.optional(v.array(RiskSpecSchema)),
});

export interface ManualEntry extends v.InferOutput<typeof EntryFieldsSchema> {
  subcommands?: ManualEntry[];
}

export const ManualEntrySchema: v.GenericSchema<ManualEntry> = v.strictObject({
  ...EntryFieldsSchema.entries,
  subcommands: v.optional(v.array(v.lazy(() => ManualEntrySchema))),
});

export type Condition = v.InferOutput<typeof ConditionSchema>;
export type OperandSpec = v.InferOutput<typeof OperandSpecSchema>;
export type OptionSpec = v.InferOutput<typeof OptionSpecSchema>;
export type ParsingStyle = v.InferOutput<typeof ParsingStyleSchema>;
export type RiskSpec = v.InferOutput<typeof RiskSpecSchema>;
export type Severity = RiskSpec['severity'];
export type ValueKind = v.InferOutput<typeof ValueKindSchema>;

export interface Manual {
  /** Returns the entry with the name or alias `commandName`. Its `sameAs` references are resolved. */
  getEntry(commandName: string): ManualEntry | undefined;
  getPythonModuleEntry(moduleName: string): ManualEntry | undefined;
}
