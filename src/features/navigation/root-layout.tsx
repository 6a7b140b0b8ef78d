import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { loadStatusAtom } from '@/state/load-status';
import { FONT_SOURCES } from '@/ui/theme/fonts';
import { createStylesHook } from '@/ui/theme/theme';

import { LoadFailureScreen } from './load-failure-screen';
import { SaveFailureBanner } from './save-failure-banner';

export function RootLayout(): ReactElement {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadStatus = useAtomValue(loadStatusAtom);
  const isLoading = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return <View style={styles.background} />;
  }
  if (loadStatus !== 'ready') {
    return <LoadFailureScreen isUpdateRequired={loadStatus === 'newerVersion'} />;
  }
  return (
    <View style={styles.background}>
      <Stack screenOptions={{ headerShown: false, contentStyle: styles.background }} />
      <SaveFailureBanner />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
}));
