import type { ReactElement } from 'react';

import { LIGHT_COLORS } from '@/ui/theme/colors';

/** react-native-web does not implement the `selectionColor` prop of `TextInput`. */
const CARET_RULE = `input, textarea { caret-color: ${LIGHT_COLORS.accent} }`;
/** It also draws a teal thumb on a `Switch` that is on. */
const SWITCH_THUMB_RULE = `div:has(+ input[role=switch]) { background-color: white !important }`;

/** A style element, because the development server omits imported CSS in production mode. */
export function PreviewStyles(): ReactElement {
  return <style>{CARET_RULE + SWITCH_THUMB_RULE}</style>;
}
