import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SyntaxRole } from '@/engine/syntax/highlight';
import { isLargeFontScale } from '@/ui/layout/use-has-large-text';
import { SPACING } from '@/ui/theme/metrics';

import { CodeChip } from './code-chip';

const CODE_COLUMN_WIDTH = 68;
const MAX_INLINE_CODE_LENGTH = 6;
/** At the default font scale. */
const MAX_CODE_LINE_COUNT = 3;

interface DefinitionRowProps {
  code: string;
  syntaxRole: SyntaxRole;
  /** The length of the longest code in a list whose rows should share one layout. */
  longestCodeLength?: number;
  children: ReactNode;
}

/** A piece of code with its meaning: side by side if the code is short, and stacked otherwise. */
export function DefinitionRow({
  code,
  syntaxRole,
  longestCodeLength = code.length,
  children,
}: DefinitionRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isInline = !isLargeFontScale(fontScale) && longestCodeLength * fontScale <= MAX_INLINE_CODE_LENGTH;
  return (
    <View style={[styles.row, isInline && styles.inlineRow]}>
      <View style={isInline && styles.codeColumn}>
        <CodeChip code={code} syntaxRole={syntaxRole} maxLineCount={Math.ceil(MAX_CODE_LINE_COUNT * fontScale)} />
      </View>
      <View style={[styles.meaning, isInline && styles.inlineMeaning]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  inlineRow: { flexDirection: 'row', gap: SPACING.sm },
  codeColumn: { minWidth: CODE_COLUMN_WIDTH, maxWidth: '50%' },
  meaning: { gap: SPACING.xs, paddingTop: 2 },
  inlineMeaning: { flex: 1 },
});
