import { resolveSnapshot } from '@/engine/grading/resolve-snapshot';

const snapshot = resolveSnapshot({
  userName: 'jo',
  currentTime: '2026-05-01T12:00:00Z',
  entries: {
    '~/boats.txt': { lines: ['Curlew', 'Dunlin', 'Skua'] },
    '~/notes.txt': { lines: ['Buy rope.'] },
    '~/shed/': {},
  },
});

/** Returns a valid riddle whose answer is the last line of `boats.txt`. */
export function createTestRiddle(overrides = {}) {
  return {
    id: 'last-boat',
    title: 'Last Boat',
    par: 2,
    chapterNumber: 2,
    family: 'latest-entry',
    task: 'Print the last line of `boats.txt`.',
    hints: ['Look at the end.', 'Use `tail`.'],
    route: ['tail -n 1 boats.txt'],
    explanation: '`tail` prints the end of a file.',
    alternativeRoute: ['grep Skua boats.txt'],
    checker: { kind: 'outputEquals', expectedLines: ['Skua'], sourcePaths: ['boats.txt'] },
    snapshot,
    ...overrides,
  };
}
