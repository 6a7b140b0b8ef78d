import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from './typography';

/** The advance width of every IBM Plex Mono glyph, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

export type CodeVariant = Extract<TextVariant, `code${string}`>;

export function getCharacterWidth(variant: CodeVariant, fontScale: number): number {
  return TEXT_VARIANTS[variant].fontSize * Math.min(fontScale, MAX_FONT_SCALE) * CHARACTER_WIDTH_RATIO;
}

/** Returns the number of terminal characters that fit `width`. */
export function countColumns(width: number, fontScale: number): number {
  return Math.floor(width / getCharacterWidth('code', fontScale));
}
