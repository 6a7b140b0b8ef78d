import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

import type { TranscriptRow } from '../transcript';
import { groupOutputLines, type OutputLine } from './output-lines';
import { OutputText } from './output-text';
import { TranscriptRowView } from './transcript-row-view';

/** Fewer lines take less room than the button that would replace them. */
const MIN_HIDDEN_LINE_COUNT = 3;

interface FoldingProps {
  columnCount: number;
  maxLineCount: number;
}

function mergeOutputRows(rows: readonly TranscriptRow[]): TranscriptRow[] {
  const mergedRows: TranscriptRow[] = [];
  for (const row of rows) {
    const previousRow = mergedRows.at(-1);
    if (row.kind === 'output' && previousRow?.kind === 'output') {
      previousRow.lines.push(...row.lines);
    } else {
      mergedRows.push(row.kind === 'output' ? { kind: 'output', lines: [...row.lines] } : row);
    }
  }
  return mergedRows;
}

function FoldedOutput({ lines, columnCount, maxLineCount }: FoldingProps & { lines: OutputLine[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isFolded = !isExpanded && lines.length - maxLineCount >= MIN_HIDDEN_LINE_COUNT;
  const label = `Show all ${lines.length} lines`;
  return (
    <>
      {groupOutputLines(isFolded ? lines.slice(0, maxLineCount) : lines).map((block, index) => (
        <OutputText key={index} lines={block} columnCount={columnCount} />
      ))}
      {isFolded && (
        <Touchable label={label} onPress={() => setIsExpanded(true)} style={styles.button}>
          <Icon icon={ChevronDown} color="accentText" size={16} />
          <Text variant="secondaryStrong" color="accentText">
            {label}
          </Text>
        </Touchable>
      )}
    </>
  );
}

/** Displays `rows` without virtualization. Each command's output is folded after `maxLineCount` lines. */
export const FoldedRows = memo(function FoldedRows({
  rows,
  ...folding
}: FoldingProps & { rows: readonly TranscriptRow[] }): ReactElement[] {
  return mergeOutputRows(rows).map((row, index) =>
    row.kind === 'output' ? (
      <FoldedOutput key={index} lines={row.lines} {...folding} />
    ) : (
      <TranscriptRowView key={index} row={row} columnCount={folding.columnCount} />
    ),
  );
});

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
