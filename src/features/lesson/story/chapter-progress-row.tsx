import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { course } from '@/content/course';
import { ArchIllustration } from '@/ui/arch/arch-illustration';
import { ArchMarker } from '@/ui/arch/arch-marker';
import { getChapterArt } from '@/ui/arch/chapter-art';
import { SlideIn } from '@/ui/motion/slide-in';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

const ARCH_WIDTH = 36;
const ARCH_HEIGHT = 30;
const STAGGER_MS = 60;

/** One arch for each chapter. The first `completedCount` are lit, one after another. */
export function ChapterProgressRow({ completedCount }: { completedCount: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`${completedCount} of ${course.chapters.length} chapters complete`}
      style={styles.row}
    >
      {course.chapters.map(({ id, number }) =>
        number <= completedCount ? (
          <SlideIn key={id} offsetY={SPACING.md} delayMs={number * STAGGER_MS}>
            <ArchIllustration width={ARCH_WIDTH} {...getChapterArt(number)} />
          </SlideIn>
        ) : (
          <ArchMarker key={id} width={ARCH_WIDTH} backgroundColor={colors.surface} style={styles.unlitArch} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
  unlitArch: { height: ARCH_HEIGHT, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
