import { tapButton } from '../browser/page-actions';
import type { ScreenFlow } from './screen-flow';

export const COURSE_FLOWS: ScreenFlow[] = [
  { name: 'course', path: '/learn', scenario: 'mid-course', run: (_page, capture) => capture('mid-course') },
  { name: 'course', path: '/learn', scenario: 'finished', run: (_page, capture) => capture('finished') },
  {
    name: 'course',
    path: '/learn',
    scenario: 'first-day',
    async run(page, capture) {
      await capture('first-day');
      await tapButton(page, /^Chapter 1/);
      await tapButton(page, /^Chapter 2/);
      await capture('locked-chapter');
    },
  },
];
