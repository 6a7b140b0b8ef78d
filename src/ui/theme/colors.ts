const SHARED_COLORS = {
  accent: '#FFB52E',
  accentShadow: '#C9830A',
  onAccent: '#1E1B2E',
  terminalBackground: '#0E0C18',
  prompt: '#9A93AE',
  directory: '#8DB8FF',
  scrim: '#0E0C18A6',
  textSelection: '#FFB52E59',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F8F3EA',
  surface: '#FFFFFF',
  surfaceMuted: '#EFE7D8',
  border: '#E3D9C6',
  text: '#1E1B2E',
  textMuted: '#655F73',
  accentText: '#8A5200',
  accentBackground: '#FFEDC7',
  success: '#17734A',
  successBackground: '#DDF3E5',
  danger: '#B92B27',
  dangerBackground: '#FDE5E1',
  caution: '#855A00',
  cautionBackground: '#FFF0C9',
  command: '#8A5200',
  option: '#096B72',
  string: '#2F6F1F',
  expansion: '#6B3FC4',
  operator: '#B02469',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#14121F',
  surface: '#211E31',
  surfaceMuted: '#1A1828',
  border: '#353049',
  text: '#F5EFE3',
  textMuted: '#A9A2BA',
  accentText: '#FFC55C',
  accentBackground: '#3A2D17',
  success: '#6FDBA0',
  successBackground: '#16332A',
  danger: '#FF9088',
  dangerBackground: '#3F1D24',
  caution: '#FFCF66',
  cautionBackground: '#392E16',
  command: '#FFC55C',
  option: '#6BDAD8',
  string: '#A5DF8A',
  expansion: '#C4A8FF',
  operator: '#FF8FBD',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'caution' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  caution: { foreground: 'caution', background: 'cautionBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
};
