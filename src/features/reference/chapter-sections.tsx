import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { course } from '@/content/course';
import type { ReferenceEntry } from '@/engine/reference/reference-entry';
import type { Chapter } from '@/engine/schema/course';
import { ChapterMarker } from '@/ui/arch/chapter-marker';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

import { TopicList, type TopicListItem } from './topic-list';
import type { TopicSelection } from './topic-row';

interface ChapterSectionsProps extends TopicSelection {
  entries: readonly ReferenceEntry[];
}

function ChapterHeading({ chapter }: { chapter: Chapter }): ReactElement {
  return (
    <View style={styles.heading}>
      <ChapterMarker chapterNumber={chapter.number} width={26} />
      <Text variant="subheading" role="heading">
        {chapter.title}
      </Text>
    </View>
  );
}

function listTopicItems(entries: readonly ReferenceEntry[]): TopicListItem[] {
  return course.chapters.flatMap((chapter) =>
    entries
      .filter(({ chapterId }) => chapterId === chapter.id)
      .map((entry, index) => ({ entry, heading: index === 0 ? <ChapterHeading chapter={chapter} /> : undefined })),
  );
}

export function ChapterSections({ entries, ...selection }: ChapterSectionsProps): ReactElement {
  const items = useMemo(() => listTopicItems(entries), [entries]);
  return <TopicList items={items} {...selection} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.md },
});
