/** The arch is drawn in a 240 by 200 coordinate system, with the floor at its lower edge. */
export const ARCH_WIDTH = 240;
export const ARCH_HEIGHT = 200;
export const FLOOR_LIGHT_HEIGHT = 52;
export const LIT_ARCH_ASPECT_RATIO = ARCH_WIDTH / (ARCH_HEIGHT + FLOOR_LIGHT_HEIGHT);

const CENTER = ARCH_WIDTH / 2;
const DOORWAY_RADIUS = 38;
const RING_COUNT = 5;
const RING_THICKNESS = (CENTER - DOORWAY_RADIUS) / RING_COUNT;
/** The number of stones in each ring, from the outside in. The innermost ring is smooth. */
const STONE_COUNTS = [12, 9, 8, 7];

function getRadius(ringIndex: number): number {
  return CENTER - ringIndex * RING_THICKNESS;
}

function formatPoint(radius: number, angle: number): string {
  return `${(CENTER + radius * Math.cos(angle)).toFixed(1)} ${(CENTER - radius * Math.sin(angle)).toFixed(1)}`;
}

/** Returns the SVG path of a filled arch. Index 0 is the outermost ring and `RING_COUNT` is the doorway. */
export function createRingPath(ringIndex: number): string {
  const radius = getRadius(ringIndex);
  return `M${CENTER - radius} ${ARCH_HEIGHT}V${CENTER}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${ARCH_HEIGHT}Z`;
}

export const STONE_JOINTS_PATH = STONE_COUNTS.flatMap((stoneCount, ringIndex) =>
  Array.from({ length: stoneCount + 1 }, (_unused, jointIndex) => {
    const angle = (Math.PI * jointIndex) / stoneCount;
    return `M${formatPoint(getRadius(ringIndex), angle)}L${formatPoint(getRadius(ringIndex + 1), angle)}`;
  }),
).join('');

export const FLOOR_LIGHT_PATH = `M${CENTER - DOORWAY_RADIUS} ${ARCH_HEIGHT}h${2 * DOORWAY_RADIUS}L${ARCH_WIDTH} ${ARCH_HEIGHT + FLOOR_LIGHT_HEIGHT}H0Z`;

export const SYMBOL_STROKE_WIDTH = 5.5;

/** Stroked paths for the doorway. */
export const SYMBOL_PATHS = {
  prompt: 'M100 138l13 11-13 11M122 162h19',
  path: 'M100 164h.1M112 164h.1M124 166l15-34',
  lines: 'M103 136h34M103 149h34M103 162h20',
  plus: 'M120 133v32M104 149h32',
  keyhole: 'M115 150a11 11 0 1 1 10 0l4 18h-18Z',
  asterisk: 'M120 131v36M104.5 140l31 18M135.5 140l-31 18',
  pipe: 'M105 131v36M122 138l15 11-15 11',
  dollar: 'M132 139c-4-6-24-6-24 3 0 10 24 4 24 14 0 9-20 9-25 3M120 127v44',
  check: 'M103 150l12 12 22-25',
  question: 'M109 139c0-14 22-14 22 0 0 8-11 8-11 17M120 168h.1',
  exclamation: 'M120 130v25M120 168h.1',
  bell: 'M103 159c4-4 5-8 5-17a12 12 0 0 1 24 0c0 9 1 13 5 17ZM117 168h6',
};

export type ArchSymbol = keyof typeof SYMBOL_PATHS;
