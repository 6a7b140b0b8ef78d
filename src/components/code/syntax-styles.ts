import { createStylesHook } from '@/ui/theme/theme';
import { FONT_FAMILIES } from '@/ui/theme/typography';

/** The text style of each `SyntaxRole`. */
export const useSyntaxStyles = createStylesHook((colors) => ({
  plain: { color: colors.text },
  command: { color: colors.command, fontFamily: FONT_FAMILIES.monoStrong },
  option: { color: colors.option },
  string: { color: colors.string },
  expansion: { color: colors.expansion },
  operator: { color: colors.operator, fontFamily: FONT_FAMILIES.monoStrong },
  comment: { color: colors.textMuted },
}));
