import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { ARCH_HEIGHT, ARCH_WIDTH } from '@/ui/arch/arch-geometry';
import { ArchRings } from '@/ui/arch/arch-illustration';
import { SlideIn } from '@/ui/motion/slide-in';
import { MAIN_ARCH_PALETTE } from '@/ui/theme/arch-palettes';
import { ANIMATION_DURATION_MS, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';
import { FONT_FAMILIES } from '@/ui/theme/typography';

const SCENE_HEIGHT = ARCH_HEIGHT + 32;
const SCALE = 0.9;
const SVG_PROPS = {
  width: SCALE * ARCH_WIDTH,
  height: SCALE * SCENE_HEIGHT,
  viewBox: `0 0 ${ARCH_WIDTH} ${SCENE_HEIGHT}`,
};

// Every path uses the coordinate system of the arch.
const HULL_PATH = 'M40 172h118l50-7-19 35H48Z';
const WATERLINE_PATH = 'M46.6 195h145.1l-2.7 5H48Z';
const DECKS_PATH = 'M54 172v-17h106l12 15-14 2ZM76 155v-14h62l9 14Z';
const WINDOWS_PATH = 'M63 163.5h92M85 148h50';
const FUNNEL_PATH = 'M92 141l-3-20h17l5 20Z';
const RIGGING_PATH = 'M128 141v-35M128 106l78 59';
const BUNTING_PATH = 'M137 113l8 6-9 4ZM152 124l8 6-9 4ZM167 135.5l8 6-9 4ZM182 147l8 6-9 4Z';
/** From the waterline down. */
const RIPPLE_PATHS = ['M8 206h44m12 0h108m12 0h48', 'M36 214h62m14 0h40m12 0h42', 'M72 222h36m12 0h52'];

/** The ferry of the epilogue, in front of the arch. */
export function FerryIllustration(): ReactElement {
  const colors = useColors();
  const { background, ramp } = MAIN_ARCH_PALETTE;
  return (
    <View aria-hidden style={styles.scene}>
      <Svg {...SVG_PROPS}>
        <ArchRings palette={MAIN_ARCH_PALETTE} />
        {RIPPLE_PATHS.map((path, index) => (
          <Path key={path} d={path} stroke={ramp.at(-2 - index)} strokeWidth={3} strokeLinecap="round" />
        ))}
      </Svg>
      <SlideIn offsetX={-2 * SPACING.xxl} delayMs={ANIMATION_DURATION_MS} style={StyleSheet.absoluteFill}>
        <Svg {...SVG_PROPS}>
          <Path d={RIGGING_PATH} fill="none" stroke={background} strokeWidth={1.5} strokeLinecap="round" />
          <Path d={BUNTING_PATH} fill={colors.text} />
          <Path d={FUNNEL_PATH} fill={background} />
          <Path d={DECKS_PATH} fill={colors.text} />
          <Path d={WINDOWS_PATH} stroke={ramp[1]} strokeWidth={6} strokeDasharray="8 6" />
          <Path d={HULL_PATH} fill={background} />
          <Path d={WATERLINE_PATH} fill={ramp[3]} />
          <SvgText x={120} y={188} fill={ramp[5]} fontFamily={FONT_FAMILIES.serif} fontSize={12} textAnchor="middle">
            EDITH ROSE
          </SvgText>
        </Svg>
      </SlideIn>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center' },
});
