import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import SearchCheck from 'lucide-react-native/icons/search-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Explanation } from '@/engine/explainer/explanation';
import { groupUncheckedItems, summarizeRisks } from '@/engine/explainer/summarize-findings';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/display/card';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { TONE_COLORS } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

import { SEVERITY_DISPLAY } from './severity-display';

interface FindingsSummaryProps {
  explanation: Explanation;
  onPress(): void;
}

/** The count of warnings and unchecked parts. It is never green, because the app never calls a line safe. */
export function FindingsSummary({ explanation, onPress }: FindingsSummaryProps): ReactElement {
  const { severity, headline } = summarizeRisks(explanation.risks);
  const details = groupUncheckedItems(explanation.uncheckedItems).map((group) => group.headline);
  const { foreground, background } = TONE_COLORS[severity ?? 'neutral'];
  const backgroundColor = useColors()[background];
  const neutralIcon = details.length > 0 ? CircleQuestionMark : SearchCheck;
  const label = [headline, ...details].join('. ');
  useAnnouncement(label);

  return (
    <Touchable label={label} accessibilityHint="Goes to the warnings" onPress={onPress}>
      <Card style={[styles.card, severity && { backgroundColor, borderColor: backgroundColor }]}>
        <Icon icon={severity ? SEVERITY_DISPLAY[severity].icon : neutralIcon} color={foreground} size={26} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={foreground}>
            {headline}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="secondary">
              {detail}
            </Text>
          ))}
        </View>
        <Icon icon={ArrowDown} color={foreground} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md, minHeight: 60 },
  texts: { flex: 1 },
});
