import { highlightTokens } from './highlight-tokens';

it('gives a token the role that it has in the whole line', () => {
  const roles = highlightTokens(['echo', 'wc', '|', 'wc', '-l']).map(([segment]) => segment.role);

  expect(roles).toEqual(['command', 'plain', 'operator', 'command', 'option']);
});

it.each([[['ls -l', '"$BOAT"']], [['cat', '$(']], [['|', '> >']]])('keeps the text of %j', (tokens) => {
  const texts = highlightTokens(tokens).map((segments) => segments.map(({ text }) => text).join(''));

  expect(texts).toEqual(tokens);
});
