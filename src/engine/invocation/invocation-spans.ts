import { mergeSpans, type Span } from '../syntax/span';
import type { ParsedOption } from './invocation';
import type { LocatedInvocation } from './script-analysis';

export function getArgumentSpan({ argumentWords, nameWord }: LocatedInvocation, argumentIndex: number): Span {
  return (argumentWords[argumentIndex] ?? nameWord).span;
}

/** Returns the span of `option` and its value. */
export function getOptionSpan(invocation: LocatedInvocation, option: ParsedOption): Span {
  return mergeSpans(
    getArgumentSpan(invocation, option.argumentIndex),
    getArgumentSpan(invocation, option.lastArgumentIndex),
  );
}

/** Returns the span from the command name to its last subcommand. */
export function getCommandSpan(invocation: LocatedInvocation): Span {
  const subcommand = invocation.subcommands.at(-1);
  const { span } = invocation.nameWord;
  return subcommand ? mergeSpans(span, getArgumentSpan(invocation, subcommand.argumentIndex)) : span;
}
