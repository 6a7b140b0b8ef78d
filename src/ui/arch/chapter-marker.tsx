import type { ReactElement } from 'react';

import { Text } from '../display/text';
import { DARK_COLORS } from '../theme/colors';
import { useColors } from '../theme/theme';
import { ArchMarker } from './arch-marker';
import { getChapterArt } from './chapter-art';

const FONT_SIZE_RATIO = 0.52;

interface ChapterMarkerProps {
  chapterNumber: number;
  width: number;
  isLocked?: boolean;
}

/** A chapter's number in an arch of its color. */
export function ChapterMarker({ chapterNumber, width, isLocked = false }: ChapterMarkerProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isLocked ? colors.surfaceMuted : getChapterArt(chapterNumber).palette.ramp[2];
  const numberStyle = { color: isLocked ? colors.textMuted : DARK_COLORS.text, fontSize: width * FONT_SIZE_RATIO };
  return (
    <ArchMarker width={width} backgroundColor={backgroundColor}>
      <Text variant="subheading" aria-hidden allowFontScaling={false} style={numberStyle}>
        {chapterNumber}
      </Text>
    </ArchMarker>
  );
}
