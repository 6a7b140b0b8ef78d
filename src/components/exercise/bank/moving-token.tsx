import { type ReactElement, type ReactNode, useState } from 'react';

import { SlideIn } from '@/ui/slide-in';

import type { BankToken, TokenBank } from './use-token-bank';

interface MovingTokenProps {
  token: BankToken;
  bank: TokenBank;
  children: ReactNode;
}

/** If `token` mounts because it was moved, slides it in from its previous position. */
export function MovingToken({ token, bank: { latestMove }, children }: MovingTokenProps): ReactElement {
  const [offset] = useState(latestMove?.tokenId === token.id ? latestMove.offset : undefined);
  return (
    <SlideIn offsetX={offset?.x} offsetY={offset?.y} shouldFade={false}>
      {children}
    </SlideIn>
  );
}
