import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntryProgress } from '../motion/use-entry-progress';
import { type ArchPalette, MAIN_ARCH_PALETTE } from '../theme/arch-palettes';
import type { ArchSymbol } from './arch-geometry';
import { ArchIllustration } from './arch-illustration';

const LIGHT_DELAY_MS = 160;

interface LitArchProps {
  width: number;
  palette?: ArchPalette;
  symbol?: ArchSymbol;
}

function dimPalette({ background, ramp: [outerColor, innerColor] }: ArchPalette): ArchPalette {
  return { background, ramp: [outerColor, outerColor, innerColor, innerColor, outerColor, background] };
}

/** A centered arch that lights up just after it mounts. It looks best on the dark colors. */
export function LitArch({ width, palette = MAIN_ARCH_PALETTE, symbol }: LitArchProps): ReactElement {
  const progress = useEntryProgress(LIGHT_DELAY_MS);
  const litStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <View style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <ArchIllustration width={width} palette={dimPalette(palette)} symbol={symbol} />
      </View>
      <Animated.View style={litStyle}>
        <ArchIllustration width={width} palette={palette} symbol={symbol} hasFloorLight />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
});
