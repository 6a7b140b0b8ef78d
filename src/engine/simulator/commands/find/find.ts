import { listChildNames } from '../../../filesystem/inode';
import { getBaseName, joinPath } from '../../../filesystem/path';
import { hasAnyOption, hasOption } from '../../../invocation/invocation';
import { type CommandRun, defineCommand } from '../support/define-command';
import { openDirectory } from '../support/directories';
import { quoteText } from '../support/quoting';
import { consumeEntrySteps } from '../support/step-costs';
import { createPrintAction, OUTPUT_ACTIONS } from './actions';
import { parseExpression } from './parse-expression';
import { type FoundEntry, type Predicate, requireInode, type Search } from './predicate';
import { readTokens, SIMULATED_FIND_OPTIONS } from './read-tokens';

interface Traversal {
  search: Search;
  expression: Predicate;
  /** The implicit `-print`. Undefined if the expression has an action of its own. */
  defaultAction: Predicate | undefined;
  isPostOrder: boolean;
}

const PRUNE_WITH_DELETE_MESSAGE =
  'The -delete action automatically turns on -depth, but -prune does nothing when -depth is in effect.  ' +
  'If you want to carry on anyway, just explicitly use the -depth option.';

function evaluateEntry(entry: FoundEntry, { search, expression, defaultAction }: Traversal): void {
  if (entry.depth >= search.minDepth && expression.evaluate(entry) && !search.hasQuit) {
    defaultAction?.evaluate(entry);
  }
}

function visitChildren({ path, startPath, depth }: FoundEntry, traversal: Traversal): void {
  const { context, diagnostics } = traversal.search;
  // An action may have changed or removed the directory since it was found.
  const directory = openDirectory(path, context.filesystem);
  if (!directory.ok) {
    diagnostics.reportErrno(quoteText(path), directory.errno);
    return;
  }
  consumeEntrySteps(directory.value.children.size, context);
  const isSearchable = context.filesystem.hasPermission(directory.value, 'execute');
  for (const name of listChildNames(directory.value)) {
    const child = directory.value.children.get(name);
    const entry = {
      path: joinPath(path, name),
      name,
      startPath,
      depth: depth + 1,
      kind: child?.kind ?? 'file',
      inode: isSearchable ? child : undefined,
    };
    visitEntry(entry, traversal);
  }
}

function visitEntry(entry: FoundEntry, traversal: Traversal): void {
  const { search, isPostOrder } = traversal;
  if (search.hasQuit) {
    return;
  }
  const isAccessibleDirectory = entry.kind === 'dir' && requireInode(entry, search) !== undefined;
  if (!isPostOrder) {
    evaluateEntry(entry, traversal);
  }
  if (isAccessibleDirectory && entry.depth < search.maxDepth && !entry.isPruned && !search.hasQuit) {
    visitChildren(entry, traversal);
  }
  if (isPostOrder) {
    evaluateEntry(entry, traversal);
  }
}

function visitStartPath(path: string, traversal: Traversal): void {
  const { context, diagnostics, hasQuit } = traversal.search;
  const result = context.filesystem.getInode(path);
  if (result.ok) {
    const inode = result.value;
    visitEntry({ path, name: getBaseName(path), startPath: path, depth: 0, kind: inode.kind, inode }, traversal);
  } else if (!hasQuit) {
    diagnostics.reportErrno(quoteText(path), result.errno);
  }
}

function runFind(run: CommandRun): number {
  const { invocation, diagnostics } = run;
  const search: Search = {
    ...run,
    minDepth: 0,
    maxDepth: Infinity,
    regexSyntax: 'emacs',
    hasQuit: false,
    finalizers: [],
  };
  const tokens = readTokens(search);
  if (!tokens) {
    return diagnostics.exitCode;
  }
  const expression = parseExpression(tokens, search);
  if ('error' in expression) {
    return diagnostics.reportError(expression.error);
  }
  if (hasOption(invocation, '-delete') && hasOption(invocation, '-prune') && !hasOption(invocation, '-depth')) {
    return diagnostics.reportError(PRUNE_WITH_DELETE_MESSAGE);
  }
  const traversal = {
    search,
    expression,
    defaultAction: tokens.some(({ text }) => OUTPUT_ACTIONS.has(text)) ? undefined : createPrintAction(search),
    isPostOrder: hasAnyOption(invocation, ['-depth', '-delete']),
  };
  (invocation.operands.length > 0 ? invocation.operands : ['.']).forEach((path) => visitStartPath(path, traversal));
  search.finalizers.forEach((finalize) => finalize());
  return diagnostics.exitCode;
}

export const FIND_COMMAND = defineCommand(runFind, {
  hasCustomOptionErrors: true,
  simulatedOptions: SIMULATED_FIND_OPTIONS,
});
