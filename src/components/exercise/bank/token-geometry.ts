export interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** Returns the position that flex wrapping gives an item of `itemWidth` after items of `precedingSizes`. */
export function getWrappedPosition(
  precedingSizes: readonly Size[],
  itemWidth: number,
  { rowWidth, gap }: { rowWidth: number; gap: number },
): Point {
  const position = { x: 0, y: 0 };
  for (const [index, { width, height }] of precedingSizes.entries()) {
    position.x += width + gap;
    const nextWidth = precedingSizes[index + 1]?.width ?? itemWidth;
    if (position.x + nextWidth > rowWidth) {
      position.x = 0;
      position.y += height + gap;
    }
  }
  return position;
}
