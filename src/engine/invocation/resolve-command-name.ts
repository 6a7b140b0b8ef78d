import type { Manual, ManualEntry } from '../schema/manual-entry';
import type { Word } from '../syntax/nodes';
import { flattenWordParts, getUnquotedText, isPlainWord, isTextPart } from '../syntax/word-value';
import { joinPatterns } from '../text/join-patterns';
import type { NameResolution } from './script-analysis';

/** A program in one of these directories is the installed one that the manual describes. */
const SYSTEM_PATH_PATTERN =
  /^(?:\/usr(?:\/local)?|\/opt\/(?:homebrew|local)|\/snap|\/home\/linuxbrew\/\.linuxbrew)?\/(?:s?bin|libexec(?:\/ApplicationFirewall)?)\/([^/]+)$/;
/** Matches the version in `python3.12`, and that of a package: `npx prisma@latest`, `uvx ruff==0.5`. */
const VERSION_SUFFIX_PATTERN =
  /(?:(?<=^(?:python|pip|php|ruby|perl|lua|gcc|g\+\+|clang))-?\d[\d.]*|@(?:latest|next|[~^]?\d[\d.]*)|==\d[\d.]*)$/;
/** These run an argument such as `main.py` as a file, where a shell would search `PATH` for it. */
const PYTHON_RUNNER_NAMES = new Set(['uv', 'pdm', 'pipx']);
/** Each pattern captures the program that a name outside the manual probably runs. */
const PROBABLE_NAME_PATTERNS = [
  // `bin/rails`, `node_modules/.bin/prisma`, `$JAVA_HOME/bin/java`
  /(?:^|\/)\.?s?bin\/([^/]+)$/,
  // `./manage.py`
  /\/([^/]+\.(?:py|sh)|artisan)$/,
  // `${SUDO:-sudo}`
  /^\$\{\w+:?[-=]([\w.-]+)\}$/,
  // `$(which bash)`
  /^(?:\$\(|`)(?:which|command -v) ([\w.-]+)[)`]$/,
  // `@rm` in a Makefile
  /^@([\w-]+)$/,
  // `curl.exe`
  /^([\w-]+)\.exe$/,
  // The GNU tools as Homebrew names them.
  /^g(base64|chmod|chown|cp|dd|find|ln|mv|rm|sed|shred|tar|tee|truncate|xargs)$/,
];
const PROBABLE_NAME_PATTERN = joinPatterns(PROBABLE_NAME_PATTERNS);

export interface ResolvedName {
  name: string;
  resolution: NameResolution;
  entry: ManualEntry | undefined;
}

function findEntry(programName: string, manual: Manual): ManualEntry | undefined {
  const entry = manual.getEntry(programName);
  const suffixIndex = entry ? -1 : programName.search(VERSION_SUFFIX_PATTERN);
  return suffixIndex === -1 ? entry : manual.getEntry(programName.slice(0, suffixIndex));
}

function findProbableEntry(name: string, manual: Manual): ManualEntry | undefined {
  const programName = PROBABLE_NAME_PATTERN.exec(name)?.slice(1).find(Boolean);
  return programName === undefined ? undefined : findEntry(programName, manual);
}

function isComputedName(nameWord: Word): boolean {
  return (
    !isPlainWord(nameWord) && flattenWordParts(nameWord).some((part) => !isTextPart(part) && part.kind !== 'tilde')
  );
}

export function resolveCommandName(
  nameWord: Word,
  manual: Manual,
  functionNames: ReadonlySet<string>,
  wrapperName = '',
): ResolvedName {
  const name = getUnquotedText(nameWord);
  if (isComputedName(nameWord)) {
    return { name, resolution: 'dynamic', entry: findProbableEntry(name, manual) };
  }
  const programName = name.includes('/') ? SYSTEM_PATH_PATTERN.exec(name)?.[1] : name;
  if (programName === undefined) {
    return { name, resolution: 'local-file', entry: findProbableEntry(name, manual) };
  }
  const entry = findEntry(programName, manual);
  // The manual takes precedence, so that a function definition that never runs cannot hide a risky command.
  if (entry) {
    return { name, resolution: 'manual', entry };
  }
  if (PYTHON_RUNNER_NAMES.has(wrapperName) && name.endsWith('.py')) {
    return { name, resolution: 'local-file', entry: undefined };
  }
  if (functionNames.has(name)) {
    return { name, resolution: 'function', entry: undefined };
  }
  const lowercaseName = programName.toLowerCase();
  const variantEntry = lowercaseName === programName ? undefined : findEntry(lowercaseName, manual);
  return variantEntry
    ? { name: programName, resolution: 'case-variant', entry: variantEntry }
    : { name: programName, resolution: 'unknown', entry: findProbableEntry(programName, manual) };
}
