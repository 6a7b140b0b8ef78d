import type { ManualEntry, OperandSpec, OptionSpec } from '../schema/manual-entry';
import { getPlainText } from '../text/plain-text';

interface Definition {
  term: string;
  meaning: string;
}

/** Below this width, the indentation of man(1) would leave little room for text. */
const MIN_WIDE_COLUMN_COUNT = 60;
const WIDE_INDENT = 7;
const NARROW_INDENT = 2;

function wrapParagraph(text: string, indent: number, columnCount: number): string {
  const width = Math.max(1, Math.floor(columnCount) - indent);
  const lines: string[] = [];
  // A word that is wider than a line is cut into pieces that fit.
  for (const word of text.match(new RegExp(`\\S{1,${width}}`, 'g')) ?? []) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && lastLine.length + 1 + word.length <= width) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines.map((line) => `${' '.repeat(indent)}${line}\n`).join('');
}

export function wrapProse(prose: string, indent: number, columnCount: number): string {
  return wrapParagraph(getPlainText(prose), indent, columnCount);
}

function formatOperand({ name, isOptional, isRepeated }: OperandSpec): string {
  return (isOptional ? `[${name.toUpperCase()}]` : name.toUpperCase()) + (isRepeated ? '...' : '');
}

function formatOption({ names, value, valueForm }: OptionSpec): string {
  if (value === undefined) {
    return names.join(', ');
  }
  const isLongName = names.at(-1)?.startsWith('--');
  const valueName = value.toUpperCase();
  return valueForm === 'attached'
    ? `${names.join(', ')}[${isLongName ? '=' : ''}${valueName}]`
    : `${names.join(', ')}${isLongName ? '=' : ' '}${valueName}`;
}

function listDefaultOperands({ operands = [] }: ManualEntry): OperandSpec[] {
  return operands.filter(({ withAnyOption }) => !withAnyOption);
}

export function formatSynopsis(entry: ManualEntry): string {
  const optionWords = entry.options ? ['[OPTION]...'] : [];
  return entry.synopsis ?? [entry.names[0], ...optionWords, ...listDefaultOperands(entry).map(formatOperand)].join(' ');
}

function listDefinitions(entry: ManualEntry): Definition[] {
  return [
    ...listDefaultOperands(entry).map(({ name, meaning }) => ({ term: name.toUpperCase(), meaning })),
    ...(entry.options ?? []).map((option) => ({ term: formatOption(option), meaning: option.meaning })),
  ];
}

/** Returns the text that `man` shows. */
export function formatManualPage(entry: ManualEntry, columnCount: number): string {
  const indent = columnCount < MIN_WIDE_COLUMN_COUNT ? NARROW_INDENT : WIDE_INDENT;
  const definitions = listDefinitions(entry).map(
    ({ term, meaning }) => wrapParagraph(term, indent, columnCount) + wrapProse(meaning, 2 * indent, columnCount),
  );
  const sections = [
    ['NAME', wrapProse(`${entry.names.join(', ')} - ${entry.summary}`, indent, columnCount)],
    ['SYNOPSIS', wrapParagraph(formatSynopsis(entry), indent, columnCount)],
    ['DESCRIPTION', definitions.join('\n')],
    ['COMMANDS', formatSubcommands(entry, indent, columnCount)],
    ['ON A MAC', entry.macNote && wrapProse(entry.macNote, indent, columnCount)],
  ];
  return sections
    .filter(([, body]) => body)
    .map(([heading, body]) => `${heading}\n${body}`)
    .join('\n');
}

function formatSubcommands({ subcommands = [] }: ManualEntry, indent: number, columnCount: number): string {
  return subcommands
    .map(
      ({ names, summary }) =>
        wrapParagraph(names.join(', '), indent, columnCount) + wrapProse(summary, 2 * indent, columnCount),
    )
    .join('\n');
}

/** Returns the text that `--help` prints. A builtin has its own name as `usageLabel`. */
export function formatHelpText(entry: ManualEntry, columnCount: number, usageLabel = 'Usage'): string {
  const introduction =
    wrapParagraph(`${usageLabel}: ${formatSynopsis(entry)}`, 0, columnCount) + wrapProse(entry.summary, 0, columnCount);
  const definitions = listDefinitions(entry).map(
    ({ term, meaning }) =>
      wrapParagraph(term, NARROW_INDENT, columnCount) + wrapProse(meaning, 2 * NARROW_INDENT, columnCount),
  );
  return definitions.length > 0 ? `${introduction}\n${definitions.join('')}` : introduction;
}
