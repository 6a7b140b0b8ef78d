import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStylesHook } from '../theme/theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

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
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[styles.text, styles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, text: { flexShrink: 1 }, centered: { textAlign: 'center' } });

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([colorName, color]) => [colorName, { color }])),
);
