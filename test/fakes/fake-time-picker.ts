import { useEffect, useEffectEvent, useState } from 'react';

import type { TimePicker, TimePickerProps } from '@/services/time-picker';

/** Creates a picker that behaves like Android's dialog. `pickTime` resolves to null if the user cancels. */
export function createFakeTimePicker(pickTime: (initialTime: string) => Promise<string | null>): TimePicker {
  return function FakeTimePicker({ time, onChange, onClose }: TimePickerProps): null {
    const [initialTime] = useState(time);
    const handleAnswer = useEffectEvent((pickedTime: string | null) => {
      if (pickedTime !== null) {
        onChange(pickedTime);
      }
      onClose();
    });
    useEffect(() => {
      void pickTime(initialTime).then((pickedTime) => handleAnswer(pickedTime));
    }, [initialTime]);
    return null;
  };
}
