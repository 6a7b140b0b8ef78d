import { memo, type ReactElement } from 'react';

import type { TranscriptRow } from '../transcript';
import { CommandLine } from './command-line';
import { MessageView } from './message-view';
import { OutputText } from './output-text';

interface TranscriptRowViewProps {
  row: TranscriptRow;
  columnCount: number;
  onExplain?(line: string): void;
}

export const TranscriptRowView = memo(function TranscriptRowView({
  row,
  columnCount,
  onExplain,
}: TranscriptRowViewProps): ReactElement {
  switch (row.kind) {
    case 'command':
      return <CommandLine promptPath={row.promptPath} line={row.line} onExplain={onExplain} />;
    case 'output':
      return <OutputText lines={row.lines} columnCount={columnCount} />;
    default:
      return <MessageView message={row} />;
  }
});
