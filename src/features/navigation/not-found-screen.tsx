import type { ReactElement } from 'react';

import { Button } from '@/ui/controls/button';
import { openTab } from '@/ui/controls/open-tab';
import { MessageScreen } from '@/ui/layout/empty-state';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen symbol="question" title="No such door" message="That link does not lead anywhere in this app.">
      <Button label="Go to Home" onPress={() => openTab('/')} />
    </MessageScreen>
  );
}
