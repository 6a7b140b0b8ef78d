import fc from 'fast-check';

import { manual } from '@/content/manual';

import { explainSource } from './explain-source';

describe('limits', () => {
  it('explains 4,000 characters', () => {
    expect(explainSource(`echo ${'🎉'.repeat(3995)}`, manual).kind).toBe('explanation');
  });

  it('refuses 4,001 characters with their count', () => {
    expect(explainSource('a'.repeat(4001), manual)).toEqual({ kind: 'too-long', characterCount: 4001 });
  });

  const DEEP_SOURCE = 'echo $(cat $(ls $(dirname $(rm -r logs))))';

  it('gives cards to a depth of 3', () => {
    expect(explainSource(DEEP_SOURCE, manual).cards.map(({ name }) => name)).toEqual(['echo', 'cat', 'ls', 'dirname']);
  });

  it('finds risks beyond a depth of 3', () => {
    expect(explainSource(DEEP_SOURCE, manual).risks).toMatchObject([{ severity: 'danger' }]);
  });

  describe.each(['\n', ';', '|', '&&'])('401 commands joined by %j', (separator) => {
    const explainedText = `ls${separator}`.repeat(400);
    const result = explainSource(`${explainedText}rm -r logs`, manual);

    it('gives cards to the first 400', () => {
      expect(result.cards).toHaveLength(400);
    });

    it('gives steps to the first 400', () => {
      const steps = result.stepGroups.flatMap((group) => group.steps);

      expect(steps.filter(({ kind }) => kind === 'words')).toHaveLength(400);
    });

    it('finds the risk of the last one', () => {
      expect(result.risks).toMatchObject([{ severity: 'danger' }]);
    });

    it('notes where the explanation ends', () => {
      expect(result.notes).toMatchObject([{ span: { start: explainedText.length } }]);
    });
  });
});

describe('parse failures', () => {
  it.each([
    ['echo "hi', 'The `"` at position 5 has no closing `"`.'],
    ['$ echo "hi', 'The `"` at position 7 has no closing `"`.'],
    ['for f in *.txt; do wc -l "$f"', 'The `for` at position 0 has no `done`.'],
    ['ls |', 'The `|` at position 3 needs something after it.'],
    ['print("hi")', 'The shell does not accept the `(` at position 5.'],
  ])('names the cause in %j', (source, expectedSentence) => {
    expect(explainSource(source, manual).description).toContain(expectedSentence);
  });

  it('marks only the opening quote', () => {
    const { tokens } = explainSource('echo "hi', manual);

    expect(tokens.filter(({ isErrorPosition }) => isErrorPosition)).toMatchObject([{ span: { start: 5, end: 6 } }]);
  });
});

describe('unchecked items', () => {
  it.each([
    ['frobnicate; frobnicate', 'unknown-command', 'frobnicate'],
    ['git frobnicate', 'unknown-subcommand', 'git frobnicate'],
    ['ls --frob', 'unknown-option', 'ls --frob'],
    ['./setup.sh', 'script-file', './setup.sh'],
    ['bash setup.sh', 'script-file', 'setup.sh'],
    ['python manage.py migrate', 'script-file', 'manage.py'],
    ['php artisan serve', 'script-file', 'artisan'],
    ['uv run main.py', 'script-file', 'main.py'],
    ['$EDITOR notes.txt', 'dynamic-name', '$EDITOR'],
    ['python -c "print(1)"', 'inline-code', 'print(1)'],
    ['sh -c "$CODE"', 'inline-code', 'sh -c "$CODE"'],
    ['echo $(echo $(echo $(echo $(pwd))))', 'deep-nesting', 'pwd'],
  ])('in %j, lists one %s', (source, kind, code) => {
    expect(explainSource(source, manual).uncheckedItems).toEqual([{ kind, code }]);
  });
});

describe('any text up to the limit', () => {
  const FRAGMENTS = [
    ...' \n\r\t"\'`$\\(){}[]<>|&;#*?~=!-“–\u00A0\u200B🎉',
    ...[
      '$(',
      '${',
      '$((',
      '))',
      '<(',
      '[[ ',
      ' ]]',
      '<<E\n',
      '\nE\n',
      '<<<',
      '2>&1',
      ';;',
      ':-',
      '{a,b}',
      '<a b>',
      'a=',
      'f()',
      '\n```\n',
      '\n$ ',
      'a on ⬢',
    ],
    ...['if ', '; then ', '; fi', 'for a in ', '; do ', '; done', 'case a in ', ' esac', 'while ', 'time ', 'coproc '],
    ...[
      'sudo ',
      'rm -rf ',
      'sh -c ',
      'eval ',
      'find -exec ',
      'xargs ',
      'curl x ',
      'chmod ',
      'export ',
      'python -m',
      'git ',
    ],
  ];
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4000, size: 'large' }),
    { weight: 8, arbitrary: fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 16, size: 'max' }) },
    fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 360, size: 'max' }),
  );

  it('returns tokens that cover the whole source', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { tokens, source } = explainSource(text, manual);

        expect(tokens.map((token) => token.text).join('')).toBe(source);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('a word of only whitespace', () => {
  it.each([
    ['docker run -d --name pg \\ ', '‹space›'],
    ["cut -d ' '", '-d ‹space›'],
    ["cut --delimiter=' '", '--delimiter=‹space›'],
  ])('has a marker in the last row of %j', (source, expectedCode) => {
    expect(explainSource(source, manual).cards[0].rows.at(-1).code).toBe(expectedCode);
  });

  it('has a marker in the effect', () => {
    expect(explainSource('docker run \\ ', manual).cards[0].effect).toContain('from `‹space›`');
  });

  it('has a marker in the list of words', () => {
    expect(explainSource("echo ' '", manual).stepGroups[0].steps[0].words[1].text).toBe('‹space›');
  });
});

it.each([
  ['go() { :; }; go', 'function'],
  ['go; go() { :; }', 'manual'],
  ['go() { command go; }', 'manual'],
])('resolves the go of %j as %s on its card', (source, expectedResolution) => {
  const card = explainSource(source, manual).cards.find(({ name }) => name === 'go');

  expect(card.invocation.resolution).toBe(expectedResolution);
});
