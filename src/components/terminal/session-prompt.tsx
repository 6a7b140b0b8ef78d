import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/display/icon';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import { useIsFieldBlank } from './command-field';
import { Pager } from './pager';
import { PromptInput } from './prompt-input';
import type { TerminalSession } from './use-terminal-session';

interface SessionPromptProps {
  session: TerminalSession;
  /** The width for which the shell formats the output of the next line. */
  columnCount: number;
  placeholder?: string;
  onFocus?(): void;
}

/** The live prompt of `session`, with its Run button and its pager. A tap in the space around it focuses it. */
export function SessionPrompt({ session, columnCount, ...props }: SessionPromptProps): ReactElement {
  const styles = useStyles();
  const { shell, field, pagerContent, submitLine, closePager } = session;
  const isBlank = useIsFieldBlank(field);

  useEffect(() => shell.setColumnCount(columnCount), [shell, columnCount]);

  function submitText(): void {
    field.focusInput();
    submitLine(field.getState().text);
  }

  function showKeyboard(): void {
    // Android's back button hides the keyboard without blurring the input, and focusing it again would do nothing.
    if (!Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    field.focusInput();
  }

  function returnFromPager(): void {
    closePager();
    // An input behind a modal cannot take the focus until the modal has unmounted.
    requestAnimationFrame(field.focusInput);
  }

  return (
    <View style={styles.row}>
      <Pressable aria-hidden tabIndex={-1} onPress={showKeyboard} style={StyleSheet.absoluteFill} />
      <View style={styles.prompt}>
        <PromptInput field={field} promptPath={shell.getPromptPath()} onSubmit={submitText} {...props} />
      </View>
      {!isBlank && (
        <Touchable label="Run" onPress={submitText} style={styles.runButton}>
          <View style={styles.runFace}>
            <Icon icon={CornerDownLeft} color="onAccent" size={18} />
          </View>
        </Touchable>
      )}
      {pagerContent && <Pager content={pagerContent} onClose={returnFromPager} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start' },
  prompt: { flex: 1 },
  runButton: { alignItems: 'flex-end', marginTop: -2 },
  runFace: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: colors.accent,
  },
}));
