import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { AttemptState } from '@/engine/riddle/riddle-attempt';
import type { Tone } from '@/ui/theme/colors';

export const OUTCOME_DISPLAYS: Record<AttemptState['outcome'], { icon: LucideIcon; tone: Tone }> = {
  inProgress: { icon: Hourglass, tone: 'accent' },
  solved: { icon: KeyRound, tone: 'success' },
  gaveUp: { icon: Flag, tone: 'neutral' },
};
