import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from '@/ui/display/text';

import { PROMPT_SIGN_WIDTH, TOKEN_GAP } from './use-token-size';

/** A prompt sign with the tokens of an answer beside it. */
export function TokenLine({ children, ...props }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <View role="group" aria-label="Your line" style={styles.line} {...props}>
      <Text aria-hidden variant="codeLarge" color="prompt" allowFontScaling={false} style={styles.promptSign}>
        $
      </Text>
      <View style={styles.answerTokens}>{children}</View>
    </View>
  );
}

/** The tokens on offer, centered at the bottom of the answer area. */
export function ChoiceRow(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View role="group" aria-label="Choices" style={styles.choices} {...props} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  promptSign: { width: PROMPT_SIGN_WIDTH, paddingTop: 9 },
  answerTokens: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: TOKEN_GAP },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: TOKEN_GAP, marginTop: 'auto' },
});
