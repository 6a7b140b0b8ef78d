export interface Pairing {
  code: string;
  effect: string;
}

export interface MatchTileId {
  side: keyof Pairing;
  text: string;
}

export interface MatchState {
  pairings: readonly Pairing[];
  /** The tile that the next tile of the other side is paired with. */
  selection: MatchTileId | undefined;
}

export const INITIAL_MATCH_STATE: MatchState = { pairings: [], selection: undefined };

export function isTileSelected({ selection }: MatchState, { side, text }: MatchTileId): boolean {
  return selection?.side === side && selection.text === text;
}

/** Returns the state after a press on `tile`, which first releases it from its pairing. Either side may come first. */
export function pressTile(state: MatchState, tile: MatchTileId): MatchState {
  const { selection } = state;
  const pairings = state.pairings.filter((pairing) => pairing[tile.side] !== tile.text);
  if (!selection || selection.side === tile.side) {
    return { pairings, selection: isTileSelected(state, tile) ? undefined : tile };
  }
  const [codeTile, effectTile] = tile.side === 'code' ? [tile, selection] : [selection, tile];
  return { pairings: [...pairings, { code: codeTile.text, effect: effectTile.text }], selection: undefined };
}
