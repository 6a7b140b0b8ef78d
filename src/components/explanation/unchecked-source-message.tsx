import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { Notice } from '@/ui/display/notice';
import { Text } from '@/ui/display/text';
import { EmptyState } from '@/ui/layout/empty-state';
import { ContentColumn } from '@/ui/layout/screen';
import { useIsShortWindow } from '@/ui/layout/use-is-short-window';

const TITLE = 'Not checked for risks';
const MESSAGE =
  'The app checks a line once the shell could read all of it. A terminal may still run part of this text.';

/** Follows a parse failure that has no warnings. In a short window, an illustration would push it out of view. */
export function UncheckedSourceMessage(): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <ContentColumn>
      {isShortWindow ? (
        <Notice tone="neutral" icon={EyeOff} title={TITLE}>
          <Text variant="secondary">{MESSAGE}</Text>
        </Notice>
      ) : (
        <EmptyState symbol="question" title={TITLE} message={MESSAGE} />
      )}
    </ContentColumn>
  );
}
