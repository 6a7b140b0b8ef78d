import { applyMode, formatMode, parseMode } from './permission-mode';

describe('parseMode', () => {
  it('parses an octal mode', () => {
    expect(parseMode('0640')).toMatchObject({ kind: 'octal', operator: '=', bits: 0o640 });
  });

  it('returns one clause for each operator', () => {
    expect(parseMode('ug+x-w,o=u').clauses).toEqual([
      { userClasses: ['owner', 'group'], operator: '+', permissions: 'x' },
      { userClasses: ['owner', 'group'], operator: '-', permissions: 'w' },
      { userClasses: ['others'], operator: '=', permissions: '', sourceClass: 'owner' },
    ]);
  });

  it.each(['', 'rwx', 'u', 'u+z', '888', '17777', 'u+x,', 'g=ur'])('rejects "%s"', (text) => {
    expect(parseMode(text)).toBeUndefined();
  });
});

describe('applyMode', () => {
  it.each([
    ['600', 0o644, 0o600],
    ['+x', 0o644, 0o755],
    ['+w', 0o444, 0o644],
    ['a+w', 0o444, 0o666],
    ['-w', 0o666, 0o466],
    ['=r', 0o777, 0o444],
    ['go=', 0o755, 0o700],
    ['g=u', 0o640, 0o660],
    ['a+X', 0o644, 0o644],
    ['a+X', 0o744, 0o755],
    ['u+s,+t', 0o755, 0o5755],
    ['-022', 0o666, 0o644],
  ])('applies %s to a file under umask 022', (text, currentMode, expectedMode) => {
    const mode = applyMode(parseMode(text), { currentMode, isDirectory: false, umask: 0o022 });

    expect(mode).toBe(expectedMode);
  });

  it.each([
    ['a+X', 0o600, 0o711],
    ['755', 0o2700, 0o2755],
    ['00755', 0o2700, 0o755],
    ['g=rx', 0o2770, 0o2750],
    ['g-s', 0o2770, 0o770],
  ])('applies %s to a directory', (text, currentMode, expectedMode) => {
    const mode = applyMode(parseMode(text), { currentMode, isDirectory: true, umask: 0o022 });

    expect(mode).toBe(expectedMode);
  });
});

describe('formatMode', () => {
  it.each([
    ['rwxr-xr-x', 0o755],
    ['---------', 0],
    ['rwsr-Sr--', 0o6744],
    ['rwxrwxrwt', 0o1777],
  ])('formats %s', (expectedText, mode) => {
    expect(formatMode(mode)).toBe(expectedText);
  });
});
