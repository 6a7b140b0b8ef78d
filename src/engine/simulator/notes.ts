import type { ParseError } from '../syntax/parse-error';
import { formatCode } from '../text/prose';

export const NOTES = {
  stepLimit: 'This line was still going, so the app stopped it. In a real terminal, you would press Ctrl+C.',
  outputLimit: 'This line printed more than the practice shell can hold, so the app stopped it.',
  expansionLimit: 'This line expands to more text than the practice shell can hold, so the app stopped it.',
  recursionLimit: 'This line nests too many commands inside one another, so the app stopped it.',
  lineLength: 'This line is too long for the practice shell. Nothing was run.',
  background: 'The practice shell has no background jobs, so the command before `&` ran to its end first.',
  time: 'The practice shell does not measure `time`, so the command ran without it.',
  version: 'This is the version that the practice shell imitates. A real one may add its licence and authors.',
  exit: 'A real terminal would close now. This one stays open.',
  nestedShell:
    'A real terminal would now start a second shell inside this one. Here, give it a script to run, as in `bash script.sh`.',
};

export function formatNotSimulatedNote(feature: string): string {
  return `${formatCode(feature)} is real, but the practice shell does not simulate it.`;
}

export function formatKeyboardNote(commandName: string): string {
  return `In a real terminal, ${formatCode(commandName)} would now wait for you to type. The practice shell cannot wait, so it stopped as if you had pressed Ctrl+C.`;
}

export function formatUnfinishedNote(error: Extract<ParseError, { kind: 'unclosed' | 'trailing-operator' }>): string {
  const cause =
    error.kind === 'unclosed'
      ? `${formatCode(error.opening)} has no closing ${formatCode(error.expected)}`
      : `nothing follows ${formatCode(error.operator)}`;
  return `This line is unfinished: ${cause}. A real terminal would show \`>\` and wait for the rest. Nothing was run.`;
}
