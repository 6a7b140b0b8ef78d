import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CommandText } from '@/components/code/command-text';
import { Prose } from '@/components/code/prose';
import type { Topic } from '@/engine/schema/topic';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { ListCard } from '@/ui/display/card';
import { Icon } from '@/ui/display/icon';
import { SectionLabel } from '@/ui/display/section-label';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

export function MistakeSection({ mistakes }: Pick<Topic, 'mistakes'>): ReactElement {
  return (
    <>
      <SectionLabel>Common mistakes</SectionLabel>
      <ListCard>
        {mistakes.map(({ wrongLine, rightLine, reason }) => (
          <View key={wrongLine} style={styles.mistake}>
            <View style={styles.line}>
              <Icon icon={X} color="danger" />
              <Text variant="code" aria-label={`Wrong: ${getSpokenCode(wrongLine)}`}>
                {wrongLine}
              </Text>
            </View>
            <View style={styles.line}>
              <Icon icon={Check} color="success" />
              <CommandText source={rightLine} aria-label={`Right: ${getSpokenCode(rightLine)}`} />
            </View>
            <Prose variant="secondary" color="textMuted">
              {reason}
            </Prose>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  mistake: { gap: SPACING.xs, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', gap: SPACING.sm },
});
