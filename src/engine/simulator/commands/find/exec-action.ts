import { getDirectoryName } from '../../../filesystem/path';
import { createNullInput } from '../../streams';
import { requestConfirmation } from '../support/confirmation';
import { quoteText } from '../support/quoting';
import type { FoundEntry, Predicate, PredicateResult, Primary, Search } from './predicate';

/** How an entry is passed to the command. */
interface CommandTarget {
  workingDirectory: string;
  argument: string;
}

const PATH_MARKER = '{}';

function getCommandTarget({ name, path }: FoundEntry, actionName: string): CommandTarget {
  return actionName.endsWith('dir')
    ? { workingDirectory: getDirectoryName(path), argument: `./${name}` }
    : { workingDirectory: '.', argument: path };
}

function isInteractive(actionName: string): boolean {
  return actionName.startsWith('-ok');
}

/** Returns true if the command ran and succeeded. */
function runChild(args: readonly string[], workingDirectory: string, actionName: string, search: Search): boolean {
  const { context, diagnostics } = search;
  const filesystem = context.filesystem.forkView();
  const directoryChange = filesystem.changeDirectory(workingDirectory);
  if (!directoryChange.ok) {
    diagnostics.reportErrno('Failed to change directory', directoryChange.errno, 0);
    return false;
  }
  const stdin = isInteractive(actionName) ? createNullInput() : undefined;
  const exitCode = context.runCommand(args, { filesystem, stdin });
  if (!exitCode.ok) {
    // The child process prints this message, so the exit code of find stays 0.
    diagnostics.reportErrno(quoteText(args[0] ?? ''), exitCode.errno, 0);
  }
  return exitCode.ok && exitCode.value === 0;
}

function createSingleAction(actionName: string, template: readonly string[], search: Search): Predicate {
  return {
    category: 'action',
    evaluate: (entry) => {
      if (
        isInteractive(actionName) &&
        !requestConfirmation(`< ${template[0]} ... ${entry.path} > ? `, search.context)
      ) {
        return false;
      }
      const { workingDirectory, argument } = getCommandTarget(entry, actionName);
      const args = template.map((word) => word.split(PATH_MARKER).join(argument));
      return runChild(args, workingDirectory, actionName, search);
    },
  };
}

function createBatchAction(actionName: string, leadingWords: readonly string[], search: Search): Predicate {
  const batchesByDirectory = new Map<string, string[]>();
  search.finalizers.push(() =>
    batchesByDirectory.forEach((batch, workingDirectory) => {
      if (!runChild([...leadingWords, ...batch], workingDirectory, actionName, search)) {
        search.diagnostics.recordFailure();
      }
    }),
  );
  return {
    category: 'action',
    evaluate: (entry) => {
      const { workingDirectory, argument } = getCommandTarget(entry, actionName);
      const batch = batchesByDirectory.get(workingDirectory) ?? [];
      batch.push(argument);
      batchesByDirectory.set(workingDirectory, batch);
      return true;
    },
  };
}

/** Implements `-exec`, `-execdir`, `-ok` and `-okdir`. */
export function createExecAction({ name, words }: Primary, search: Search): PredicateResult {
  if (words.at(-1) === ';') {
    return words.length > 1
      ? createSingleAction(name, words.slice(0, -1), search)
      : { error: `invalid argument \`;' to \`${name}'` };
  }
  const markerWord = words.at(-2) ?? '';
  if (isInteractive(name) || words.at(-1) !== '+' || !markerWord.includes(PATH_MARKER)) {
    return { error: `missing argument to \`${name}'` };
  }
  if (markerWord !== PATH_MARKER) {
    return {
      error: `In ‘${name} ... {} +’ the ‘{}’ must appear by itself, but you specified ${quoteText(markerWord)}`,
    };
  }
  const leadingWords = words.slice(0, -2);
  return leadingWords.some((word) => word.includes(PATH_MARKER))
    ? { error: `Only one instance of {} is supported with ${name} ... +` }
    : createBatchAction(name, leadingWords, search);
}
