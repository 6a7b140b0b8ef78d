import { formatCount } from '../text/prose';
import type { AttemptState } from './riddle-attempt';
import type { DailyRiddle } from './riddle-calendar';

const MAX_YELLOW_MOVES_OVER_PAR = 3;
/** One pasted line can hold hundreds of moves. */
const MAX_SQUARE_COUNT = 100;
const SQUARES_PER_SHARED_ROW = 10;
const SQUARE_EMOJI = { green: '🟩', yellow: '🟨', gray: '⬜' };
const NUMBER_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

type SquareColor = keyof typeof SQUARE_EMOJI;
type AttemptResult = Pick<AttemptState, 'moveCount' | 'outcome'>;

export interface RiddleScore {
  /** The score in words, such as "One under par". */
  label: string;
  squareColor: SquareColor;
  /** One for each move, up to `MAX_SQUARE_COUNT`. */
  squareCount: number;
}

function formatMovesOverPar(movesOverPar: number): string {
  if (movesOverPar === 0) {
    return 'Right on par';
  }
  const difference = Math.abs(movesOverPar);
  return `${NUMBER_WORDS[difference - 1] ?? difference} ${movesOverPar < 0 ? 'under' : 'over'} par`;
}

function getSquareColor(movesOverPar: number): SquareColor {
  if (movesOverPar <= 0) {
    return 'green';
  }
  return movesOverPar <= MAX_YELLOW_MOVES_OVER_PAR ? 'yellow' : 'gray';
}

/** Scores a finished attempt. */
export function scoreAttempt({ moveCount, outcome }: AttemptResult, par: number): RiddleScore {
  const squareCount = Math.min(moveCount, MAX_SQUARE_COUNT);
  return outcome === 'solved'
    ? { label: formatMovesOverPar(moveCount - par), squareColor: getSquareColor(moveCount - par), squareCount }
    : { label: 'Gave up', squareColor: 'gray', squareCount };
}

function formatSquareRows({ squareColor, squareCount }: RiddleScore): string[] {
  return Array.from({ length: Math.ceil(squareCount / SQUARES_PER_SHARED_ROW) }, (_, rowIndex) =>
    SQUARE_EMOJI[squareColor].repeat(Math.min(SQUARES_PER_SHARED_ROW, squareCount - rowIndex * SQUARES_PER_SHARED_ROW)),
  );
}

/** Built from numbers alone, so it cannot contain a command, a file name or the answer. */
export function formatShareText(result: AttemptResult, { number, par }: Pick<DailyRiddle, 'number' | 'par'>): string {
  const score = scoreAttempt(result, par);
  return [
    `Command Line Tutor · Riddle ${number}`,
    `${score.label}: ${formatCount(result.moveCount, 'move')}, par ${par}`,
    ...formatSquareRows(score),
  ].join('\n');
}
