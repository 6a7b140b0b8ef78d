import { isRemainderOperand } from '../../invocation/bind-operands';
import type { OperandBinding, ParsedOption } from '../../invocation/invocation';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { formatCode } from '../../text/prose';

/** Matches a word that stands for options: `$SSH_OPTS`, `${args[@]}`, `[OPTIONS]`, `<flags>` or `...`. */
const OPTION_LIST_PATTERN = /^(?:(?:\$\{?\w*|[[<][\w-]*)(?:opts|options?|flags|args)[\]>}@[.]*|\.{3})$/i;
/** Matches the notation of a synopsis that is not an operand: `[-g]`, `[options]` and an ellipsis. */
const SYNOPSIS_NOTATION_PATTERN = /^\[(?:--?[a-z](?!-)|(?:options?|flags)\b)|^(?:\.{3,}|…|\[\.{3}\])$/i;
/** Matches the words that start the expression of `find`. The options before its paths have one letter. */
const FIND_EXPRESSION_PATTERN = /^(?:-[a-z]{2}|[!(])/;

/** Finds an unlisted option that may take the next word as its value, which would shift every operand's role. */
export function findAmbiguousOption({
  options,
  operandBindings,
  subcommands,
}: LocatedInvocation): ParsedOption | undefined {
  if (options.every(({ spec }) => spec)) {
    return undefined;
  }
  const positionalWords = [...operandBindings, ...subcommands.filter(({ entry }) => !entry)];
  const positionalIndexes = new Set(positionalWords.map(({ argumentIndex }) => argumentIndex));
  return options.find(
    ({ spec, isValueAttached, argumentIndex }) => !spec && !isValueAttached && positionalIndexes.has(argumentIndex + 1),
  );
}

/** Returns a sentence on why the roles of the operands cannot be told, or undefined if they can. */
export function describeOperandAmbiguity(invocation: LocatedInvocation): string | undefined {
  const option = findAmbiguousOption(invocation);
  if (option) {
    return `The app cannot tell whether the word after ${formatCode(option.name)} belongs to that flag.`;
  }
  const { operands } = invocation;
  const firstOperand = operands[0] ?? '';
  return operands.length > 1 && OPTION_LIST_PATTERN.test(firstOperand)
    ? `${formatCode(firstOperand)} may stand for flags, so the app cannot tell what the words after it are for.`
    : undefined;
}

/** Returns the words that are operands by position only: synopsis notation, and paths after the tests of `find`. */
export function listStrayOperands({ commandName, options, operandBindings }: LocatedInvocation): OperandBinding[] {
  const expressionStart =
    commandName === 'find' ? options.find(({ name }) => FIND_EXPRESSION_PATTERN.test(name)) : undefined;
  const endIndex = expressionStart?.argumentIndex ?? Infinity;
  return operandBindings.filter(
    ({ argumentIndex, value, spec }) =>
      argumentIndex > endIndex || (spec?.kind !== 'command' && SYNOPSIS_NOTATION_PATTERN.test(value)),
  );
}

function hasAmbiguousCommandOperand(invocation: LocatedInvocation): boolean {
  return (
    invocation.operandBindings.some(({ spec }) => spec && isRemainderOperand(spec)) &&
    describeOperandAmbiguity(invocation) !== undefined
  );
}

/**
 * Removes the wrapped commands that may start at another word: in `ssh --frob a host ls`, `host` need not be a command.
 * A wrapper must precede its commands in `invocations`.
 */
export function removeAmbiguousCommands(invocations: LocatedInvocation[]): LocatedInvocation[] {
  const ambiguousWrappers = new Set<LocatedInvocation | undefined>();
  for (const invocation of invocations) {
    if (ambiguousWrappers.has(invocation.wrapper) || hasAmbiguousCommandOperand(invocation)) {
      ambiguousWrappers.add(invocation);
    }
  }
  return invocations.filter(({ wrapper }) => !ambiguousWrappers.has(wrapper));
}
