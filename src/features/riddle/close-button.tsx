import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/ui/icon-button';
import { useCloseScreen } from '@/ui/use-close-screen';

/** Needs no confirmation, because a scored attempt is saved after every move. */
export function CloseButton(): ReactElement {
  const closeScreen = useCloseScreen();
  return <IconButton label="Close" icon={X} onPress={closeScreen} />;
}
