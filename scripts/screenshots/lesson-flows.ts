import { completeRemainingExercises, dismissFeedback, enterAnswer } from '../browser/lesson-actions';
import { tapButton } from '../browser/page-actions';
import type { ScreenFlow } from './screen-flow';

export const LESSON_FLOWS: ScreenFlow[] = [
  {
    name: 'lesson',
    path: '/lesson/postscript',
    scenario: 'finished',
    async run(page, capture) {
      await capture('concept');
      await tapButton(page, 'Try it');
      for (const exerciseType of ['match', 'bank', 'repair', 'type']) {
        const answerKind = exerciseType === 'bank' ? 'wrong' : 'correct';
        await capture(exerciseType);
        await enterAnswer(page, answerKind);
        await capture(`${exerciseType}-answered`);
        await tapButton(page, 'Check');
        await capture(`${exerciseType}-${answerKind}`);
        await dismissFeedback(page);
      }
      await capture('retry');
      await completeRemainingExercises(page);
      await capture('result');
    },
  },
  {
    name: 'chapter',
    path: '/lesson/the-whole-shelf',
    scenario: 'reviews-due',
    async run(page, capture) {
      await capture('read-only-concept');
      await tapButton(page, 'Try it');
      await enterAnswer(page, 'wrong');
      await tapButton(page, 'Check');
      await capture('match-wrong');
      await dismissFeedback(page);
      await completeRemainingExercises(page);
      await capture('result');
      await tapButton(page, 'Continue');
      await capture('ending');
    },
  },
  {
    name: 'course',
    path: '/lesson/four-small-marks',
    scenario: 'finished',
    async run(page, capture) {
      await tapButton(page, 'Try it');
      await completeRemainingExercises(page);
      await tapButton(page, 'Continue');
      await tapButton(page, 'Continue');
      await capture('ending');
    },
  },
  {
    name: 'practice',
    path: '/practice',
    scenario: 'reviews-due',
    async run(page, capture) {
      await capture('exercise');
      await completeRemainingExercises(page);
      await capture('round-result');
    },
  },
  { name: 'chapter', path: '/lesson/you-are-here', scenario: 'first-day', run: (_page, capture) => capture('opening') },
  { name: 'lesson', path: '/lesson/postscript', scenario: 'first-day', run: (_page, capture) => capture('locked') },
  { name: 'lesson', path: '/lesson/missing', scenario: 'first-day', run: (_page, capture) => capture('not-found') },
  { name: 'practice', path: '/practice', scenario: 'goal-met', run: (_page, capture) => capture('nothing-due') },
  { name: 'practice', path: '/practice', scenario: 'first-day', run: (_page, capture) => capture('no-lessons') },
];
