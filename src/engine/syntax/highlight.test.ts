import { highlightSource } from './highlight';

it.each([
  ['ls -l', 'ls', 'command'],
  ['ls -l', '-l', 'option'],
  ['echo "a b"', '"a b"', 'string'],
  ['echo "a $b"', '$b', 'expansion'],
  ['echo $(date)', 'date', 'command'],
  ['ls | wc', '|', 'operator'],
  ['ls # a | b', '# a | b', 'comment'],
  ['echo "unfinished', '"unfinished', 'string'],
])('in %j, gives %j the role %s', (source, text, role) => {
  expect(highlightSource(source)).toContainEqual(expect.objectContaining({ text, role }));
});
