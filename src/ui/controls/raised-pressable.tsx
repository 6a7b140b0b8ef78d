import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { useSingleTapHandler } from './double-tap-blocker';
import type { TouchableProps } from './touchable';

const EDGE_HEIGHT = 4;

export interface RaisedColors {
  face: ColorName;
  border: ColorName;
  edge: ColorName;
}

interface RaisedSurfaceProps {
  colorNames: RaisedColors;
  radius?: number;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A key with a lower edge that collapses while `isPressed` is true. */
export function RaisedSurface({
  colorNames,
  radius = RADII.button,
  faceStyle,
  isPressed,
  children,
}: RaisedSurfaceProps & { isPressed: boolean }): ReactElement {
  const colors = useColors();
  const faceColors = { backgroundColor: colors[colorNames.face], borderColor: colors[colorNames.border] };
  return (
    <View style={styles.surface}>
      <View style={[styles.edge, { borderRadius: radius, backgroundColor: colors[colorNames.edge] }]} />
      <View style={[styles.face, faceColors, { borderRadius: radius }, faceStyle, isPressed && styles.pressedFace]}>
        {children}
      </View>
    </View>
  );
}

export function RaisedPressable({
  label,
  colorNames,
  radius,
  faceStyle,
  onPress,
  children,
  ...props
}: RaisedSurfaceProps & Omit<TouchableProps, 'children'>): ReactElement {
  const handleSingleTap = useSingleTapHandler(onPress);
  return (
    <Pressable role="button" aria-label={label} onPress={handleSingleTap} {...props}>
      {({ pressed }) => (
        <RaisedSurface colorNames={colorNames} radius={radius} faceStyle={faceStyle} isPressed={pressed}>
          {children}
        </RaisedSurface>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: { flexGrow: 1, paddingBottom: EDGE_HEIGHT },
  edge: { position: 'absolute', top: EDGE_HEIGHT, right: 0, bottom: 0, left: 0 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
  },
  pressedFace: { transform: [{ translateY: EDGE_HEIGHT }] },
});
