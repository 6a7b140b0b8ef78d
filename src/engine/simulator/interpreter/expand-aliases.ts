import type { Script, Word } from '../../syntax/nodes';
import { parseScript } from '../../syntax/parse-script';
import { compareBySpanStart } from '../../syntax/span';
import { walkScript } from '../../syntax/walk-script';
import type { ShellProcess } from '../process/shell-process';

const STEPS_PER_ALIAS = 5;

/** Returns each command name that is an alias, and each word that follows an alias whose value ends with a space. */
function findAliasWords(script: Script, aliases: ReadonlyMap<string, string>): Word[] {
  const aliasWords: Word[] = [];
  walkScript(script, {
    visitCommand(command) {
      for (const word of command.kind === 'simple' ? command.words : []) {
        const value = aliases.get(word.text);
        if (value !== undefined) {
          aliasWords.push(word);
        }
        if (!value?.endsWith(' ')) {
          return;
        }
      }
    },
  });
  return aliasWords.sort(compareBySpanStart);
}

/** Replaces the aliases in `text`, of which `script` is the parse. An alias is not expanded inside itself. */
export function expandAliases(text: string, script: Script, shell: ShellProcess, aliases = shell.aliases): string {
  let expandedText = '';
  let copiedEnd = 0;
  for (const { text: name, span } of aliases.size > 0 ? findAliasWords(script, aliases) : []) {
    shell.consumeSteps(STEPS_PER_ALIAS);
    const value = aliases.get(name) ?? '';
    const otherAliases = new Map(aliases);
    otherAliases.delete(name);
    expandedText += text.slice(copiedEnd, span.start);
    expandedText += shell.terminal.line.runNested(() =>
      expandAliases(value, parseScript(value).script, shell, otherAliases),
    );
    shell.checkExpansionSize(1, expandedText.length);
    copiedEnd = span.end;
  }
  return expandedText + text.slice(copiedEnd);
}
