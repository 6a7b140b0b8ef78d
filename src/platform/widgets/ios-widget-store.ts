import { createWidget } from 'expo-widgets';

import type { WidgetSnapshot } from '@/engine/widget/widget-timeline';
import type { WidgetStore } from '@/services/widget-store';

import { IosWidgetLayout, type IosWidgetProps } from './ios-widget-layout';
import { WIDGET_COLORS } from './widget-colors';
import { createWidgetContent, EMPTY_WIDGET_LINK, WIDGET_NAME } from './widget-content';

function createProps(snapshot: WidgetSnapshot | null): IosWidgetProps {
  return { colors: WIDGET_COLORS, content: snapshot ? createWidgetContent(snapshot) : EMPTY_WIDGET_LINK };
}

export function createIosWidgetStore(): WidgetStore {
  const widget = createWidget(WIDGET_NAME, IosWidgetLayout);
  return {
    publishTimeline: async (timeline) =>
      widget.updateTimeline(
        timeline.map(({ time, snapshot }) => ({ date: new Date(time), props: createProps(snapshot) })),
      ),
  };
}
