export type UserClass = 'owner' | 'group' | 'others';
export type ModeOperator = '+' | '-' | '=';

/** One operator with its operand. `u+x-w` has two clauses, and so does `u+x,g-w`. */
export interface ModeClause {
  /** Empty if the clause names no class. It then applies to all classes, except for the bits of the umask. */
  userClasses: UserClass[];
  operator: ModeOperator;
  /** Letters from `rwxXst`. Empty if `sourceClass` is set or the clause has no operand. */
  permissions: string;
  /** The class whose permissions are copied, as in `g=u`. */
  sourceClass?: UserClass;
}

export type ParsedMode =
  | {
      kind: 'octal';
      /** `=` unless the digits follow another operator, as in `+111`. */
      operator: ModeOperator;
      bits: number;
      /** GNU chmod clears the set-ID bits of a directory only for five or more digits or an explicit operator. */
      shouldKeepDirectorySetIdBits: boolean;
    }
  | { kind: 'symbolic'; clauses: ModeClause[] };

interface ModeTarget {
  currentMode: number;
  isDirectory: boolean;
  umask: number;
}

export const SETUID_BIT = 0o4000;
export const SETGID_BIT = 0o2000;
export const STICKY_BIT = 0o1000;
export const DEFAULT_UMASK = 0o022;
export const PERMISSION_BITS = 0o777;
export const EXECUTE_BITS = 0o111;
const ALL_MODE_BITS = 0o7777;
const SET_ID_BITS = SETUID_BIT | SETGID_BIT;
const MAX_SHORT_OCTAL_LENGTH = 4;

const USER_CLASSES = [
  { name: 'owner', letter: 'u', shift: 6, specialBit: SETUID_BIT, specialLetter: 's' },
  { name: 'group', letter: 'g', shift: 3, specialBit: SETGID_BIT, specialLetter: 's' },
  { name: 'others', letter: 'o', shift: 0, specialBit: STICKY_BIT, specialLetter: 't' },
] as const;

const BITS_BY_PERMISSION = new Map([
  ['r', 0o444],
  ['w', 0o222],
  ['x', EXECUTE_BITS],
  ['s', SET_ID_BITS],
  ['t', STICKY_BIT],
]);

function parseOperator(text: string): ModeOperator {
  return text === '+' || text === '-' ? text : '=';
}

function parseClauses(text: string): ModeClause[] | undefined {
  const [, classLetters = '', actions] = /^([ugoa]*)((?:[-+=](?:[ugo]|[rwxXst]*))+)$/.exec(text) ?? [];
  const userClasses = USER_CLASSES.filter(({ letter }) => classLetters.includes(letter) || classLetters.includes('a'));
  return actions?.split(/(?=[-+=])/).map((action) => {
    const operand = action.slice(1);
    const sourceClass = USER_CLASSES.find(({ letter }) => letter === operand)?.name;
    return {
      userClasses: userClasses.map(({ name }) => name),
      operator: parseOperator(action.charAt(0)),
      permissions: sourceClass ? '' : operand,
      sourceClass,
    };
  });
}

/** Parses the mode syntax of chmod. Returns undefined if `text` is not a valid mode. */
export function parseMode(text: string): ParsedMode | undefined {
  const [, operatorText = '', digits] = /^([-+=]?)([0-7]+)$/.exec(text) ?? [];
  if (digits !== undefined) {
    const bits = parseInt(digits, 8);
    const shouldKeepDirectorySetIdBits = operatorText === '' && digits.length <= MAX_SHORT_OCTAL_LENGTH;
    return bits > ALL_MODE_BITS
      ? undefined
      : { kind: 'octal', operator: parseOperator(operatorText), bits, shouldKeepDirectorySetIdBits };
  }
  const clauses = text.split(',').flatMap(parseClauses);
  return clauses.every((clause) => clause !== undefined) ? { kind: 'symbolic', clauses } : undefined;
}

/** `clearedBits` are the bits that `=` clears before it sets `bits`. */
function applyOperator(mode: number, operator: ModeOperator, bits: number, clearedBits: number): number {
  switch (operator) {
    case '+':
      return mode | bits;
    case '-':
      return mode & ~bits;
    case '=':
      return (mode & ~clearedBits) | bits;
  }
}

/** Returns the bits that the operand of a clause stands for, in all three user classes. */
function getOperandBits({ permissions, sourceClass }: ModeClause, mode: number, isDirectory: boolean): number {
  const source = USER_CLASSES.find(({ name }) => name === sourceClass);
  if (source) {
    return ((mode >> source.shift) & 0o7) * EXECUTE_BITS;
  }
  const isExecutable = isDirectory || (mode & EXECUTE_BITS) !== 0;
  const letters = isExecutable ? permissions.replace(/X/g, 'x') : permissions;
  return [...letters].reduce((bits, letter) => bits | (BITS_BY_PERMISSION.get(letter) ?? 0), 0);
}

function getClassMask(userClasses: UserClass[]): number {
  return USER_CLASSES.filter(({ name }) => userClasses.length === 0 || userClasses.includes(name)).reduce(
    (mask, { shift, specialBit }) => mask | (0o7 << shift) | specialBit,
    0,
  );
}

/** Returns the mode that chmod gives to a file whose mode is `currentMode`. */
export function applyMode(parsedMode: ParsedMode, { currentMode, isDirectory, umask }: ModeTarget): number {
  const directorySetIdBits = isDirectory ? SET_ID_BITS : 0;
  if (parsedMode.kind === 'octal') {
    const keptBits = parsedMode.shouldKeepDirectorySetIdBits ? directorySetIdBits : 0;
    return applyOperator(currentMode, parsedMode.operator, parsedMode.bits, ALL_MODE_BITS & ~keptBits);
  }
  return parsedMode.clauses.reduce((mode, clause) => {
    const classMask = getClassMask(clause.userClasses);
    const operandMask = clause.userClasses.length === 0 ? ~umask : classMask;
    const bits = getOperandBits(clause, mode, isDirectory) & operandMask;
    return applyOperator(mode, clause.operator, bits, classMask & ~directorySetIdBits);
  }, currentMode);
}

/** Formats `mode` as the nine permission characters of `ls -l`, such as `rwxr-xr-x`. */
export function formatMode(mode: number): string {
  let text = '';
  for (const { shift, specialBit, specialLetter } of USER_CLASSES) {
    const bits = mode >> shift;
    text += (bits & 0o4 ? 'r' : '-') + (bits & 0o2 ? 'w' : '-');
    if (mode & specialBit) {
      text += bits & 0o1 ? specialLetter : specialLetter.toUpperCase();
    } else {
      text += bits & 0o1 ? 'x' : '-';
    }
  }
  return text;
}
