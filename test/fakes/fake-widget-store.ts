import type { WidgetTimeline } from '@/engine/widget/widget-timeline';
import type { WidgetStore } from '@/services/widget-store';

export class FakeWidgetStore implements WidgetStore {
  timeline: WidgetTimeline = [];
  shouldFail = false;

  async publishTimeline(timeline: WidgetTimeline): Promise<void> {
    if (this.shouldFail) {
      throw new Error('FakeWidgetStore.shouldFail is true.');
    }
    this.timeline = timeline;
  }
}
