import type { RegexNode } from './regex-node';

function listAtomSources(node: RegexNode): string[] {
  if ('children' in node) {
    return node.children.flatMap(listAtomSources);
  }
  if ('body' in node) {
    return listAtomSources(node.body);
  }
  if (node.kind === 'set') {
    return [node.source];
  }
  return node.kind === 'literal' ? [node.text] : [];
}

function countAmbiguousPositions(node: RegexNode, isOverlapping: (setSource: string) => boolean): number {
  const countPositions = (child: RegexNode): number => countAmbiguousPositions(child, isOverlapping);
  switch (node.kind) {
    case 'set':
      return isOverlapping(node.source) ? 1 : 0;
    case 'group':
      return countPositions(node.body);
    case 'repetition':
      return countPositions(node.body) * (node.maxCount === Infinity ? Math.max(1, node.minCount) : node.maxCount);
    case 'sequence':
      return node.children.reduce((sum, child) => sum + countPositions(child), 0);
    case 'alternation':
      return node.children.reduce((sum, child) => sum + countPositions(child), 1);
    default:
      return 0;
  }
}

/**
 * Estimates the number of states in the DFA of `root`. It can double at each alternation, and at each set that accepts
 * a character which another part of the pattern names: `a.{20}b` has to remember which of 20 characters were an `a`.
 */
export function estimateStateCount(root: RegexNode): number {
  const atomSources = [...new Set(listAtomSources(root))];
  const isOverlapping = (setSource: string): boolean =>
    new RegExp(setSource, 'isu').test(atomSources.filter((source) => source !== setSource).join(''));
  return 2 ** countAmbiguousPositions(root, isOverlapping);
}
