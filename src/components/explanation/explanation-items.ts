import type { CommandCard, Explanation, ParseFailure, PasteNote, ShellStep } from '@/engine/explainer/explanation';
import { groupUncheckedItems, type UncheckedGroup } from '@/engine/explainer/summarize-findings';
import type { Risk } from '@/engine/risk/risk';
import { containsSpan, type Span } from '@/engine/syntax/span';

/** One row of the virtualized list below the highlighted source. */
export type ExplanationItem =
  | { kind: 'note'; note: PasteNote }
  | { kind: 'heading'; number: number; title: string }
  | { kind: 'step'; step: ShellStep; caption: string | undefined; isFirst: boolean; isLast: boolean }
  | { kind: 'card'; card: CommandCard }
  | { kind: 'risk'; risk: Risk; code: string }
  | { kind: 'unchecked'; groups: UncheckedGroup[] }
  | { kind: 'message'; message: string };

export interface ExplanationTarget {
  itemIndex: number;
  span: Span;
}

const WARNINGS_HEADING: ExplanationItem = { kind: 'heading', number: 3, title: 'Before you run it' };

function withEmptyMessage(items: ExplanationItem[], message: string): ExplanationItem[] {
  return items.length > 0 ? items : [{ kind: 'message', message }];
}

function listStepItems({ stepGroups }: Explanation): ExplanationItem[] {
  return stepGroups.flatMap(({ lineNumber, steps }) =>
    steps.map((step, index) => ({
      kind: 'step',
      step,
      caption: index === 0 && stepGroups.length > 1 ? `Line ${lineNumber}` : undefined,
      isFirst: index === 0,
      isLast: index === steps.length - 1,
    })),
  );
}

export function listExplanationItems(result: Explanation | ParseFailure): ExplanationItem[] {
  const noteItems = result.notes.map((note): ExplanationItem => ({ kind: 'note', note }));
  const riskItems = result.risks.map((risk): ExplanationItem => ({
    kind: 'risk',
    risk,
    code: result.source.slice(risk.span.start, risk.span.end),
  }));
  if (result.kind === 'parse-failure') {
    const message = 'A terminal may still run part of this text. These warnings cover only what could be read.';
    return riskItems.length > 0 ? [...noteItems, { kind: 'message', message }, ...riskItems] : noteItems;
  }
  const cardItems = result.cards.map((card): ExplanationItem => ({ kind: 'card', card }));
  const groups = groupUncheckedItems(result.uncheckedItems);
  return [
    ...noteItems,
    { kind: 'heading', number: 1, title: 'What the shell does first' },
    ...withEmptyMessage(listStepItems(result), 'Nothing. There is no command in this text.'),
    { kind: 'heading', number: 2, title: 'What each command does' },
    ...withEmptyMessage(cardItems, 'No command runs.'),
    WARNINGS_HEADING,
    ...withEmptyMessage(
      riskItems,
      'The app found none of the risks it knows. It cannot see your files or what a program does inside, so run this only if you trust where it came from.',
    ),
    ...(groups.length > 0 ? [{ kind: 'unchecked', groups } as const] : []),
  ];
}

export function findWarningsIndex(items: ExplanationItem[]): number {
  return items.indexOf(WARNINGS_HEADING);
}

function listExplainedSpans(item: ExplanationItem): Span[] {
  switch (item.kind) {
    case 'note':
      return [item.note.span];
    case 'step':
      return item.step.kind === 'syntax' ? [item.step.span] : [];
    case 'card':
      return [item.card.invocation.nameWord, ...item.card.rows, item.card.invocation].map(({ span }) => span);
    default:
      return [];
  }
}

/** Returns the narrowest explained span around `tokenSpan`. A command's name always leads to its own card. */
export function findExplanationTarget(items: ExplanationItem[], tokenSpan: Span): ExplanationTarget | undefined {
  const targets = items
    .flatMap((item, itemIndex) => listExplainedSpans(item).map((span) => ({ item, itemIndex, span })))
    .filter(({ span }) => containsSpan(span, { start: tokenSpan.start, end: tokenSpan.start + 1 }))
    .sort((left, right) => left.span.end - left.span.start - (right.span.end - right.span.start));
  return (
    targets.find(({ item, span }) => item.kind === 'card' && span === item.card.invocation.nameWord.span) ?? targets[0]
  );
}
