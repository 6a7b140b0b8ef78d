import { resolveSnapshot } from '@/engine/grading/resolve-snapshot';
import { RIDDLES_PER_WEEK } from '@/engine/riddle/riddle-calendar';
import type { Riddle } from '@/engine/schema/riddle';

import { cacheById } from './cache-by-id';
import { RIDDLE_LOADERS } from './riddle-files';
import { riddleSchedule } from './riddle-schedule';

function loadRiddle(riddleId: string): Riddle {
  const scheduleIndex = riddleSchedule.findIndex(({ id }) => id === riddleId);
  const summary = riddleSchedule[scheduleIndex];
  const file = RIDDLE_LOADERS.get(riddleId)?.();
  if (!summary || !file) {
    throw new Error(`riddleId="${riddleId}" does not reference a riddle`);
  }
  const chapterNumber = (scheduleIndex % RIDDLES_PER_WEEK) + 1;
  return { ...summary, ...file, chapterNumber, snapshot: resolveSnapshot(file.snapshot) };
}

/** Evaluates the riddle's JSON on first use. */
export const getRiddle = cacheById(loadRiddle);
