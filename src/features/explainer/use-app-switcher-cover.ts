import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

/** Android rejects once its activity is destroyed, when there is no window left to cover. */
function ignoreFailure(): void {}

export function useAppSwitcherCover(isEnabled: boolean): void {
  const { appSwitcherCover } = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    appSwitcherCover.enable().catch(ignoreFailure);
    return () => {
      appSwitcherCover.disable().catch(ignoreFailure);
    };
  }, [appSwitcherCover, isEnabled]);
}
