import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { OutputChunk } from '@/engine/simulator/shell-types';

import { FoldedRows } from './output/folded-rows';
import { useColumnCount } from './output/use-column-count';
import { listEntryRows, type TranscriptEntry } from './transcript';

interface TranscriptViewProps {
  entries: readonly TranscriptEntry[];
  /** The number of lines after which each entry's output is folded. */
  maxLineCount?: number;
  shouldShowHints?: boolean;
}

function inlinePagerText(entry: TranscriptEntry): TranscriptEntry {
  if (!('result' in entry) || entry.result.pagerText === undefined) {
    return entry;
  }
  const chunks: OutputChunk[] = [...entry.result.chunks, { stream: 'stdout', text: entry.result.pagerText }];
  return { ...entry, result: { ...entry.result, chunks } };
}

/** A read-only transcript for a `TerminalCard`. What `less` or `man` opened is displayed as output. */
export const TranscriptView = memo(function TranscriptView({
  entries,
  maxLineCount = 10,
  shouldShowHints = true,
}: TranscriptViewProps): ReactElement {
  const { columnCount, measureWidth } = useColumnCount();
  const rows = useMemo(
    () =>
      entries
        .map(inlinePagerText)
        .flatMap(listEntryRows)
        .filter(({ kind }) => shouldShowHints || kind !== 'hint'),
    [entries, shouldShowHints],
  );
  return (
    <View onLayout={measureWidth}>
      <FoldedRows rows={rows} columnCount={columnCount} maxLineCount={maxLineCount} />
    </View>
  );
});
