import { RIDDLE_LOADERS } from '@/content/riddle-files';
import { riddleSchedule } from '@/content/riddle-schedule';
import { getRiddle } from '@/content/riddles';
import { RIDDLES_PER_WEEK } from '@/engine/riddle/riddle-calendar';
import { type Riddle, RiddleFileSchema, RiddleScheduleSchema } from '@/engine/schema/riddle';

import { checkCondition, checkUnique, listSchemaErrors, prefixErrors } from '../validation-checks';
import { validateRiddle } from './validate-riddle';

function validateFiles(): string[] {
  const scheduledIds = riddleSchedule.map(({ id }) => id);
  return [
    ...prefixErrors('schedule', listSchemaErrors(RiddleScheduleSchema, riddleSchedule)),
    ...scheduledIds.flatMap((id) => checkCondition(RIDDLE_LOADERS.has(id), `${id}: is not in RIDDLE_LOADERS`)),
    ...[...RIDDLE_LOADERS].flatMap(([id, loadFile]) =>
      prefixErrors(id, [
        ...checkCondition(scheduledIds.includes(id), 'is not in the schedule'),
        ...listSchemaErrors(RiddleFileSchema, loadFile()),
      ]),
    ),
  ];
}

function validateSchedule(riddles: readonly Riddle[]): string[] {
  const uniqueValues = riddles.flatMap(({ id, title, task, checker }) => [id, title, task, JSON.stringify(checker)]);
  // A negative index wraps, which compares the first week with the last as the cycle does.
  const repeatedRiddles = riddles.filter(
    ({ family }, index) => family === riddles.at(index - RIDDLES_PER_WEEK)?.family,
  );
  return [
    ...checkCondition(
      riddles.length % RIDDLES_PER_WEEK === 0,
      `length=${riddles.length} is not a whole number of weeks`,
    ),
    ...checkUnique('id, title, task or checker', uniqueValues),
    ...repeatedRiddles.map(({ id, family }) => `${id} repeats family="${family}" of the previous week`),
  ];
}

export function validateRiddles(): string[] {
  const fileErrors = validateFiles();
  if (fileErrors.length > 0) {
    return fileErrors;
  }
  const riddles = riddleSchedule.map(({ id }) => getRiddle(id));
  return [
    ...prefixErrors('schedule', validateSchedule(riddles)),
    ...riddles.flatMap((riddle) => prefixErrors(riddle.id, validateRiddle(riddle))),
  ];
}
