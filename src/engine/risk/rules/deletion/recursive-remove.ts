import { expandPathVariable } from '../../../invocation/assigned-values';
import { isOptionNamed } from '../../../invocation/invocation';
import { getOptionSpan } from '../../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { mergeSpans } from '../../../syntax/span';
import { formatCode, formatCodeList } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import { type DirectoryKind, getDirectoryKind } from '../../paths/directory-kind';
import type { Risk } from '../../risk';
import { describeSuppliedOperands } from '../../supplied-items';
import { REFUSAL_ADVICE, REMOVE_DRY_RUN_ADVICE } from '../shared-risks';

type RiskText = Pick<Risk, 'title' | 'reason' | 'saferWay'>;

interface CriticalDirectory extends Pick<Risk, 'title' | 'saferWay'> {
  kind: DirectoryKind;
  /** Continues a sentence that starts with the path. */
  reasonSuffix: string;
}

const GENERAL_TITLE = 'Deletes whole folders';
const LOCATION_ADVICE = 'Run `pwd` and `ls` first, to see where you are and what is there.';

/** Ordered by descending impact. */
const CRITICAL_DIRECTORIES: CriticalDirectory[] = [
  {
    kind: 'root',
    title: 'Erases the whole computer',
    reasonSuffix:
      'means every folder on the computer: the system, your own files and any connected drive. There is no undo.',
    saferWay: REFUSAL_ADVICE,
  },
  {
    kind: 'all-homes',
    title: 'Erases everyone’s files',
    reasonSuffix: 'holds the documents, photos and settings of every account on the computer. There is no undo.',
    saferWay: REFUSAL_ADVICE,
  },
  {
    kind: 'home',
    title: 'Erases the home folder',
    reasonSuffix: 'covers the whole home folder: documents, photos, keys and settings. There is no undo.',
    saferWay: REFUSAL_ADVICE,
  },
  {
    kind: 'system',
    title: 'Deletes part of the system',
    reasonSuffix:
      'holds files that the system and its programs need. Without them, programs stop working and the computer may not start.',
    saferWay: REFUSAL_ADVICE,
  },
  {
    kind: 'volume',
    title: 'Erases a whole drive',
    reasonSuffix: 'is where a connected drive appears, so everything on that drive is deleted. There is no undo.',
    saferWay: 'Name only the folders on the drive that you want gone.',
  },
  {
    kind: 'keys',
    title: 'Deletes your keys',
    reasonSuffix:
      'holds private keys or passwords, which cannot be made again. You may be locked out of servers and accounts.',
    saferWay: 'Rename the folder with `mv` instead, so that you can put it back.',
  },
  {
    kind: 'personal',
    title: 'Deletes your own files',
    reasonSuffix: 'holds your personal files. All of them are deleted for good, without going to the Trash.',
    saferWay: 'Move what you no longer need to the Trash instead.',
  },
  {
    kind: 'settings',
    title: 'Deletes your apps’ data',
    reasonSuffix: 'holds the settings and saved data of many apps, not just one. There is no undo.',
    saferWay: 'Delete only the folder of the app that you want to reset.',
  },
  {
    kind: 'parent',
    title: 'Deletes the folder above',
    reasonSuffix:
      'reaches above the folder you are in, so that folder and everything beside it are at stake. There is no undo.',
    saferWay: LOCATION_ADVICE,
  },
  {
    kind: 'working',
    title: 'Deletes everything here',
    reasonSuffix:
      'covers the contents of whichever folder the terminal is in. In the wrong folder, that is your own work, and there is no undo.',
    saferWay: LOCATION_ADVICE,
  },
  {
    kind: 'repository',
    title: 'Deletes the project’s history',
    reasonSuffix:
      'holds every saved version and branch of the project. The current files stay, but history that was never pushed is gone for good.',
    saferWay: 'Push your work first, or move the folder elsewhere with `mv`.',
  },
];

