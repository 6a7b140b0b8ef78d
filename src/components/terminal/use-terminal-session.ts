import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { LineResult, Shell } from '@/engine/simulator/shell-types';
import { announceMessage } from '@/ui/feedback/use-announcement';

import { CommandField } from './command-field';
import { type HistoryNavigation, useHistoryNavigation } from './keys/use-history-navigation';
import { getSpokenResult } from './output/spoken-result';
import { appendToScrollback, type ScrollbackRow } from './scrollback';
import type { MessageEntry, TranscriptEntry } from './transcript';

const UNFINISHED_LINE_HINT: MessageEntry = {
  kind: 'hint',
  text: 'Your line is still at the prompt. Finish it or clear it.',
};

type TerminalShell = Pick<Shell, 'getCompletions' | 'getHistory' | 'getPromptPath' | 'setColumnCount'>;

interface TerminalSessionOptions {
  shell: TerminalShell;
  /** Runs `line` in `shell`. The caller can save or score it here. */
  runLine(line: string): LineResult;
  /** Read on the first render only. */
  initialEntries?: readonly TranscriptEntry[];
}

export interface PagerContent {
  /** The line that opened the pager. */
  line: string;
  text: string;
}

export interface TerminalSession {
  shell: TerminalShell;
  rows: readonly ScrollbackRow[];
  field: CommandField;
  history: HistoryNavigation;
  pagerContent: PagerContent | undefined;
  /** Runs `line` as if it had been entered. An unfinished line stays in the field, so that it can be completed. */
  submitLine(line: string): void;
  appendEntries(entries: readonly TranscriptEntry[]): void;
  /** Replaces the scrollback, and empties the field. */
  replaceEntries(entries: readonly TranscriptEntry[]): void;
  closePager(): void;
}

/** The state of a `Terminal` or `CompactTerminal`. */
export function useTerminalSession({ shell, runLine, initialEntries = [] }: TerminalSessionOptions): TerminalSession {
  const [rows, setRows] = useState(() => appendToScrollback([], initialEntries));
  const [pagerContent, setPagerContent] = useState<PagerContent>();
  const [field] = useState(() => new CommandField());
  const history = useHistoryNavigation(shell.getHistory(), field);

  const appendEntries = useCallback(
    (entries: readonly TranscriptEntry[]) => setRows((previousRows) => appendToScrollback(previousRows, entries)),
    [],
  );

  function resetField(text: string): void {
    field.setText(text);
    history.resetPosition();
  }

  function replaceEntries(entries: readonly TranscriptEntry[]): void {
    setRows(appendToScrollback([], entries));
    resetField('');
  }

  function submitLine(line: string): void {
    const promptPath = shell.getPromptPath();
    const result = runLine(line);
    const isUnfinished = result.status === 'unfinished';
    appendEntries([{ promptPath, line, result }, ...(isUnfinished ? [UNFINISHED_LINE_HINT] : [])]);
    resetField(isUnfinished ? line : '');
    if (result.pagerText === undefined) {
      announceMessage(getSpokenResult(result));
    } else {
      // On Android a modal is another window, so the prompt would keep its focus and its keyboard.
      Keyboard.dismiss();
      setPagerContent({ line, text: result.pagerText });
    }
  }

  return {
    shell,
    rows,
    field,
    history,
    pagerContent,
    submitLine,
    appendEntries,
    replaceEntries,
    closePager: () => setPagerContent(undefined),
  };
}
