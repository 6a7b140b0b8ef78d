import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { CommandInput } from '@/components/code/command-input';
import { CommandText } from '@/components/code/command-text';
import { formatCount } from '@/engine/text/prose';
import { RaisedPressable } from '@/ui/controls/raised-pressable';
import { Text } from '@/ui/display/text';
import { Screen } from '@/ui/layout/screen';
import { ScreenModal } from '@/ui/layout/screen-modal';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import { groupOutputLines, splitOutputLines } from './output/output-lines';
import { OutputText } from './output/output-text';
import { useColumnCount } from './output/use-column-count';
import type { PagerContent } from './use-terminal-session';

const PAGER_PADDING = SPACING.lg;
/** The placeholder cannot wrap, and has no room to grow further at 320 points. */
const MAX_INPUT_FONT_SCALE = 1.4;

interface PagerProps {
  content: PagerContent;
  onClose(): void;
}

/** The scroll view of `less` and `man`. The software keyboard stays down, so the pager has its own `q` key. */
export function Pager({ content: { line, text }, onClose }: PagerProps): ReactElement {
  const styles = useStyles();
  const { columnCount, measureWidth } = useColumnCount(PAGER_PADDING);
  const lines = useMemo(() => splitOutputLines([{ stream: 'stdout', text }]), [text]);
  const blocks = useMemo(() => groupOutputLines(lines), [lines]);

  function handleTextChange(typedText: string): void {
    if (typedText.toLowerCase() === 'q') {
      onClose();
    }
  }

  return (
    <ScreenModal label="Pager" onClose={onClose}>
      <Screen backgroundColor="terminalBackground">
        <View onLayout={measureWidth} style={styles.header}>
          <CommandText source={line} role="heading" numberOfLines={1} style={styles.title} />
          <Text variant="caption" color="textMuted">
            {formatCount(lines.length, 'line')}
          </Text>
        </View>
        <FlashList
          data={blocks}
          tabIndex={0}
          indicatorStyle="white"
          contentContainerStyle={styles.content}
          renderItem={({ item }) => <OutputText lines={item} columnCount={columnCount} />}
          ListFooterComponent={
            <Text variant="codeStrong" color="prompt">
              (END)
            </Text>
          }
        />
        <View style={styles.statusLine}>
          <CommandInput
            label="Pager command"
            placeholder="Press q to quit"
            maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
            autoFocus
            caretHidden
            showSoftInputOnFocus={false}
            value=""
            onChangeText={handleTextChange}
            style={styles.input}
          />
          <RaisedPressable
            label="q, quit"
            onPress={onClose}
            colorNames={{ face: 'accent', border: 'accent', edge: 'accentShadow' }}
            radius={RADII.key}
            faceStyle={styles.quitKey}
          >
            <Text variant="codeLargeStrong" color="onAccent">
              q
            </Text>
          </RaisedPressable>
        </View>
      </Screen>
    </ScreenModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: PAGER_PADDING,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1 },
  content: { padding: PAGER_PADDING },
  statusLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: PAGER_PADDING,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontSize: TEXT_VARIANTS.code.fontSize },
  quitKey: { minWidth: 2 * MIN_TOUCH_SIZE },
}));
