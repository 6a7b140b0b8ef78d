import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { course } from '@/content/course';
import type { ReferenceEntry } from '@/engine/reference/reference-entry';
import { ChapterMarker } from '@/ui/arch/chapter-marker';
import { ListCard } from '@/ui/display/card';
import { Text } from '@/ui/display/text';
import { ScreenScrollView } from '@/ui/layout/screen';
import { SPACING } from '@/ui/theme/metrics';

import { TopicRow, type TopicSelection } from './topic-row';

interface ChapterSectionsProps extends TopicSelection {
  entries: readonly ReferenceEntry[];
}

export function ChapterSections({ entries, selectedTopicId, onSelect }: ChapterSectionsProps): ReactElement {
  const sections = course.chapters
    .map((chapter) => ({ chapter, chapterEntries: entries.filter(({ chapterId }) => chapterId === chapter.id) }))
    .filter(({ chapterEntries }) => chapterEntries.length > 0);
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {sections.map(({ chapter, chapterEntries }) => (
        <View key={chapter.id} style={styles.section}>
          <View style={styles.header}>
            <ChapterMarker chapterNumber={chapter.number} width={26} />
            <Text variant="subheading" role="heading">
              {chapter.title}
            </Text>
          </View>
          <ListCard>
            {chapterEntries.map((entry) => (
              <TopicRow
                key={entry.topic.id}
                entry={entry}
                isSelected={entry.topic.id === selectedTopicId}
                onSelect={onSelect}
              />
            ))}
          </ListCard>
        </View>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
