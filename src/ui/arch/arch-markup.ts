import { MAIN_ARCH_PALETTE } from '../theme/arch-palettes';
import {
  createRingPath,
  FLOOR_LIGHT_PATH,
  STONE_JOINTS_PATH,
  SYMBOL_PATHS,
  SYMBOL_STROKE_WIDTH,
} from './arch-geometry';

const { background, ramp } = MAIN_ARCH_PALETTE;

/** The main arch as SVG elements in arch coordinates, for renderers that cannot run React components. */
export const ARCH_MARKUP = `
  ${ramp.map((color, ringIndex) => `<path d="${createRingPath(ringIndex)}" fill="${color}"/>`).join('')}
  <path d="${STONE_JOINTS_PATH}" stroke="${background}" stroke-opacity="0.35"/>
  <path d="${SYMBOL_PATHS.prompt}" fill="none" stroke="${background}" stroke-width="${SYMBOL_STROKE_WIDTH}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

export const FLOOR_LIGHT_MARKUP = `
  <defs>
    <linearGradient id="floor-light" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${ramp[5]}" stop-opacity="0.5"/>
      <stop offset="1" stop-color="${ramp[5]}" stop-opacity="0"/>
    </linearGradient>
  </defs>
  <path d="${FLOOR_LIGHT_PATH}" fill="url(#floor-light)"/>`;
