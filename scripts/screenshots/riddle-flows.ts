import { tapButton } from '../browser/page-actions';
import { giveUpRiddle, revealHint } from '../browser/riddle-actions';
import { runTerminalLine } from '../browser/terminal-actions';
import type { ScreenFlow } from './screen-flow';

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
      await runTerminalLine(page, 'grep -c "north.*refused" gate.log');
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
    },
  },
];
