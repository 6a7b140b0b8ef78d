import { createLocatedInvocation } from '../../invocation/locate-invocation';
import type { LocatedInvocation, NameResolution, ScriptAnalysis } from '../../invocation/script-analysis';
import type { Command } from '../../syntax/nodes';
import { getUnquotedText } from '../../syntax/word-value';

/** Maps each function name to the offset of its first definition. */
function mapFunctionOffsets(commands: Command[]): Map<string, number> {
  const definitions = commands.filter((command) => command.kind === 'function');
  return new Map(definitions.reverse().map(({ name, span }) => [name.text, span.start]));
}

function removeEntry(invocation: LocatedInvocation, resolution: NameResolution): LocatedInvocation {
  const { nameWord, argumentWords } = invocation;
  const name = { name: getUnquotedText(nameWord), resolution, entry: undefined };
  return createLocatedInvocation(name, nameWord, argumentWords, invocation);
}

/**
 * The entry of `RM`, `bin/rails`, `rmdir /s` or a name that a function redefines may not apply. That is enough for a
 * warning, but not for a card.
 */
export function removeUncertainEntries(
  { invocations, commands }: ScriptAnalysis,
  windowsBuiltins: ReadonlySet<LocatedInvocation>,
): LocatedInvocation[] {
  const functionOffsets = mapFunctionOffsets(commands);
  return invocations.map((invocation) => {
    const { entry, resolution, nameWord, wrapper, span } = invocation;
    if (!entry) {
      return invocation;
    }
    if (resolution !== 'manual') {
      return removeEntry(invocation, resolution);
    }
    if (windowsBuiltins.has(invocation)) {
      return removeEntry(invocation, 'unknown');
    }
    const isFunctionCall = !wrapper && (functionOffsets.get(nameWord.text) ?? Infinity) < span.start;
    return isFunctionCall ? removeEntry(invocation, 'function') : invocation;
  });
}
