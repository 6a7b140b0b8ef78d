import { type ReactElement, useMemo } from 'react';

import type { SearchResult } from '@/engine/reference/search-entries';
import { formatCount } from '@/engine/text/prose';
import { Button } from '@/ui/controls/button';
import { SectionLabel } from '@/ui/display/section-label';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { EmptyState } from '@/ui/layout/empty-state';
import { ScreenScrollView } from '@/ui/layout/screen';

import { TopicList } from './topic-list';
import type { TopicSelection } from './topic-row';

interface SearchResultsProps extends TopicSelection {
  results: readonly SearchResult[];
  onClear(): void;
}

export function SearchResults({ results, onClear, ...selection }: SearchResultsProps): ReactElement {
  const title = results.length === 0 ? 'No match' : formatCount(results.length, 'match', 'matches');
  const items = useMemo(
    () =>
      results.map((result, index) => ({
        ...result,
        heading: index === 0 ? <SectionLabel>{title}</SectionLabel> : undefined,
      })),
    [results, title],
  );
  useAnnouncement(title);

  if (results.length > 0) {
    return <TopicList items={items} {...selection} />;
  }
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <EmptyState
        symbol="question"
        title={title}
        message="Only what you have learned so far is here. Try one plain word, such as “folder”."
      >
        <Button label="Show everything" variant="secondary" onPress={onClear} />
      </EmptyState>
    </ScreenScrollView>
  );
}
