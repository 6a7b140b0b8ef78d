import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { type ArchPalette, MAIN_ARCH_PALETTE } from '../theme/arch-palettes';
import {
  ARCH_HEIGHT,
  ARCH_WIDTH,
  type ArchSymbol,
  createRingPath,
  FLOOR_LIGHT_HEIGHT,
  FLOOR_LIGHT_PATH,
  STONE_JOINTS_PATH,
  SYMBOL_PATHS,
  SYMBOL_STROKE_WIDTH,
} from './arch-geometry';

interface ArchIllustrationProps {
  width: number;
  palette?: ArchPalette;
  symbol?: ArchSymbol;
  hasFloorLight?: boolean;
}

/** The stonework, for use inside an `Svg` with the arch's coordinate system. */
export function ArchRings({ palette }: { palette: ArchPalette }): ReactElement {
  return (
    <>
      {palette.ramp.map((color, ringIndex) => (
        <Path key={ringIndex} d={createRingPath(ringIndex)} fill={color} />
      ))}
      <Path d={STONE_JOINTS_PATH} stroke={palette.background} strokeOpacity={0.35} />
    </>
  );
}

function FloorLight({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.5} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={FLOOR_LIGHT_PATH} fill={`url(#${gradientId})`} />
    </>
  );
}

export const ArchIllustration = memo(function ArchIllustration({
  width,
  palette = MAIN_ARCH_PALETTE,
  symbol = 'prompt',
  hasFloorLight = false,
}: ArchIllustrationProps): ReactElement {
  const viewBoxHeight = ARCH_HEIGHT + (hasFloorLight ? FLOOR_LIGHT_HEIGHT : 0);
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * viewBoxHeight) / ARCH_WIDTH} viewBox={`0 0 ${ARCH_WIDTH} ${viewBoxHeight}`}>
        <ArchRings palette={palette} />
        <Path
          d={SYMBOL_PATHS[symbol]}
          fill="none"
          stroke={palette.background}
          strokeWidth={SYMBOL_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {hasFloorLight && <FloorLight color={palette.ramp[5]} />}
      </Svg>
    </View>
  );
});
