import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { TimePickerProps } from '@/services/time-picker';
import { useIsDarkTheme } from '@/ui/theme/theme';

/** The picker needs a full date. This one has no daylight saving transition, so every time of day exists on it. */
const REFERENCE_DATE = '2025-01-15';

function parseTime(time: string): Date {
  return dayjs(`${REFERENCE_DATE} ${time}`).toDate();
}

function formatTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}

export function IosTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  const isDarkTheme = useIsDarkTheme();
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant={isDarkTheme ? 'dark' : 'light'}
      value={parseTime(time)}
      onValueChange={(_event, date) => onChange(formatTime(date))}
    />
  );
}

/** Uses the imperative API, because the library's component resets the open dialog whenever a callback changes. */
export function AndroidTimePicker({ time, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(time),
      onValueChange: (_event, date) => {
        onChange(formatTime(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}
