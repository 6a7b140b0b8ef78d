import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChapterProgress } from '@/engine/progress/chapter-progress';
import { ArchIllustration } from '@/ui/arch/arch-illustration';
import { getChapterArt } from '@/ui/arch/chapter-art';
import { ChapterMarker } from '@/ui/arch/chapter-marker';
import { Icon } from '@/ui/display/icon';
import { ProgressBar } from '@/ui/display/progress-bar';
import { Text } from '@/ui/display/text';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { DarkThemeScope, useIsDarkTheme } from '@/ui/theme/theme';

const ARCH_WIDTH_RATIO = 0.37;
const MAX_ARCH_WIDTH = 160;

interface ChapterHeaderProps {
  progress: ChapterProgress;
}

function ChapterProgressBar({ progress, fillColor }: ChapterHeaderProps & { fillColor: string }): ReactElement {
  const { chapter, completedLessonCount, lessons } = progress;
  return <ProgressBar label={chapter.title} fraction={completedLessonCount / lessons.length} fillColor={fillColor} />;
}

export function CollapsedChapterHeader({ progress }: ChapterHeaderProps): ReactElement {
  const { chapter, status, completedLessonCount, lessons } = progress;
  const isLocked = status === 'locked';
  const { ramp } = getChapterArt(chapter.number).palette;
  const fillColor = useIsDarkTheme() ? ramp[4] : ramp[2];
  return (
    <View style={styles.row}>
      <ChapterMarker chapterNumber={chapter.number} width={40} isLocked={isLocked} />
      <View style={styles.rowTexts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{chapter.title}</Text>
          <Text variant="secondary" color="textMuted" style={styles.count}>
            {completedLessonCount}/{lessons.length}
          </Text>
        </View>
        <ChapterProgressBar progress={progress} fillColor={fillColor} />
      </View>
      <Icon icon={isLocked ? Lock : ChevronDown} color="textMuted" />
    </View>
  );
}

export function ExpandedChapterHeader({ progress }: ChapterHeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { chapter, completedLessonCount, lessons } = progress;
  const { palette, symbol } = getChapterArt(chapter.number);
  const highlightColor = palette.ramp[4];
  const archWidth = Math.min(MAX_ARCH_WIDTH, (width * ARCH_WIDTH_RATIO) / fontScale);
  return (
    <DarkThemeScope>
      <View style={[styles.banner, { backgroundColor: palette.background }]}>
        <View style={styles.bannerTexts}>
          <Text variant="label" style={{ color: highlightColor }}>
            Chapter {chapter.number} · {completedLessonCount}/{lessons.length}
          </Text>
          <Text variant="heading" style={styles.bannerTitle}>
            {chapter.title}
          </Text>
          <ChapterProgressBar progress={progress} fillColor={highlightColor} />
        </View>
        <View style={styles.arch}>
          <ArchIllustration width={archWidth} palette={palette} symbol={symbol} />
        </View>
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rowTexts: { flex: 1, gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  count: { flexShrink: 0 },
  // The negative margin covers the card's border.
  banner: { flexDirection: 'row', margin: -1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  bannerTexts: { flex: 1, gap: SPACING.xs, padding: SPACING.lg, paddingRight: SPACING.md },
  bannerTitle: { flexGrow: 1, marginBottom: SPACING.sm },
  arch: { alignSelf: 'flex-end', paddingTop: SPACING.md, paddingRight: SPACING.xs },
});
