import type { Script, SimpleCommand, Token, Word, WordPart } from './nodes';
import { parseScript } from './parse-script';
import type { Span } from './span';
import { walkScript } from './walk-script';

export type SyntaxRole = 'plain' | 'command' | 'option' | 'string' | 'expansion' | 'operator' | 'comment';

export interface HighlightedToken extends Token {
  role: SyntaxRole;
}

/** The role of each character. Undefined marks text outside every word: operators, keywords and comments. */
type CharacterRoles = (SyntaxRole | undefined)[];

const PART_ROLES: Record<WordPart['kind'], SyntaxRole | undefined> = {
  literal: undefined,
  escape: 'string',
  'single-quoted': 'string',
  'ansi-c-quoted': 'string',
  'double-quoted': 'string',
  tilde: 'expansion',
  glob: 'expansion',
  brace: 'expansion',
  parameter: 'expansion',
  arithmetic: 'expansion',
  'command-substitution': 'expansion',
  'process-substitution': 'expansion',
};

function assignRole(roles: CharacterRoles, { start, end }: Span, role: SyntaxRole | undefined): void {
  roles.fill(role, start, end);
}

function assignPartRoles(roles: CharacterRoles, parts: WordPart[], literalRole: SyntaxRole): void {
  for (const part of parts) {
    assignRole(roles, part.span, PART_ROLES[part.kind] ?? literalRole);
    if (part.kind === 'double-quoted') {
      assignPartRoles(roles, part.parts, 'string');
    } else if ('script' in part) {
      assignRole(roles, part.script.span, undefined);
    }
  }
}

function assignWordRoles(roles: CharacterRoles, script: Script, wrappedNameWords: readonly Word[]): void {
  const literalRoles = new Map<Word | undefined, SyntaxRole>(wrappedNameWords.map((word) => [word, 'command']));
  const assignSimpleCommandRoles = ({ assignments, words }: SimpleCommand): void => {
    [...assignments, ...words].forEach(({ span }) => assignRole(roles, span, 'plain'));
    literalRoles.set(words[0], 'command');
  };
  walkScript(script, {
    visitCommand(command) {
      if (command.kind === 'simple') {
        assignSimpleCommandRoles(command);
      } else if (command.kind === 'function') {
        assignRole(roles, command.name.span, 'command');
      }
      command.redirections.forEach(({ hereDocument }) => literalRoles.set(hereDocument?.body, 'string'));
    },
    visitWord(word) {
      const isOption = word.text.length > 1 && word.text.startsWith('-');
      assignPartRoles(roles, word.parts, literalRoles.get(word) ?? (isOption ? 'option' : 'plain'));
    },
  });
}

function getRoleOutsideWords(character: string, previousRole: SyntaxRole | undefined): SyntaxRole {
  if (character === '#' || (previousRole === 'comment' && character !== '\n')) {
    return 'comment';
  }
  return ' \t\n'.includes(character) ? 'plain' : 'operator';
}

/**
 * Returns consecutive tokens that cover all of `source`, from which `script` was parsed. `wrappedNameWords` are
 * arguments to highlight as command names, such as `rm` in `sudo rm`.
 */
export function highlightScript(
  source: string,
  script: Script,
  wrappedNameWords: readonly Word[] = [],
): HighlightedToken[] {
  const roles: CharacterRoles = new Array(source.length).fill(undefined);
  assignWordRoles(roles, script, wrappedNameWords);

  const runs: { role: SyntaxRole; span: Span }[] = [];
  for (let offset = 0; offset < source.length; offset += 1) {
    const lastRun = runs[runs.length - 1];
    const role = roles[offset] ?? getRoleOutsideWords(source.charAt(offset), lastRun?.role);
    if (lastRun?.role === role) {
      lastRun.span.end += 1;
    } else {
      runs.push({ role, span: { start: offset, end: offset + 1 } });
    }
  }
  return runs.map(({ role, span }) => ({ role, span, text: source.slice(span.start, span.end) }));
}

/** Accepts incomplete and invalid source, such as a line that is being typed. */
export function highlightSource(source: string): HighlightedToken[] {
  return highlightScript(source, parseScript(source).script);
}
