import { router, useFocusEffect } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactElement, useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { searchEntries } from '@/engine/reference/search-entries';
import { referenceEntriesAtom, referenceSearchIndexAtom } from '@/state/reference';
import { Button } from '@/ui/controls/button';
import { Badge } from '@/ui/display/badge';
import { announceMessage } from '@/ui/feedback/use-announcement';
import { EmptyState } from '@/ui/layout/empty-state';
import { ScreenScrollView } from '@/ui/layout/screen';
import { ScreenHeader } from '@/ui/layout/screen-header';
import { SplitView } from '@/ui/layout/split-view';
import { useHasTwoPanes } from '@/ui/layout/use-has-two-panes';

import { TopicDetail } from './detail/topic-detail';
import { SearchField } from './search-field';
import { TopicList } from './topic-list';
import { describeResultCount, listChapterItems, listResultItems } from './topic-list-items';

export function ReferencePanes(): ReactElement {
  const hasTwoPanes = useHasTwoPanes();
  const entries = useAtomValue(referenceEntriesAtom);
  const searchIndex = useAtomValue(referenceSearchIndexAtom);
  const [query, setQuery] = useState('');
  const [pickedTopicId, setPickedTopicId] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchEntries(searchIndex, deferredQuery), [searchIndex, deferredQuery]);
  const items = useMemo(() => (results ? listResultItems(results) : listChapterItems(entries)), [results, entries]);
  const resultCountText = results && describeResultCount(results);

  const listedEntries = results?.length ? results.map(({ entry }) => entry) : entries;
  const pickedEntry = listedEntries.find(({ topic }) => topic.id === pickedTopicId) ?? listedEntries[0];
  const selectedEntry = hasTwoPanes ? pickedEntry : undefined;

  const openTopic = useCallback(
    (topicId: string) => {
      Keyboard.dismiss();
      if (hasTwoPanes) {
        setPickedTopicId(topicId);
      } else {
        router.navigate(`/topic/${topicId}`);
      }
    },
    [hasTwoPanes],
  );

  // The picked topic stays open when the window becomes too narrow for its pane.
  useFocusEffect(
    useCallback(() => {
      if (!hasTwoPanes && pickedEntry?.topic.id === pickedTopicId) {
        setPickedTopicId(null);
        openTopic(pickedTopicId);
      }
    }, [hasTwoPanes, pickedEntry, pickedTopicId, openTopic]),
  );

  useEffect(() => {
    if (resultCountText !== null) {
      announceMessage(resultCountText);
    }
  }, [resultCountText]);

  return (
    <SplitView detail={selectedEntry && <TopicDetail key={selectedEntry.topic.id} entry={selectedEntry} />}>
      <ScreenHeader title="Knowledge">
        <Badge label={`${entries.length} learned`} tone="neutral" />
      </ScreenHeader>
      <SearchField query={query} onChange={setQuery} />
      {results?.length === 0 ? (
        <ScreenScrollView keyboardDismissMode="on-drag">
          <EmptyState
            symbol="question"
            title={describeResultCount(results)}
            message="Only what you have learned so far is here. Try one plain word, such as “folder”."
          >
            <Button label="Show everything" variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <TopicList items={items} selectedTopicId={selectedEntry?.topic.id} onSelect={openTopic} />
      )}
    </SplitView>
  );
}
