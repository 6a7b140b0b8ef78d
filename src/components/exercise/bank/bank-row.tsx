import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/ui/theme/metrics';

import { TokenButton } from '../tokens/token-button';
import { TokenPlaceholder } from '../tokens/token-key';
import { ChoiceRow } from '../tokens/token-rows';
import { MovingToken } from './moving-token';
import type { Point } from './token-geometry';
import type { BankToken, TokenBank } from './use-token-bank';

const NO_OFFSET: Point = { x: 0, y: 0 };
/** A touch that moves sooner scrolls the page. */
const DRAG_DELAY_MS = 120;
/** A token released further down than this returns to the bank. A slow tap ends as a drag of almost no distance. */
const MAX_DROP_OFFSET_Y = 12;

interface DraggableTokenProps extends Pick<TokenBank, 'tokenSize' | 'appendToken'> {
  token: BankToken;
}

const DraggableToken = memo(function DraggableToken({
  token,
  tokenSize,
  appendToken,
}: DraggableTokenProps): ReactElement {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onUpdate(({ translationX, translationY }) => {
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd(({ translationX, translationY }, isReleased) => {
      if (isReleased && translationY <= MAX_DROP_OFFSET_Y) {
        scheduleOnRN(appendToken, token, { x: translationX, y: translationY });
      } else {
        offsetX.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
        offsetY.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      }
    });
  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={dragStyle}>
        <TokenButton
          text={token.text}
          size={tokenSize}
          hint="Adds it to your line"
          onPress={() => appendToken(token, NO_OFFSET)}
        />
      </Animated.View>
    </GestureDetector>
  );
});

/** The unused tokens. A tap or a drag appends one to the answer. */
export function BankRow({ bank }: { bank: TokenBank }): ReactElement {
  const { tokens, answerTokens, tokenSize, appendToken, createLayoutHandler } = bank;
  return (
    <ChoiceRow onLayout={createLayoutHandler('bank')}>
      {tokens.map((token) => (
        <View key={token.id} onLayout={createLayoutHandler(token.id)}>
          {answerTokens.some(({ id }) => id === token.id) ? (
            <TokenPlaceholder text={token.text} size={tokenSize} />
          ) : (
            <MovingToken token={token} bank={bank}>
              <DraggableToken token={token} tokenSize={tokenSize} appendToken={appendToken} />
            </MovingToken>
          )}
        </View>
      ))}
    </ChoiceRow>
  );
}
