import { matchesCondition } from '../../invocation/condition';
import { getActiveEntry, hasAnyOption, hasOption, type ParsedOption } from '../../invocation/invocation';
import type { LocatedInvocation, NameResolution } from '../../invocation/script-analysis';
import { canFillTemplate, fillTemplate } from '../../invocation/template';
import { getUnquotedText } from '../../syntax/word-value';
import { revealBlankText } from '../../text/hidden-characters';
import { formatCode } from '../../text/prose';
import type { CommandCard } from '../explanation';
import { getHighestSeverity, type SeverityMap } from '../severity-map';
import { listArgumentRows } from './list-argument-rows';

const UNKNOWN_COMMAND_SUMMARY = 'Not in the manual — no explanation given';

const XARGS_PLACEHOLDER_OPTIONS = ['-I', '-i', '-J'];

const SUMMARIES_BY_RESOLUTION: Partial<Record<NameResolution, string>> = {
  'local-file': 'Runs the file at this path. The app cannot see what is in it.',
  function: 'Runs the function of this name that the pasted text defines.',
  dynamic: 'The shell works out this command’s name when the line runs, so the app cannot tell what it is.',
};

/** Finds an unlisted option that may take the next word as its value, which would shift every operand's role. */
function findAmbiguousOption({ options, operandBindings }: LocatedInvocation): ParsedOption | undefined {
  if (options.every(({ spec }) => spec)) {
    return undefined;
  }
  const operandIndexes = new Set(operandBindings.map(({ argumentIndex }) => argumentIndex));
  return options.find(
    ({ spec, isValueAttached, argumentIndex }) => !spec && !isValueAttached && operandIndexes.has(argumentIndex + 1),
  );
}

function hasItemPlaceholder({ wrapper, args }: LocatedInvocation): boolean {
  return (wrapper?.commandName === 'find' || wrapper?.commandName === 'xargs') && args.includes('{}');
}

/** An unlisted option may change what the command does, so the effect is stated only if every option is known. */
function describeEffect(invocation: LocatedInvocation): string | undefined {
  const effects = getActiveEntry(invocation)?.effects;
  if (!effects || invocation.options.some(({ spec }) => !spec) || hasOption(invocation, '--help')) {
    return undefined;
  }
  const effect = effects.find(
    (candidate) => matchesCondition(invocation, candidate) && canFillTemplate(candidate.text, invocation),
  );
  const text = effect && fillTemplate(effect.text, invocation);
  return hasItemPlaceholder(invocation) ? text?.replaceAll('`{}`', 'each item') : text;
}

/** `xargs` appends operands that are not in the text, unless it substitutes them for a placeholder. */
function hasAppendedOperands({ wrapper, node }: LocatedInvocation): boolean {
  return wrapper?.commandName === 'xargs' && wrapper.node === node && !hasAnyOption(wrapper, XARGS_PLACEHOLDER_OPTIONS);
}

function listRemarks(invocation: LocatedInvocation, ambiguousOption: ParsedOption | undefined): string[] {
  const { commandName, resolution, wrapper } = invocation;
  const remarks: string[] = [];
  if (resolution === 'case-variant') {
    remarks.push(
      `Capital letters count. The manual has ${formatCode(commandName.toLowerCase())}, and a Mac may run that instead.`,
    );
  }
  if (hasAppendedOperands(invocation)) {
    remarks.push('`xargs` adds the items that it reads to the end of this command.');
  } else if (wrapper && hasItemPlaceholder(invocation)) {
    remarks.push(`${formatCode(wrapper.commandName)} puts each item’s name in place of \`{}\`.`);
  }
  if (ambiguousOption) {
    remarks.push(
      `The app cannot tell whether the word after ${formatCode(ambiguousOption.name)} belongs to that flag.`,
    );
  }
  return remarks;
}

export function createCommandCard(invocation: LocatedInvocation, severityMap: SeverityMap): CommandCard {
  const { entry, resolution, nameWord } = invocation;
  const ambiguousOption = findAmbiguousOption(invocation);
  const rows = listArgumentRows(invocation, ambiguousOption === undefined);
  const ownSpans = rows.filter(({ kind }) => kind !== 'wrapped-command').map(({ span }) => span);
  return {
    invocation,
    name: revealBlankText(getUnquotedText(nameWord)),
    summary: entry?.summary ?? SUMMARIES_BY_RESOLUTION[resolution] ?? UNKNOWN_COMMAND_SUMMARY,
    effect: hasAppendedOperands(invocation) ? undefined : describeEffect(invocation),
    remarks: listRemarks(invocation, ambiguousOption),
    macNote: entry?.macNote,
    rows,
    severity: getHighestSeverity(severityMap, [nameWord.span, ...ownSpans]),
  };
}
