import { createTestShell } from '@test/conformance/test-shell';

import { getOutputText } from '../../output-text';

// Real cp needs /proc to copy a read-only directory, and the chroot of the recordings has none.
describe('a read-only directory', () => {
  it('is copied with its files', () => {
    const shell = createTestShell();

    shell.runLine('cp -r archive copy');

    expect(shell.findInode('copy/old.txt').content).toBe('an old letter\n');
  });

  it('stays read-only in the copy', () => {
    const shell = createTestShell();

    shell.runLine('cp -r archive copy');

    expect(shell.findInode('copy').mode).toBe(0o555);
  });
});

it('reports a full filesystem', () => {
  const result = createTestShell({ limits: { maxNodeCount: 1 } }).runLine('cp notes.txt copy.txt');

  expect(getOutputText(result, 'stderr')).toBe("cp: cannot create regular file 'copy.txt': No space left on device\n");
});
