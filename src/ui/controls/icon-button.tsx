import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../display/icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Pick<TouchableProps, 'label' | 'style'> {
  icon: LucideIcon;
  onPress(): void;
}

export function IconButton({ label, icon, onPress, style }: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon icon={icon} color="textMuted" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
