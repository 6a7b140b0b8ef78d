import { useState } from 'react';

import type { CommandField } from '../command-field';

export interface HistoryNavigation {
  hasPreviousLine: boolean;
  hasNextLine: boolean;
  showPreviousLine(): void;
  showNextLine(): void;
  resetPosition(): void;
}

/** Steps `field` through `history`, oldest first. Stepping past the newest line restores what was being typed. */
export function useHistoryNavigation(history: readonly string[], field: CommandField): HistoryNavigation {
  const [position, setPosition] = useState<{ index: number; draft: string }>();
  const lines = history.filter((line, lineIndex) => line !== history[lineIndex + 1]);
  const index = position?.index ?? lines.length;

  function showLine(nextIndex: number): void {
    if (nextIndex >= 0 && nextIndex <= lines.length) {
      const draft = position?.draft ?? field.getState().text;
      setPosition(nextIndex < lines.length ? { index: nextIndex, draft } : undefined);
      field.setText(lines[nextIndex] ?? draft);
      field.focusInput();
    }
  }

  return {
    hasPreviousLine: index > 0,
    hasNextLine: index < lines.length,
    showPreviousLine: () => showLine(index - 1),
    showNextLine: () => showLine(index + 1),
    resetPosition: () => setPosition(undefined),
  };
}
