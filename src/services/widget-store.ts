import type { WidgetTimeline } from '@/engine/widget/widget-timeline';

/** The storage that the system's widgets read while the app is not running. */
export interface WidgetStore {
  /** Replaces the stored timeline and redraws every widget. Rejects on failure. */
  publishTimeline(timeline: WidgetTimeline): Promise<void>;
}
