import { type ArchPalette, MAIN_ARCH_PALETTE } from '../theme/arch-palettes';
import type { ArchSymbol } from './arch-geometry';

interface ChapterArt {
  palette: ArchPalette;
  symbol: ArchSymbol;
}

const FIRST_CHAPTER_ART: ChapterArt = { symbol: 'path', palette: MAIN_ARCH_PALETTE };

const CHAPTER_ART: ChapterArt[] = [
  FIRST_CHAPTER_ART,
  {
    symbol: 'lines',
    palette: { background: '#121C33', ramp: ['#1B2A4A', '#233C6B', '#2F5896', '#4F86C6', '#8FC0EE', '#DDF0FF'] },
  },
  {
    symbol: 'plus',
    palette: { background: '#241A10', ramp: ['#382816', '#553A1A', '#82561E', '#BC8428', '#EBBB4A', '#FFF0B0'] },
  },
  {
    symbol: 'keyhole',
    palette: { background: '#2A1419', ramp: ['#411D24', '#66272E', '#A2433F', '#CF6650', '#F29B76', '#FFDDC0'] },
  },
  {
    symbol: 'asterisk',
    palette: { background: '#11272F', ramp: ['#183A44', '#1C505A', '#23706E', '#3F9984', '#8ACB98', '#E8F5B6'] },
  },
  {
    symbol: 'pipe',
    palette: { background: '#27132B', ramp: ['#3B1C42', '#5A245C', '#8A3278', '#C24F93', '#F08BB4', '#FFDCE6'] },
  },
  {
    symbol: 'dollar',
    palette: { background: '#17163A', ramp: ['#242258', '#34307F', '#5146B0', '#8570DB', '#BDA6F5', '#FFF1C9'] },
  },
];

/** `chapterNumber` starts at 1. */
export function getChapterArt(chapterNumber: number): ChapterArt {
  return CHAPTER_ART[chapterNumber - 1] ?? FIRST_CHAPTER_ART;
}
