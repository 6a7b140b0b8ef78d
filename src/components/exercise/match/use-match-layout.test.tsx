import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { getCharacterWidth } from '@/ui/theme/code-metrics';
import { SCREEN_MARGIN } from '@/ui/theme/metrics';

import { useMatchLayout } from './use-match-layout';

const WINDOW_WIDTH = 390;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function getMaxCodeFontScale(codes) {
  Dimensions.set({ window: { width: WINDOW_WIDTH, height: 844, scale: 3, fontScale: 2 } });
  const wrapper = ({ children }) => <SafeAreaInsetsContext value={NO_INSETS}>{children}</SafeAreaInsetsContext>;
  return renderHook(() => useMatchLayout(codes), { wrapper }).result.current.maxCodeFontScale;
}

describe('at a font scale of 2', () => {
  it('keeps codes that differ only by a space on one line', () => {
    const spacedCode = 'rm -r shelves/Rose/ Edith';

    const fontScale = getMaxCodeFontScale([spacedCode, 'rm -r shelves/Rose/Edith']);

    const codeWidth = spacedCode.length * getCharacterWidth('codeStrong', fontScale);
    expect(codeWidth).toBeLessThan(WINDOW_WIDTH - 2 * SCREEN_MARGIN);
  });

  it('scales other codes fully', () => {
    expect(getMaxCodeFontScale(['rm shelves/Rose/Edith', 'rm -r shelves/Rose/Edith'])).toBe(2);
  });
});
