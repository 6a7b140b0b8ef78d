import type { Word } from '../syntax/nodes';
import { mergeSpans } from '../syntax/span';
import { getUnquotedText } from '../syntax/word-value';
import { parseWithMacFallback } from './mac-options';
import { createUnparsedInvocation } from './parse-invocation';
import type { ResolvedName } from './resolve-command-name';
import type { LocatedInvocation } from './script-analysis';
import { listTypedValues } from './typed-values';

export type InvocationOrigin = Pick<LocatedInvocation, 'node' | 'wrapper' | 'depth'>;

/** Classifies `argumentWords` by the entry of the resolved name, and records where the command is in the source. */
export function createLocatedInvocation(
  { name, resolution, entry }: ResolvedName,
  nameWord: Word,
  argumentWords: Word[],
  { node, wrapper, depth }: InvocationOrigin,
): LocatedInvocation {
  const args = argumentWords.map(getUnquotedText);
  const invocation = entry ? parseWithMacFallback(entry, args) : createUnparsedInvocation(name, args);
  const lastWord = argumentWords.at(-1);
  return {
    commandName: invocation.commandName,
    entry,
    args,
    subcommands: invocation.subcommands,
    options: invocation.options,
    operands: invocation.operands,
    operandBindings: invocation.operandBindings,
    resolution,
    nameWord,
    argumentWords,
    typedValues: listTypedValues(invocation),
    span: lastWord ? mergeSpans(nameWord.span, lastWord.span) : nameWord.span,
    node,
    wrapper,
    depth,
  };
}
