import { course } from '@/content/course';
import { completeLessonAtom, recordFirstAnswerAtom, saveRiddleAttemptAtom } from '@/state/progress/progress-actions';
import { setDailyGoalAtom } from '@/state/settings';
import { flushUpdates, pressButton, renderApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const FIRST_LESSON_COMPLETION = { lessonId: 'you-are-here', topicIds: ['pwd'], accuracy: 1 };

function renderWithRiddleAttempt(overrides) {
  const attempt = { date: '2027-01-09', riddleId: 'turned-away', events: [], moveCount: 3, ...overrides };
  return renderApp('/', { arrangeState: (store) => store.set(saveRiddleAttemptAtom, attempt) });
}

describe('the daily goal', () => {
  it.each([
    ['first-day', 'Three lessons today'],
    ['mid-course', 'Two more lessons today'],
    ['goal-met', 'Today’s goal is met'],
  ])('states what remains in the scenario %s', async (scenario, expectedText) => {
    await renderApp('/', { scenario });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('updates when a lesson is completed', async () => {
    const { store } = await renderApp('/');

    await act(async () => store.set(completeLessonAtom, FIRST_LESSON_COMPLETION));

    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });

  it('shows no shortfall after a met goal is raised', async () => {
    const { store } = await renderApp('/', { scenario: 'goal-met' });

    await act(async () => store.set(setDailyGoalAtom, 5));

    expect(screen.queryByText('4/5')).not.toBeOnTheScreen();
  });

  it('starts again on the next day', async () => {
    const { services } = await renderApp('/', { scenario: 'goal-met' });

    await act(async () => services.clock.advanceDays(1));

    expect(screen.getByText('0/3')).toBeOnTheScreen();
  });
});

describe('the streak', () => {
  it.each([
    ['first-day', 'Meet your goal to start a streak.'],
    ['reviews-due', 'That will make it 7 days running.'],
    ['goal-met', 'That makes 4 days running.'],
    ['missed-day', 'Meet your goal and Friday is forgiven.'],
    ['mid-course', 'Wednesday was forgiven.'],
    ['lapsed-streak', 'Welcome back. A new streak starts here; your best is 5 days.'],
  ])('is described in the scenario %s', async (scenario, expectedText) => {
    await renderApp('/', { scenario });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports the freeze that the goal used', async () => {
    const arrangeState = (store) =>
      ['you-are-here', 'lights-on', 'step-inside'].forEach((lessonId) =>
        store.set(completeLessonAtom, { lessonId, topicIds: [], accuracy: 1 }),
      );

    await renderApp('/', { scenario: 'missed-day', arrangeState });

    expect(screen.getByText('Yesterday was forgiven. That makes 6 days.')).toBeOnTheScreen();
  });

  it.each([
    ['mid-course', 'Friday: goal met'],
    ['mid-course', 'Wednesday: forgiven'],
    ['missed-day', 'Friday: can be forgiven'],
    ['lapsed-streak', 'Friday: goal not met'],
  ])('labels a day of the scenario %s as "%s"', async (scenario, expectedLabel) => {
    await renderApp('/', { scenario });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('the riddle card', () => {
  it('shows the par before the first move', async () => {
    await renderApp('/');

    expect(screen.getByText('Par 3 · not played')).toBeOnTheScreen();
  });

  it.each([
    ['inProgress', 'Par 3 · in progress'],
    ['solved', 'Solved right on par'],
    ['gaveUp', 'Par 3 · gave up'],
  ])('shows the outcome %s', async (outcome, expectedText) => {
    await renderWithRiddleAttempt({ outcome });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers an attempt that was left unfinished yesterday', async () => {
    await renderWithRiddleAttempt({ date: '2027-01-08', riddleId: 'misfiled', outcome: 'inProgress' });

    expect(screen.getByText('Yesterday’s riddle')).toBeOnTheScreen();
  });
});

describe('the practice card', () => {
  function createTopicCompletion(topicId) {
    const lesson = course.lessons.find(({ topicIds }) => topicIds.includes(topicId));
    return { lessonId: lesson.id, topicIds: [topicId], accuracy: 1 };
  }

  function renderOneDayAfter(actionAtom, actionArguments) {
    return renderApp('/', {
      arrangeState(store, { clock }) {
        actionArguments.forEach((argument) => store.set(actionAtom, argument));
        clock.advanceDays(1);
      },
    });
  }

  it('shows the next review time while nothing is due', async () => {
    await renderApp('/', { arrangeState: (store) => store.set(completeLessonAtom, FIRST_LESSON_COMPLETION) });

    expect(screen.getByText('Next 09:41 tomorrow')).toBeOnTheScreen();
  });

  it.each([
    [['pwd', 'parent-directory', 'ls'], 'Practice due (3): pwd ls. About a minute'],
    [['pipes', 'parent-directory'], 'Practice due (2): Pipe. About a minute'],
  ])('summarizes the due topics %j', async (topicIds, expectedLabel) => {
    await renderOneDayAfter(completeLessonAtom, topicIds.map(createTopicCompletion));

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('counts due mistakes if no topic is due', async () => {
    await renderOneDayAfter(recordFirstAnswerAtom, [{ exerciseId: 'you-are-here-1', isCorrect: false }]);

    expect(screen.getByText('1 past mistake')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it.each([
    ['first-day', 'Start · 2 min', '/lesson/you-are-here'],
    ['mid-course', 'Continue · 2 min', '/lesson/known-associates'],
    ['finished', 'Replay · 2 min', '/lesson/back-out'],
    ['finished', 'Where next', '/resources'],
    ['first-day', /^Today’s riddle/, '/riddle'],
    ['first-day', /^Practice due/, '/practice'],
    ['first-day', 'Told to paste something?', '/read'],
    ['first-day', 'Settings', '/settings'],
  ])('in the scenario %s, %s opens %s', async (scenario, buttonName, expectedPathname) => {
    const { router } = await renderApp('/', { scenario });

    await pressButton(buttonName);

    expect(router.getPathname()).toBe(expectedPathname);
  });

  it('opens a screen once for a double tap', async () => {
    const { router } = await renderApp('/');
    const settingsButton = screen.getByRole('button', { name: 'Settings' });
    fireEvent.press(settingsButton);
    fireEvent.press(settingsButton);
    await flushUpdates();

    await pressButton('Back');

    expect(router.getPathname()).toBe('/');
  });
});
