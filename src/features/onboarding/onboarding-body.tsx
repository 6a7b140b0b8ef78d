import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { type ArchSymbol, LIT_ARCH_ASPECT_RATIO } from '@/ui/arch/arch-geometry';
import { LitArch } from '@/ui/arch/lit-arch';
import { Text } from '@/ui/display/text';
import { ScreenScrollView } from '@/ui/layout/screen';
import type { ArchPalette } from '@/ui/theme/arch-palettes';
import { SCREEN_MARGIN, SPACING } from '@/ui/theme/metrics';

const MIN_ARCH_WIDTH = 64;
const MAX_ARCH_WIDTH = 440;
const MAX_ARCH_WIDTH_WITH_CONTROLS = 280;

interface OnboardingBodyProps {
  symbol: ArchSymbol;
  palette?: ArchPalette;
  title: string;
  message: string;
  /** The page's controls. */
  children?: ReactNode;
}

/** The arch fills the space that the text and controls leave, and is omitted if there is too little. */
export function OnboardingBody({ symbol, palette, title, message, children }: OnboardingBodyProps): ReactElement {
  const [archWidth, setArchWidth] = useState(0);
  const hasControls = children !== undefined;

  function updateArchWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const maxWidth = hasControls ? MAX_ARCH_WIDTH_WITH_CONTROLS : MAX_ARCH_WIDTH;
    setArchWidth(Math.min(maxWidth, layout.width, layout.height * LIT_ARCH_ASPECT_RATIO));
  }

  return (
    <ScreenScrollView>
      <View style={styles.illustrationArea} onLayout={updateArchWidth}>
        <View style={styles.illustration}>
          {archWidth >= MIN_ARCH_WIDTH && <LitArch width={archWidth} symbol={symbol} palette={palette} />}
        </View>
      </View>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {hasControls && <View style={styles.controls}>{children}</View>}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  illustrationArea: { flexGrow: 1, marginTop: SPACING.sm, marginHorizontal: -SCREEN_MARGIN },
  illustration: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  controls: { gap: SPACING.md, marginTop: SPACING.sm },
});
