import { formatCodeList } from '../text/prose';
import { getOptionValues, type Invocation } from './invocation';

const PLACEHOLDER_PATTERN = /(?<![$@])\{([\w+-][\w =:.-]*)(?:\|([^}]*))?\}/g;

interface Placeholder {
  name: string;
  fallback: string | undefined;
}

export function listPlaceholders(template: string): Placeholder[] {
  return Array.from(template.matchAll(PLACEHOLDER_PATTERN), ([, name = '', fallback]) => ({ name, fallback }));
}

function getPlaceholderValues(invocation: Invocation, name: string): string[] {
  const operands = invocation.operandBindings.filter(({ spec }) => spec?.name === name).map(({ value }) => value);
  return operands.length > 0 ? operands : getOptionValues(invocation, name);
}

export function canFillTemplate(template: string, invocation: Invocation): boolean {
  return listPlaceholders(template).every(
    ({ name, fallback }) => fallback !== undefined || getPlaceholderValues(invocation, name).length > 0,
  );
}

/** Replaces each `{operand}` and `{-option}` in `template` with its values in `invocation`, or with its fallback. */
export function fillTemplate(template: string, invocation: Invocation): string {
  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string, fallback: string = '') => {
    const values = getPlaceholderValues(invocation, name);
    return values.length > 0 ? formatCodeList(values) : fallback;
  });
}
