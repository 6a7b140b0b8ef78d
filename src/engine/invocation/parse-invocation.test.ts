import { parseInvocation } from './parse-invocation';

const ENTRY = {
  names: ['tool'],
  options: [
    { names: ['-a', '--all'] },
    { names: ['-b', '--also'] },
    { names: ['-n', '--lines'], value: 'count' },
    { names: ['-i'], value: 'suffix', valueForm: 'attached' },
    { names: ['-j'], value: 'count', valueForm: 'optional-number' },
    { names: ['--arg'], value: 'pair', valueCount: 2 },
    { names: ['-exec'], value: 'command', kind: 'terminated-command' },
    { names: ['of='], value: 'file' },
  ],
};

/** Returns each option as `name` or `name=value`, with `?` after an unlisted name, then the operands. */
function classifyArguments(argumentText, overrides = {}) {
  const { options, operands } = parseInvocation({ ...ENTRY, ...overrides }, argumentText.split(' '));
  const optionTexts = options.map(
    ({ name, spec, value }) => `${name}${spec ? '' : '?'}${value === undefined ? '' : `=${value}`}`,
  );
  return [optionTexts, operands];
}

describe('options', () => {
  it.each([
    ['-ab x', ['-a', '-b'], ['x']],
    ['x -a', ['-a'], ['x']],
    ['-an5', ['-a', '-n=5'], []],
    ['-n -5', ['-n=-5'], []],
    ['--lines=5', ['--lines=5'], []],
    ['--lines', ['--lines'], []],
    ['-i x', ['-i'], ['x']],
    ['-i.bak', ['-i=.bak'], []],
    ['-j 4', ['-j=4'], []],
    ['-j all', ['-j'], ['all']],
    ['--arg k v x', ['--arg=k v'], ['x']],
    ['-exec rm -a {} ; -b', ['-exec=rm -a {} ;', '-b'], []],
    ['of=x', ['of==x'], []],
    ['-- -a', ['--'], ['-a']],
    ['-', [], ['-']],
    ['-za', ['-z?', '-a'], []],
    ['-zable', ['-zable?'], []],
    ['--lin', ['--lin?'], []],
  ])('classifies %j', (argumentText, ...expected) => {
    expect(classifyArguments(argumentText)).toEqual(expected);
  });
});

describe('parsing styles', () => {
  it.each([
    [{ hasAbbreviations: true }, '--lin 5', ['--lin=5'], []],
    [{ hasAbbreviations: true }, '--al', ['--al?'], []],
    [{ hasSingleDashLongOptions: true }, '-ab', ['-ab?'], []],
    [{ hasSingleDashLongOptions: true }, '-name', ['-name?'], []],
    [{ hasDashlessOptions: true }, 'na 5 x', ['n=5', 'a'], ['x']],
    [{ shouldStopAtFirstOperand: true }, 'x -a', [], ['x', '-a']],
    [{ numericOption: '-n' }, '-20', ['-20=20'], []],
    [{ numericOption: '-n' }, '-a20b +3', ['-a', '-20=20', '-b'], ['+3']],
    [{ dashOperandPattern: '^-x' }, '-x -a', ['-a'], ['-x']],
  ])('with %j, classifies %j', (parsing, argumentText, ...expected) => {
    expect(classifyArguments(argumentText, { parsing })).toEqual(expected);
  });
});

describe('subcommands', () => {
  const subcommands = [{ names: ['run'] }];

  it('does not apply the parent options after a subcommand', () => {
    expect(classifyArguments('run -a', { subcommands })).toEqual([['-a?'], []]);
  });

  it('applies global options after a subcommand', () => {
    expect(classifyArguments('run -a', { subcommands, parsing: { hasGlobalOptions: true } })).toEqual([['-a'], []]);
  });

  it('records an unlisted subcommand without an entry', () => {
    const invocation = parseInvocation({ ...ENTRY, subcommands }, ['constructor']);

    expect(invocation.subcommands).toEqual([{ name: 'constructor', entry: undefined, argumentIndex: 0 }]);
  });
});

describe('operand roles', () => {
  it.each([
    [[{ name: 'source', isRepeated: true }, { name: 'target' }], 'a b c', ['source', 'source', 'target']],
    [[{ name: 'first', isOptional: true }, { name: 'last' }], 'a', ['last']],
    [[{ name: 'only' }], 'a b', ['only', undefined]],
    [[{ name: 'pattern', withoutOptions: ['--all'] }, { name: 'file' }], 'x -a', ['file']],
    [[{ name: 'host' }, { name: 'command', kind: 'command' }], 'h -b ls -a', ['host', 'command', 'command']],
  ])('binds %j to %j', (operands, argumentText, expectedNames) => {
    const { operandBindings } = parseInvocation({ ...ENTRY, operands }, argumentText.split(' '));

    expect(operandBindings.map(({ spec }) => spec?.name)).toEqual(expectedNames);
  });
});
