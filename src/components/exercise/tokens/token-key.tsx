import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type RaisedColors, RaisedSurface } from '@/ui/controls/raised-pressable';
import { RADII } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

import type { CodeSegment } from './highlight-tokens';
import { SegmentedCode } from './segmented-code';
import type { TokenSize } from './use-token-size';

export type KeyState = 'idle' | 'selected' | 'correct' | 'wrong';

export const KEY_COLORS: Record<KeyState, RaisedColors> = {
  idle: { face: 'surface', border: 'border', edge: 'border' },
  selected: { face: 'accentBackground', border: 'accentShadow', edge: 'accentShadow' },
  correct: { face: 'successBackground', border: 'success', edge: 'success' },
  wrong: { face: 'dangerBackground', border: 'danger', edge: 'danger' },
};

interface TokenKeyProps {
  text: string;
  size: TokenSize;
  state?: KeyState;
  /** The highlighted form of `text`, if the token is part of a line. */
  segments?: readonly CodeSegment[];
  isPressed?: boolean;
}

/** The appearance of a token. Its parent handles touches. */
export function TokenKey({
  text,
  size: { variant, maxWidth },
  state = 'idle',
  segments = [{ text, role: 'plain' }],
  isPressed = false,
}: TokenKeyProps): ReactElement {
  return (
    <RaisedSurface colorNames={KEY_COLORS[state]} radius={RADII.key} faceStyle={{ maxWidth }} isPressed={isPressed}>
      <SegmentedCode segments={segments} variant={variant} />
    </RaisedSurface>
  );
}

/** Occupies the position of a used token, so that its neighbors do not move. */
export function TokenPlaceholder({ text, size }: Pick<TokenKeyProps, 'text' | 'size'>): ReactElement {
  return (
    <View aria-hidden style={[styles.placeholder, { backgroundColor: useColors().surfaceMuted }]}>
      <View style={styles.hidden}>
        <TokenKey text={text} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { borderRadius: RADII.key },
  hidden: { opacity: 0 },
});
