import type { Manual, ManualEntry } from '../schema/manual-entry';
import type { Word } from '../syntax/nodes';
import { flattenWordParts, getUnquotedText, isTextPart } from '../syntax/word-value';
import type { NameResolution } from './script-analysis';

/** A program in one of these directories is the installed one that the manual describes. */
const SYSTEM_PATH_PATTERN =
  /^(?:\/usr(?:\/local)?|\/opt\/(?:homebrew|local)|\/snap|\/home\/linuxbrew\/\.linuxbrew)?\/(?:s?bin|libexec(?:\/ApplicationFirewall)?)\/([^/]+)$/;
const VERSIONED_NAME_PATTERN = /^(python|pip|php|ruby|perl|lua|gcc|g\+\+|clang)-?\d+(?:\.\d+)*$/;

/** Package runners accept a version after the name: `npx prisma@latest`, `uvx ruff==0.5`. */
const PACKAGE_VERSION_PATTERN = /(?:@(?:latest|next|[~^]?\d[\d.]*)|==\d[\d.]*)$/;

export interface ResolvedName {
  name: string;
  resolution: NameResolution;
  entry: ManualEntry | undefined;
}

function findEntry(programName: string, manual: Manual): ManualEntry | undefined {
  const unversionedName = programName.replace(VERSIONED_NAME_PATTERN, '$1').replace(PACKAGE_VERSION_PATTERN, '');
  return (
    manual.getEntry(programName) ?? (unversionedName === programName ? undefined : manual.getEntry(unversionedName))
  );
}

export function resolveCommandName(nameWord: Word, manual: Manual, functionNames: ReadonlySet<string>): ResolvedName {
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
  return { name: programName, resolution: functionNames.has(name) ? 'function' : 'unknown', entry: undefined };
}
