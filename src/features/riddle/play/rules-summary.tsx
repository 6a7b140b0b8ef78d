import BookOpen from 'lucide-react-native/icons/book-open';
import Footprints from 'lucide-react-native/icons/footprints';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { course } from '@/content/course';
import type { Riddle } from '@/engine/schema/riddle';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';

export function RulesSummary({ riddle: { par, chapterNumber } }: { riddle: Riddle }): ReactElement {
  const chapterTitle = course.chapters[chapterNumber - 1]?.title;
  const rules = [
    { icon: Footprints, text: `Each command is a move. Aim for ${par} or fewer.` },
    { icon: Lightbulb, text: 'A hint costs a move. Suggestions are free.' },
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
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  rule: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
