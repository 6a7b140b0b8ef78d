import { listLineFeatures } from './line-features';

it.each([
  ['ls -a', ['ls', 'ls -a']],
  ['ls -la', ['ls', 'ls -l', 'ls -a', 'joined options']],
  ['cd ../logs', ['cd', '/', '..']],
  ['chmod 600 notes', ['chmod', 'octal mode']],
  ['cat *.txt | wc 2> errors', ['cat', 'wc', '*', '|', '2>']],
  ['export NAME="$(pwd)"', ['export', 'pwd', 'NAME=value', '" "', '$( )']],
  ['sudo cat notes', ['sudo', 'cat']],
  ['ls-a', []],
])('lists the features of %s', (line, expectedFeatures) => {
  expect(listLineFeatures(line).sort()).toEqual(expectedFeatures.sort());
});

it('ignores a command name in the wrong letter case', () => {
  expect(listLineFeatures('Tail -n 3 log')).toEqual([]);
});
