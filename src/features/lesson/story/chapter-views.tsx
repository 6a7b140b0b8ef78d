import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeChip } from '@/components/code/code-chip';
import { Prose } from '@/components/code/prose';
import { ResultArch } from '@/components/exercise/result/result-arch';
import { ResultLayout } from '@/components/exercise/result/result-layout';
import { course } from '@/content/course';
import type { Chapter } from '@/engine/schema/course';
import { formatCount } from '@/engine/text/prose';
import { ArchIllustration } from '@/ui/arch/arch-illustration';
import { getChapterArt } from '@/ui/arch/chapter-art';
import { OneShotButton } from '@/ui/controls/one-shot-button';
import { TextButton } from '@/ui/controls/text-button';
import { useCloseScreen } from '@/ui/controls/use-close-screen';
import { Card } from '@/ui/display/card';
import { Text } from '@/ui/display/text';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import { SPACING } from '@/ui/theme/metrics';

import { ChapterProgressRow } from './chapter-progress-row';

interface ChapterViewProps {
  chapter: Chapter;
  onContinue(): void;
}

export function ChapterOpeningView({ chapter, onContinue }: ChapterViewProps): ReactElement {
  const closeScreen = useCloseScreen();
  const actions = (
    <>
      <OneShotButton label="Begin" onPress={onContinue} />
      <TextButton label="Not now" color="textMuted" onPress={closeScreen} />
    </>
  );
  return (
    <ResultLayout
      art={<ResultArch {...getChapterArt(chapter.number)} />}
      label={`Chapter ${chapter.number} · ${formatCount(chapter.lessons.length, 'lesson')}`}
      title={chapter.title}
      actions={actions}
    >
      <Prose variant="story" isCentered>
        {chapter.openingStory}
      </Prose>
      <Prose variant="secondary" color="textMuted" isCentered>
        {chapter.description}
      </Prose>
    </ResultLayout>
  );
}

function LearnedCodeChips({ chapter }: { chapter: Chapter }): ReactElement {
  return (
    <View role="group" aria-label="What you learned" style={styles.chips}>
      {chapter.lessons.map(({ id, label }) => (
        <CodeChip key={id} code={label} syntaxRole="command" />
      ))}
    </View>
  );
}

function NextChapterCard({ chapter }: { chapter: Chapter }): ReactElement {
  const art = getChapterArt(chapter.number);
  const hasLargeText = useHasLargeText();
  return (
    <Card accessible style={[styles.card, { backgroundColor: art.palette.background }]}>
      {!hasLargeText && <ArchIllustration width={64} {...art} />}
      <View style={styles.cardText}>
        <Text variant="label" color="textMuted">
          Now open
        </Text>
        <Text variant="subheading">{chapter.title}</Text>
        <Prose variant="secondary" color="textMuted">
          {chapter.description}
        </Prose>
      </View>
    </Card>
  );
}

export function ChapterEndingView({ chapter, onContinue }: ChapterViewProps): ReactElement {
  const nextChapter = course.chapters.find(({ number }) => number === chapter.number + 1);
  return (
    <ResultLayout
      art={<ResultArch palette={getChapterArt(chapter.number).palette} symbol="check" />}
      label={`Chapter ${chapter.number} complete`}
      title={chapter.title}
      actions={<OneShotButton label="Continue" onPress={onContinue} />}
    >
      <ChapterProgressRow completedCount={chapter.number} />
      <Prose variant="story" isCentered>
        {chapter.closingStory}
      </Prose>
      <LearnedCodeChips chapter={chapter} />
      {nextChapter && <NextChapterCard chapter={nextChapter} />}
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  cardText: { flex: 1 },
});
