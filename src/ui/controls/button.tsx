import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '../display/icon';
import { Text } from '../display/text';
import type { ColorName } from '../theme/colors';
import { type RaisedColors, RaisedPressable } from './raised-pressable';

const BUTTON_COLORS = {
  primary: { face: 'accent', border: 'accent', edge: 'accentShadow', content: 'onAccent' },
  secondary: { face: 'surface', border: 'border', edge: 'border', content: 'text' },
  disabled: { face: 'surfaceMuted', border: 'surfaceMuted', edge: 'surfaceMuted', content: 'textMuted' },
} satisfies Record<string, RaisedColors & { content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary';
  icon?: LucideIcon;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colorNames = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <RaisedPressable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      colorNames={colorNames}
      style={style}
      faceStyle={styles.face}
    >
      {icon && <Icon icon={icon} color={colorNames.content} />}
      <Text variant="button" color={colorNames.content} isCentered>
        {label}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 54 },
});
