import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { course } from '@/content/course';
import type { Riddle } from '@/engine/schema/riddle';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

interface RulesSummaryProps {
  riddle: Riddle;
  /** Offers easier days to a player who has not reached the chapter that this riddle needs. */
  hasArchiveLink: boolean;
}

/** Removes this screen from the stack, so that an attempt is never open on two screens with different events. */
function openArchive(): void {
  router.dismissTo('/riddles');
}

export function RulesSummary({ riddle: { par, chapterNumber }, hasArchiveLink }: RulesSummaryProps): ReactElement {
  const chapterTitle = course.chapters[chapterNumber - 1]?.title;
  const rules = [
    { icon: Footprints, text: `Each command is a move. Aim for ${par} or fewer.` },
    { icon: Lightbulb, text: 'A hint costs a move too.' },
    { icon: BookOpen, text: `Uses the lessons up to ${chapterTitle}.` },
  ];
  return (
    <View style={styles.list}>
      {rules.map(({ icon, text }) => (
        <View key={text} style={styles.rule}>
          <Icon icon={icon} color="textMuted" size={14} />
          <Text variant="caption" color="textMuted">
            {text}
          </Text>
        </View>
      ))}
      {hasArchiveLink && (
        <Touchable label="Earlier riddles" onPress={openArchive} style={[styles.rule, styles.link]}>
          <Icon icon={CalendarDays} color="accentText" size={14} />
          <Text variant="captionStrong" color="accentText">
            Earlier riddles
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  rule: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  link: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
