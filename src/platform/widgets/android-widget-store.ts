import { File, Paths } from 'expo-file-system';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import * as v from 'valibot';

import { findWidgetSnapshot, type WidgetTimeline, WidgetTimelineSchema } from '@/engine/widget/widget-timeline';
import type { Clock } from '@/services/clock';
import type { WidgetStore } from '@/services/widget-store';

import { renderAndroidWidget } from './android-widget-layout';
import { WIDGET_NAME } from './widget-content';

function getTimelineFile(): File {
  return new File(Paths.document, 'widget-timeline.json');
}

/** Resolves to an empty timeline if the file is missing or invalid. */
async function readTimeline(): Promise<WidgetTimeline> {
  try {
    return v.parse(WidgetTimelineSchema, JSON.parse(await getTimelineFile().text()));
  } catch {
    return [];
  }
}

/**
 * Also registers the headless task with which Android redraws a widget: every 30 minutes, and when one is added or
 * resized. No screen is mounted then, so this must be called while the entry module loads.
 */
export function createAndroidWidgetStore(clock: Clock): WidgetStore {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const snapshot = findWidgetSnapshot(await readTimeline(), clock.getTime());
    renderWidget(renderAndroidWidget(snapshot, widgetInfo));
  });

  return {
    publishTimeline: async (timeline) => {
      getTimelineFile().write(JSON.stringify(timeline));
      const snapshot = findWidgetSnapshot(timeline, clock.getTime());
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderAndroidWidget(snapshot, widgetInfo),
      });
    },
  };
}
