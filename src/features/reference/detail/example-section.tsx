import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CommandText } from '@/components/code/command-text';
import { Prose } from '@/components/code/prose';
import type { Topic } from '@/engine/schema/topic';
import { getPlainText } from '@/engine/text/plain-text';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { Touchable } from '@/ui/controls/touchable';
import { ListCard } from '@/ui/display/card';
import { Icon } from '@/ui/display/icon';
import { SectionLabel } from '@/ui/display/section-label';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

interface ExampleSectionProps extends Pick<Topic, 'examples'> {
  onSelect(line: string): void;
}

export function ExampleSection({ examples, onSelect }: ExampleSectionProps): ReactElement {
  return (
    <>
      <SectionLabel>Examples</SectionLabel>
      <ListCard>
        {examples.map(({ line, caption }) => (
          <Touchable
            key={line}
            label={`${line}: ${getPlainText(caption)}`}
            accessibilityHint={`Places this at the Undercroft’s prompt: ${getSpokenCode(line)}`}
            onPress={() => onSelect(line)}
            style={styles.example}
          >
            <View style={styles.texts}>
              <CommandText source={line} />
              <Prose variant="secondary" color="textMuted">
                {caption}
              </Prose>
            </View>
            <Icon icon={SquareTerminal} color="accentText" />
          </Touchable>
        ))}
      </ListCard>
      <Text variant="secondary" color="textMuted">
        Tap an example to place it at the Undercroft’s prompt. Nothing runs until you say so.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
