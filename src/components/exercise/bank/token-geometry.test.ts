import { getWrappedPosition } from './token-geometry';

it.each([
  [[], 30, { x: 0, y: 0 }],
  [[40], 50, { x: 50, y: 0 }],
  [[40], 51, { x: 0, y: 30 }],
  [[60, 60], 30, { x: 70, y: 30 }],
])('after widths %j, positions an item of width %i at %j', (widths, itemWidth, expectedPosition) => {
  const sizes = widths.map((width) => ({ width, height: 20 }));

  expect(getWrappedPosition(sizes, itemWidth, { rowWidth: 100, gap: 10 })).toEqual(expectedPosition);
});
