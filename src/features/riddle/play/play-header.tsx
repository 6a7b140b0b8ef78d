import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Riddle } from '@/engine/schema/riddle';
import { formatCount } from '@/engine/text/prose';
import { CloseButton } from '@/ui/controls/close-button';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { Text } from '@/ui/display/text';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import { SPACING } from '@/ui/theme/metrics';

import type { RiddlePlay } from './use-riddle-play';

/** As in a system navigation bar, the text grows less than the content below it. */
const MAX_HEADER_FONT_SCALE = 1.3;

export function PlayHeader({ riddle, play }: { riddle: Riddle; play: RiddlePlay }): ReactElement {
  const hasLargeText = useHasLargeText();
  const { moveCount, remainingHintCount, requestHint, requestRestore, requestGiveUp } = play;
  const hintLabel = remainingHintCount > 0 ? `Hint, ${remainingHintCount} left` : 'Show the hints again';
  return (
    <View style={styles.header}>
      <CloseButton />
      <View style={styles.status}>
        <Text variant="secondaryStrong" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {formatCount(moveCount, 'move')} · Par {riddle.par}
        </Text>
        {!hasLargeText && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            Needs chapter {riddle.chapterNumber}
          </Text>
        )}
      </View>
      <IconButton label={hintLabel} icon={Lightbulb} onPress={requestHint} />
      <IconButton label="Restore the files" icon={RotateCcw} onPress={requestRestore} />
      <Touchable label="Give up" onPress={requestGiveUp} style={styles.giveUpButton}>
        <Text variant="secondaryStrong" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          Give up
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  status: { flex: 1 },
  giveUpButton: { justifyContent: 'center', paddingLeft: SPACING.xs, paddingRight: SPACING.md },
});
