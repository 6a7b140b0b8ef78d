import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/controls/button';
import { MessageScreen } from '@/ui/layout/empty-state';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen symbol="question" title="No such door" message="That link does not lead anywhere in this app.">
      <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
