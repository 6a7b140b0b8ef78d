import { createWidgetTimeline } from '@/engine/widget/widget-timeline';
import type { Unsubscribe } from '@/services/emitter';

import type { AppStore } from '../app-store';
import { servicesAtom } from '../dependencies';
import { progressDataAtom } from '../progress/progress';
import { startReconciler } from './reconciler';

async function publishWidgetTimeline(store: AppStore): Promise<void> {
  const { clock, widgetStore } = store.get(servicesAtom);
  try {
    await widgetStore.publishTimeline(createWidgetTimeline(store.get(progressDataAtom), clock.getTime()));
  } catch {
    // The widgets keep their previous timeline, which expires by itself, and the next run tries again.
  }
}

export function startWidgetReconciler(store: AppStore): Unsubscribe {
  return startReconciler(store, [progressDataAtom], () => publishWidgetTimeline(store));
}
