import { manual } from '@/content/manual';

import { explainSource } from '../explain-source';

it.each([
  ['export KEY=YOUR_API_KEY', 'YOUR_API_KEY'],
  ['curl -H "Authorization: Bearer your-token" example.com', 'your-token'],
  ['git clone https://github.com/YOUR_USERNAME/app.git', 'YOUR_USERNAME'],
  ['docker push yourusername/app', 'yourusername'],
  ['cd /path/to/project', '/path/to/project'],
  ['export KEY=API_KEY_HERE', 'API_KEY_HERE'],
  ['curl localhost:{PORT}', '{PORT}'],
  ['curl "localhost:{PORT}/a"', '{PORT}'],
  ['docker logs {container-id}', '{container-id}'],
  ['ssh pi@[my-vps-hostname]', '[my-vps-hostname]'],
  ['git push origin [branch]', '[branch]'],
])('in %j, names the placeholder %s', (source, expectedText) => {
  expect(explainSource(source, manual).notes).toMatchObject([
    { title: 'A placeholder to replace', description: expect.stringContaining(`\`${expectedText}\``) },
  ]);
});

it.each([
  'echo "do your best, help yourself"',
  'YOUR_DIR=a; ls $YOUR_DIR ${YOUR_DIR} ${PORT}',
  'docker run -e YOUR_NAME=ada app',
  'ls # in /path/to/project',
  'ls # or ls <folder>',
  "awk '{print}' a",
  "jq '{token}' a",
  'curl -w %{http_code} example.com',
  'git log @{upstream}',
  'gh api repos/{owner}/{repo}',
  'xargs -I {FILE} cat {FILE}',
  'pip install .[dev-tools]',
  'tr -d [aeiou]',
])('finds no placeholder in %j', (source) => {
  expect(explainSource(source, manual).notes).toEqual([]);
});
