import type { LocatedInvocation } from '../../../invocation/script-analysis';
import type { Command, Script } from '../../../syntax/nodes';
import { containsSpan, type Span } from '../../../syntax/span';
import { getUnquotedText } from '../../../syntax/word-value';
import { formatCode } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import type { Risk } from '../../risk';
import { listBulkDeletedPaths } from './deleted-paths';

/** Matches the paths that exist in any directory: `.`, `..` and those that start with a wildcard. */
const UNSPECIFIC_PATH_PATTERN = /^(?:\.\.?\/?$|(?:\.\.?\/)?\.?\*)/;
const ERREXIT_ARGUMENT_PATTERN = /^(?:-[a-df-zA-Z]*e|errexit$)/;

function enablesErrexit({ commandName, args }: LocatedInvocation): boolean {
  return commandName === 'set' && args.some((argument) => ERREXIT_ARGUMENT_PATTERN.test(argument));
}

function deletesInWorkingDirectory(invocation: LocatedInvocation): boolean {
  return listBulkDeletedPaths(invocation).some((word) => UNSPECIFIC_PATH_PATTERN.test(getUnquotedText(word)));
}

/** Maps each command whose failure is not handled by `||` to the span of the statements that run regardless. */
function mapUncheckedCommands(statementLists: Script[]): Map<Command, Span> {
  const followingSpans = new Map<Command, Span>();
  for (const { statements, span } of statementLists) {
    for (const statement of statements.filter(({ operators }) => operators.every(({ text }) => text === '&&'))) {
      const followingSpan = { start: statement.span.end, end: span.end };
      statement.pipelines
        .flatMap(({ commands }) => commands)
        .forEach((command) => followingSpans.set(command, followingSpan));
    }
  }
  return followingSpans;
}

function createRisk(directoryChange: LocatedInvocation, deletion: LocatedInvocation): Risk {
  return {
    severity: 'caution',
    title: 'If the folder is missing',
    reason: `If ${formatCode(directoryChange.operands.join(' '))} does not exist, \`cd\` fails but ${formatCode(deletion.commandName)} still runs, and deletes from the folder you were already in.`,
    saferWay: 'Join the commands with `&&`, so that each runs only if the one before it worked.',
    span: directoryChange.span,
  };
}

export function checkUncheckedDirectoryChange({ invocations, statementLists }: RiskContext): Risk[] {
  const deletions = new Set(invocations.filter(deletesInWorkingDirectory));
  if (deletions.size === 0 || invocations.some(enablesErrexit)) {
    return [];
  }
  const followingSpans = mapUncheckedCommands(statementLists);
  const risks: Risk[] = [];
  let directoryChange: LocatedInvocation | undefined;
  for (const invocation of invocations) {
    const followingSpan = directoryChange && followingSpans.get(directoryChange.node);
    const isUnguarded = followingSpan !== undefined && containsSpan(followingSpan, invocation.span);
    if (invocation.commandName === 'cd' && invocation.operands.length > 0) {
      directoryChange = invocation;
    } else if (directoryChange && isUnguarded && deletions.has(invocation)) {
      risks.push(createRisk(directoryChange, invocation));
      directoryChange = undefined;
    }
  }
  return risks;
}
