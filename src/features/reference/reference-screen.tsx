import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { lessonSuggestionAtom } from '@/state/progress/lesson-suggestion';
import { referenceEntriesAtom } from '@/state/reference';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';
import { ScreenHeader } from '@/ui/layout/screen-header';

import { ReferencePanes } from './reference-panes';

function EmptyReference(): ReactElement {
  const { lesson } = useAtomValue(lessonSuggestionAtom);
  return (
    <>
      <ScreenHeader title="Knowledge" />
      <ScreenScrollView>
        <EmptyState
          symbol="lines"
          title="Finish your first lesson"
          message="Every command you learn is filed here, with its flags and common mistakes."
        >
          <Button label="Start the first lesson" onPress={() => router.navigate(`/lesson/${lesson.id}`)} />
        </EmptyState>
      </ScreenScrollView>
    </>
  );
}

export function ReferenceScreen(): ReactElement {
  const hasEntries = useAtomValue(referenceEntriesAtom).length > 0;
  return <Screen hasTabBar>{hasEntries ? <ReferencePanes /> : <EmptyReference />}</Screen>;
}
