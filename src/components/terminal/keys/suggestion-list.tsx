import { memo, type ReactElement, useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import type { Completion } from '@/engine/simulator/shell-types';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { Touchable } from '@/ui/controls/touchable';
import { Text } from '@/ui/display/text';
import { playSelectionHaptic } from '@/ui/feedback/haptics';
import type { ColorName } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import { type FieldState, useFieldState } from '../command-field';
import type { TerminalSession } from '../use-terminal-session';

/** A trailing space brings up the completions for the first argument. */
export const DEFAULT_STARTER_LINES = ['ls ', 'cd ', 'cat ', 'pwd', 'less ', 'grep ', 'man ', 'help', 'clear'];
const MAX_SUGGESTION_COUNT = 30;
const SUGGESTION_COLORS: Record<Completion['kind'], ColorName> = {
  command: 'command',
  option: 'option',
  directory: 'directory',
  file: 'text',
  variable: 'expansion',
};

export interface SuggestionListProps {
  session: TerminalSession;
  /** Offered while the line is empty. */
  starterLines?: readonly string[];
}

interface SuggestionChipsProps extends SuggestionListProps {
  fieldState: FieldState;
}

function listSuggestions({
  session: { shell },
  fieldState: { text, selection },
  starterLines = DEFAULT_STARTER_LINES,
}: SuggestionChipsProps): Completion[] {
  if (text.trim() !== '') {
    return shell.getCompletions(text, selection.end).slice(0, MAX_SUGGESTION_COUNT);
  }
  const span = { start: 0, end: text.length };
  return starterLines.map((line) => ({ kind: 'command', label: line.trim(), replacement: line, span }));
}

const SuggestionChips = memo(function SuggestionChips(props: SuggestionChipsProps): ReactElement {
  const styles = useStyles();
  const { session, fieldState } = props;
  const suggestions = listSuggestions(props);
  const scrollViewRef = useRef<ScrollView>(null);
  const firstLabel = suggestions[0]?.label;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [firstLabel]);

  function acceptSuggestion({ span, replacement }: Completion): void {
    // `span` is valid only for the text from which it was computed.
    if (fieldState.text === session.field.getState().text) {
      playSelectionHaptic();
      session.field.replaceSpan(span, replacement);
    }
  }

  function clearLine(): void {
    session.field.setText('');
    session.field.focusInput();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion, index) => (
        <Touchable
          // Keying by index reuses the native views from one keystroke to the next.
          key={index}
          label={`Insert ${suggestion.label}`}
          accessibilityHint={getSpokenCode(suggestion.label)}
          onPress={() => acceptSuggestion(suggestion)}
          style={styles.chip}
        >
          <Text variant="code" color={SUGGESTION_COLORS[suggestion.kind]} numberOfLines={1}>
            {suggestion.label}
          </Text>
        </Touchable>
      ))}
      {suggestions.length === 0 && (
        <Touchable label="Clear line" onPress={clearLine} style={[styles.chip, styles.clearChip]}>
          <Text variant="secondaryStrong" color="textMuted" numberOfLines={1}>
            Clear line
          </Text>
        </Touchable>
      )}
    </ScrollView>
  );
});

/** The completions of the line. They are rendered after the frame that shows the keystroke. */
export function SuggestionList(props: SuggestionListProps): ReactElement {
  const fieldState = useDeferredValue(useFieldState(props.session.field));
  return <SuggestionChips fieldState={fieldState} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xs },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  clearChip: { marginLeft: 'auto', backgroundColor: 'transparent' },
}));
