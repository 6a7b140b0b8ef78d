import fc from 'fast-check';

import { manual } from '@/content/manual';
import { createTestShell } from '@test/conformance/test-shell';

import { EXTERNAL_COMMANDS } from './external-commands';
import { quoteName } from './support/quoting';

const EDGE_CASE_ARGUMENTS = [
  ...['', '-', '--', '.', '..', '/', 'docs/', 'notes.txt', 'café.txt', 'locked', 'missing/file', '__proto__'],
  ...['0', '-1', '+2', '1-', '1e99', '99999999999999999999', '99999999999 years', '%', '%.999f'],
  ...['[', '[a-', '[x*]', '\\', '\\(a\\)\\1', '(', ')', '!', '{}', ';', '+', '🍵'],
];

describe.each([...EXTERNAL_COMMANDS])('%s', (commandName, { simulatedOptions }) => {
  it('simulates only options that its manual entry lists', () => {
    const listedNames = manual.getEntry(commandName).options.flatMap(({ names }) => names);

    expect(listedNames).toEqual(expect.arrayContaining(simulatedOptions));
  });

  it('returns an exit code for any arguments', () => {
    const argumentLists = fc.array(fc.constantFrom(...EDGE_CASE_ARGUMENTS, ...simulatedOptions), { maxLength: 5 });

    fc.assert(
      fc.property(argumentLists, (args) => {
        const { exitCode } = createTestShell().runLine(`${commandName} ${args.map(quoteName).join(' ')} < café.txt`);
        return Number.isInteger(exitCode);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
