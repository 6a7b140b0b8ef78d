import { createTestShell } from '@test/conformance/test-shell';

it.each([
  ['find . -atime +1', '`find -atime`'],
  ['find . -printf %i', '`find -printf %i`'],
])('shows only a note for %s', (line, expectedFeature) => {
  const result = createTestShell().runLine(line);

  expect(result.chunks).toEqual([{ stream: 'note', text: expect.stringContaining(expectedFeature) }]);
});

it('stops a search that keeps creating directories below itself', () => {
  const shell = createTestShell({ limits: { maxStepCount: 500 } });

  const result = shell.runLine(String.raw`find empty-dir -exec mkdir {}/next \;`);

  expect(result.status).toBe('stopped');
});
