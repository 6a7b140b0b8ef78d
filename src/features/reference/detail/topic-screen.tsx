import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { course } from '@/content/course';
import { indexLessonsByTopic } from '@/engine/reference/reference-entry';
import { referenceEntriesAtom } from '@/state/reference';
import { Button } from '@/ui/controls/button';
import { openTab } from '@/ui/controls/open-tab';
import { BackBar } from '@/ui/layout/back-bar';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';

import { TopicDetail } from './topic-detail';

function UnavailableTopic({ topicId }: { topicId: string }): ReactElement {
  const lesson = indexLessonsByTopic(course.lessons).get(topicId);
  return (
    <ScreenScrollView>
      {lesson ? (
        <EmptyState
          symbol="keyhole"
          title="Not learned yet"
          message={`This entry opens when you finish “${lesson.title}”, in chapter ${lesson.chapterNumber}.`}
        >
          <Button label="Go to Learn" onPress={() => openTab('/learn')} />
        </EmptyState>
      ) : (
        <EmptyState
          symbol="question"
          title="No such entry"
          message="That link does not lead to anything in the course."
        >
          <Button label="Go to Knowledge" onPress={() => openTab('/knowledge')} />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}

export function TopicScreen(): ReactElement {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const entry = useAtomValue(referenceEntriesAtom).find(({ topic }) => topic.id === topicId);
  return (
    <Screen>
      <BackBar />
      {entry ? <TopicDetail entry={entry} /> : <UnavailableTopic topicId={topicId} />}
    </Screen>
  );
}
