import {
  formatMode,
  type ModeClause,
  type ModeOperator,
  parseMode,
  PERMISSION_BITS,
  SETGID_BIT,
  SETUID_BIT,
  STICKY_BIT,
  type UserClass,
} from '../../filesystem/permission-mode';
import { formatList } from '../../text/prose';

const USER_CLASSES: UserClass[] = ['owner', 'group', 'others'];
const CLASS_NAMES: Record<UserClass, string> = { owner: 'the owner', group: 'the group', others: 'everyone else' };
const VERBS: Record<ModeOperator, string> = { '=': 'may', '+': 'may now', '-': 'may no longer' };
const ACTIONS = Object.entries({ r: 'read', w: 'change', x: 'run', X: 'enter' });

const SPECIAL_BIT_SENTENCES: [bit: number, sentence: string][] = [
  [SETUID_BIT, 'Whoever runs it gets the owner’s rights.'],
  [SETGID_BIT, 'Whoever runs it gets the group’s rights; in a folder, new files join that group.'],
  [STICKY_BIT, 'In a folder, people may delete only their own files.'],
];

function describeSpecialBits(bits: number, operator: ModeOperator): string[] {
  return SPECIAL_BIT_SENTENCES.filter(([bit]) => bits & bit).map(([, sentence]) =>
    operator === '-' ? `This rule is lifted: “${sentence}”` : sentence,
  );
}

function describeSpecialPermissions({ userClasses, operator, permissions }: ModeClause): string[] {
  const hasSetId = (userClass: UserClass): boolean =>
    permissions.includes('s') && (userClasses.length === 0 || userClasses.includes(userClass));
  const bits =
    (hasSetId('owner') ? SETUID_BIT : 0) |
    (hasSetId('group') ? SETGID_BIT : 0) |
    (permissions.includes('t') ? STICKY_BIT : 0);
  return describeSpecialBits(bits, operator);
}

function describeClause({ userClasses, operator, permissions, sourceClass }: ModeClause): string[] {
  const isEveryone = userClasses.length === 0 || userClasses.length === USER_CLASSES.length;
  const names = isEveryone ? 'everyone' : formatList(userClasses.map((userClass) => CLASS_NAMES[userClass]));
  const subject = names.charAt(0).toUpperCase() + names.slice(1);
  if (sourceClass) {
    return [`${subject} ${VERBS[operator]} do what ${CLASS_NAMES[sourceClass]} may.`];
  }
  const actions = ACTIONS.filter(([letter]) => permissions.includes(letter)).map(([, action]) => action);
  if (actions.length > 0) {
    return [`${subject} ${VERBS[operator]} ${formatList(actions)} it.`];
  }
  return operator === '=' ? [`${subject} may do nothing with it.`] : [];
}

/** In a clause without a class, such as `+w`, the default umask limits the write permission to the owner. */
function applyDefaultUmask(clause: ModeClause): ModeClause[] {
  if (clause.userClasses.length > 0 || !clause.permissions.includes('w')) {
    return [clause];
  }
  return [
    { ...clause, userClasses: ['owner'] },
    { ...clause, userClasses: ['group', 'others'], permissions: clause.permissions.replaceAll('w', '') },
  ];
}

/** Returns one clause for each distinct digit, so that `755` reads as two sentences. */
function convertToClauses(bits: number, operator: ModeOperator): ModeClause[] {
  const triplets = formatMode(bits & PERMISSION_BITS).match(/.../g) ?? [];
  return [...new Set(triplets)].map((permissions) => ({
    operator,
    permissions,
    userClasses: USER_CLASSES.filter((_userClass, index) => triplets[index] === permissions),
  }));
}

/** Says who may do what under the chmod mode `text`. Returns undefined if `text` is not a valid mode. */
export function describeMode(text: string): string | undefined {
  const mode = parseMode(text);
  if (mode?.kind === 'octal') {
    return [
      ...convertToClauses(mode.bits, mode.operator).flatMap(describeClause),
      ...describeSpecialBits(mode.bits, mode.operator),
    ].join(' ');
  }
  return mode?.clauses
    .flatMap((clause) => [...applyDefaultUmask(clause).flatMap(describeClause), ...describeSpecialPermissions(clause)])
    .join(' ');
}
