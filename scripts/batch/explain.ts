import { basename } from 'node:path';

import { manual } from '@/content/manual';
import { explainSource } from '@/engine/explainer/explain-source';
import type { CommandCard } from '@/engine/explainer/explanation';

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

void processJsonLines(({ text }: { text: string }) => {
  const result = explainSource(text, manual);
  if (result.kind === 'too-long') {
    return { parseError: { position: 0 }, commands: [], risks: [] };
  }
  return {
    parseError: result.kind === 'parse-failure' ? { position: result.position } : null,
    commands: result.kind === 'explanation' ? result.cards.map(createCommandRow) : [],
    risks: result.risks.map(({ severity }) => ({ severity })),
  };
});
