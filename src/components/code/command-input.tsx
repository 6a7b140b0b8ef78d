import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, useColors, useIsDarkTheme } from '@/ui/theme/theme';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/ui/theme/typography';

/** `maxLength` is excluded because it would silently cut off the end of a pasted command. */
interface CommandInputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text field in which the keyboard corrects, completes and learns nothing. */
export function CommandInput({ label, style, ...props }: CommandInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const isAndroid = Platform.OS === 'android';
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      keyboardType={isAndroid ? 'visible-password' : 'ascii-capable'}
      keyboardAppearance={isDarkTheme ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      // Android draws the selection in exactly this color, whereas iOS derives a translucent one from it.
      selectionColor={isAndroid ? colors.textSelection : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.mono,
    fontSize: TEXT_VARIANTS.codeLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
