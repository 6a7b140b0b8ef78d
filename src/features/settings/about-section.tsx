import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';

import { ResourcesRow } from '@/components/settings/resources-row';
import { InfoRow } from '@/ui/controls/settings-row';
import { ListCard } from '@/ui/display/card';
import { SectionLabel } from '@/ui/display/section-label';

export function AboutSection(): ReactElement {
  return (
    <>
      <SectionLabel>About</SectionLabel>
      <ListCard>
        <InfoRow
          icon={SquareTerminal}
          tone="neutral"
          title="The terminal is simulated"
          description="It behaves like bash on Linux, on invented files. The app never runs a command on your device and never touches your own files."
        />
        <InfoRow
          icon={ShieldCheck}
          tone="neutral"
          title="Nothing is collected"
          description="No account, ads or purchases. Nothing you paste into Read a Line is stored or sent. The app’s only connection is to your own iCloud."
        />
        <ResourcesRow />
      </ListCard>
    </>
  );
}
