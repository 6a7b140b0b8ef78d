import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Returns a number that increases whenever `value` changes while another screen has the focus. */
export function useBackgroundRevision(value: number): number {
  const isFocused = useIsFocused();
  const [latest, setLatest] = useState({ value, revision: 0 });
  if (value !== latest.value) {
    setLatest({ value, revision: isFocused ? latest.revision : latest.revision + 1 });
  }
  return latest.revision;
}
