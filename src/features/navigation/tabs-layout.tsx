import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import ScanText from 'lucide-react-native/icons/scan-text';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DARK_COLORS } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';
import { FONT_FAMILIES } from '@/ui/theme/typography';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'read', title: 'Read', icon: ScanText },
  { name: 'learn', title: 'Learn', icon: MapIcon },
  { name: 'shell', title: 'Shell', icon: SquareTerminal, isAlwaysDark: true },
  { name: 'knowledge', title: 'Knowledge', icon: BookOpen },
];

export function TabsLayout(): ReactElement {
  const themeColors = useColors();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
      }}
    >
      {TABS.map(({ name, title, icon: TabIcon, isAlwaysDark }) => {
        // The whole bar takes the colors of the focused tab.
        const colors = isAlwaysDark ? DARK_COLORS : themeColors;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              sceneStyle: { backgroundColor: colors.background },
              tabBarActiveTintColor: colors.accentText,
              tabBarInactiveTintColor: colors.textMuted,
              tabBarStyle: [styles.tabBar, { height, backgroundColor: colors.surface, borderColor: colors.border }],
              tabBarIcon: ({ color }) => (
                <View aria-hidden>
                  <TabIcon color={color} size={24} />
                </View>
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs, elevation: 0 },
  label: {
    fontFamily: FONT_FAMILIES.sansStrong,
    fontWeight: 'normal',
    fontSize: 10.5,
    lineHeight: 14,
    marginHorizontal: -SPACING.xs,
    maxWidth: 80,
  },
});
