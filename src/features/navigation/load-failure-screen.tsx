import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { loadAppDataAtom } from '@/state/load-status';
import { Button } from '@/ui/controls/button';
import { MessageScreen } from '@/ui/layout/empty-state';

export function LoadFailureScreen({ isUpdateRequired }: { isUpdateRequired: boolean }): ReactElement {
  const loadAppData = useSetAtom(loadAppDataAtom);
  if (isUpdateRequired) {
    return (
      <MessageScreen
        symbol="keyhole"
        title="The app needs an update"
        message="A newer version saved your progress. It is all still here: update the app to open it."
      />
    );
  }
  return (
    <MessageScreen
      symbol="keyhole"
      title="Your progress would not open"
      message="Nothing has been erased. If your phone is full, free some space first."
    >
      <Button label="Try again" onPress={loadAppData} />
    </MessageScreen>
  );
}
