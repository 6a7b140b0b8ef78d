import {
  ARCH_HEIGHT,
  ARCH_WIDTH,
  createRingPath,
  STONE_JOINTS_PATH,
  SYMBOL_PATHS,
  SYMBOL_STROKE_WIDTH,
} from '@/ui/arch/arch-geometry';
import { MAIN_ARCH_PALETTE } from '@/ui/theme/arch-palettes';

import { launchBrowser } from './browser/launch-browser';

const IMAGE_SIZE = 1024;
const { background, ramp } = MAIN_ARCH_PALETTE;

/** `viewSize` is the visible square in arch coordinates, and `viewBottom` its lower edge. */
const IMAGES = [
  { path: 'assets/icon.png', viewSize: 196, viewBottom: ARCH_HEIGHT, backgroundColor: background },
  // Android crops these two images to a circle that is about two thirds as wide.
  { path: 'assets/adaptive-icon.png', viewSize: 470, viewBottom: 362, backgroundColor: 'transparent' },
  { path: 'assets/splash.png', viewSize: 400, viewBottom: 315, backgroundColor: 'transparent' },
];

function createHtml({ viewSize, viewBottom, backgroundColor }: (typeof IMAGES)[number]): string {
  return `<body style="margin: 0; background: ${backgroundColor}">
    <svg viewBox="${(ARCH_WIDTH - viewSize) / 2} ${viewBottom - viewSize} ${viewSize} ${viewSize}" display="block">
      ${ramp.map((color, ringIndex) => `<path d="${createRingPath(ringIndex)}" fill="${color}"/>`).join('')}
      <path d="${STONE_JOINTS_PATH}" stroke="${background}" stroke-opacity="0.35"/>
      <path d="${SYMBOL_PATHS.prompt}" fill="none" stroke="${background}" stroke-width="${SYMBOL_STROKE_WIDTH}"
        stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
}

async function renderImages(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(createHtml(image));
    await page.screenshot({ path: image.path, omitBackground: image.backgroundColor === 'transparent' });
  }
  await browser.close();
}

void renderImages();
