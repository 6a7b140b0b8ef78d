import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CommandText } from '@/components/code/command-text';
import { checkLength } from '@/engine/explainer/limits';
import { abbreviateText } from '@/engine/text/prose';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/display/icon';
import { SPACING } from '@/ui/theme/metrics';

import { PromptRow } from './prompt-row';

/** The space above a tappable line, which makes it as high as a touch target. */
export const COMMAND_LINE_GAP = SPACING.xl;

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
  const promptRow = (
    <PromptRow promptPath={promptPath}>
      {visibleLine !== '' && <CommandText source={visibleLine} textBreakStrategy="simple" />}
    </PromptRow>
  );
  if (!onExplain || isTooLong || visibleLine === '') {
    return promptRow;
  }
  return (
    <Touchable
      label={`Explain ${promptPath} $ ${visibleLine}`}
      accessibilityHint={getSpokenCode(visibleLine)}
      onPress={() => onExplain(line)}
      style={styles.button}
    >
      <View style={styles.line}>{promptRow}</View>
      <View style={styles.icon}>
        <Icon icon={ScanText} color="prompt" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: SPACING.sm, paddingTop: COMMAND_LINE_GAP },
  line: { flex: 1 },
  icon: { padding: 3 },
});
