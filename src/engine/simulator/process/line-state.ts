import type { ShellLimits } from '../limits';
import { NOTES } from '../notes';
import type { OutputChunk } from '../shell-types';
import type { TextStyle } from '../streams';
import { LimitStop, LineStop } from './control-flow';
import { INTERRUPTED_EXIT_CODE } from './exit-codes';

const RESERVE_STEP_COUNT = 1000;
const STEPS_PER_PAGED_CHARACTER = 0.01;

/** The output and the remaining budgets of the line that is running. */
export class LineState {
  chunks: OutputChunk[] = [];
  pagerText: string | undefined;
  shouldClearScreen = false;
  hint: string | undefined;
  /** The command that started last, for the note about keyboard input. */
  commandName = '';
  /** The number of writes to the terminal's standard error. */
  errorWriteCount = 0;
  private remainingStepCount: number;
  private hasUsedReserve = false;
  private outputLength = 0;
  private recursionDepth = 0;
  private readonly limits: ShellLimits;

  constructor(limits: ShellLimits) {
    this.limits = limits;
    this.remainingStepCount = limits.maxStepCount;
  }

  /** One step is about the work of one builtin command. `stepCount` may be fractional. */
  consumeSteps(stepCount: number): void {
    this.remainingStepCount -= stepCount;
    if (this.remainingStepCount < 0) {
      throw new LimitStop(NOTES.stepLimit, INTERRUPTED_EXIT_CODE);
    }
  }

  /** Lets the rest of a pipeline run after an unbounded writer has exhausted the budget. Later calls do nothing. */
  releaseReserveSteps(): void {
    if (!this.hasUsedReserve) {
      this.hasUsedReserve = true;
      this.remainingStepCount = Math.max(this.remainingStepCount, RESERVE_STEP_COUNT);
    }
  }

  runNested<Result>(run: () => Result): Result {
    if (this.recursionDepth >= this.limits.maxRecursionDepth) {
      throw new LineStop(NOTES.recursionLimit, INTERRUPTED_EXIT_CODE);
    }
    this.recursionDepth += 1;
    try {
      return run();
    } finally {
      this.recursionDepth -= 1;
    }
  }

  writeOutput(stream: 'stdout' | 'stderr', text: string, style: TextStyle | undefined): void {
    if (text === '') {
      return;
    }
    this.outputLength += text.length;
    if (this.outputLength > this.limits.maxOutputLength) {
      throw new LimitStop(NOTES.outputLimit, INTERRUPTED_EXIT_CODE);
    }
    this.errorWriteCount += stream === 'stderr' ? 1 : 0;
    const lastChunk = this.chunks[this.chunks.length - 1];
    if (lastChunk?.stream === stream && lastChunk.style === style) {
      lastChunk.text += text;
    } else {
      this.chunks.push(style ? { stream, text, style } : { stream, text });
    }
  }

  /** A note is shown once a line, even from a loop. */
  showNote(prose: string): void {
    if (!this.chunks.some(({ stream, text }) => stream === 'note' && text === prose)) {
      this.chunks.push({ stream: 'note', text: prose });
    }
  }

  openPager(text: string): void {
    this.consumeSteps(text.length * STEPS_PER_PAGED_CHARACTER);
    this.pagerText = text;
  }

  clearScreen(): void {
    this.chunks = [];
    this.shouldClearScreen = true;
  }
}
