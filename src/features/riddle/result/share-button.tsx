import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { useServices } from '@/services/services-context';
import { Button } from '@/ui/controls/button';
import { useExclusiveTask } from '@/ui/controls/use-exclusive-task';
import { Text } from '@/ui/display/text';
import { announceMessage } from '@/ui/feedback/use-announcement';

const FAILURE_MESSAGE = 'Sharing did not work. Please try again.';

export function ShareButton({ text }: { text: string }): ReactElement {
  const { dialogs } = useServices();
  const runExclusiveTask = useExclusiveTask();
  const [hasFailed, setHasFailed] = useState(false);

  async function openShareSheet(): Promise<void> {
    setHasFailed(false);
    try {
      await dialogs.shareText(text);
    } catch {
      setHasFailed(true);
      announceMessage(FAILURE_MESSAGE);
    }
  }

  return (
    <>
      {hasFailed && (
        <Text variant="secondaryStrong" color="danger" isCentered>
          {FAILURE_MESSAGE}
        </Text>
      )}
      <Button label="Share" icon={Share} onPress={() => runExclusiveTask(openShareSheet)} />
    </>
  );
}
