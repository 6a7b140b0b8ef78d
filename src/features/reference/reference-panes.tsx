import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { searchEntries } from '@/engine/reference/search-entries';
import { referenceEntriesAtom, referenceSearchIndexAtom } from '@/state/reference';
import { Badge } from '@/ui/display/badge';
import { ScreenHeader } from '@/ui/layout/screen-header';
import { useHasTwoPanes } from '@/ui/layout/use-has-two-panes';
import { SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import { ChapterSections } from './chapter-sections';
import { TopicDetail } from './detail/topic-detail';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';

export function ReferencePanes(): ReactElement {
  const styles = useStyles();
  const hasTwoPanes = useHasTwoPanes();
  const entries = useAtomValue(referenceEntriesAtom);
  const searchIndex = useAtomValue(referenceSearchIndexAtom);
  const [query, setQuery] = useState('');
  const [pickedTopicId, setPickedTopicId] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchEntries(searchIndex, deferredQuery), [searchIndex, deferredQuery]);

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
  const selectionProps = { selectedTopicId: selectedEntry?.topic.id, onSelect: openTopic };

  return (
    <View style={styles.panes}>
      <View style={styles.listPane}>
        <ScreenHeader title="Knowledge">
          <Badge label={`${entries.length} learned`} tone="neutral" />
        </ScreenHeader>
        <SearchField query={query} onChange={setQuery} />
        {results === null ? (
          <ChapterSections entries={entries} {...selectionProps} />
        ) : (
          <SearchResults results={results} onClear={() => setQuery('')} {...selectionProps} />
        )}
      </View>
      {hasTwoPanes && (
        <View style={styles.detailPane}>
          {selectedEntry && <TopicDetail key={selectedEntry.topic.id} entry={selectedEntry} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 1 },
  detailPane: { flex: 1.25, paddingTop: SPACING.md, borderLeftWidth: 1, borderColor: colors.border },
}));
