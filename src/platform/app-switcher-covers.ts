import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';

import type { AppSwitcherCover } from '@/services/app-switcher-cover';

const MAX_BLUR_INTENSITY = 1;

/** Blurs the app while it is inactive. Screenshots still work. */
export const iosAppSwitcherCover: AppSwitcherCover = {
  enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  disable: () => disableAppSwitcherProtectionAsync(),
};

/** Sets FLAG_SECURE, which blanks the snapshot and also blocks screenshots. */
export const androidAppSwitcherCover: AppSwitcherCover = {
  enable: () => preventScreenCaptureAsync(),
  disable: () => allowScreenCaptureAsync(),
};
