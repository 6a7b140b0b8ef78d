import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../theme/colors';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useColors, useIsDarkTheme } from '../theme/theme';

interface ScreenProps {
  /** The tab bar already keeps clear of the home indicator. */
  hasTabBar?: boolean;
  backgroundColor?: ColorName;
  children: ReactNode;
}

/** The root of every screen. It keeps `children` inside the safe area and above the keyboard. */
export function Screen({ hasTabBar = false, backgroundColor = 'background', children }: ScreenProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const isFocused = useIsFocused();
  const padding = { paddingTop: top, paddingRight: right, paddingBottom: hasTabBar ? 0 : bottom, paddingLeft: left };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding may slide under it.
      keyboardVerticalOffset={-padding.paddingBottom}
      style={[styles.fill, { backgroundColor: colors[backgroundColor] }]}
    >
      {isFocused && <StatusBar style={isDarkTheme ? 'light' : 'dark'} />}
      <View style={[styles.fill, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** A centered column with the screen margins and a readable maximum width. */
export function ContentColumn({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.column, style]} {...props} />;
}

/** The scrolling body of a screen, laid out as a `ContentColumn`. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.scrollContent, contentContainerStyle]}
      {...props}
    />
  );
}

/** Holds a screen's primary action below its scrolling body. */
export function ScreenFooter({ style, ...props }: ViewProps): ReactElement {
  return <ContentColumn style={[styles.footer, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SCREEN_MARGIN },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xl },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
