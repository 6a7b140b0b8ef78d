import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services-context';
import type { TimePickerProps } from '@/services/time-picker';
import { ActionRow } from '@/ui/controls/settings-row';

/** A row of a `ListCard` that shows a time of day and opens or closes the system's picker. */
export function TimeRow({ time, onChange }: Omit<TimePickerProps, 'onClose'>): ReactElement {
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <ActionRow icon={Clock} title="Time" value={time} onPress={() => setIsPickerOpen(!isPickerOpen)} />
      {isPickerOpen && (
        <View style={styles.picker}>
          <TimePicker time={time} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
