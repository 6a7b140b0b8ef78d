import { type ReactElement, type ReactNode, useState } from 'react';

import { useDoubleTapGuard } from '@/ui/controls/use-double-tap-guard';
import { SlideIn } from '@/ui/motion/slide-in';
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
  const guardStyle = useDoubleTapGuard(offset ? ANIMATION_DURATION_MS : 0);

  return (
    <SlideIn offsetX={offset?.x} offsetY={offset?.y} shouldFade={false} style={guardStyle}>
      {children}
    </SlideIn>
  );
}
