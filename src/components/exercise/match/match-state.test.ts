import { INITIAL_MATCH_STATE, pressTile } from './match-state';

const LS = { side: 'code', text: 'ls' };
const CD = { side: 'code', text: 'cd' };
const LISTS = { side: 'effect', text: 'Lists' };

function pressTiles(tiles) {
  return tiles.reduce(pressTile, INITIAL_MATCH_STATE);
}

it.each([
  [LS, LISTS],
  [LISTS, LS],
])('pairs %j with %j', (firstTile, secondTile) => {
  expect(pressTiles([firstTile, secondTile])).toEqual({ pairings: [{ code: 'ls', effect: 'Lists' }] });
});

it('moves the selection to another tile of the same side', () => {
  expect(pressTiles([LS, CD])).toEqual({ pairings: [], selection: CD });
});

it('clears the selection on a second press', () => {
  expect(pressTiles([LS, LS])).toEqual(INITIAL_MATCH_STATE);
});

it('releases a paired tile', () => {
  expect(pressTiles([LS, LISTS, LS])).toEqual({ pairings: [], selection: LS });
});

it('moves an effect from its previous code', () => {
  expect(pressTiles([LS, LISTS, CD, LISTS]).pairings).toEqual([{ code: 'cd', effect: 'Lists' }]);
});
