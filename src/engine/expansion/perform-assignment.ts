import type { Assignment, Word } from '../syntax/nodes';
import { expandWords, expandWordToText } from './expand-word';
import type { ExpansionContext } from './expansion-context';
import {
  assignVariableOrAbort,
  getNextArrayIndex,
  resolveSubscript,
  STEPS_PER_COPIED_ELEMENT,
} from './parameters/assign-variable';

const KEYED_ELEMENT_PATTERN = /^\[([^\]]*)\]=([^]*)$/;

function assignArray({ name, isAppend }: Assignment, words: readonly Word[], context: ExpansionContext): void {
  const { variables } = context;
  if (variables.hasAttribute(name, 'readonly')) {
    context.abortCommand(`${name}: readonly variable`);
  }
  const elements = new Map(isAppend ? variables.getElements(name) : []);
  let nextIndex = getNextArrayIndex(elements);
  for (const word of words) {
    if (KEYED_ELEMENT_PATTERN.test(word.text)) {
      const [, subscript = '', value = ''] = KEYED_ELEMENT_PATTERN.exec(expandWordToText(word, context)) ?? [];
      const key = resolveSubscript(name, subscript, context);
      elements.set(key, value);
      nextIndex = Number(key) + 1;
    } else {
      for (const value of expandWords([word], context)) {
        elements.set(String(nextIndex), value);
        nextIndex += 1;
      }
    }
  }
  const totalLength = [...elements.values()].reduce((length, value) => length + value.length, 0);
  context.checkExpansionSize(elements.size, totalLength);
  context.consumeSteps(elements.size * STEPS_PER_COPIED_ELEMENT);
  variables.setValue(name, elements);
}

/** Expands and stores `assignment`. Assigning to a read-only variable aborts the command. */
export function performAssignment(assignment: Assignment, context: ExpansionContext): void {
  const { name, index, isAppend, value } = assignment;
  if (Array.isArray(value)) {
    assignArray(assignment, value, context);
  } else {
    const text = expandWordToText(value, context);
    assignVariableOrAbort({ name, subscript: index && expandWordToText(index, context), isAppend }, text, context);
  }
}
