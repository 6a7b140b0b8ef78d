import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/services/clipboard';

export const systemClipboard: Clipboard = {
  readText: () => getStringAsync(),
  writeText: async (text) => {
    await setStringAsync(text);
  },
};
