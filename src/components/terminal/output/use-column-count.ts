import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { countColumns } from '@/ui/theme/code-metrics';

interface ColumnMeasurement {
  columnCount: number;
  /** The `onLayout` handler of the view that holds the text. */
  measureWidth(event: LayoutChangeEvent): void;
}

/** Counts the characters that fit a view with `horizontalPadding` on each side. Before layout, it uses the window. */
export function useColumnCount(horizontalPadding = 0): ColumnMeasurement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  return {
    columnCount: countColumns(width - 2 * horizontalPadding, fontScale),
    measureWidth({ nativeEvent: { layout } }) {
      // A hidden screen reports a width of 0.
      if (layout.width > 0) {
        setWidth(layout.width);
      }
    },
  };
}
