import { evaluateArithmeticOrAbort } from '../arithmetic/evaluate-arithmetic';
import type { ExpansionContext } from '../expansion-context';
import type { ArrayValue } from '../variable-store';

interface AssignmentTarget {
  name: string;
  /** The expanded text between the brackets of `name[subscript]`. */
  subscript?: string;
  isAppend?: boolean;
}

/** An array is copied on each write, because subshells share it. */
export const STEPS_PER_COPIED_ELEMENT = 0.02;

export function getNextArrayIndex(elements: ArrayValue): number {
  return Number([...elements.keys()].at(-1) ?? -1) + 1;
}

/** Returns the key that `subscript` selects in the array `name`. A negative index counts from the end. */
export function resolveSubscript(name: string, subscript: string, context: ExpansionContext): string {
  if (context.variables.hasAttribute(name, 'associative')) {
    return subscript;
  }
  const index = Number(evaluateArithmeticOrAbort(subscript, context));
  if (index >= 0) {
    return String(index);
  }
  const elements = context.variables.getElements(name);
  context.consumeSteps(elements.size * STEPS_PER_COPIED_ELEMENT);
  const absoluteIndex = index + getNextArrayIndex(elements);
  return absoluteIndex < 0 ? context.abortCommand(`${name}: bad array subscript`) : String(absoluteIndex);
}

function applyAttributes(name: string, existingText: string, text: string, context: ExpansionContext): string {
  const { variables } = context;
  if (variables.hasAttribute(name, 'integer')) {
    return String(evaluateArithmeticOrAbort(existingText, context) + evaluateArithmeticOrAbort(text, context));
  }
  if (variables.hasAttribute(name, 'uppercase')) {
    return existingText + text.toUpperCase();
  }
  return existingText + (variables.hasAttribute(name, 'lowercase') ? text.toLowerCase() : text);
}

/** Returns false, changing nothing, if the variable is read-only. */
export function assignVariable(target: AssignmentTarget, text: string, context: ExpansionContext): boolean {
  const { name, subscript, isAppend } = target;
  const { variables } = context;
  if (variables.hasAttribute(name, 'readonly')) {
    return false;
  }
  const key = subscript === undefined ? undefined : resolveSubscript(name, subscript, context);
  const value = applyAttributes(name, isAppend ? (variables.getValue(name, key) ?? '') : '', text, context);
  context.checkExpansionSize(1, value.length);
  context.consumeSteps(variables.getElements(name).size * STEPS_PER_COPIED_ELEMENT);
  variables.setElement(name, key, value);
  if (context.options.has('allexport')) {
    variables.setAttribute(name, 'exported');
  }
  return true;
}

export function assignVariableOrAbort(target: AssignmentTarget, text: string, context: ExpansionContext): void {
  if (!assignVariable(target, text, context)) {
    context.abortCommand(`${target.name}: readonly variable`);
  }
}
