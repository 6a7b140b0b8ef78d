import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/ui/display/text';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

/** The advance width of every IBM Plex Mono glyph, relative to the font size. */
export const CHARACTER_WIDTH_RATIO = 0.6;

interface ColumnMeasurement {
  columnCount: number;
  /** The `onLayout` handler of the view that holds the text. */
  measureWidth(event: LayoutChangeEvent): void;
}

/** Counts the characters that fit a view with `horizontalPadding` on each side. Before layout, it uses the window. */
export function useColumnCount(horizontalPadding = 0): ColumnMeasurement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const characterWidth = TEXT_VARIANTS.code.fontSize * Math.min(fontScale, MAX_FONT_SCALE) * CHARACTER_WIDTH_RATIO;
  return {
    columnCount: Math.floor((width - 2 * horizontalPadding) / characterWidth),
    measureWidth({ nativeEvent: { layout } }) {
      // A hidden screen reports a width of 0.
      if (layout.width > 0) {
        setWidth(layout.width);
      }
    },
  };
}
