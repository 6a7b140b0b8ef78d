import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getSpokenCode } from '@/engine/text/spoken-code';
import { Touchable } from '@/ui/controls/touchable';
import { Text } from '@/ui/display/text';
import { playSelectionHaptic } from '@/ui/feedback/haptics';
import { RADII } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

const SYMBOLS = ['|', '>', '>>', '~', '*', '$', '"', "'", '/', '-'];
/** Ten keys share the row, so `>>` has no room to grow further at 320 points. */
const MAX_KEY_FONT_SCALE = 1.15;
/** The space around each key's face. It belongs to the key, so no tap falls between two keys. */
const KEY_PADDING = 2;

export const SymbolRow = memo(function SymbolRow({ onInsert }: { onInsert(symbol: string): void }): ReactElement {
  const styles = useStyles();

  function insertSymbol(symbol: string): void {
    playSelectionHaptic();
    onInsert(symbol);
  }

  return (
    <View style={styles.row}>
      {SYMBOLS.map((symbol) => (
        <Touchable
          key={symbol}
          label={getSpokenCode(symbol)}
          isRepeatable
          onPress={() => insertSymbol(symbol)}
          style={styles.key}
        >
          <View style={styles.face}>
            <Text variant="codeLargeStrong" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
              {symbol}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -KEY_PADDING },
  key: { flexGrow: 1, minWidth: 24, paddingHorizontal: KEY_PADDING },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
