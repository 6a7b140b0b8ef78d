import { parseScript } from './parse-script';
import { getLiteralValue, getUnquotedText } from './word-value';

function parseFirstArgument(source) {
  return parseScript(source).script.statements[0].pipelines[0].commands[0].words[1];
}

describe('word parts', () => {
  it.each([
    ['a\\ b', ['literal', 'escape', 'literal']],
    ['~/a', ['tilde', 'literal']],
    ['a~', ['literal']],
    ['~"a"', ['literal', 'double-quoted']],
    ['*.txt', ['glob', 'literal']],
    ['a{b,c}', ['literal', 'brace']],
    ['$a${b}', ['parameter', 'parameter']],
    ['$(a)`b`', ['command-substitution', 'command-substitution']],
    ['<(a)', ['process-substitution']],
    ['$((1 + 2))', ['arithmetic']],
  ])('splits %s into %j', (word, expectedKinds) => {
    const { parts } = parseFirstArgument(`echo ${word}`);

    expect(parts.map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  it('finds a tilde prefix after each colon of an assignment', () => {
    const { parts } = parseFirstArgument('export PATH=~/a:~/b');

    expect(parts.filter(({ kind }) => kind === 'tilde')).toHaveLength(2);
  });

  it('maps spans inside escaped backticks to the outer source', () => {
    const source = 'echo `echo \\$a; rm b`';

    const { span } = parseFirstArgument(source).parts[0].script.statements[1];

    expect(source.slice(span.start, span.end)).toBe('rm b');
  });
});

describe('word values', () => {
  it.each([
    [`'a b'"c"\\d`, 'a bcd'],
    ['"a\\$b\\n"', 'a$b\\n'],
    ['a\\\nb', 'ab'],
    ['"$HOME"/*', '$HOME/*'],
  ])('removes the quotes of %j', (word, expectedText) => {
    expect(getUnquotedText(parseFirstArgument(`echo ${word}`))).toBe(expectedText);
  });

  it.each(['$a', '"a$b"', '*.txt', '~', '{a,b}'])('gives no literal value for %s', (word) => {
    expect(getLiteralValue(parseFirstArgument(`echo ${word}`))).toBeUndefined();
  });
});

describe('errors', () => {
  it.each([
    ['echo "hi', '"', 5],
    ["echo 'hi", "'", 5],
    ['echo $(date', '$(', 5],
    ['echo ${a', '${', 5],
    ['ls; if true; then ls', 'if', 4],
    ['for a in b; do for c in d; do ls; done', 'for', 0],
    ['f() { ls', '{', 4],
    ['{ ls }', '{', 0],
  ])('reports the unclosed opening of %j', (source, opening, position) => {
    expect(parseScript(source).error).toMatchObject({ kind: 'unclosed', opening, position });
  });

  it.each(['|', '&&', '||', '\\'])('reports a trailing %s', (operator) => {
    expect(parseScript(`ls ${operator}`).error).toEqual({ kind: 'trailing-operator', operator, position: 3 });
  });

  it.each([
    ['| ls', '|'],
    ['ls >', 'newline'],
    ['ls > > a', '>'],
    ['echo (hello)', 'hello'],
    ['rm ( -rf x', '-rf'],
    ['if true; ls; fi', 'fi'],
    ['for a in b; ls; done', 'ls'],
    ['echo $(ls |)', ')'],
  ])('names the token that bash rejects in %j', (source, token) => {
    expect(parseScript(source).error).toMatchObject({ kind: 'unexpected-token', token });
  });

  it('accepts a backslash at the end of a comment', () => {
    expect(parseScript('ls # a\\').error).toBeUndefined();
  });
});

describe('the nesting limit', () => {
  const NESTED_FORMS = [
    ['$(', ')'],
    ['if true; then ', '; fi'],
  ];

  it.each(NESTED_FORMS)('accepts 32 levels of %j', (opening, closing) => {
    expect(parseScript(`${opening.repeat(32)}ls${closing.repeat(32)}`).error).toBeUndefined();
  });

  it.each(NESTED_FORMS)('refuses 33 levels of %j', (opening, closing) => {
    expect(parseScript(`${opening.repeat(33)}ls${closing.repeat(33)}`).error.kind).toBe('nesting-limit');
  });

  it('does not count quoted parentheses', () => {
    expect(parseScript(`echo '${'('.repeat(100)}'`).error).toBeUndefined();
  });
});
