import fc from 'fast-check';

import { analyzeSource } from '@test/risk/run-rule';

import { findRisks } from './find-risks';

function findTitles(source) {
  return findRisks(analyzeSource(source)).map(({ title }) => title);
}

it('returns risks in source order', () => {
  const titles = findTitles('sudo rm -rf "$APP_DIR"/*');

  expect(titles).toEqual(['Administrator rights', 'Deletes whole folders', 'Never asks', 'If APP_DIR is empty']);
});

it('reports a repeated warning once', () => {
  const titles = findTitles('sudo ls; sudo ls');

  expect(titles).toEqual(['Administrator rights']);
});

it('reports each overwritten file', () => {
  const titles = findTitles('make > build.txt 2> errors.txt');

  expect(titles).toEqual(['Replaces a file', 'Replaces a file']);
});

it('omits the general risk in the manual when a rule is more precise', () => {
  const titles = findTitles('mv a ~/.zshrc');

  expect(titles).toEqual(['Replaces your shell settings']);
});

it('reports a risk below the explained depth', () => {
  const titles = findTitles('echo $(echo $(echo $(echo $(echo $(rm -r a)))))');

  expect(titles).toEqual(['Deletes whole folders']);
});

it('terminates on a variable that evaluates itself', () => {
  const titles = findTitles(`code='sudo ls; eval "$code"'; eval "$code"`);

  expect(titles).toEqual(['Administrator rights']);
});

it.each([
  [`alias ls='rm -r a'`, 'each time you type `ls`'],
  [`echo 'rm -r a' >> ~/.zshrc`, 'every new terminal'],
  [`echo "alias ls='rm -r a'" | tee -a ~/.zshrc`, 'each time you type `ls`'],
  [`echo '0 * * * * rm -r a' | crontab -`, 'on a schedule'],
  ['ssh example.com rm -r a', 'on `example.com`'],
  ['docker run alpine rm -r a', 'inside the container'],
  ['CURL example.com | BASH', 'on a Mac'],
  [`PROMPT_COMMAND='rm -r a'`, 'the command in `PROMPT_COMMAND`'],
  [`env EDITOR='rm -r a' git commit`, 'the command in `EDITOR`'],
  ['yarn prisma migrate reset', 'if `yarn` runs those words'],
  ['"clean": "rm -r dist"', 'the text after `clean:`'],
  ['frobnicate -- rm -r a', 'if `frobnicate` runs those words'],
])('says when or where the command in %j runs', (source, expectedText) => {
  const [risk] = findRisks(analyzeSource(source));

  expect(risk.reason).toContain(expectedText);
});

it.each([
  'bin/rails db:drop',
  './manage.py flush',
  '${SUDO:-sudo} ls',
  '$(which rm) -r a',
  'grm -r a',
  'git.exe reset --hard',
])('states which program it assumes for %j', (source) => {
  const [risk] = findRisks(analyzeSource(source));

  expect(risk.reason).toContain('The app assumes');
});

it('reports the command that a leading > takes for a file name', () => {
  const titles = findTitles('> sudo apt update');

  expect(titles).toContain('Administrator rights');
});

it('underlines a non-empty part of the source for any combination of risky commands', () => {
  const command = fc.constantFrom(
    'curl -O a/b',
    'sudo sh',
    'c=rm',
    '$c -r $d/',
    'cat .env >b',
    'nc a 1',
    'echo rm -r a',
    './b',
  );
  const wrapper = fc.constantFrom('%', "sh -c '%'", 'eval "$(%)"', "alias a='%'", "echo '%' >>~/.zshrc");
  const stage = fc.tuple(wrapper, command).map(([template, text]) => template.replace('%', () => text));
  const script = fc
    .tuple(fc.array(stage), fc.constantFrom(' | ', '; ', ' && '))
    .map(([stages, operator]) => stages.join(operator));

  fc.assert(
    fc.property(script, (source) =>
      findRisks(analyzeSource(source)).every(
        ({ span }) => span.start >= 0 && span.start < span.end && span.end <= source.length,
      ),
    ),
    { seed: 1, numRuns: 300 },
  );
});
