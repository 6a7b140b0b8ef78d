import { useNavigation } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/ui/icon-button';

/** Needs no confirmation, because a scored attempt is saved after every move. */
export function CloseButton(): ReactElement {
  const navigation = useNavigation();
  // The screen has lost focus by the second half of a double tap.
  return <IconButton label="Close" icon={X} onPress={() => navigation.isFocused() && navigation.goBack()} />;
}
