import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type RaisedColors, RaisedPressable } from '@/ui/controls/raised-pressable';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import type { ColorName } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

import { KEY_COLORS, type KeyState } from '../tokens/token-key';

const PAIR_COLORS: ColorName[] = ['option', 'expansion', 'text', 'operator'];
const SPOKEN_STATES: Record<KeyState, string> = { idle: '', selected: '', correct: ', right', wrong: ', wrong' };

export interface MatchTileProps {
  label: string;
  accessibilityValue?: AccessibilityValue;
  state: KeyState;
  /** Starts at 1, and is the same on both tiles of a pairing. Undefined if the tile is not paired. */
  pairNumber: number | undefined;
  isDisabled: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function getTileColors(state: KeyState, pairNumber: number | undefined): RaisedColors {
  const pairColor = state === 'idle' && pairNumber !== undefined ? PAIR_COLORS[pairNumber - 1] : undefined;
  return pairColor ? { face: 'surface', border: pairColor, edge: pairColor } : KEY_COLORS[state];
}

export function MatchTile({
  label,
  accessibilityValue,
  state,
  pairNumber,
  isDisabled,
  onPress,
  style,
  children,
}: MatchTileProps): ReactElement {
  const colors = useColors();
  const colorNames = getTileColors(state, pairNumber);
  const isPaired = pairNumber !== undefined;
  return (
    <View style={style}>
      <RaisedPressable
        label={isPaired ? `${label}, pair ${pairNumber}${SPOKEN_STATES[state]}` : label}
        accessibilityValue={accessibilityValue}
        accessibilityState={{ selected: state === 'selected' }}
        disabled={isDisabled}
        onPress={() => onPress()}
        colorNames={colorNames}
        style={styles.button}
        faceStyle={styles.face}
      >
        {children}
      </RaisedPressable>
      {isPaired && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors[colorNames.edge] }]}>
          <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={1.3}>
            {pairNumber}
          </Text>
          {isDisabled && <Icon icon={state === 'correct' ? Check : X} color="surface" size={14} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  face: { paddingHorizontal: SPACING.sm },
  badge: {
    position: 'absolute',
    pointerEvents: 'none',
    top: -9,
    left: -6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
  },
});
