import { compileGlob } from '../../../expansion/glob-pattern';
import type { Inode } from '../../../filesystem/inode';
import { compilePatterns } from '../regex/compile-pattern';
import { quoteText } from '../support/quoting';
import { reportExpressionWarning } from './expression-warning';
import {
  ALWAYS_TRUE,
  type Predicate,
  type PredicateFactory,
  type PredicateResult,
  type Primary,
  type Search,
} from './predicate';

export const TYPE_LETTERS: Record<Inode['kind'], string> = { file: 'f', dir: 'd', device: 'c' };

const VALID_TYPE_LETTERS = 'bcdpflsD';

function isCaseInsensitive({ name }: Primary): boolean {
  return name.startsWith('-i');
}

function createNameTest(primary: Primary, search: Search): Predicate {
  if (primary.value.includes('/') && primary.value !== '/') {
    const alternative = isCaseInsensitive(primary) ? '-iwholename' : '-wholename';
    reportExpressionWarning(
      `${quoteText(primary.name)} matches against basenames only, but the given pattern contains a directory separator ` +
        `(‘/’), thus the expression will evaluate to false all the time.  Did you mean ${quoteText(alternative)}?`,
      search,
    );
  }
  const isMatch = compileGlob(primary.value, { shouldIgnoreCase: isCaseInsensitive(primary) });
  return { category: 'dirent', evaluate: ({ name }) => isMatch(name) };
}

function createPathTest(primary: Primary, { invocation, diagnostics }: Search): Predicate {
  const isMatch = compileGlob(primary.value, { shouldIgnoreCase: isCaseInsensitive(primary) });
  if (primary.value.endsWith('/') && !invocation.operands.some((startPath) => isMatch(startPath))) {
    diagnostics.reportWarning(
      `warning: ${primary.name} ${primary.value} will not match anything because it ends with /.`,
    );
  }
  return { category: 'dirent', evaluate: ({ path }) => isMatch(path) };
}

/** The default dialect is a basic regular expression in which `+` and `?` are operators and `\{` is not. */
function convertEmacsRegex(pattern: string): string {
  return pattern.replace(/\[[^\]]+\]|\\.|[+?]/g, (token) =>
    token.length === 1 ? `\\${token}` : token.replace(/^\\([+?{}])/, '$1'),
  );
}

function createRegexTest(primary: Primary, { regexSyntax, context }: Search): PredicateResult {
  const result = compilePatterns([regexSyntax === 'emacs' ? convertEmacsRegex(primary.value) : primary.value], {
    syntax: regexSyntax === 'emacs' ? 'basic' : regexSyntax,
    extent: 'line',
    shouldIgnoreCase: isCaseInsensitive(primary),
    consumeSteps: context.consumeSteps,
  });
  return 'error' in result
    ? { error: `failed to compile regular expression '${primary.value}': ${result.error}` }
    : { category: 'dirent', evaluate: ({ path }) => result.pattern.isMatch(path) };
}

function findTypeListError(typeList: string): string | undefined {
  if (typeList === '') {
    return 'Arguments to -type should contain at least one letter';
  }
  for (const [index, character] of Array.from(typeList).entries()) {
    if (index % 2 === 0 && !VALID_TYPE_LETTERS.includes(character)) {
      return `Unknown argument to -type: ${character}`;
    }
    if (index % 2 === 0 && typeList.indexOf(character) < index) {
      return `Duplicate file type '${character}' in the argument list to -type.`;
    }
    if (index % 2 === 1 && character !== ',') {
      return "Must separate multiple arguments to -type using: ','";
    }
  }
  return typeList.endsWith(',')
    ? "Last file type in list argument to -type is missing, i.e., list is ending on: ','"
    : undefined;
}

function createTypeTest({ value }: Primary): PredicateResult {
  const error = findTypeListError(value);
  return error ? { error } : { category: 'dirent', evaluate: ({ kind }) => value.includes(TYPE_LETTERS[kind]) };
}

/** The tests that need only what readdir(3) returns. */
export const DIRENT_TESTS = new Map<string, PredicateFactory>([
  ['-name', createNameTest],
  ['-iname', createNameTest],
  ['-path', createPathTest],
  ['-ipath', createPathTest],
  ['-regex', createRegexTest],
  ['-iregex', createRegexTest],
  ['-type', createTypeTest],
  ['-true', () => ALWAYS_TRUE],
  ['-false', () => ({ category: 'dirent', evaluate: () => false })],
]);
