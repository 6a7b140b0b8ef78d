import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Manual } from '@/engine/schema/manual-entry';
import { SPACING } from '@/ui/theme/metrics';

import { ExplanationSheet } from './explanation-sheet';
import { KeyBar } from './keys/key-bar';
import { COMMAND_LINE_GAP } from './output/command-line';
import { TranscriptRowView } from './output/transcript-row-view';
import { useAutoScroll } from './output/use-auto-scroll';
import { useColumnCount } from './output/use-column-count';
import type { ScrollbackRow } from './scrollback';
import { SessionPrompt } from './session-prompt';
import type { TerminalSession } from './use-terminal-session';

const TERMINAL_PADDING = SPACING.lg;

interface TerminalProps {
  session: TerminalSession;
  /** Explains a line that the user taps. */
  manual: Manual;
  /** Scrolls with the transcript, above its first line. */
  header?: ReactElement;
  /** Suggested while the line is empty. */
  starterLines?: readonly string[];
}

/** A terminal that fills its parent. It belongs in a `DarkThemeScope`, on a `Screen` with the terminal's background. */
export function Terminal({ session, manual, header, starterLines }: TerminalProps): ReactElement {
  const { rows, field } = session;
  const { columnCount, measureWidth } = useColumnCount(TERMINAL_PADDING);
  const { listRef, resumeAutoScroll, handleResize, handleScroll } = useAutoScroll<ScrollbackRow>();
  const [explainedLine, setExplainedLine] = useState<string>();

  useEffect(resumeAutoScroll, [resumeAutoScroll, rows]);
  useEffect(() => field.subscribe(resumeAutoScroll), [field, resumeAutoScroll]);

  const explainLine = useCallback((line: string) => {
    Keyboard.dismiss();
    setExplainedLine(line);
  }, []);
  const renderRow = useCallback<ListRenderItem<ScrollbackRow>>(
    ({ item }) => <TranscriptRowView row={item} columnCount={columnCount} onExplain={explainLine} />,
    [columnCount, explainLine],
  );

  return (
    <View onLayout={measureWidth} style={styles.fill}>
      <View onLayout={handleResize} style={styles.fill}>
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={({ id }) => String(id)}
          getItemType={({ kind }) => kind}
          renderItem={renderRow}
          indicatorStyle="white"
          keyboardShouldPersistTaps="always"
          keyboardDismissMode="interactive"
          onScroll={handleScroll}
          onContentSizeChange={handleResize}
          contentContainerStyle={styles.content}
          ListHeaderComponent={header}
          ListFooterComponentStyle={styles.prompt}
          ListFooterComponent={
            <SessionPrompt
              session={session}
              columnCount={columnCount}
              placeholder={rows.length === 0 ? 'Type a command' : undefined}
              onFocus={resumeAutoScroll}
            />
          }
        />
      </View>
      <KeyBar session={session} starterLines={starterLines} />
      {explainedLine !== undefined && (
        <ExplanationSheet line={explainedLine} manual={manual} onClose={() => setExplainedLine(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: TERMINAL_PADDING },
  prompt: { flexGrow: 1, paddingTop: COMMAND_LINE_GAP },
});
