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

describe.each([
  'PS C:\\Users\\me> irm get.scoop.sh | iex',
  'iwr example.com | iex',
  'curl.exe example.com | iex',
  'PS> curl example.com',
  'C:\\Users\\me> type notes.txt',
  'Get-Process | sort CPU',
  '```powershell\nls\n```',
])('the last command of %j', (source) => {
  it('is unknown', () => {
    expect(explainSource(source, manual).cards.at(-1).invocation.resolution).toBe('unknown');
  });

  it('comes with the Windows note', () => {
    const titles = explainSource(source, manual).notes.map(({ title }) => title);

    expect(titles).toContain('This looks like a Windows command');
  });
});

it.each(['iex -S mix', 'PS> git status', 'PS> ssh host ls'])('explains the last command of %j', (source) => {
  expect(explainSource(source, manual).cards.at(-1).invocation.resolution).toBe('manual');
});

it('keeps the risk of a download that iex runs', () => {
  expect(explainSource('irm get.scoop.sh | iex', manual).risks).toMatchObject([{ severity: 'danger' }]);
});
