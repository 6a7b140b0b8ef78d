import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getSpokenCode } from '@/engine/text/spoken-code';
import { type LessonSuggestion, lessonSuggestionAtom } from '@/state/progress/lesson-suggestion';
import { ArchIllustration } from '@/ui/arch/arch-illustration';
import { Button } from '@/ui/controls/button';
import { Text } from '@/ui/display/text';
import { MAIN_ARCH_PALETTE } from '@/ui/theme/arch-palettes';
import { DARK_COLORS } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { DarkThemeScope } from '@/ui/theme/theme';

/** The width of the margins and of the longest word in a lesson title, at the default font scale. */
const RESERVED_WIDTH = 244;
const MIN_ARCH_WIDTH = 72;
const MAX_ARCH_WIDTH = 180;

const ACTION_NAMES = { start: 'Start', continue: 'Continue', replay: 'Replay' };

function describeReplay({ bestAccuracy }: LessonSuggestion): string {
  return bestAccuracy === 1
    ? 'Full marks in every lesson. This one has waited longest for a replay.'
    : `Your best here is ${Math.round(bestAccuracy * 100)}%, so this is the one to replay.`;
}

export function LessonCard(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const suggestion = useAtomValue(lessonSuggestionAtom);
  const { kind, lesson } = suggestion;
  const isReplay = kind === 'replay';
  const archWidth = Math.min(MAX_ARCH_WIDTH, width - RESERVED_WIDTH * fontScale);

  return (
    <DarkThemeScope>
      <View style={styles.card}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="label" color="accentText">
              {isReplay ? 'Course finished' : `Chapter ${lesson.chapterNumber} · Lesson ${lesson.numberInChapter}`}
            </Text>
            <Text variant="heading" role="heading">
              {lesson.title}
            </Text>
            <View style={styles.chip}>
              <Text variant="codeStrong" color="command" aria-label={getSpokenCode(lesson.label)}>
                {lesson.label}
              </Text>
            </View>
          </View>
          {archWidth >= MIN_ARCH_WIDTH && <ArchIllustration width={archWidth} symbol={isReplay ? 'check' : 'prompt'} />}
        </View>
        {isReplay && (
          <Text variant="secondary" color="textMuted">
            {describeReplay(suggestion)}
          </Text>
        )}
        <Button label={`${ACTION_NAMES[kind]} · 2 min`} onPress={() => router.navigate(`/lesson/${lesson.id}`)} />
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: MAIN_ARCH_PALETTE.background,
  },
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, marginRight: -SPACING.sm },
  texts: { flex: 1, alignSelf: 'flex-start', alignItems: 'flex-start', gap: SPACING.sm, paddingTop: 2 },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: DARK_COLORS.terminalBackground,
  },
});
