import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedSpans } from '@/components/code/command-text';
import { checkLength } from '@/engine/explainer/limits';
import { abbreviateText } from '@/engine/text/prose';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';
import { Touchable } from '@/ui/touchable';

/** The space above a tappable line, which makes it as high as a touch target. */
export const COMMAND_LINE_GAP = SPACING.xl;

export function PromptText({ promptPath }: { promptPath: string }): ReactElement {
  return <Text variant="code" color="prompt">{`${promptPath} $ `}</Text>;
}

interface CommandLineProps {
  promptPath: string;
  line: string;
  /** Makes the line a button. */
  onExplain?(line: string): void;
}

/** A line that was entered, after its prompt. */
export function CommandLine({ promptPath, line, onExplain }: CommandLineProps): ReactElement {
  const isTooLong = checkLength(line) !== undefined;
  const visibleLine = isTooLong ? abbreviateText(line) : line.trimEnd();
  const spokenLine = getSpokenCode(visibleLine);
  const text = (
    <Text variant="code" aria-label={spokenLine || undefined} textBreakStrategy="simple">
      <PromptText promptPath={promptPath} />
      <HighlightedSpans source={visibleLine} />
    </Text>
  );
  if (!onExplain || isTooLong || visibleLine === '') {
    return text;
  }
  return (
    <Touchable
      label={`Explain ${promptPath} $ ${visibleLine}`}
      accessibilityHint={spokenLine}
      onPress={() => onExplain(line)}
      style={styles.button}
    >
      {text}
      <View style={styles.icon}>
        <Icon icon={ScanText} color="prompt" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm, paddingTop: COMMAND_LINE_GAP },
  icon: { padding: 3 },
});
