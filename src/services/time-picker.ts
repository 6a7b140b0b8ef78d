import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** The selected time of day as `HH:mm`. */
  time: string;
  onChange(time: string): void;
  /** The picker has closed itself, and its parent must unmount it. */
  onClose(): void;
}

/**
 * Mount it only while the user is choosing. On iOS it is an inline wheel that calls `onChange` at every turn and
 * never closes itself. On Android it is a modal dialog that calls `onChange` if confirmed, and then `onClose`.
 */
export type TimePicker = ComponentType<TimePickerProps>;
