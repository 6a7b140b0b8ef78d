import { tapButton } from '../browser/page-actions';
import { giveUpRiddle, revealHint } from '../browser/riddle-actions';
import { runTerminalLine } from '../browser/terminal-actions';
import type { ScreenFlow } from './screen-flow';

const SOLVING_LINE = 'grep -c "north.*refused" gate.log';

export const RIDDLE_FLOWS: ScreenFlow[] = [
  {
    name: 'riddle',
    path: '/riddle',
    scenario: 'first-day',
    async run(page, capture) {
      await capture('start');
      await runTerminalLine(page, 'head -n 5 gate.log');
      await revealHint(page);
      await capture('hint');
      await runTerminalLine(page, SOLVING_LINE);
      await capture('solved');
      await tapButton(page, 'Earlier riddles');
      await capture('archive');
      await tapButton(page, /Last Words/);
      await runTerminalLine(page, 'ls; ls -l');
      await runTerminalLine(page, 'tail -n 3 freezer-3.log');
      await capture('unscored-near-miss');
      await runTerminalLine(page, 'tail -n 1 freezer-3.log');
      await capture('unscored-over-par');
    },
  },
  {
    name: 'riddle-gave-up',
    path: '/riddle',
    scenario: 'first-day',
    async run(page, capture) {
      await runTerminalLine(page, 'ls; wc -l gate.log');
      await giveUpRiddle(page);
      await capture('solution');
      await tapButton(page, 'Close');
      await capture('home');
    },
  },
  {
    name: 'riddle-tile',
    path: '/riddle',
    scenario: 'mid-course',
    async run(page, capture) {
      await runTerminalLine(page, 'ls');
      await tapButton(page, 'Close');
      await capture('in-progress');
      await tapButton(page, /^Today’s riddle/);
      await runTerminalLine(page, SOLVING_LINE);
      await tapButton(page, 'Close');
      await capture('solved');
    },
  },
  {
    name: 'riddle',
    path: '/riddle?date=2020-01-01',
    scenario: 'first-day',
    run: (_page, capture) => capture('not-found'),
  },
];
