import { hasAnyOption } from '../../../invocation/invocation';
import type { LocatedInvocation } from '../../../invocation/script-analysis';
import type { Word, WordPart } from '../../../syntax/nodes';
import { getUnquotedText, hasPartOfKind } from '../../../syntax/word-value';
import { formatCode, formatCodeList } from '../../../text/prose';
import { findLoopVariable } from '../../context/loop-variables';
import type { RiskContext } from '../../context/risk-context';
import type { Risk } from '../../risk';
import { describeSuppliedOperands } from '../../supplied-items';
import { REMOVE_DRY_RUN_ADVICE } from '../shared-risks';

function listTextsWithPart(words: Word[], partKind: WordPart['kind']): string[] {
  return words.filter((word) => hasPartOfKind(word, partKind)).map(({ text }) => text);
}

function describeExpandedFiles(words: Word[]): string | undefined {
  const patterns = listTextsWithPart(words, 'glob');
  if (patterns.length > 0) {
    return `every file that matches ${formatCodeList(patterns)}`;
  }
  const substitutions = listTextsWithPart(words, 'command-substitution');
  return substitutions.length > 0 ? `every file named by ${formatCodeList(substitutions)}` : undefined;
}

function describeLoopFiles({ argumentWords }: LocatedInvocation, { loopVariables }: RiskContext): string | undefined {
  const word = argumentWords.find(
    (candidate) => findLoopVariable(getUnquotedText(candidate), candidate.span, loopVariables)?.isUnbounded,
  );
  return word && `every file that the loop puts in ${formatCode(getUnquotedText(word))}`;
}

/** Reports a non-recursive `rm` whose files are not written out. */
export function checkBulkRemove(invocation: LocatedInvocation, context: RiskContext): Risk[] {
  if (invocation.commandName !== 'rm' || hasAnyOption(invocation, ['-r', '-i'])) {
    return [];
  }
  const files =
    describeExpandedFiles(invocation.argumentWords) ??
    describeSuppliedOperands(invocation) ??
    describeLoopFiles(invocation, context);
  if (files === undefined) {
    return [];
  }
  return [
    {
      severity: 'caution',
      title: 'Deletes many files',
      reason: `Deletes ${files}. That may be more than you expect, and there is no undo.`,
      saferWay: REMOVE_DRY_RUN_ADVICE,
      span: invocation.span,
    },
  ];
}
