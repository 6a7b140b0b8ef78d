import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

const HEIGHT_RATIO = 1.14;
const BASE_RADIUS_RATIO = 0.2;

interface ArchMarkerProps {
  width: number;
  backgroundColor: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A small doorway shape around an icon or a number. */
export function ArchMarker({ width, backgroundColor, style, children }: ArchMarkerProps): ReactElement {
  const shape = {
    width,
    height: Math.round(width * HEIGHT_RATIO),
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    borderBottomLeftRadius: width * BASE_RADIUS_RATIO,
    borderBottomRightRadius: width * BASE_RADIUS_RATIO,
  };
  return <View style={[styles.marker, shape, { backgroundColor }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center', paddingTop: 2 },
});
