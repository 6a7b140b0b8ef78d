import { router as appRouter } from 'expo-router';

import { lessonProgressAtom, reviewItemsAtom } from '@/state/progress/progress';
import {
  checkAnswer,
  completeExercise,
  completeExercisesUntil,
  completeRemainingExercises,
  findCurrentExercise,
  startFirstLesson,
  startLesson,
} from '@test/drivers/lesson-driver';
import { runTerminalLine } from '@test/drivers/terminal-driver';
import { flushUpdates, pressButton, pressOneShotButton, renderApp } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';

const FIRST_LESSON_PATH = '/lesson/you-are-here';

describe('opening', () => {
  it('reports an unknown lesson id', async () => {
    await renderApp('/lesson/constructor');

    expect(screen.getByRole('heading', { name: 'No such lesson' })).toBeOnTheScreen();
  });

  it('leads from a locked lesson to the open one', async () => {
    const { router } = await renderApp('/lesson/postscript');

    await pressButton('Start your next lesson');

    expect(router.getPathname()).toBe(FIRST_LESSON_PATH);
  });

  it('starts a new chapter with its story', async () => {
    await renderApp(FIRST_LESSON_PATH);

    expect(screen.getByText(/You are the new keeper/)).toBeOnTheScreen();
  });
});

describe('concept card', () => {
  beforeEach(() => renderApp('/lesson/known-associates', { scenario: 'finished' }));

  it('labels the parts of the example', () => {
    expect(screen.getByLabelText('staff dot csv: in this file')).toBeOnTheScreen();
  });

  it('runs a line that the learner enters', async () => {
    await runTerminalLine('echo $((6 * 7))');

    expect(screen.getByText('42')).toBeOnTheScreen();
  });

  it('replays the example on restored files', async () => {
    await runTerminalLine('rm staff.csv; clear');

    await pressButton('Run again');
    await flushUpdates(300);

    expect(screen.getByText(/night porter/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('needs no confirmation on the concept card', async () => {
    const { services, router } = await renderApp(FIRST_LESSON_PATH, { scenario: 'finished' });

    await pressButton('Close');

    expect(services.dialogs.confirmationRequests).toEqual([]);
    expect(router.getPathname()).toBe('/');
  });

  it.each([
    ['the Close button', () => pressButton('Close')],
    ['back navigation', () => act(async () => appRouter.back())],
  ])('stays in the lesson if the confirmation after %s is declined', async (_name, leaveLesson) => {
    const { services, router } = await startFirstLesson();
    services.dialogs.confirmationAnswers = [false];

    await leaveLesson();

    expect(services.dialogs.confirmationRequests).toMatchObject([{ title: 'Leave this lesson?' }]);
    expect(router.getPathname()).toBe(FIRST_LESSON_PATH);
  });

  it('keeps only the mistakes of an abandoned lesson', async () => {
    const { store, router } = await startFirstLesson();
    await completeExercise('wrong');
    await completeExercise('correct');

    await pressButton('Close');

    expect(router.getPathname()).toBe('/');
    expect(store.get(lessonProgressAtom).size).toBe(0);
    expect(store.get(reviewItemsAtom)).toMatchObject([{ id: 'mistake:you-are-here-1' }]);
  });
});

describe('finishing', () => {
  it('saves the lesson at the last correct answer', async () => {
    const { store } = await startFirstLesson();
    await completeExercisesUntil('you-are-here-4');

    await checkAnswer('correct');

    expect(findCurrentExercise().id).toBe('you-are-here-4');
    expect(store.get(lessonProgressAtom).get('you-are-here')).toMatchObject({ bestAccuracy: 1 });
  });

  it('shows the accuracy of the first answers', async () => {
    await startFirstLesson();
    await completeExercise('wrong');

    await completeRemainingExercises();

    expect(screen.getByLabelText('Accuracy: 75%')).toBeOnTheScreen();
  });

  it('keeps the result on the screen after a double tap on Continue', async () => {
    await startFirstLesson();
    await completeRemainingExercises();

    await pressButton('Continue');

    expect(screen.getByLabelText('Daily goal: 1/3')).toBeOnTheScreen();
  });

  it('opens the topic that was added to Knowledge', async () => {
    const { router } = await startFirstLesson();
    await completeRemainingExercises();

    await pressButton('pwd. Added to Knowledge');

    expect(router.getPathname()).toBe('/topic/pwd');
  });

  it('returns from the result to Learn', async () => {
    const { router } = await startFirstLesson();
    await completeRemainingExercises();

    await pressOneShotButton('Continue');

    expect(router.getPathname()).toBe('/learn');
  });

  it('ends a chapter after its last lesson', async () => {
    await startLesson('ask-the-manual', { scenario: 'goal-met' });
    await completeRemainingExercises();

    await pressOneShotButton('Continue');

    expect(screen.getByText('Chapter 2 complete')).toBeOnTheScreen();
  });

  it('leads from the epilogue to the resources', async () => {
    const { router } = await startLesson('four-small-marks');
    await completeRemainingExercises();
    await pressOneShotButton('Continue');
    await pressOneShotButton('Continue');

    await pressOneShotButton('Where next');

    expect(router.getPathname()).toBe('/resources');
  });
});
