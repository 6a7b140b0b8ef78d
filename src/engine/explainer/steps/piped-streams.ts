import { DESCRIPTORS_BY_PATH, STDERR, STDOUT } from '../../syntax/descriptors';
import type { Redirection } from '../../syntax/nodes';
import { isCombinedOutput, isInputRedirection, isOutputDuplication } from '../../syntax/redirection';
import { getUnquotedText } from '../../syntax/word-value';

/** Returns the descriptor that `redirection` writes to, or undefined for a file. */
function getTargetDescriptor(redirection: Redirection): number | undefined {
  const target = getUnquotedText(redirection.target);
  return isOutputDuplication(redirection) ? Number.parseInt(target, 10) : DESCRIPTORS_BY_PATH.get(target);
}

/** Applies `redirections` in order to a command whose standard output is a pipe. */
function findPipedDescriptors(redirections: Redirection[]): Set<number | undefined> {
  const pipedDescriptors = new Set<number | undefined>([STDOUT]);
  for (const redirection of redirections.filter((candidate) => !isInputRedirection(candidate))) {
    const isPiped = pipedDescriptors.has(getTargetDescriptor(redirection));
    const descriptors = isCombinedOutput(redirection) ? [STDOUT, STDERR] : [redirection.descriptor ?? STDOUT];
    descriptors.forEach((descriptor) =>
      isPiped ? pipedDescriptors.add(descriptor) : pipedDescriptors.delete(descriptor),
    );
  }
  return pipedDescriptors;
}

/** Returns prose for the streams that still reach the pipe after `redirections`, or undefined if none does. */
export function describePipedStreams(operator: string, redirections: Redirection[]): string | undefined {
  if (operator === '|' && redirections.length === 0) {
    return 'output';
  }
  const pipedDescriptors = findPipedDescriptors(redirections);
  if (!pipedDescriptors.has(STDOUT)) {
    return operator === '|' && pipedDescriptors.has(STDERR) ? 'error messages' : undefined;
  }
  return operator === '|&' || pipedDescriptors.has(STDERR) ? 'output and error messages' : 'output';
}
