import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from './icon-button';
import { useCloseScreen } from './use-close-screen';

/** Closes a full-screen activity. A screen that is only read has a `BackBar` instead. */
export function CloseButton(): ReactElement {
  const closeScreen = useCloseScreen();
  return <IconButton label="Close" icon={X} onPress={closeScreen} />;
}