const REGENERABLE_CONTENT_NOTES = new Map<DirectoryKind | undefined, string>([
  ['dependencies', 'That name is normally used for downloaded packages, which you can install again.'],
  ['build-output', 'That name is normally used for generated files, which the next build makes again.'],
  ['cache', 'That is normally a cache, which programs fill again when they need it.'],
]);
/** Matches an operand that `find` or `xargs` fills in: a placeholder, or a positional parameter of `sh -c`. */
const SUPPLIED_OPERAND_PATTERN = /\{\}|^%$|^\$[\d@]/;
/** Matches the operands that an accidental space splits from a path, as in `~ /tmp`. */
const PATH_FRAGMENT_PATTERN = /^(?:\/|~\/?|\$HOME\/?|\*)$/;

/** A quoted `~` or `*` names a file in the working directory. */
function listPaths({ operandBindings, argumentWords, span }: LocatedInvocation, context: RiskContext): string[] {
  return operandBindings.map(({ value, argumentIndex }) => {
    const word = argumentWords[argumentIndex];
    const isQuotedSymbol = word && /^[~*]$/.test(value) && word.text !== value;
    return isQuotedSymbol ? word.text : expandPathVariable(value, span, context.assignedValues);
  });
}

function describeCriticalDirectory(
  { title, reasonSuffix, saferWay }: CriticalDirectory,
  path: string,
  paths: string[],
): RiskText {
  const reason = `${formatCode(path)} ${reasonSuffix}`;
  const hasAccidentalSpace =
    PATH_FRAGMENT_PATTERN.test(path) && paths.some((other) => other !== path && !other.includes('*'));
  const spaceAdvice = `A space makes ${formatCode(path)} a target of its own. If it was meant as part of the path beside it, remove that space.`;
  return { title, reason, saferWay: hasAccidentalSpace ? spaceAdvice : saferWay };
}

function describePaths(paths: string[]): RiskText {
  const kinds = paths.map(getDirectoryKind);
  const directory = CRITICAL_DIRECTORIES.find(({ kind }) => kinds.includes(kind));
  if (directory) {
    return describeCriticalDirectory(directory, paths[kinds.indexOf(directory.kind)] ?? '', paths);
  }
  const deletion = `Deletes ${formatCodeList(paths) || 'each folder it is given'}, with everything inside.`;
  if (paths.length > 0 && kinds.every((kind) => REGENERABLE_CONTENT_NOTES.has(kind))) {
    const note =
      paths.length === 1
        ? REGENERABLE_CONTENT_NOTES.get(kinds[0])
        : 'Those names are normally used for files that can be downloaded or built again.';
    return { title: GENERAL_TITLE, reason: `${deletion} ${note}` };
  }
  return {
    title: GENERAL_TITLE,
    reason: `${deletion} Nothing goes to the Trash, and there is no undo.`,
    saferWay: 'Look inside with `ls` first, or move it to the Trash instead.',
  };
}

function describeSuppliedPaths(suppliedOperands: string): RiskText {
  return {
    title: GENERAL_TITLE,
    reason: `Deletes ${suppliedOperands}, folders included. That may be more than you expect, and there is no undo.`,
    saferWay: REMOVE_DRY_RUN_ADVICE,
  };
}

export function checkRecursiveRemove(invocation: LocatedInvocation, context: RiskContext): Risk[] {
  const recursiveOption =
    invocation.commandName === 'rm' && invocation.options.find((option) => isOptionNamed(option, '-r'));
  if (!recursiveOption) {
    return [];
  }
  const hasOwnPaths = invocation.operands.some((operand) => !SUPPLIED_OPERAND_PATTERN.test(operand));
  const suppliedOperands = hasOwnPaths ? undefined : describeSuppliedOperands(invocation);
  const text = suppliedOperands
    ? describeSuppliedPaths(suppliedOperands)
    : describePaths(listPaths(invocation, context));
  const span = mergeSpans(invocation.nameWord.span, getOptionSpan(invocation, recursiveOption));
  return [{ severity: 'danger', ...text, span }];
}
