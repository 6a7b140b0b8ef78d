/** Decides a word assertion, given whether the characters on either side of a position belong to a word. */
type WordEdgeTest = (isWordBefore: boolean, isWordAfter: boolean) => boolean;

export type RegexNode =
  | { kind: 'literal'; text: string }
  /** `source` matches one character, and is valid both in RE2 and in a RegExp with the `u` flag. */
  | { kind: 'set'; source: string }
  | { kind: 'line-start' | 'line-end' }
  | { kind: 'word-edge'; isMatch: WordEdgeTest }
  | { kind: 'group'; groupNumber: number; body: RegexNode }
  | { kind: 'back-reference'; groupNumber: number }
  | { kind: 'sequence' | 'alternation'; children: RegexNode[] }
  | { kind: 'repetition'; body: RegexNode; minCount: number; maxCount: number };

export const PATTERN_TOO_BIG_MESSAGE = 'Regular expression too big';

export function escapeLiteral(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}

/** Returns the only child itself, so that a plain literal stays recognizable. */
export function combineNodes(kind: 'sequence' | 'alternation', children: RegexNode[]): RegexNode {
  if (kind === 'sequence' && children.every((child) => child.kind === 'literal')) {
    return { kind: 'literal', text: children.map(({ text }) => text).join('') };
  }
  const [firstChild] = children;
  return firstChild && children.length === 1 ? firstChild : { kind, children };
}

/** Returns false if `node` has a back-reference or a Unicode word edge, which RE2 cannot express. */
export function isExpressibleInRe2(node: RegexNode): boolean {
  if ('children' in node) {
    return node.children.every(isExpressibleInRe2);
  }
  return 'body' in node ? isExpressibleInRe2(node.body) : node.kind !== 'word-edge' && node.kind !== 'back-reference';
}

/** Unless `isExpressibleInRe2(node)`, the result matches a superset of what `node` matches. */
export function formatRe2Source(node: RegexNode, shouldCaptureGroups = false): string {
  const formatChild = (child: RegexNode): string => formatRe2Source(child, shouldCaptureGroups);
  switch (node.kind) {
    case 'literal':
      return escapeLiteral(node.text);
    case 'set':
      return node.source;
    case 'line-start':
      return '^';
    case 'line-end':
      return '$';
    case 'word-edge':
      return '';
    case 'back-reference':
      return '.*';
    case 'group':
      return shouldCaptureGroups ? `(${formatChild(node.body)})` : formatChild(node.body);
    case 'sequence':
      return node.children.map(formatChild).join('');
    case 'alternation':
      return `(?:${node.children.map(formatChild).join('|')})`;
    case 'repetition':
      return `(?:${formatChild(node.body)}){${node.minCount},${node.maxCount === Infinity ? '' : node.maxCount}}`;
  }
}
