import { manual } from '@/content/manual';
import { type LineStep, RiddleGame } from '@/engine/riddle/riddle-game';
import type { Riddle } from '@/engine/schema/riddle';

const PHONE_COLUMN_COUNT = 42;

export function createPhoneGame(riddle: Riddle): RiddleGame {
  return new RiddleGame(riddle, { manual, columnCount: PHONE_COLUMN_COUNT, isColorEnabled: true });
}

/** Runs `lines` in a new game of `riddle`. */
export function playRoute(riddle: Riddle, lines: readonly string[]): LineStep[] {
  const game = createPhoneGame(riddle);
  return lines.map((line) => game.runLine(line));
}
