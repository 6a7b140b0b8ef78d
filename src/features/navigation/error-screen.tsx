import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/controls/button';
import { openTab } from '@/ui/controls/open-tab';
import { MessageScreen } from '@/ui/layout/empty-state';

/** The error's message is not shown, because it could contain pasted text. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function openHome(): void {
    // A tab stays mounted, so its boundary keeps the error until `retry`. That tab may be Home itself.
    if (!router.canDismiss()) {
      void retry();
    }
    openTab('/');
  }

  return (
    <MessageScreen
      symbol="exclamation"
      title="Something went wrong"
      message="That was the app’s fault, not yours. Your saved progress is untouched."
    >
      <Button label="Try again" onPress={retry} />
      <Button label="Go to Home" variant="secondary" onPress={openHome} />
    </MessageScreen>
  );
}
