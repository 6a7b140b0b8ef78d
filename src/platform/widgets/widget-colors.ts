import { MAIN_ARCH_PALETTE } from '@/ui/theme/arch-palettes';
import { DARK_COLORS } from '@/ui/theme/colors';

/** Widgets are dark in both system themes. `riddle`, `practice` and `done` are the colors of the task icons. */
export const WIDGET_COLORS = {
  background: MAIN_ARCH_PALETTE.background,
  archRamp: MAIN_ARCH_PALETTE.ramp,
  text: DARK_COLORS.text,
  textMuted: DARK_COLORS.textMuted,
  streak: DARK_COLORS.accent,
  riddle: DARK_COLORS.success,
  practice: DARK_COLORS.accentText,
  done: DARK_COLORS.success,
};
