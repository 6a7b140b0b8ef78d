import { createTestShell } from '@test/conformance/test-shell';

import { NOTES } from './notes';
import { getOutputText } from './output-text';

function createTree(fileCount) {
  const children = Array.from({ length: fileCount }, (_node, index) => ({ name: `f${index}`, kind: 'file' }));
  return { name: 'learner', kind: 'dir', children };
}

it.each([
  ['while true; do :; done', 'stepLimit'],
  ['for ((;;)); do continue; done', 'stepLimit'],
  ['while true; do echo y; done | wc -l', 'stepLimit'],
  [String.raw`pattern='(a*)*\bb'; [[ ${'a'.repeat(40)} =~ $pattern ]]`, 'stepLimit'],
  ['echo {1..999999999}', 'expansionLimit'],
  [`echo ${'{a,b}'.repeat(40)}`, 'expansionLimit'],
  ['x=a; while true; do x=$x$x; done', 'expansionLimit'],
  ["printf '%999999999s'", 'expansionLimit'],
  ["printf '%99999s\\n' {1..99}", 'outputLimit'],
  ['f() { f; }; f', 'recursionLimit'],
  ['eval "echo \\$(($(seq -s + 9000)))"', 'recursionLimit'],
  [':(){ :|:& };:', 'recursionLimit'],
  ["x='eval $x'; eval $x", 'recursionLimit'],
  ['echo ./s > s; chmod +x s; ./s', 'recursionLimit'],
  ["echo '#!./s' > s; chmod +x s; ./s", 'recursionLimit'],
  [`echo ${'$('.repeat(40)}`, 'recursionLimit'],
])('stops %s with the %s note', (line, noteName) => {
  const result = createTestShell().runLine(line);

  expect(result.status).toBe('stopped');
  expect(getOutputText(result, 'note')).toBe(NOTES[noteName]);
});

it('refuses a line over the length limit', () => {
  const { chunks } = createTestShell().runLine(`echo ${'a'.repeat(4000)}`);

  expect(chunks).toEqual([{ stream: 'note', text: NOTES.lineLength }]);
});

it('reverts the redirections of a stopped line', () => {
  const shell = createTestShell();

  shell.runLine('while :; do :; done > /dev/null');

  expect(getOutputText(shell.runLine('echo visible'))).toBe('visible\n');
});

it('discards the local variables of a stopped line', () => {
  const shell = createTestShell();

  shell.runLine('x=outer; f() { local x=inner; while :; do :; done; }; f');

  expect(getOutputText(shell.runLine('echo $x'))).toBe('outer\n');
});

it('completes a loop of a thousand iterations', () => {
  const result = createTestShell().runLine(
    'for i in {1..1000}; do echo $((i * i)) >> squares; done; tail -n 1 squares',
  );

  expect(getOutputText(result)).toBe('1000000\n');
});

it('refuses node 501', () => {
  const result = createTestShell({ homeTree: createTree(499) }).runLine('mkdir last; echo hi > extra');

  expect(getOutputText(result)).toBe('bash: extra: No space left on device\n');
});

it('edits files in a tree that already exceeds the node limit', () => {
  const result = createTestShell({ homeTree: createTree(600) }).runLine('echo hi > f1 && mv f1 renamed && rm f2');

  expect(result.exitCode).toBe(0);
});

it.each([
  ['echo more >> big', 'bash: echo: write error: No space left on device\n'],
  ['cat notes.txt >> big', 'cat: write error: No space left on device\n'],
])('fails %s without changing a file of 64 KB', (line, message) => {
  const shell = createTestShell();
  shell.runLine("printf '%65536s' > big");

  const result = shell.runLine(line);

  expect(result).toMatchObject({ exitCode: 1, chunks: [{ text: message }], changedRecords: [] });
});
