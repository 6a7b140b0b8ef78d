import { manual } from '@/content/manual';
import { getSnapshot } from '@/content/snapshots';
import type { GradingContext } from '@/engine/grading/exercise-setup';

/** The bundled content on a terminal as wide as that of a phone. */
export const GRADING_CONTEXT: GradingContext = { manual, getSnapshot, columnCount: 38, isColorEnabled: true };
