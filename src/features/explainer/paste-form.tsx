import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CommandInput } from '@/components/code/command-input';
import { Button } from '@/ui/controls/button';
import { TerminalCard } from '@/ui/display/card';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { ScreenScrollView } from '@/ui/layout/screen';
import { SPACING } from '@/ui/theme/metrics';
import { useFontScale } from '@/ui/theme/use-font-scale';

import { ExampleList } from './example-list';
import { InputProblemNotice } from './input-problem-notice';
import type { Explainer } from './use-explainer';

/** Leaves room for the buttons between the field and the keyboard. */
const INPUT_HEIGHT_RATIO = 0.16;
/** At the default font scale. With less room the buttons stack, with the primary one above the keyboard. */
const MIN_BUTTON_WIDTH = 80;
/** Android's visible-password keyboard has an action key instead of a newline key. */
const ANDROID_RETURN_KEY_PROPS = { submitBehavior: 'submit', enterKeyHint: 'go' } as const;

export function PasteForm({ explainer }: { explainer: Explainer }): ReactElement {
  const { text, result, problem, editText, pasteText, explainText } = explainer;
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isEmpty = text.trim() === '';
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <TerminalCard style={styles.card}>
        <CommandInput
          label="Command to explain"
          placeholder="Paste a command here"
          multiline
          {...(Platform.OS === 'android' && ANDROID_RETURN_KEY_PROPS)}
          onSubmitEditing={() => !isEmpty && explainText(text)}
          textAlignVertical="top"
          value={text}
          onChangeText={editText}
          style={{ height: height * INPUT_HEIGHT_RATIO }}
        />
        <View style={styles.privacyNote}>
          <Icon icon={ShieldCheck} color="prompt" size={16} />
          <Text variant="caption" color="prompt">
            Never run, stored or sent
          </Text>
        </View>
      </TerminalCard>
      <View style={[styles.buttons, { flexWrap: isEmpty ? 'wrap' : 'wrap-reverse' }]}>
        <Button
          label="Paste"
          icon={ClipboardPaste}
          variant={isEmpty ? 'primary' : 'secondary'}
          onPress={pasteText}
          style={buttonStyle}
        />
        <Button label="Explain" isDisabled={isEmpty} onPress={() => explainText(text)} style={buttonStyle} />
      </View>
      {problem && <InputProblemNotice problem={problem} />}
      {(isEmpty || result?.kind === 'explanation') && <ExampleList onSelect={explainText} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.md },
});
