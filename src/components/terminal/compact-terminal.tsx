import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TerminalCard } from '@/ui/display/card';
import { SPACING } from '@/ui/theme/metrics';

import { KeyBar } from './keys/key-bar';
import { FoldedRows } from './output/folded-rows';
import { useColumnCount } from './output/use-column-count';
import { SessionPrompt } from './session-prompt';
import type { TerminalSession } from './use-terminal-session';

const MAX_VISIBLE_LINE_COUNT = 12;

interface CompactTerminalProps {
  session: TerminalSession;
  /** Displayed below the prompt. */
  footer?: ReactNode;
  /** Suggested while the line is empty. */
  starterLines?: readonly string[];
  /** From this call on, the enclosing scroll view should keep the end of the card visible. */
  onFocus?(): void;
}

/** A live terminal in a card that grows with its content, for use in a scroll view. Its keys appear on first focus. */
export function CompactTerminal({ session, footer, starterLines, onFocus }: CompactTerminalProps): ReactElement {
  const { columnCount, measureWidth } = useColumnCount();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);

  function handleFocus(): void {
    setHasBeenFocused(true);
    onFocus?.();
  }

  return (
    <TerminalCard style={styles.card}>
      <View style={styles.transcript}>
        <View onLayout={measureWidth}>
          <FoldedRows rows={session.rows} columnCount={columnCount} maxLineCount={MAX_VISIBLE_LINE_COUNT} />
        </View>
        <SessionPrompt
          session={session}
          columnCount={columnCount}
          placeholder={hasBeenFocused ? undefined : 'Tap to try your own'}
          onFocus={handleFocus}
        />
        {footer}
      </View>
      {hasBeenFocused && <KeyBar session={session} starterLines={starterLines} />}
    </TerminalCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  transcript: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
