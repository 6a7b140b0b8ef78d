import { screen } from '@testing-library/react-native';

import { daySummaryAtom } from '@/state/progress/progress';
import { setDailyGoalAtom } from '@/state/settings';

import { completeRemainingExercises, startLesson } from '../drivers/lesson-driver';

/** The scenario has a streak of 5 whose last goal day was two days ago. One lesson meets today's goal. */
function startLessonAfterMissedDay() {
  return startLesson('in-duplicate', {
    scenario: 'missed-day',
    arrangeState: (store) => store.set(setDailyGoalAtom, 1),
  });
}

describe('acceptance check 8: forgiving streak', () => {
  it('continues the streak to 6', async () => {
    await startLessonAfterMissedDay();

    await completeRemainingExercises();

    expect(screen.getByLabelText('Day streak: 6')).toBeOnTheScreen();
  });

  it('records that the freeze was used today', async () => {
    const { store } = await startLessonAfterMissedDay();

    await completeRemainingExercises();

    expect(store.get(daySummaryAtom).streak.freezeUsedOn).toBe('2027-01-09');
    expect(screen.getByText('Yesterday is forgiven. Your streak goes on.')).toBeOnTheScreen();
  });
});
