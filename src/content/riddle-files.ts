import type { RiddleFile } from '@/engine/schema/riddle';

/** Keyed by riddle id. */
export const RIDDLE_LOADERS = new Map<string, () => RiddleFile>([
  ['off-the-plan', () => require('../../content/riddles/monday/off-the-plan.json')],
  ['last-words', () => require('../../content/riddles/tuesday/last-words.json')],
  ['last-good-copy', () => require('../../content/riddles/wednesday/last-good-copy.json')],
  ['stage-fright', () => require('../../content/riddles/thursday/stage-fright.json')],
  ['misfiled', () => require('../../content/riddles/friday/misfiled.json')],
  ['turned-away', () => require('../../content/riddles/saturday/turned-away.json')],
  ['an-unfortunate-name', () => require('../../content/riddles/sunday/an-unfortunate-name.json')],
]);
