import { useState } from 'react';

import { useColumnCount } from '@/components/terminal/output/use-column-count';
import { manual } from '@/content/manual';
import { type RiddleEvent, RiddleGame, type RiddleStep } from '@/engine/riddle/riddle-game';
import type { Riddle } from '@/engine/schema/riddle';

interface ReplayedGame {
  game: RiddleGame;
  steps: RiddleStep[];
}

/** Applies `events` to a new game, on the first render only. Output fits the window less `horizontalPadding`. */
export function useReplayedGame(
  riddle: Riddle,
  events: readonly RiddleEvent[],
  horizontalPadding: number,
): ReplayedGame {
  const { columnCount } = useColumnCount(horizontalPadding);
  const [replayedGame] = useState(() => {
    const game = new RiddleGame(riddle, { manual, columnCount, isColorEnabled: true });
    return { game, steps: events.map((event) => game.applyEvent(event)) };
  });
  return replayedGame;
}
