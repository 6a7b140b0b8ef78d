import type { AccessibilityValue } from 'react-native';

import { getSpokenLabel } from '@/engine/grading/spoken-label';

/**
 * Voice control needs a button's label to be its visible text, so the symbols and letter case of `code` are spelled in
 * the value, which a screen reader speaks next.
 */
export function getSpellingValue(code: string): AccessibilityValue {
  const spelling = getSpokenLabel(code);
  return spelling === code ? {} : { text: spelling };
}
