import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LessonStatus } from '@/engine/progress/course-progress';
import type { LessonSummary } from '@/engine/schema/course';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { ArchMarker } from '@/ui/arch/arch-marker';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import type { ColorName } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook, useColors } from '@/ui/theme/theme';
import { useFontScale } from '@/ui/theme/use-font-scale';

/** At the default font scale. With less room than this, the lesson's label moves below its title. */
const MIN_TITLE_WIDTH = 96;
/** The longest word of a title, at the default font scale. With less room, the texts move below the marker. */
const MIN_TEXTS_WIDTH = 120;

interface StatusDisplay {
  description: string;
  icon: LucideIcon;
  iconColor: ColorName;
  markerColor: ColorName;
}

const STATUS_DISPLAYS: Record<LessonStatus, StatusDisplay> = {
  done: { description: 'done', icon: Check, iconColor: 'success', markerColor: 'successBackground' },
  open: { description: 'up next', icon: Play, iconColor: 'onAccent', markerColor: 'accent' },
  locked: { description: 'locked', icon: Lock, iconColor: 'textMuted', markerColor: 'surfaceMuted' },
};

export function LessonRow({ lesson, status }: { lesson: LessonSummary; status: LessonStatus }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const fontScale = useFontScale();
  const titleStyle = { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH * fontScale };
  const { description, icon, iconColor, markerColor } = STATUS_DISPLAYS[status];
  const isLocked = status === 'locked';
  const isOpen = status === 'open';
  return (
    <Touchable
      label={`${lesson.title}, ${lesson.label}, ${description}`}
      accessibilityHint={`A lesson on ${getSpokenCode(lesson.label)}`}
      disabled={isLocked}
      onPress={() => router.navigate(`/lesson/${lesson.id}`)}
      style={[styles.row, isOpen && styles.openRow]}
    >
      <ArchMarker width={38} backgroundColor={colors[markerColor]}>
        <Icon icon={icon} color={iconColor} size={18} isFilled={isOpen} />
      </ArchMarker>
      <View style={[styles.texts, { flexBasis: MIN_TEXTS_WIDTH * fontScale }]}>
        <Text variant="bodyStrong" color={isLocked ? 'textMuted' : 'text'} style={titleStyle}>
          {lesson.title}
        </Text>
        <Text variant={isLocked ? 'code' : 'codeStrong'} color={isLocked ? 'textMuted' : 'command'}>
          {lesson.label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginHorizontal: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.button,
  },
  openRow: { backgroundColor: colors.accentBackground },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
}));
