import type { ManualEntry, OptionSpec } from '../schema/manual-entry';
import { assignOperandSpecs, getOperandSpecs, isRemainderOperand } from './bind-operands';
import { getActiveEntry, type Invocation, type ParsedOption } from './invocation';
import { getChildScope, type OptionScope, ROOT_SCOPE } from './option-scope';
import { type OptionMatch, splitDashlessCluster, splitOptionWord } from './split-option-word';

/** The spec of `--` for every command whose entry does not list its own. */
const END_OF_OPTIONS_SPEC: OptionSpec = {
  names: ['--'],
  meaning: 'Ends the flags. What follows is passed on as it is, even if it starts with a dash.',
};

const NUMBER_OR_EXPANSION_PATTERN = /^(?:\d+$|[$`])/;

interface ParserState {
  invocation: Invocation;
  scope: OptionScope;
  /** The index in `invocation.args` of the first word that has not been consumed. */
  nextIndex: number;
  hasOptionParsingEnded: boolean;
}

/** Returns true if `args[index]` ends the command of `find -exec`. */
export function isCommandTerminator(args: readonly string[], index: number): boolean {
  return args[index] === ';' || (args[index] === '+' && args[index - 1] === '{}');
}

/** Returns how many of the words from `nextIndex` on belong to the value of an option. */
function countValueWords({ spec, attachedValue }: OptionMatch, { invocation, nextIndex }: ParserState): number {
  const { args } = invocation;
  const nextWord = args[nextIndex];
  if (spec?.value === undefined || nextWord === undefined) {
    return 0;
  }
  const remainingCount = args.length - nextIndex;
  if (spec.kind === 'command' || spec.kind === 'joined-shell-code' || spec.kind === 'python-module') {
    return remainingCount;
  }
  if (spec.kind === 'terminated-command') {
    const terminatorIndex = args.findIndex((_word, index) => index >= nextIndex && isCommandTerminator(args, index));
    return terminatorIndex === -1 ? remainingCount : terminatorIndex - nextIndex + 1;
  }
  if (attachedValue !== undefined) {
    return 0;
  }
  switch (spec.valueForm) {
    case 'attached':
      return 0;
    case 'attached-or-empty':
      return nextWord === '' ? 1 : 0;
    case 'optional-number':
      return NUMBER_OR_EXPANSION_PATTERN.test(nextWord) ? 1 : 0;
    case 'optional-word':
      return nextWord.startsWith('-') ? 0 : 1;
    case undefined:
      return Math.min(spec.valueCount ?? 1, remainingCount);
  }
}

function consumeOption(match: OptionMatch, argumentIndex: number, state: ParserState): ParsedOption {
  const { name, spec, attachedValue } = match;
  const wordCount = countValueWords(match, state);
  const valueWords = state.invocation.args.slice(state.nextIndex, state.nextIndex + wordCount);
  state.nextIndex += wordCount;
  if (attachedValue !== undefined) {
    valueWords.unshift(attachedValue);
  }
  return {
    name,
    spec,
    value: valueWords.length <= 1 || spec?.kind === 'python-module' ? valueWords[0] : valueWords.join(' '),
    argumentIndex,
    isValueAttached: attachedValue !== undefined,
    lastArgumentIndex: wordCount > 0 ? state.nextIndex - 1 : argumentIndex,
  };
}

function matchOptions(
  word: string,
  argumentIndex: number,
  { scope, hasOptionParsingEnded }: ParserState,
): OptionMatch[] {
  const { dashOperandPattern, hasDashlessOptions } = scope.style;
  if (hasOptionParsingEnded || (dashOperandPattern !== undefined && new RegExp(dashOperandPattern).test(word))) {
    return [];
  }
  if (word === '--') {
    return [{ name: word, spec: scope.specsByName.get(word) ?? END_OF_OPTIONS_SPEC }];
  }
  const isDashlessCluster = hasDashlessOptions && argumentIndex === 0 && !word.startsWith('-');
  return isDashlessCluster ? splitDashlessCluster(word, scope) : splitOptionWord(word, scope);
}

/** Returns true if every word from the next operand on is an operand, even if it starts with a dash. */
function shouldEndOptionsAtOperand({ invocation, scope }: ParserState): boolean {
  if (scope.style.shouldStopAtFirstOperand) {
    return true;
  }
  const hasRemainderOperand = getActiveEntry(invocation)?.operands?.some(isRemainderOperand) ?? false;
  return (
    hasRemainderOperand && getOperandSpecs(invocation).findIndex(isRemainderOperand) === invocation.operands.length
  );
}

function consumePositionalWord(word: string, argumentIndex: number, state: ParserState): void {
  const { invocation } = state;
  const activeEntry = getActiveEntry(invocation);
  if (activeEntry?.subcommands && invocation.operands.length === 0) {
    const entry = activeEntry.subcommands.find(({ names }) => names.includes(word));
    if (entry || getOperandSpecs(invocation).length === 0) {
      invocation.subcommands.push({ name: word, entry, argumentIndex });
      state.scope = getChildScope(state.scope, entry);
      return;
    }
  }
  state.hasOptionParsingEnded ||= shouldEndOptionsAtOperand(state);
  invocation.operands.push(word);
  invocation.operandBindings.push({ value: word, spec: undefined, argumentIndex });
}

/** Returns an invocation in which no argument is classified, as for a command that is not in the manual. */
export function createUnparsedInvocation(commandName: string, args: readonly string[]): Invocation {
  return { commandName, entry: undefined, args, subcommands: [], options: [], operands: [], operandBindings: [] };
}

/** Classifies `args`, the words after the command name, as the subcommands, options and operands of `entry`. */
export function parseInvocation(entry: ManualEntry, args: readonly string[]): Invocation {
  const invocation = createUnparsedInvocation(entry.names[0] ?? '', args);
  invocation.entry = entry;
  if (args.length === 0) {
    return invocation;
  }
  const scope = getChildScope(ROOT_SCOPE, entry);
  const state: ParserState = { invocation, scope, nextIndex: 0, hasOptionParsingEnded: false };

  for (let word = args[0]; word !== undefined; word = args[state.nextIndex]) {
    const argumentIndex = state.nextIndex;
    state.nextIndex += 1;
    const matches = matchOptions(word, argumentIndex, state);
    if (matches.length === 0) {
      consumePositionalWord(word, argumentIndex, state);
    } else {
      matches.forEach((match) => invocation.options.push(consumeOption(match, argumentIndex, state)));
      state.hasOptionParsingEnded = word === '--';
    }
  }

  const specs = assignOperandSpecs(getOperandSpecs(invocation), invocation.operands.length);
  invocation.operandBindings.forEach((binding, index) => {
    binding.spec = specs[index];
  });
  return invocation;
}
