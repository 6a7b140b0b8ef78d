import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import { playSelectionHaptic } from '@/ui/feedback/haptics';

import { PROMPT_SIGN_WIDTH, TOKEN_GAP, type TokenSize, useTokenSize } from '../tokens/use-token-size';
import { getWrappedPosition, type Point } from './token-geometry';
import { useStableCallback } from './use-stable-callback';

const EMPTY_LAYOUT: LayoutRectangle = { x: 0, y: 0, width: 0, height: 0 };

export interface BankToken {
  /** Tells apart tokens that have the same text. */
  id: number;
  text: string;
}

/** `terminal` and `bank` are siblings. `answerRow` is a child of `terminal`, and a token id names a child of `bank`. */
type LayoutKey = 'terminal' | 'answerRow' | 'bank' | BankToken['id'];

interface TokenMove {
  tokenId: number;
  /** The previous position of the token, relative to its new one. */
  offset: Point;
}

export interface TokenBank {
  tokens: BankToken[];
  answerTokens: BankToken[];
  tokenSize: TokenSize;
  latestMove: TokenMove | undefined;
  appendToken(token: BankToken, dragOffset: Point): void;
  removeToken(token: BankToken): void;
  reorderTokens(reorder: (tokens: BankToken[]) => BankToken[]): void;
  /** Returns the position after the last answer token, relative to the first. */
  getEndPosition(itemWidth: number): Point;
  createLayoutHandler(key: LayoutKey): (event: LayoutChangeEvent) => void;
}

/** Holds the answer, and the layouts from which a moving token's path is computed. `choices` is read on mount. */
export function useTokenBank(choices: readonly string[]): TokenBank {
  const tokenSize = useTokenSize(choices);
  const [tokens] = useState(() => choices.map((text, id) => ({ id, text })));
  const [answerTokens, setAnswerTokens] = useState<BankToken[]>([]);
  const [latestMove, setLatestMove] = useState<TokenMove>();
  const [layouts, setLayouts] = useState<ReadonlyMap<LayoutKey, LayoutRectangle>>(new Map());

  function getLayout(key: LayoutKey): LayoutRectangle {
    return layouts.get(key) ?? EMPTY_LAYOUT;
  }

  function getPositionAfter(precedingTokens: readonly BankToken[], itemWidth: number): Point {
    const sizes = precedingTokens.map(({ id }) => getLayout(id));
    return getWrappedPosition(sizes, itemWidth, { rowWidth: tokenSize.maxWidth, gap: TOKEN_GAP });
  }

  /** Returns the token's position in the bank, relative to position `answerIndex` of the answer. */
  function getBankOffset({ id }: BankToken, answerIndex: number): Point {
    const answerPosition = getPositionAfter(answerTokens.slice(0, answerIndex), getLayout(id).width);
    const getDistance = (axis: keyof Point): number =>
      getLayout('bank')[axis] +
      getLayout(id)[axis] -
      (getLayout('terminal')[axis] + getLayout('answerRow')[axis] + answerPosition[axis]);
    return { x: getDistance('x') - PROMPT_SIGN_WIDTH, y: getDistance('y') };
  }

  // A stable identity keeps the other tokens from rebuilding their gestures after each move.
  const appendToken = useStableCallback((token: BankToken, dragOffset: Point) => {
    const { x, y } = getBankOffset(token, answerTokens.length);
    setLatestMove({ tokenId: token.id, offset: { x: x + dragOffset.x, y: y + dragOffset.y } });
    setAnswerTokens((previous) => [...previous.filter(({ id }) => id !== token.id), token]);
    playSelectionHaptic();
  });

  function removeToken(token: BankToken): void {
    const { x, y } = getBankOffset(token, answerTokens.indexOf(token));
    setLatestMove({ tokenId: token.id, offset: { x: -x, y: -y } });
    setAnswerTokens((previous) => previous.filter(({ id }) => id !== token.id));
    playSelectionHaptic();
  }

  function createLayoutHandler(key: LayoutKey): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent: { layout } }) => setLayouts((currentLayouts) => new Map(currentLayouts).set(key, layout));
  }

  return {
    tokens,
    answerTokens,
    tokenSize,
    latestMove,
    appendToken,
    removeToken,
    reorderTokens: setAnswerTokens,
    getEndPosition: (itemWidth) => getPositionAfter(answerTokens, itemWidth),
    createLayoutHandler,
  };
}
