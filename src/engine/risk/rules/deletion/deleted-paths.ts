import { hasOption } from '../../../invocation/invocation';
import type { LocatedInvocation } from '../../../invocation/script-analysis';
import type { Word } from '../../../syntax/nodes';
import { hasPartOfKind } from '../../../syntax/word-value';

function listOperandWords({ operandBindings, argumentWords }: LocatedInvocation): Word[] {
  return operandBindings.flatMap(({ argumentIndex }) => argumentWords[argumentIndex] ?? []);
}

/** Returns the operands under which `invocation` deletes an open-ended set of files. */
export function listBulkDeletedPaths(invocation: LocatedInvocation): Word[] {
  switch (invocation.commandName) {
    case 'rm': {
      const isRecursive = hasOption(invocation, '-r');
      return listOperandWords(invocation).filter((word) => isRecursive || hasPartOfKind(word, 'glob'));
    }
    case 'find':
      return hasOption(invocation, '-delete') || invocation.args.includes('rm') ? listOperandWords(invocation) : [];
    case 'rsync':
      return hasOption(invocation, '--delete') && !hasOption(invocation, '--dry-run')
        ? listOperandWords(invocation).slice(-1)
        : [];
    default:
      return [];
  }
}
