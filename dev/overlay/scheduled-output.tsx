import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTriggerTime, type Reminder } from '@/engine/reminder/reminder';
import type { WidgetTimeline } from '@/engine/widget/widget-timeline';
import { createWidgetContent, EMPTY_WIDGET_LINK } from '@/platform/widgets/widget-content';
import { TextButton } from '@/ui/controls/text-button';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

import type { PreviewServices } from '../services/preview-services';

const COLLAPSED_ROW_COUNT = 2;

interface TimedRow {
  time: number;
  text: string;
}

function createReminderRow(reminder: Reminder): TimedRow {
  return { time: getTriggerTime(reminder), text: `${reminder.title}\n${reminder.body}` };
}

function createWidgetRow({ time, snapshot }: WidgetTimeline[number]): TimedRow {
  return { time, text: snapshot ? createWidgetContent(snapshot).spokenSummary : EMPTY_WIDGET_LINK.label };
}

function TimedList({ title, rows }: { title: string; rows: TimedRow[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View style={styles.list}>
      <Text variant="label" color="textMuted">
        {title}: {rows.length}
      </Text>
      {visibleRows.map(({ time, text }) => (
        <Text key={time} variant="secondary">
          <Text variant="secondary" color="textMuted">
            {dayjs(time).format('ddd D MMM, HH:mm')}
          </Text>
          {` ${text}`}
        </Text>
      ))}
      {visibleRows.length < rows.length && <TextButton label="Show all" onPress={() => setIsExpanded(true)} />}
    </View>
  );
}

/** Shows what the app has handed to the system's notifications and widgets. */
export function ScheduledOutput({ services }: { services: PreviewServices }): ReactElement {
  const { reminderScheduler, widgetStore } = services;
  return (
    <>
      <TimedList title="Delivered reminders" rows={reminderScheduler.listPresentedReminders().map(createReminderRow)} />
      <TimedList title="Scheduled reminders" rows={reminderScheduler.listPendingReminders().map(createReminderRow)} />
      <TimedList title="Widget timeline" rows={widgetStore.timeline.map(createWidgetRow)} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { alignItems: 'flex-start', gap: SPACING.xs },
});
