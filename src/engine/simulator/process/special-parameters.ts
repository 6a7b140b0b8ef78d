import { formatOptionLetters } from './set-options';
import type { Terminal } from './terminal';

interface ParameterSource {
  readonly terminal: Terminal;
  readonly options: ReadonlySet<string>;
  readonly lastExitCode: number;
  readonly positionalParameters: readonly string[];
  readonly scriptName: string;
  readonly functionNames: readonly string[];
  readonly isInteractive: boolean;
  getLineNumber(): number;
}

const PROCESS_ID = '4021';
const TERMINAL_ROW_COUNT = '24';
const RANDOM_MULTIPLIER = 16807;
const RANDOM_MODULUS = 2 ** 31 - 1;
const RANDOM_RANGE = 32768;

/** The Park-Miller generator, which bash also uses. */
function generateRandomNumber(terminal: Terminal): number {
  terminal.randomSeed = ((terminal.randomSeed % RANDOM_MODULUS || 1) * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
  return terminal.randomSeed % RANDOM_RANGE;
}

export function computeSpecialParameter(name: string, shell: ParameterSource): string | undefined {
  switch (name) {
    case '?':
      return String(shell.lastExitCode);
    case '#':
      return String(shell.positionalParameters.length);
    case '0':
      return shell.scriptName;
    case '$':
      return PROCESS_ID;
    case '-':
      return formatOptionLetters(shell.options, shell.isInteractive);
    case 'FUNCNAME':
      return shell.functionNames.at(-1);
    case 'LINENO':
      return String(shell.getLineNumber());
    case 'COLUMNS':
      return shell.isInteractive ? String(shell.terminal.columnCount) : undefined;
    case 'LINES':
      return shell.isInteractive ? TERMINAL_ROW_COUNT : undefined;
    case 'RANDOM':
      return String(generateRandomNumber(shell.terminal));
    default:
      return undefined;
  }
}
