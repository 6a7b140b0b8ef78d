import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import ScanText from 'lucide-react-native/icons/scan-text';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/ui/icon';
import { SPACING } from '@/ui/theme/metrics';
import { createStylesHook, useColors } from '@/ui/theme/theme';
import { FONT_FAMILIES } from '@/ui/theme/typography';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'read', title: 'Read', icon: ScanText },
  { name: 'learn', title: 'Learn', icon: MapIcon },
  { name: 'shell', title: 'Shell', icon: SquareTerminal },
  { name: 'knowledge', title: 'Knowledge', icon: BookOpen },
];

export function TabsLayout(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: styles.scene,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + bottom }],
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'accentText' : 'textMuted'} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = createStylesHook((colors) => ({
  scene: { backgroundColor: colors.background },
  tabBar: { paddingTop: SPACING.xs, backgroundColor: colors.surface, borderColor: colors.border, elevation: 0 },
  label: {
    fontFamily: FONT_FAMILIES.sansStrong,
    fontWeight: 'normal',
    fontSize: 10.5,
    lineHeight: 14,
    marginHorizontal: -SPACING.xs,
    maxWidth: 80,
  },
}));
