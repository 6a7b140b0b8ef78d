import type { SyntaxRole } from '../../syntax/highlight';
import type { Token } from '../../syntax/nodes';
import type { SyntaxStep } from '../explanation';

export function createStep({ text, span }: Token, role: SyntaxRole, description: string): SyntaxStep {
  return { kind: 'syntax', code: text, role, span, description };
}
