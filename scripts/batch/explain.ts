import { basename } from 'node:path';

import { manual } from '@/content/manual';
import { explainSource } from '@/engine/explainer/explain-source';
import type { CommandCard, Explanation } from '@/engine/explainer/explanation';

import { processJsonLines } from './json-lines';

interface CommandRow {
  name: string;
  isKnown: boolean;
  /** The option words in which every option has a meaning in the manual. */
  explainedOptions: string[];
}

function createCommandRow({ name, invocation: { entry, options, args } }: CommandCard): CommandRow {
  const explainedOptions = args.filter((_word, index) => {
    const wordOptions = options.filter(({ argumentIndex }) => argumentIndex === index);
    return wordOptions.length > 0 && wordOptions.every(({ spec }) => spec);
  });
  return { name: entry ? basename(name) : name, isKnown: entry !== undefined, explainedOptions };
}

/** `time` is a keyword of the shell, so the screen explains it in a step instead of a card. */
function listCommandRows({ cards, stepGroups }: Explanation): CommandRow[] {
  const keywordRows = stepGroups
    .flatMap(({ steps }) => steps)
    .filter((step) => step.kind === 'syntax' && step.role === 'operator' && step.code === 'time')
    .map(() => ({ name: 'time', isKnown: true, explainedOptions: [] }));
  return [...keywordRows, ...cards.map(createCommandRow)];
}

void processJsonLines(({ text }: { text: string }) => {
  const result = explainSource(text, manual);
  if (result.kind === 'too-long') {
    return { parseError: { position: 0 }, commands: [], risks: [] };
  }
  return {
    parseError: result.kind === 'parse-failure' ? { position: result.position } : null,
    commands: result.kind === 'explanation' ? listCommandRows(result) : [],
    risks: result.risks.map(({ severity }) => ({ severity })),
  };
});
