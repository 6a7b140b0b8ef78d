import { act, screen } from '@testing-library/react-native';

import { course } from '@/content/course';
import { daySummaryAtom, reviewItemsAtom } from '@/state/progress/progress';
import { completeLessonAtom } from '@/state/progress/progress-actions';
import {
  checkAnswer,
  completeExercise,
  completeRemainingExercises,
  findCurrentExercise,
} from '@test/drivers/lesson-driver';
import { startPractice } from '@test/drivers/practice-driver';
import { flushUpdates, pressButton, pressOneShotButton, renderApp } from '@test/render-app';

function completeFirstLesson(store) {
  store.set(completeLessonAtom, { lessonId: 'you-are-here', topicIds: ['pwd'], accuracy: 1 });
}

describe('with nothing due', () => {
  it('shows the time of the next review', async () => {
    await renderApp('/practice', { arrangeState: completeFirstLesson });

    expect(screen.getByText('Nothing due. Next review at 09:41 tomorrow.')).toBeOnTheScreen();
  });

  it('leads a new learner to the first lesson', async () => {
    const { router } = await renderApp('/practice');

    await pressOneShotButton('Start your first lesson');

    expect(router.getPathname()).toBe('/lesson/you-are-here');
  });

  it('starts a round when a review falls due', async () => {
    const { services } = await renderApp('/practice', { arrangeState: completeFirstLesson });

    act(() => services.clock.advanceDays(1));
    await flushUpdates();

    expect(findCurrentExercise().id).toMatch(/^you-are-here-/);
  });

  it('ignores a review whose exercise is not in this version', async () => {
    await startPractice(['newer-lesson-1']);

    expect(screen.getByText(/^Nothing due/)).toBeOnTheScreen();
  });
});

describe('in a round', () => {
  it('serves a backlog of 13 as rounds of 10 and 3', async () => {
    await startPractice(course.lessons.slice(0, 13).map(({ id }) => `${id}-3`));
    await completeRemainingExercises();

    await pressOneShotButton('Practise 3 more');
    await completeRemainingExercises();

    expect(screen.getByText('3 reviews done')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'All caught up' })).toBeOnTheScreen();
  });

  it('asks for a lesson if too few reviews remain to meet the goal', async () => {
    await startPractice(course.lessons.slice(0, 13).map(({ id }) => `${id}-3`));

    await completeRemainingExercises();

    expect(screen.getByText('1 more lesson to start a streak.')).toBeOnTheScreen();
  });

  it('schedules by the first answer only', async () => {
    const { store } = await startPractice(['lights-on-2']);

    await completeExercise('wrong');
    await completeExercise('correct');

    expect(store.get(reviewItemsAtom)).toMatchObject([{ lapses: 1, repetitionCount: 0, answerCount: 1 }]);
  });

  it('keeps the answers given before leaving', async () => {
    const { store, router } = await startPractice(['lights-on-2', 'lights-on-3']);
    await checkAnswer('correct');

    await pressButton('Close');

    expect(router.getPathname()).toBe('/');
    expect(store.get(daySummaryAtom).dueReviews).toHaveLength(1);
  });
});
