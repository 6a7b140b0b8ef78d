import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { ActionRow } from '@/ui/controls/settings-row';

/** A row of a `ListCard` that opens the list of further resources. */
export function ResourcesRow(): ReactElement {
  return (
    <ActionRow
      icon={Compass}
      title="Where next"
      description="Free books, games and courses"
      onPress={() => router.navigate('/resources')}
    />
  );
}
