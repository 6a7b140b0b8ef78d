import type { ReactElement } from 'react';

import type { SearchResult } from '@/engine/reference/search-entries';
import { formatCount } from '@/engine/text/prose';
import { Button } from '@/ui/controls/button';
import { ListCard } from '@/ui/display/card';
import { SectionLabel } from '@/ui/display/section-label';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { EmptyState } from '@/ui/layout/empty-state';
import { ScreenScrollView } from '@/ui/layout/screen';

import { TopicRow, type TopicSelection } from './topic-row';

interface SearchResultsProps extends TopicSelection {
  query: string;
  results: readonly SearchResult[];
  onClear(): void;
}

export function SearchResults({
  query,
  results,
  selectedTopicId,
  onSelect,
  onClear,
}: SearchResultsProps): ReactElement {
  const title = results.length === 0 ? 'No match' : formatCount(results.length, 'match', 'matches');
  useAnnouncement(title);
  return (
    // The key returns the list to its top for each query.
    <ScreenScrollView key={query} keyboardDismissMode="on-drag">
      {results.length === 0 ? (
        <EmptyState
          symbol="question"
          title={title}
          message="Only what you have learned so far is here. Try one plain word, such as “folder”."
        >
          <Button label="Show everything" variant="secondary" onPress={onClear} />
        </EmptyState>
      ) : (
        <>
          <SectionLabel>{title}</SectionLabel>
          <ListCard>
            {results.map(({ entry, matchedDefinitions }) => (
              <TopicRow
                key={entry.topic.id}
                entry={entry}
                matchedDefinitions={matchedDefinitions}
                isSelected={entry.topic.id === selectedTopicId}
                onSelect={onSelect}
              />
            ))}
          </ListCard>
        </>
      )}
    </ScreenScrollView>
  );
}
