import { manual } from '@/content/manual';

import { explainSource } from '../explain-source';

const getCard = (source) => explainSource(source, manual).cards[0];

it.each([
  ['export -f greet', 'greet', 'variable or function'],
  ['kill -l 15', '15', 'A signal'],
  ['unzip site.zip -x a.log b.log', 'b.log', 'another pattern to leave out'],
  ['zip -d site.zip old.txt', 'old.txt', 'remove from the archive'],
  ['tr -ds x y', 'y', 'runs are shrunk'],
  ['chown :staff notes.txt', ':staff', 'the owner stays the same'],
  ['tail +3 notes.txt', '+3', 'which line to start at'],
  ['diff - notes.txt', '-', 'piped in'],
  ['tee /dev/stderr', '/dev/stderr', 'No file is saved.'],
  ['date -r 1700000000', '-r 1700000000', 'seconds after 1970'],
  ['kubectl logs deploy/web', 'deploy/web', 'One of its pods'],
  ['kubectl logs web --tail=-1', '--tail=-1', 'every line'],
  ['apt install nano-', 'nano-', 'A package to remove'],
  ['git checkout -b fix main', 'main', 'starts from'],
  ['git push -d origin fix', 'fix', 'to delete'],
  ['gradle build', 'build', 'Usually'],
  ['aws eks create-cluster --version 1.29', '--version', 'which version is installed'],
])('in %j, describes %j by its role in that line', (source, code, expectedText) => {
  expect(getCard(source).rows.find((row) => row.code === code).description).toContain(expectedText);
});

it.each(['ProxyJump=none', 'ProxyCommand=none', 'ServerAliveInterval=0'])(
  'gives only the general meaning for the disabled ssh setting %j',
  (setting) => {
    const [generalRow] = getCard('ssh -o Frob=1 example.com').rows;

    const [row] = getCard(`ssh -o ${setting} example.com`).rows;

    expect(row.description).toBe(generalRow.description);
  },
);

it.each([
  ['xz -dc dump.xz', 'Prints or passes on the expanded contents of `dump.xz`.'],
  ['chown :staff notes.txt', 'Changes only the group of `notes.txt`.'],
  ['cat to-do.txt', 'Prints the text of `to-do.txt`.'],
  ['man tar', 'Looks up `tar`.'],
])('states the effect of %j', (source, expectedEffect) => {
  expect(getCard(source).effect).toBe(expectedEffect);
});

it.each([
  'uv pip install --dry-run httpx',
  'pushd -n logs',
  'apt install nano-',
  'tar -xPf backup.tar',
  'journalctl -u web --vacuum-time=1d',
  'man 5 crontab',
  'tail +3 notes.txt',
  'cat header.txt -',
  'tee /dev/stderr',
])('states no effect for %j, where the usual one is false', (source) => {
  expect(getCard(source).effect).toBeUndefined();
});
