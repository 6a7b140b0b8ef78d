import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/ui/display/text';
import { getCharacterWidth } from '@/ui/theme/code-metrics';

const MIN_LINE_COLUMN_COUNT = 12;

interface PromptRowProps {
  promptPath: string;
  children: ReactNode;
}

/**
 * A prompt followed by `children`, which move below it if it would leave them less than half of the row or fewer than
 * `MIN_LINE_COLUMN_COUNT` columns.
 */
export function PromptRow({ promptPath, children }: PromptRowProps): ReactElement {
  const minWidth = MIN_LINE_COLUMN_COUNT * getCharacterWidth('code', useWindowDimensions().fontScale);

  return (
    <View style={styles.row}>
      <Text variant="code" color="prompt">{`${promptPath} $ `}</Text>
      <View style={[styles.line, { minWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  line: { flexGrow: 1, width: '50%' },
});
