import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/display/icon';
import { playSelectionHaptic } from '@/ui/feedback/haptics';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import { SymbolRow } from '../symbol-row';
import { SuggestionList, type SuggestionListProps } from './suggestion-list';

interface IconKeyProps {
  label: string;
  icon: LucideIcon;
  isEnabled?: boolean;
  onPress(): void;
}

function IconKey({ label, icon, isEnabled = true, onPress }: IconKeyProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      label={label}
      disabled={!isEnabled}
      isRepeatable
      onPress={handlePress}
      style={[styles.key, !isEnabled && styles.disabledKey]}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}

/** The suggestions, history arrows and symbols that sit on top of the keyboard. */
export function KeyBar({ session, starterLines }: SuggestionListProps): ReactElement {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { hasPreviousLine, hasNextLine, showPreviousLine, showNextLine } = session.history;
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <SuggestionList session={session} starterLines={starterLines} />
        <View style={styles.separator} />
        <IconKey label="Previous command" icon={ArrowUp} isEnabled={hasPreviousLine} onPress={showPreviousLine} />
        <IconKey label="Next command" icon={ArrowDown} isEnabled={hasNextLine} onPress={showNextLine} />
        {isKeyboardVisible && <IconKey label="Hide keyboard" icon={KeyboardOff} onPress={() => Keyboard.dismiss()} />}
      </View>
      <SymbolRow onInsert={session.field.insertText} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  row: { flexDirection: 'row' },
  separator: { width: 1, backgroundColor: colors.border },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: colors.surface,
  },
  disabledKey: { opacity: 0.4 },
}));
