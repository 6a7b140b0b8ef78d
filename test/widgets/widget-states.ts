export const WAITING_SNAPSHOT = { date: '2027-01-09', streak: 12, dueCount: 4, riddleStatus: 'notPlayed' };

/** Each kind of snapshot, with the wording that a layout is expected to show for it. */
export const WIDGET_STATES = [
  {
    snapshot: WAITING_SNAPSHOT,
    streakUnit: 'days',
    streakLabel: '12-day streak',
    taskLabels: ['Riddle waiting', '4 reviews due'],
    inlineLabel: '12 · 4 reviews due',
    primaryPath: '/practice',
  },
  {
    snapshot: { ...WAITING_SNAPSHOT, streak: 0, dueCount: 0 },
    streakUnit: 'days',
    streakLabel: 'Start a streak',
    taskLabels: ['Riddle waiting', 'Nothing due'],
    inlineLabel: '0 · Riddle waiting',
    primaryPath: '/riddle',
  },
  {
    snapshot: { ...WAITING_SNAPSHOT, streak: 1, dueCount: 1, riddleStatus: 'inProgress' },
    streakUnit: 'day',
    streakLabel: '1-day streak',
    taskLabels: ['Riddle started', '1 review due'],
    inlineLabel: '1 · 1 review due',
    primaryPath: '/practice',
  },
  {
    snapshot: { ...WAITING_SNAPSHOT, streak: 13, dueCount: 0, riddleStatus: 'solved' },
    streakUnit: 'days',
    streakLabel: '13-day streak',
    taskLabels: ['Riddle solved', 'Nothing due'],
    inlineLabel: '13 · Nothing due',
    primaryPath: '/',
  },
  {
    snapshot: { ...WAITING_SNAPSHOT, streak: 365, dueCount: 0, riddleStatus: 'gaveUp' },
    streakUnit: 'days',
    streakLabel: '365-day streak',
    taskLabels: ['Riddle played', 'Nothing due'],
    inlineLabel: '365 · Nothing due',
    primaryPath: '/',
  },
];
