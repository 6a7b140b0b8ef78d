import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ReferenceEntry } from '@/engine/reference/reference-entry';
import type { Definition } from '@/engine/schema/topic';
import { ListCardSegment } from '@/ui/display/card';
import { ContentColumn } from '@/ui/layout/screen';
import { SPACING } from '@/ui/theme/metrics';

import { TopicRow, type TopicSelection } from './topic-row';

export interface TopicListItem {
  entry: ReferenceEntry;
  matchedDefinitions?: readonly Definition[];
  /** Set on the first item of each card. */
  heading?: ReactElement;
}

interface TopicListProps extends TopicSelection {
  items: readonly TopicListItem[];
}

export const TopicList = memo(function TopicList({ items, selectedTopicId, onSelect }: TopicListProps): ReactElement {
  const listRef = useRef<FlashListRef<TopicListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [items]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: { entry, matchedDefinitions, heading }, index }) => {
        const isLast = index === items.length - 1 || items[index + 1]?.heading !== undefined;
        return (
          <ContentColumn style={[styles.item, isLast && styles.lastItem]}>
            {heading}
            <ListCardSegment isFirst={heading !== undefined} isLast={isLast}>
              <TopicRow
                entry={entry}
                matchedDefinitions={matchedDefinitions}
                isSelected={entry.topic.id === selectedTopicId}
                onSelect={onSelect}
              />
            </ListCardSegment>
          </ContentColumn>
        );
      }}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  item: { gap: SPACING.md },
  lastItem: { paddingBottom: SPACING.md },
});
