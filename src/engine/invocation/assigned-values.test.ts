import { analyzeSource } from '@test/risk/run-rule';

it.each(['c=ls; $c -l', 'export c="ls -l"; ${c}', 'c="ls -l"; eval "$c"', 'c=pwd; c=ls; $c -l'])(
  'resolves the command that the variable holds in %j',
  (source) => {
    const { invocations } = analyzeSource(source);

    expect(invocations).toContainEqual(expect.objectContaining({ commandName: 'ls', args: ['-l'] }));
  },
);

it.each(['$c -l; c=ls', 'c=ls; c+=of; $c', 'c=ls; ${c%s}'])('leaves the variable in %j unresolved', (source) => {
  const { invocations } = analyzeSource(source);

  expect(invocations).toMatchObject([{ resolution: 'dynamic' }]);
});
