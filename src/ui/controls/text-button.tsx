import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../display/icon';
import { Text } from '../display/text';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: ColorName;
}

export function TextButton({ label, onPress, icon, color = 'accentText' }: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="bodyStrong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
