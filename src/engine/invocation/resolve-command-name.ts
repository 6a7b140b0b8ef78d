import type { Manual, ManualEntry } from '../schema/manual-entry';
import type { Word } from '../syntax/nodes';
import { flattenWordParts, getUnquotedText, isTextPart } from '../syntax/word-value';
import type { NameResolution } from './script-analysis';

/** A program in one of these directories is the installed one that the manual describes. */
const SYSTEM_PATH_PATTERN =
  /^(?:\/usr(?:\/local)?|\/opt\/(?:homebrew|local)|\/snap|\/home\/linuxbrew\/\.linuxbrew)?\/(?:s?bin|libexec(?:\/ApplicationFirewall)?)\/([^/]+)$/;
/** Matches the version in `python3.12`, and that of a package: `npx prisma@latest`, `uvx ruff==0.5`. */
const VERSION_SUFFIX_PATTERN =
  /(?:(?<=^(?:python|pip|php|ruby|perl|lua|gcc|g\+\+|clang))-?\d[\d.]*|@(?:latest|next|[~^]?\d[\d.]*)|==\d[\d.]*)$/;
/** These run an argument such as `main.py` as a file, where a shell would search `PATH` for it. */
const PYTHON_RUNNER_NAMES = new Set(['uv', 'pdm', 'pipx']);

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

export function resolveCommandName(
  nameWord: Word,
  manual: Manual,
  functionNames: ReadonlySet<string>,
  wrapperName = '',
): ResolvedName {
  const name = getUnquotedText(nameWord);
  if (!flattenWordParts(nameWord).every((part) => isTextPart(part) || part.kind === 'tilde')) {
    return { name, resolution: 'dynamic', entry: undefined };
  }
  const programName = name.includes('/') ? SYSTEM_PATH_PATTERN.exec(name)?.[1] : name;
  if (programName === undefined) {
    return { name, resolution: 'local-file', entry: undefined };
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
  return { name: programName, resolution: variantEntry ? 'case-variant' : 'unknown', entry: variantEntry };
}
