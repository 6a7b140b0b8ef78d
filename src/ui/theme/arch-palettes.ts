export interface ArchPalette {
  background: string;
  /** From the outermost ring to the doorway. */
  ramp: readonly [string, string, string, string, string, string];
}

export const MAIN_ARCH_PALETTE: ArchPalette = {
  background: '#1D1933',
  ramp: ['#2B2548', '#403163', '#6A4470', '#B5645F', '#F0974A', '#FFD27A'],
};
