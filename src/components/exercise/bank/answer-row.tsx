import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { playSelectionHaptic } from '@/ui/feedback/haptics';
import { ANIMATION_DURATION_MS } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import { useExerciseMetrics } from '../layout/use-exercise-metrics';
import { type CodeSegment, highlightTokens } from '../tokens/highlight-tokens';
import { getSpellingValue } from '../tokens/spelling-value';
import { TokenKey } from '../tokens/token-key';
import { TokenLine } from '../tokens/token-rows';
import { TOKEN_GAP } from '../tokens/use-token-size';
import { MovingToken } from './moving-token';
import type { BankToken, TokenBank } from './use-token-bank';

const ROW_HEIGHT = 48;
const DRAG_DELAY_MS = 120;
const DRAG_TOLERANCE = 20;

interface AnswerRowProps {
  bank: TokenBank;
  isDisabled: boolean;
}

function AnswerToken({
  token,
  segments,
  bank,
  isDisabled,
}: AnswerRowProps & { token: BankToken; segments: CodeSegment[] | undefined }): ReactElement {
  const [isPressed, setIsPressed] = useState(false);

  function removeToken(): void {
    if (!isDisabled) {
      bank.removeToken(token);
    }
  }

  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={`${token.text}, in your line`}
      accessibilityValue={getSpellingValue(token.text)}
      aria-disabled={isDisabled}
      accessibilityHint="Takes it out"
      // VoiceOver sends an accessibility tap, and TalkBack the activate action.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={removeToken}
      onAccessibilityTap={removeToken}
      onTap={removeToken}
      onTouchStart={() => setIsPressed(!isDisabled)}
      onTouchEnd={() => setIsPressed(false)}
      onTouchCancel={() => setIsPressed(false)}
    >
      <MovingToken token={token} bank={bank}>
        <TokenKey text={token.text} size={bank.tokenSize} segments={segments} isPressed={isPressed} />
      </MovingToken>
    </Sortable.Touchable>
  );
}

/** The tokens of the answer. A tap returns one to the bank, and a drag reorders them. */
export function AnswerRow({ bank, isDisabled }: AnswerRowProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useExerciseMetrics();
  const { answerTokens, tokenSize, reorderTokens, getEndPosition, createLayoutHandler } = bank;
  const tokenSegments = highlightTokens(answerTokens.map(({ text }) => text));
  // The negative width lets the cursor overhang a full row instead of starting an empty one.
  const cursorPosition = getEndPosition(-TOKEN_GAP);
  return (
    <TokenLine onLayout={createLayoutHandler('answerRow')}>
      <View style={{ width: tokenSize.maxWidth, minHeight: isCompact ? ROW_HEIGHT : 2 * ROW_HEIGHT + TOKEN_GAP }}>
        {!isDisabled && <View style={[styles.cursor, { left: cursorPosition.x, top: cursorPosition.y }]} />}
        <Sortable.Flex
          gap={TOKEN_GAP}
          sortEnabled={!isDisabled}
          dragActivationDelay={DRAG_DELAY_MS}
          dragActivationFailOffset={DRAG_TOLERANCE}
          activationAnimationDuration={ANIMATION_DURATION_MS}
          dropAnimationDuration={ANIMATION_DURATION_MS}
          enableActiveItemSnap={false}
          inactiveItemOpacity={1}
          itemEntering={null}
          itemExiting={null}
          onOrderChange={playSelectionHaptic}
          onDragEnd={({ order }) => reorderTokens(order)}
        >
          {answerTokens.map((token, index) => (
            <AnswerToken
              key={token.id}
              token={token}
              segments={tokenSegments[index]}
              bank={bank}
              isDisabled={isDisabled}
            />
          ))}
        </Sortable.Flex>
      </View>
    </TokenLine>
  );
}

const useStyles = createStylesHook((colors) => ({
  cursor: {
    position: 'absolute',
    width: 8,
    height: 24,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
