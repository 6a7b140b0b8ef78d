import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChapterMarker } from '@/ui/arch/chapter-marker';
import { ListCardSegment } from '@/ui/display/card';
import { SectionLabel } from '@/ui/display/section-label';
import { Text } from '@/ui/display/text';
import { ContentColumn } from '@/ui/layout/screen';
import { SPACING } from '@/ui/theme/metrics';

import type { TopicListItem } from './topic-list-items';
import { TopicRow, type TopicSelection } from './topic-row';

/** Each keystroke renders every mounted row again, so only about one is kept beyond each edge. */
const DRAW_DISTANCE = 120;

interface TopicListProps extends TopicSelection {
  items: readonly TopicListItem[];
}

function CardHeading({ title, chapterNumber }: NonNullable<TopicListItem['heading']>): ReactElement {
  if (chapterNumber === undefined) {
    return <SectionLabel>{title}</SectionLabel>;
  }
  return (
    <View style={styles.chapterHeading}>
      <ChapterMarker chapterNumber={chapterNumber} width={26} />
      <Text variant="subheading" role="heading">
        {title}
      </Text>
    </View>
  );
}

/** Serves both the chapters and the search results, so that a search reuses the mounted rows. */
export const TopicList = memo(function TopicList({ items, selectedTopicId, onSelect }: TopicListProps): ReactElement {
  const listRef = useRef<FlashListRef<TopicListItem>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [items]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: { entry, matchedDefinitions, heading, isLastInCard } }) => (
        <ContentColumn style={[styles.item, isLastInCard && styles.lastItem]}>
          {heading && <CardHeading {...heading} />}
          <ListCardSegment isFirst={heading !== undefined} isLast={isLastInCard}>
            <TopicRow
              entry={entry}
              matchedDefinitions={matchedDefinitions}
              isSelected={entry.topic.id === selectedTopicId}
              onSelect={onSelect}
            />
          </ListCardSegment>
        </ContentColumn>
      )}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  chapterHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.md },
  item: { gap: SPACING.md },
  lastItem: { paddingBottom: SPACING.md },
});
