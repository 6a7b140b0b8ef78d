import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from '@/services/time-picker';

/** The picker needs a full date. This one has no daylight saving transition, so every time of day exists on it. */
const REFERENCE_DATE = '2025-01-15';

export function SystemTimePicker({ time, onChange, onClose }: TimePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      value={dayjs(`${REFERENCE_DATE} ${time}`).toDate()}
      onValueChange={(_event, date) => {
        onChange(dayjs(date).format('HH:mm'));
        if (isDialog) {
          onClose();
        }
      }}
      onDismiss={onClose}
    />
  );
}
