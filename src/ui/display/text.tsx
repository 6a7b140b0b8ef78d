import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

export const MAX_FONT_SCALE = 2;
/** Titles are already large, and a long word at twice their size would not fit 320 points. */
const MAX_TITLE_FONT_SCALE = 1.4;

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
      maxFontSizeMultiplier={variant === 'title' || variant === 'heading' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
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
