import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/display/text';

interface PromptRowProps {
  promptPath: string;
  children: ReactNode;
}

/** A prompt followed by `children`, which move below it if it would leave them less than half of the row. */
export function PromptRow({ promptPath, children }: PromptRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="code" color="prompt">{`${promptPath} $ `}</Text>
      <View style={styles.line}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  line: { flexGrow: 1, width: '50%' },
});
