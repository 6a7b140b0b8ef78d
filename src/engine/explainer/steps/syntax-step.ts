import type { SyntaxRole } from '../../syntax/highlight';
import type { Token } from '../../syntax/nodes';
import type { SyntaxStep } from '../explanation';

/** `sentences` are joined into the description. A false entry is a sentence that does not apply. */
export function createStep({ text, span }: Token, role: SyntaxRole, ...sentences: (string | false)[]): SyntaxStep {
  return { kind: 'syntax', code: text, role, span, description: sentences.filter(Boolean).join(' ') };
}
