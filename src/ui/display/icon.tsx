import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`, which keeps the other icons out of the bundle. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  isFilled = false,
}: IconProps): ReactElement {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={colorValue} fill={isFilled ? colorValue : 'none'} size={size} />
    </View>
  );
});
