import { highlightSource } from './highlight';

it.each([
  ['ls -l', 'ls', 'command'],
  ['ls -l', '-l', 'option'],
  ['echo "a b"', '"a b"', 'string'],
  ['echo "a $b"', '$b', 'expansion'],
  ['echo $(date)', 'date', 'command'],
  ['sudo chmod -R 777 /var/www', 'chmod', 'command'],
  ['ls | sudo tee a', 'tee', 'command'],
  ['ls | wc', '|', 'operator'],
  ['ls # a | b', '# a | b', 'comment'],
  ['echo "unfinished', '"unfinished', 'string'],
])('in %j, gives %j the role %s', (source, text, role) => {
  expect(highlightSource(source)).toContainEqual(expect.objectContaining({ text, role }));
});

it.each(['sudo -u ada ls', 'sudo LANG=C ls', 'echo sudo ls'])(
  'marks only the first word of %j as a command',
  (source) => {
    expect(highlightSource(source).filter(({ role }) => role === 'command')).toHaveLength(1);
  },
);
