import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { atom, useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { loadStatusAtom } from '@/state/load-status';
import { deviceSettingsAtom } from '@/state/settings';
import { FONT_SOURCES } from '@/ui/theme/fonts';
import { createStylesHook } from '@/ui/theme/theme';

import { ErrorScreen } from './error-screen';
import { LoadFailureScreen } from './load-failure-screen';
import { ReminderTapHandler } from './reminder-tap-handler';
import { SaveFailureBanner } from './save-failure-banner';

/** The routes that are unreachable before onboarding is done. The first one opens when it is. */
const MAIN_ROUTE_NAMES = [
  '(tabs)',
  'lesson/[lessonId]',
  'practice',
  'resources',
  'riddle',
  'riddles',
  'settings',
  'topic/[topicId]',
];

const isOnboardingDoneAtom = atom((get) => get(deviceSettingsAtom).isOnboardingDone);

export function RootLayout(): ReactElement {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadStatus = useAtomValue(loadStatusAtom);
  const isOnboardingDone = useAtomValue(isOnboardingDoneAtom);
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
      <Stack
        // A boundary around each screen keeps the navigator mounted, so that the user can leave a failing route.
        unstable_screenErrorBoundary={ErrorScreen}
        screenOptions={{ headerShown: false, contentStyle: styles.background }}
      >
        <Stack.Protected guard={isOnboardingDone}>
          {MAIN_ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isOnboardingDone}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ReminderTapHandler />
      <SaveFailureBanner />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
}));
