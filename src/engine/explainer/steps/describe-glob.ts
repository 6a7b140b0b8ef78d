import type { Word, WordPart } from '../../syntax/nodes';
import { getUnquotedText } from '../../syntax/word-value';
import { joinPatterns } from '../../text/join-patterns';
import { formatCode, formatList } from '../../text/prose';
import type { SyntaxStep } from '../explanation';
import { createStep } from './syntax-step';

/** Words whose wildcard characters are not meant for the shell. */
const UNINTENDED_GLOB_PATTERN = joinPatterns([
  // A URL, with or without its scheme
  /:\/\/|\?\w+=/,
  // Python extras: `app[dev]`
  /^[\w.-]*\[[a-z][a-z_,-]{2,}\]$/,
  // `key=value` and `host:path`
  /^[\w.@-]+[=:]/,
  // A character class of `tr`
  /^\[:[a-z]+:\]$/,
  // An optional part of a synopsis: `[--all]`, `[<name>]`, `[OPTIONS]`, `[...]`
  /^\[(?:-|<|[A-Z_]{4}|\.{3})/,
]);
const CHARACTER_RANGE_PATTERN = /\[.-.\]/;
const MAX_DESCRIBED_WILDCARD_COUNT = 3;

function describeWildcard({ text }: WordPart): string {
  if (text === '*') {
    return '`*` stands for any text';
  }
  if (text === '**') {
    return '`**` stands for any depth of folders (in zsh, or in bash with its `globstar` setting)';
  }
  if (text === '?') {
    return '`?` stands for any one character';
  }
  if (!text.startsWith('[')) {
    return `${formatCode(text)} is a special pattern (bash needs its \`extglob\` setting, and zsh reads it differently)`;
  }
  if (text.startsWith('[[:')) {
    return `${formatCode(text)} stands for one character of that kind`;
  }
  const isNegated = /^\[[!^]/.test(text);
  return `${formatCode(text)} stands for ${isNegated ? 'any one character but those' : 'one of those characters'}`;
}

function describeSearchedDirectory({ parts }: Word): string {
  const wildcardIndex = parts.findIndex(({ kind }) => kind === 'glob');
  const prefix = getUnquotedText({ parts: parts.slice(0, wildcardIndex) });
  const directory = prefix.slice(0, prefix.lastIndexOf('/') + 1);
  return directory === '' || directory === './' ? 'your current folder' : formatCode(directory);
}

/** Returns true if a wildcard stands in a directory name, so that the matches are in subdirectories. */
function hasDirectoryWildcard({ parts }: Word): boolean {
  const wildcardIndex = parts.findIndex(({ kind }) => kind === 'glob');
  return /\/./.test(getUnquotedText({ parts: parts.slice(wildcardIndex + 1) }));
}

export function describeGlob(word: Word): SyntaxStep[] {
  const wildcards = word.parts.filter(({ kind }) => kind === 'glob');
  if (!wildcards[0]) {
    return [];
  }
  if (UNINTENDED_GLOB_PATTERN.test(word.text) && !CHARACTER_RANGE_PATTERN.test(word.text)) {
    const description =
      'Without quotes this is a wildcard, so the shell looks for matching files. If there are none, bash keeps the word as it is, but a Mac’s zsh stops with “no matches found”. Quoting the word avoids that.';
    return [createStep(wildcards[0], 'expansion', description)];
  }
  const matchedKind = word.text.endsWith('/') ? 'folders' : 'files';
  const meanings = [...new Set(wildcards.map(describeWildcard))].slice(0, MAX_DESCRIBED_WILDCARD_COUNT);
  const preposition = hasDirectoryWildcard(word) ? 'under' : 'in';
  const expansion = `Expands to a list of matching ${matchedKind} ${preposition} ${describeSearchedDirectory(word)}.`;
  return [createStep(word, 'expansion', `${expansion} ${formatList(meanings)}.`)];
}
