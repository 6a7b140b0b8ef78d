import type { Inode } from '../../../filesystem/inode';
import type { CommandRun } from '../support/define-command';
import { quoteText } from '../support/quoting';

/** An execution of `find`, with the state that its expression can change. */
export interface Search extends CommandRun {
  minDepth: number;
  maxDepth: number;
  /** The syntax that `-regextype` has selected for the `-regex` tests that follow. */
  regexSyntax: 'emacs' | 'basic' | 'extended';
  hasQuit: boolean;
  /** Called after the traversal, to run the batches of `-exec ... +`. */
  finalizers: (() => void)[];
}

export interface FoundEntry {
  path: string;
  name: string;
  startPath: string;
  depth: number;
  kind: Inode['kind'];
  /** Undefined if the parent directory is readable but not searchable. */
  inode: Inode | undefined;
  hasReportedError?: boolean;
  isPruned?: boolean;
}

export interface Predicate {
  /** `dirent` needs only the name and kind of an entry, `inode` needs stat(2), and `action` has side effects. */
  category: 'dirent' | 'inode' | 'action';
  evaluate: (entry: FoundEntry) => boolean;
}

export type PredicateResult = Predicate | { error: string };

/** A test, action or option in the expression. */
export interface Primary {
  name: string;
  /** The first of `words`, or an empty string if there are none. */
  value: string;
  /** The arguments that follow `name` and belong to it. */
  words: readonly string[];
}

export type PredicateFactory = (primary: Primary, search: Search) => PredicateResult;

export const ALWAYS_TRUE: Predicate = { category: 'dirent', evaluate: () => true };

/** Returns `entry.inode`. If that is undefined, reports the failure of stat(2), once for each entry. */
export function requireInode(entry: FoundEntry, { diagnostics }: Search): Inode | undefined {
  if (!entry.inode && !entry.hasReportedError) {
    entry.hasReportedError = true;
    diagnostics.reportErrno(quoteText(entry.path), 'EACCES');
  }
  return entry.inode;
}
