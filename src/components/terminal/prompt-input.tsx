import { type ReactElement, useRef } from 'react';
import { Platform, type TextInputProps, type TextInputSubmitEditingEvent, View } from 'react-native';

import { CommandInput } from '@/components/code/command-input';
import { HighlightedSpans } from '@/components/code/command-text';
import { checkLength } from '@/engine/explainer/limits';
import { findInsertedSpan } from '@/engine/text/inserted-span';
import { Text } from '@/ui/display/text';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import { type CommandField, useFieldState } from './command-field';
import { PromptRow } from './output/prompt-row';

/** Android submits on both the press and the release of a hardware Return key. */
const KEY_RELEASE_TIMEOUT_MS = 250;

interface PromptInputProps extends Pick<TextInputProps, 'autoFocus' | 'editable' | 'placeholder' | 'onFocus'> {
  field: CommandField;
  promptPath: string;
  label?: string;
  /** Called on Return. The input keeps the focus. */
  onSubmit(): void;
}

/**
 * A prompt with an editable, highlighted line, for use on the terminal's background. The input supplies the caret and
 * the selection, while its own glyphs have the background's color. A highlighted copy with the same metrics lies over
 * it and determines its height.
 */
export function PromptInput({
  field,
  promptPath,
  label = 'Command line',
  onSubmit,
  ...props
}: PromptInputProps): ReactElement {
  const styles = useStyles();
  const { text, selection, isSelectionControlled } = useFieldState(field);
  const { attachInput } = field;
  const lastSubmitTimeRef = useRef(-Infinity);
  const isPlaceholderVisible = text === '' && props.placeholder !== undefined;

  function handleAndroidSubmit({ timeStamp }: TextInputSubmitEditingEvent): void {
    if (timeStamp - lastSubmitTimeRef.current > KEY_RELEASE_TIMEOUT_MS) {
      onSubmit();
    }
    lastSubmitTimeRef.current = timeStamp;
  }

  /** Some keyboards send Return as a typed newline instead of a submit event. Pasted lines wait for Return. */
  function handleTextChange(nextText: string): void {
    const { start, end } = findInsertedSpan(text, nextText);
    if (nextText.slice(start, end) === '\n') {
      onSubmit();
    } else {
      field.handleTextChange(nextText);
    }
  }

  return (
    <PromptRow promptPath={promptPath}>
      <View style={styles.field}>
        <CommandInput
          {...props}
          ref={attachInput}
          value={text}
          selection={isSelectionControlled ? selection : undefined}
          label={label}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          enterKeyHint="go"
          textAlignVertical="top"
          textBreakStrategy="simple"
          onChangeText={handleTextChange}
          onSelectionChange={({ nativeEvent }) => field.handleSelectionChange(nativeEvent.selection)}
          onSubmitEditing={Platform.OS === 'android' ? handleAndroidSubmit : () => onSubmit()}
          style={styles.input}
        />
        <View aria-hidden style={[styles.highlight, isPlaceholderVisible && styles.placeholderSpacer]}>
          <Text variant="code" textBreakStrategy="simple">
            {isPlaceholderVisible && props.placeholder}
            {checkLength(text) ? text : <HighlightedSpans source={text} />}
            {text.endsWith('\n') && ' '}
          </Text>
        </View>
      </View>
    </PromptRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { minHeight: MIN_TOUCH_SIZE },
  input: {
    ...TEXT_VARIANTS.code,
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    color: colors.terminalBackground,
  },
  highlight: { paddingBottom: SPACING.xl, pointerEvents: 'none' },
  // The input draws the placeholder. Its copy only reserves the height of the lines that it wraps to.
  placeholderSpacer: { paddingBottom: 0, opacity: 0 },
}));
