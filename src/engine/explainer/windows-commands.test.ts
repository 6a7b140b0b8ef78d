import { manual } from '@/content/manual';

import { explainSource } from './explain-source';

it.each(['rmdir /s /q x', 'rm -Recurse x', 'set PATH=%PATH%', 'curl -Uri example.com -OutFile a'])(
  'does not explain %j with the Unix entry',
  (source) => {
    expect(explainSource(source, manual).cards).toMatchObject([
      { summary: 'Not in the manual — no explanation given', rows: [] },
    ]);
  },
);

it.each(['rmdir /srv', 'cd /c', 'find /a -name b', 'python .\\main.py'])('explains %j', (source) => {
  expect(explainSource(source, manual).cards[0].invocation.resolution).toBe('manual');
});

it('keeps the risks of a command that has a Windows path', () => {
  expect(explainSource('rm -r ~ C:\\a', manual).risks).toMatchObject([{ severity: 'danger' }]);
});
