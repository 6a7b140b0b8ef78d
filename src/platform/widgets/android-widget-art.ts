import { ARCH_HEIGHT, ARCH_WIDTH, FLOOR_LIGHT_HEIGHT } from '@/ui/arch/arch-geometry';
import { ARCH_MARKUP, FLOOR_LIGHT_MARKUP } from '@/ui/arch/arch-markup';

import { WIDGET_COLORS } from './widget-colors';
import type { WidgetTask } from './widget-content';

const ICON_VIEW_SIZE = 24;

const FLAME_PATH =
  'M12 2c1 4.5 7.5 7 7.5 12.5a7.5 7.5 0 0 1-15 0c0-1.7.6-3.2 1.6-4.4.4 1.5 1.2 2.4 2.4 2.7C8 8.5 9 4.7 12 2Z';

const TASK_ICON_PATHS: Record<WidgetTask['icon'], string> = {
  riddle: 'M21 8.5a5.5 5.5 0 1 1-11 0 5.5 5.5 0 0 1 11 0ZM11.6 12.4 3 21M5 19l2.5 2.5M8 16l2.5 2.5',
  practice: 'M3 9l3-3 3 3M6 6v10a2 2 0 0 0 2 2h5M21 15l-3 3-3-3M18 18V8a2 2 0 0 0-2-2h-5',
  done: 'M4 12.5l5 5 11-11',
};

/** AndroidSVG assumes a square picture unless the document states its size. */
function createSvg(width: number, height: number, markup: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${markup}</svg>`;
}

export const ARCH_SVG = createSvg(ARCH_WIDTH, ARCH_HEIGHT, ARCH_MARKUP);

export const LIT_ARCH_SVG = createSvg(ARCH_WIDTH, ARCH_HEIGHT + FLOOR_LIGHT_HEIGHT, ARCH_MARKUP + FLOOR_LIGHT_MARKUP);

export function createFlameSvg(color: string): string {
  return createSvg(ICON_VIEW_SIZE, ICON_VIEW_SIZE, `<path d="${FLAME_PATH}" fill="${color}"/>`);
}

export function createTaskIconSvg(icon: WidgetTask['icon']): string {
  const stroke = `stroke="${WIDGET_COLORS[icon]}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"`;
  return createSvg(ICON_VIEW_SIZE, ICON_VIEW_SIZE, `<path d="${TASK_ICON_PATHS[icon]}" fill="none" ${stroke}/>`);
}
