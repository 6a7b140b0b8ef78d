import { createTestShell } from '@test/conformance/test-shell';

describe.each([
  ['rm -i notes.txt', "rm: remove regular file 'notes.txt'? "],
  ['rm readonly.txt', "rm: remove write-protected regular file 'readonly.txt'? "],
  ['rm -r archive', "rm: descend into write-protected directory 'archive'? "],
])('%s with the keyboard as its input', (line, expectedPrompt) => {
  it('follows the real prompt with a note', () => {
    const result = createTestShell().runLine(line);

    expect(result.chunks).toMatchObject([{ stream: 'stderr', text: expectedPrompt }, { stream: 'note' }]);
  });

  it('removes nothing', () => {
    const result = createTestShell().runLine(line);

    expect(result.removedPaths).toEqual([]);
  });
});
