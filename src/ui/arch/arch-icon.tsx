import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '../display/icon';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { useColors } from '../theme/theme';
import { ArchMarker } from './arch-marker';

const ICON_SIZE_RATIO = 0.55;

interface ArchIconProps {
  icon: LucideIcon;
  tone: Tone;
  width?: number;
}

export function ArchIcon({ icon, tone, width = 40 }: ArchIconProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <ArchMarker width={width} backgroundColor={useColors()[background]}>
      <Icon icon={icon} color={foreground} size={Math.round(width * ICON_SIZE_RATIO)} />
    </ArchMarker>
  );
}
