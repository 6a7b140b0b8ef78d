import { readFileSync } from 'node:fs';

import { ARCH_SVG, createFlameSvg, createTaskIconSvg } from '@/platform/widgets/android-widget-art';
import { WIDGET_COLORS } from '@/platform/widgets/widget-colors';
import { createWidgetContent } from '@/platform/widgets/widget-content';
import { ARCH_HEIGHT, ARCH_WIDTH, createRingPath, SYMBOL_PATHS } from '@/ui/arch/arch-geometry';
import { ARCH_MARKUP } from '@/ui/arch/arch-markup';
import { MAIN_ARCH_PALETTE } from '@/ui/theme/arch-palettes';

import { launchBrowser } from './browser/launch-browser';

const ICON_SIZE = { width: 1024, height: 1024 };
const { background, ramp } = MAIN_ARCH_PALETTE;

/** Android keeps only the alpha channel of a notification icon, so the prompt is cut out of the doorway. */
const DOORWAY_SILHOUETTE_MARKUP = `
  <mask id="doorway">
    <path d="${createRingPath(ramp.length - 1)}" fill="white"/>
    <path d="${SYMBOL_PATHS.prompt}" fill="none" stroke="black" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <rect width="${ARCH_WIDTH}" height="180" fill="white" mask="url(#doorway)"/>`;

/** `viewSize` is the visible square in arch coordinates, and `viewBottom` its lower edge. */
function createIconHtml(markup: string, viewSize: number, viewBottom: number, backgroundColor = 'transparent'): string {
  const viewBox = `${(ARCH_WIDTH - viewSize) / 2} ${viewBottom - viewSize} ${viewSize} ${viewSize}`;
  return `<body style="margin: 0; background: ${backgroundColor}"><svg viewBox="${viewBox}" display="block">${markup}</svg>`;
}

function createFontFace(family: string, fontPath: string): string {
  const fontData = readFileSync(`node_modules/@expo-google-fonts/${fontPath}`, 'base64');
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${fontData}) }`;
}

/** The sample that Android's widget picker shows. */
function createWidgetPreviewHtml(): string {
  const content = createWidgetContent({ date: '2027-01-09', streak: 12, dueCount: 4, riddleStatus: 'notPlayed' });
  return `<style>
      ${createFontFace('Fraunces', 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf')}
      ${createFontFace('Inter', 'inter/600SemiBold/Inter_600SemiBold.ttf')}
      body { margin: 0; font: 32px Inter; color: ${WIDGET_COLORS.text} }
      main { display: flex; height: 100vh; border-radius: 40px; overflow: hidden; background: ${WIDGET_COLORS.background} }
      main > svg { align-self: end; width: 340px; height: auto }
      section { display: flex; flex: 1; flex-direction: column; padding: 24px 0 20px 32px }
      header, p { display: flex; align-items: center; gap: 12px; margin: 0 }
      header { margin-bottom: auto; font: 64px Fraunces }
      header svg { width: 56px; height: 56px }
      small { margin-top: 18px; font: 30px Inter; color: ${WIDGET_COLORS.textMuted} }
      p svg { width: 36px; height: 60px }
    </style>
    <main>
      <section>
        <header>${createFlameSvg(WIDGET_COLORS.streak)}${content.streak}<small>${content.streakUnit}</small></header>
        ${content.tasks.map(({ icon, label }) => `<p>${createTaskIconSvg(icon)}${label}</p>`).join('')}
      </section>
      ${ARCH_SVG}
    </main>`;
}

const IMAGES = [
  { name: 'icon', size: ICON_SIZE, html: createIconHtml(ARCH_MARKUP, 196, ARCH_HEIGHT, background) },
  // Android crops these two images to a circle that is about two thirds as wide.
  { name: 'adaptive-icon', size: ICON_SIZE, html: createIconHtml(ARCH_MARKUP, 470, 362) },
  { name: 'splash', size: ICON_SIZE, html: createIconHtml(ARCH_MARKUP, 400, 315) },
  {
    name: 'notification-icon',
    size: { width: 96, height: 96 },
    html: createIconHtml(DOORWAY_SILHOUETTE_MARKUP, 112, 187),
  },
  { name: 'widget-preview', size: { width: 680, height: 320 }, html: createWidgetPreviewHtml() },
];

async function renderImages(): Promise<void> {
  const browser = await launchBrowser();
  for (const { name, size, html } of IMAGES) {
    const page = await browser.newPage({ viewport: size });
    await page.setContent(html);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
