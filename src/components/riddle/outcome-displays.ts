import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';

/** The props of an `ArchIcon`, by the outcome of a riddle attempt. */
export const RIDDLE_OUTCOME_DISPLAYS = {
  inProgress: { icon: Hourglass, tone: 'accent' },
  solved: { icon: Check, tone: 'success' },
  gaveUp: { icon: Flag, tone: 'neutral' },
} as const;
