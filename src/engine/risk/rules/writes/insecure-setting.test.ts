import { runScriptRule } from '@test/risk/run-rule';

import { checkInsecureSetting } from './insecure-setting';

it.each([
  'echo insecure >> ~/.curlrc',
  'echo "strict-ssl=false" | tee -a .npmrc',
  'cat >> ~/.ssh/config <<E\nHost *\n  StrictHostKeyChecking no\nE',
  String.raw`printf '[http]\n\tsslVerify = false\n' >> ~/.gitconfig`,
])('reports a caution for %j', (source) => {
  expect(runScriptRule(checkInsecureSetting, source)).toMatchObject([{ severity: 'caution' }]);
});

it.each(['echo insecure >> notes.txt', 'echo "# insecure" >> ~/.curlrc', 'echo strict-ssl=true >> .npmrc'])(
  'reports no risk for %j',
  (source) => {
    expect(runScriptRule(checkInsecureSetting, source)).toEqual([]);
  },
);
