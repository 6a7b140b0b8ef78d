import { getOutputText } from '../simulator/output-text';
import { emitsLiteralText } from './compare-lines';
import { getContent } from './file-changes';
import type { LineRun } from './line-run';

/** Covers stderr, exit code and resulting state. Modification times count only in that a file was touched at all. */
function getOutcomeKey({ result, newWorkingDirectory, changedVariables, environment, inodeChanges }: LineRun): string {
  return JSON.stringify([
    result.status,
    result.exitCode,
    getOutputText(result, 'stderr'),
    getOutputText(result, 'note'),
    result.pagerText,
    newWorkingDirectory,
    changedVariables,
    [...environment.keys()].sort(),
    inodeChanges.map(({ absolutePath, after }) => [absolutePath, after?.kind, after?.mode, getContent(after)]),
  ]);
}

function hasProducedText({ result, inodeChanges }: LineRun): boolean {
  const hasWrittenText = inodeChanges.some(({ before, after }) => after && getContent(after) !== getContent(before));
  return hasWrittenText || result.pagerText !== undefined || getOutputText(result, 'stdout').trim() !== '';
}

function hasChangedState({ inodeChanges, changedVariables, newWorkingDirectory }: LineRun): boolean {
  return inodeChanges.length > 0 || changedVariables.length > 0 || newWorkingDirectory !== undefined;
}

/** A line that only fails or stays silent has the same outcome as many unrelated lines. */
export function hasDistinctiveOutcome(run: LineRun): boolean {
  return hasChangedState(run) || hasProducedText(run);
}

/** If `expected` changes state silently, `actual` may also report the change, as `rm -v` and `cd logs && pwd` do. */
function hasAcceptableStdout(actual: LineRun, expected: LineRun): boolean {
  const expectedText = getOutputText(expected.result, 'stdout');
  return getOutputText(actual.result, 'stdout') === expectedText || (expectedText === '' && hasChangedState(expected));
}

/** Returns true if `actual` took its text from somewhere other than the sources of `expected`. */
function hasDifferentSource(actual: LineRun, expected: LineRun): boolean {
  if (!expected.result.readPaths.every((path) => actual.result.readPaths.includes(path))) {
    return true;
  }
  return hasProducedText(expected) && emitsLiteralText(actual.line) && !emitsLiteralText(expected.line);
}

/**
 * Returns true if `actual`, which must have a distinctive outcome, is another spelling of one of `expectedLines`.
 * `runLine` must start from the same state as `actual` did.
 */
export function isEquivalentToAny(
  actual: LineRun,
  expectedLines: readonly string[],
  runLine: (line: string) => LineRun,
): boolean {
  const outcomeKey = getOutcomeKey(actual);
  return expectedLines.some((line) => {
    const expected = runLine(line);
    return (
      getOutcomeKey(expected) === outcomeKey &&
      hasAcceptableStdout(actual, expected) &&
      !hasDifferentSource(actual, expected)
    );
  });
}
