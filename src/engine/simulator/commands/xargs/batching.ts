import { isOptionNamed } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import type { Diagnostics } from '../support/diagnostics';

/** How the input is divided among commands. `kind` is the option as warnings name it. */
export type Batching = { kind: '--replace'; marker: string } | { kind: '--max-args' | '--max-lines'; size: number };

/** The mutually exclusive options, as a warning names the later of two. */
const WARNING_LABELS = new Map([
  ['-n', '--max-args/-n'],
  ['-L', '-L'],
  ['-l', '--max-lines/-l'],
  ['-I', '--replace/-I/-i'],
  ['-i', '--replace/-I/-i'],
]);

/** Reports `text` through `diagnostics` unless it is an integer of at least `minimum`. */
export function readNumber(optionName: string, text: string, minimum: number, diagnostics: Diagnostics): number {
  if (!/^[-+]?\d+$/.test(text)) {
    diagnostics.reportUsageError(`invalid number "${text}" for ${optionName} option`);
  } else if (Number(text) < minimum) {
    diagnostics.reportUsageError(`value ${text} for ${optionName} option should be >= ${minimum}`);
  }
  return Number(text);
}

function parseBatching(optionName: string, value: string | undefined, diagnostics: Diagnostics): Batching {
  if (optionName === '-I' || optionName === '-i') {
    return { kind: '--replace', marker: value ?? '{}' };
  }
  const size = readNumber(optionName, value ?? '1', 1, diagnostics);
  return { kind: optionName === '-n' ? '--max-args' : '--max-lines', size };
}

/** The last option decides, except that `-n 1` after `-I` is redundant and is ignored. */
export function readBatching({ invocation, diagnostics }: CommandRun): Batching {
  let batching: Batching | undefined;
  for (const option of invocation.options) {
    const [optionName, label] = [...WARNING_LABELS].find(([name]) => isOptionNamed(option, name)) ?? [];
    if (optionName === undefined) {
      continue;
    }
    const nextBatching = parseBatching(optionName, option.value, diagnostics);
    if (batching?.kind === '--replace' && nextBatching.kind === '--max-args' && nextBatching.size === 1) {
      continue;
    }
    if (batching && batching.kind !== nextBatching.kind) {
      diagnostics.reportWarning(
        `warning: options ${batching.kind} and ${label} are mutually exclusive, ignoring previous ${batching.kind} value`,
      );
    }
    batching = nextBatching;
  }
  return batching ?? { kind: '--max-lines', size: Infinity };
}
