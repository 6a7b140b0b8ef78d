import { createTestShell } from '@test/conformance/test-shell';

it.each([
  ['', 0],
  ['ls | | wc', 0],
  ['echo "hi', 0],
  ['nosuch', 1],
  ['grep a fruits.txt | sort | wc -l', 1],
  ['cat "$(ls *.md | head -n 1)"', 1],
  ['ls; pwd', 2],
  ['cd nowhere && ls || pwd', 3],
  ['{ ls; pwd; }', 2],
  ['(ls; pwd) | wc -l', 2],
  ['echo $(ls; pwd)', 2],
  ['for i in 1 2 3; do echo $i; done', 1],
])('counts %j as %i moves', (line, moveCount) => {
  expect(createTestShell().runLine(line).moveCount).toBe(moveCount);
});
