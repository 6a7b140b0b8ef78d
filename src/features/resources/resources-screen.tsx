import { type ReactElement, useState } from 'react';

import { listResources } from '@/content/resources';
import type { Resource } from '@/engine/schema/resource';
import { useServices } from '@/services/services-context';
import { Text } from '@/ui/display/text';
import { playResultHaptic } from '@/ui/feedback/haptics';
import { announceMessage } from '@/ui/feedback/use-announcement';
import { BackBar } from '@/ui/layout/back-bar';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';

import { COPY_DISPLAYS, type CopyStatus, ResourceCard } from './resource-card';

export function ResourcesScreen(): ReactElement {
  const { clipboard } = useServices();
  const [latestCopy, setLatestCopy] = useState<{ resourceId: string; status: CopyStatus } | null>(null);

  async function copyName({ id, name }: Resource): Promise<void> {
    const status = await clipboard.writeText(name).then(
      (): CopyStatus => 'copied',
      (): CopyStatus => 'failed',
    );
    setLatestCopy({ resourceId: id, status });
    playResultHaptic(status === 'copied');
    announceMessage(COPY_DISPLAYS[status].label);
  }

  return (
    <Screen>
      <BackBar />
      <ScreenScrollView>
        <Text variant="title" role="heading">
          Where next
        </Text>
        <Text color="textMuted">
          All of these are free. The app opens no links, so tap one to copy its name, then search for it in your
          browser.
        </Text>
        {listResources().map((resource) => (
          <ResourceCard
            key={resource.id}
            resource={resource}
            copyStatus={latestCopy?.resourceId === resource.id ? latestCopy.status : 'idle'}
            onPress={() => copyName(resource)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
