import type { LucideIcon } from 'lucide-react-native';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Severity } from '@/engine/schema/manual-entry';

export const SEVERITY_DISPLAY: Record<Severity, { label: string; icon: LucideIcon }> = {
  danger: { label: 'Danger', icon: OctagonAlert },
  caution: { label: 'Caution', icon: TriangleAlert },
};
