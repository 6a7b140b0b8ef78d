import { readFileSync } from 'node:fs';

import { manual } from '@/content/manual';
import { listPlaceholders } from '@/engine/invocation/template';
import { type Condition, type ManualEntry, ManualEntrySchema, type OptionSpec } from '@/engine/schema/manual-entry';
import { parseProse } from '@/engine/text/prose';

import { checkCondition, checkUnique, listSchemaErrors, prefixErrors } from '../validation-checks';
import { listCommandFiles, readManualFile } from './manual-files';
import { createManualIndexSource, MANUAL_INDEX_PATH } from './manual-index-source';

/** Matches a name that includes its value, as a synopsis does: `-o file`, `-o<file>` or `--output=file`. */
const MALFORMED_NAME_PATTERN = /\s|.[<[]|^-.*=/;

function listOwnOptions({ options = [], macOptions = [] }: ManualEntry): OptionSpec[] {
  return [...options, ...macOptions];
}

function listKnownValues(entry: ManualEntry): NonNullable<OptionSpec['knownValues']> {
  return [...listOwnOptions(entry), ...(entry.operands ?? [])].flatMap(({ knownValues = [] }) => knownValues);
}

function validateSchema(path: string): string[] {
  return prefixErrors(path, listSchemaErrors(ManualEntrySchema, readManualFile(path)));
}

function validateNames({ options = [], macOptions = [], subcommands = [] }: ManualEntry): string[] {
  return [options, macOptions, subcommands].flatMap((specs) => {
    const names = specs.flatMap((spec) => spec.names);
    return [
      ...checkUnique('name', names),
      ...names.filter((name) => MALFORMED_NAME_PATTERN.test(name)).map((name) => `malformed name "${name}"`),
    ];
  });
}

function listSentences(entry: ManualEntry): string[] {
  const { summary, macNote, operands = [], effects = [], risks = [] } = entry;
  return [
    summary,
    macNote,
    ...listOwnOptions(entry).flatMap((option) => [option.meaning, option.macNote]),
    ...[...operands, ...listKnownValues(entry)].map(({ meaning }) => meaning),
    ...effects.map((effect) => effect.text),
    ...risks.flatMap((risk) => [risk.reason, risk.saferWay]),
  ].filter((sentence) => sentence !== undefined);
}

function hasUnpairedBacktick(sentence: string): boolean {
  return parseProse(sentence).some(({ text, isCode }) => !isCode && text.includes('`'));
}

function validateSentences(entry: ManualEntry): string[] {
  const sentences = listSentences(entry);
  return [
    ...sentences.filter((sentence) => !/[.?]”?$/.test(sentence)).map((sentence) => `no full stop in "${sentence}"`),
    ...sentences.filter(hasUnpairedBacktick).map((sentence) => `unpaired backtick in "${sentence}"`),
  ];
}

function validatePattern(pattern: string | undefined): string[] {
  try {
    new RegExp(pattern ?? '');
    return [];
  } catch {
    return [`invalid regular expression "${pattern}"`];
  }
}

function validateCondition(condition: Condition, optionNames: string[]): string[] {
  const { withAnyOption = [], withAllOptions = [], withoutOptions = [] } = condition;
  return [
    ...[...withAnyOption, ...withAllOptions, ...withoutOptions]
      .filter((name) => !optionNames.includes(name))
      .map((name) => `condition references undefined option "${name}"`),
    ...validatePattern(condition.valuePattern),
    ...validatePattern(condition.operandPattern),
  ];
}

function validateTemplates({ operands = [], effects = [], risks = [] }: ManualEntry, optionNames: string[]): string[] {
  const definedNames = [...operands.map(({ name }) => name), ...optionNames];
  const riskPlaceholders = risks.flatMap(({ reason, saferWay = '' }) => listPlaceholders(reason + saferWay));
  return [
    ...[...effects.flatMap(({ text }) => listPlaceholders(text)), ...riskPlaceholders]
      .filter(({ name }) => !definedNames.includes(name))
      .map(({ name }) => `placeholder {${name}} is neither an operand nor an option`),
    ...riskPlaceholders
      .filter(({ fallback }) => fallback === undefined)
      .map(({ name }) => `risk placeholder {${name}} has no fallback`),
  ];
}

function validateEntry(entry: ManualEntry, ancestorOptions: OptionSpec[]): string[] {
  const { operands = [], effects = [], risks = [], subcommands = [], parsing } = entry;
  const options = [...ancestorOptions, ...listOwnOptions(entry)];
  const optionNames = options.flatMap(({ names }) => names);
  const errors = [
    ...validateNames(entry),
    ...validateSentences(entry),
    ...validateTemplates(entry, optionNames),
    ...validatePattern(parsing?.dashOperandPattern),
    ...listKnownValues(entry).flatMap(({ pattern }) => validatePattern(pattern)),
    ...[...operands, ...effects, ...risks].flatMap((condition) => validateCondition(condition, optionNames)),
    ...subcommands.flatMap((subcommand) => validateEntry(subcommand, options)),
  ];
  return prefixErrors(entry.names.join('/'), errors);
}

/** Returns one message for each defect in `content/manual`. */
export function validateManual(): string[] {
  const commandFiles = listCommandFiles();
  const commandNames = commandFiles.flatMap(({ entryPath }) => readManualFile(entryPath).names);
  const isIndexCurrent = readFileSync(MANUAL_INDEX_PATH, 'utf8') === createManualIndexSource();
  const entryErrors = commandFiles.flatMap(({ entryPath, subcommandPaths }) => {
    const schemaErrors = [entryPath, ...subcommandPaths].flatMap(validateSchema);
    const entry = schemaErrors.length === 0 ? manual.getEntry(readManualFile(entryPath).names[0] ?? '') : undefined;
    return entry ? prefixErrors(entryPath, validateEntry(entry, [])) : schemaErrors;
  });
  return [
    ...checkCondition(isIndexCurrent, `${MANUAL_INDEX_PATH} is stale; run "npm run content:index"`),
    ...checkUnique('command name', commandNames),
    ...entryErrors,
  ];
}
