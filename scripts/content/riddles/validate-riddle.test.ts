import { createTestRiddle } from '@test/riddles/test-riddle';

import { validateRiddle } from './validate-riddle';

it('accepts a valid riddle', () => {
  expect(validateRiddle(createTestRiddle())).toEqual([]);
});

it.each([
  ['par=3 must be route.length + 1 = 2', { par: 3 }],
  ['route: does not solve the riddle', { route: ['cat boats.txt'] }],
  ['route: solves the riddle early, at index=0', { par: 3, route: ['tail -n 1 boats.txt', 'ls'] }],
  ['route: each line must be one move', { chapterNumber: 7, route: ['cd ~ && tail -n 1 boats.txt'] }],
  ['route: uses "tail", which is not taught by chapterNumber=1', { chapterNumber: 1 }],
  ['route: uses "boats.txt" before the task or an output shows it', { task: 'Print the last boat.' }],
  ['alternativeRoute: does not solve the riddle', { alternativeRoute: ['ls'] }],
  ['alternativeRoute: must have a line that is not in route', { alternativeRoute: ['tail -n 1 "boats.txt"'] }],
  ['is solved by the shortcut "true"', { checker: { kind: 'cwdEquals', expectedPath: '.' } }],
  [
    'is solved by the shortcut "rm -r *"',
    {
      checker: { kind: 'fileState', expectedFiles: { 'boats.txt': null, 'notes.txt': null, shed: null } },
    },
  ],
  ['matches /edith/i', { explanation: 'The last boat is the Edith Rose.' }],
])('reports: %s', (expectedError, overrides) => {
  expect(validateRiddle(createTestRiddle(overrides))).toContain(expectedError);
});
