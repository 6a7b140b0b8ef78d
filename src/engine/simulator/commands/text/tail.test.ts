import { createTestShell } from '@test/conformance/test-shell';

it.each(['tail -n 1 -f fruits.txt', 'tail -1f fruits.txt'])('shows a note instead of waiting in %s', (line) => {
  const result = createTestShell().runLine(line);

  expect(result.chunks).toEqual([
    { stream: 'stdout', text: 'Apple\n' },
    { stream: 'note', text: expect.stringContaining('Ctrl+C') },
  ]);
});
