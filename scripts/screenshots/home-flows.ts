import type { ScreenFlow } from './screen-flow';

const SCENARIOS = [
  'first-day',
  'mid-course',
  'reviews-due',
  'goal-met',
  'missed-day',
  'lapsed-streak',
  'finished',
] as const;

export const HOME_FLOWS: ScreenFlow[] = SCENARIOS.map((scenario) => ({
  name: 'home',
  path: '/',
  scenario,
  run: (_page, capture) => capture(scenario),
}));
