import type { Script, SimpleCommand, Token, Word, WordPart } from './nodes';
import { parseScript } from './parse-script';
import { type Span, splitIntoSpans } from './span';
import { listAssignments, walkScript } from './walk-script';
import { hasAssignmentPrefix, hasOptionPrefix, isPlainWord } from './word-value';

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

/** `visitWord` receives only the value of an assignment, so its name is covered here. */
function assignVariableNameRoles(roles: CharacterRoles, command: SimpleCommand): void {
  listAssignments(command).forEach(({ span }) => assignRole(roles, span, 'plain'));
}

/** Returns the `ls` of `sudo ls`. After an option, only the manual can tell which word is the command name. */
function findSudoCommandWord({ words }: SimpleCommand): Word | undefined {
  const word = words[0]?.text === 'sudo' ? words[1] : undefined;
  return word && !hasOptionPrefix(word.text) && !hasAssignmentPrefix(word.text) ? word : undefined;
}

function assignWordRoles(roles: CharacterRoles, script: Script, wrappedNameWords: readonly Word[]): void {
  const literalRolesByOffset = new Map<number, SyntaxRole>(wrappedNameWords.map(({ span }) => [span.start, 'command']));
  const setLiteralRole = (word: Word | undefined, role: SyntaxRole): void => {
    if (word) {
      literalRolesByOffset.set(word.span.start, role);
    }
  };
  walkScript(script, {
    shouldSkipNode: ({ start }) => start >= roles.length,
    visitCommand(command) {
      if (command.kind === 'simple') {
        assignVariableNameRoles(roles, command);
        setLiteralRole(command.words[0], 'command');
        setLiteralRole(findSudoCommandWord(command), 'command');
      } else if (command.kind === 'function') {
        assignRole(roles, command.name.span, 'command');
      }
      command.redirections.forEach(({ hereDocument }) => setLiteralRole(hereDocument?.body, 'string'));
    },
    visitWord(word) {
      const literalRole =
        literalRolesByOffset.get(word.span.start) ?? (hasOptionPrefix(word.text) ? 'option' : 'plain');
      assignRole(roles, word.span, literalRole);
      if (!isPlainWord(word)) {
        assignPartRoles(roles, word.parts, literalRole);
      }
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
 * Returns the role of each character of `source`, which is the text of `script` or a prefix of it. `wrappedNameWords`
 * are arguments to highlight as command names, such as `rm` in `sudo rm`.
 */
export function listCharacterRoles(
  source: string,
  script: Script,
  wrappedNameWords: readonly Word[] = [],
): SyntaxRole[] {
  const wordRoles: CharacterRoles = new Array(source.length).fill(undefined);
  assignWordRoles(wordRoles, script, wrappedNameWords);
  let currentRole: SyntaxRole | undefined;
  return wordRoles.map((wordRole, offset) => {
    currentRole = wordRole ?? getRoleOutsideWords(source.charAt(offset), currentRole);
    return currentRole;
  });
}

/** Returns consecutive tokens that cover `source`, which may be incomplete or invalid, as a line being typed is. */
export function highlightSource(source: string): HighlightedToken[] {
  const roles = listCharacterRoles(source, parseScript(source).script);
  return splitIntoSpans(source.length, (offset) => roles[offset] !== roles[offset - 1]).map((span) => ({
    role: roles[span.start] ?? 'plain',
    span,
    text: source.slice(span.start, span.end),
  }));
}
