import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

export const MAX_FONT_SCALE = 2;
/** A long title word at twice its size would not fit 320 points, and a subheading must not outgrow a heading. */
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.4, heading: 1.4, subheading: 1.7 };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
