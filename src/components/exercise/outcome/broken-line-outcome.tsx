import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FoldedRows } from '@/components/terminal/output/folded-rows';
import { useColumnCount } from '@/components/terminal/output/use-column-count';
import { listEntryRows } from '@/components/terminal/transcript';
import type { LineRun } from '@/engine/grading/line-run';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

import { RunEffectList } from './run-effect-list';

const MAX_OUTPUT_LINE_COUNT = 3;

/** The output and effects of the line that a repair exercise starts with. */
export function BrokenLineOutcome({ run }: { run: LineRun }): ReactElement {
  const { columnCount, measureWidth } = useColumnCount();
  const outputRows = listEntryRows(run).filter(({ kind }) => kind === 'output');
  return (
    <View onLayout={measureWidth} style={styles.outcome}>
      <Text variant="label" color="textMuted">
        What the broken line does
      </Text>
      <FoldedRows rows={outputRows} columnCount={columnCount} maxLineCount={MAX_OUTPUT_LINE_COUNT} />
      <RunEffectList run={run} />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: SPACING.xs, marginTop: SPACING.xs },
});
