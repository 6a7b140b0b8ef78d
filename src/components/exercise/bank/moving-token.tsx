import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SlideIn } from '@/ui/slide-in';
import { ANIMATION_DURATION_MS } from '@/ui/theme/metrics';

import type { BankToken, TokenBank } from './use-token-bank';

interface MovingTokenProps {
  token: BankToken;
  bank: TokenBank;
  children: ReactNode;
}

/**
 * If `token` mounts because it was moved, slides it in from its previous position. It starts under the finger, so it
 * ignores touches until it arrives.
 */
export function MovingToken({ token, bank: { latestMove }, children }: MovingTokenProps): ReactElement {
  const [offset] = useState(latestMove?.tokenId === token.id ? latestMove.offset : undefined);
  const [isMoving, setIsMoving] = useState(offset !== undefined);

  useEffect(() => {
    const timer = isMoving ? setTimeout(() => setIsMoving(false), ANIMATION_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isMoving]);

  return (
    <SlideIn offsetX={offset?.x} offsetY={offset?.y} shouldFade={false} style={isMoving && styles.moving}>
      {children}
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  moving: { pointerEvents: 'none' },
});
