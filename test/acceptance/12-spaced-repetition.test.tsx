import dayjs from 'dayjs';

import { daySummaryAtom, reviewItemsAtom } from '@/state/progress/progress';

import { checkAnswer } from '../drivers/lesson-driver';
import { startPractice } from '../drivers/practice-driver';

describe('acceptance check 12: spaced repetition', () => {
  it('moves a correctly answered review one day ahead', async () => {
    const { store, services } = await startPractice(['lights-on-2']);

    await checkAnswer('correct');

    const expectedDueTime = dayjs(services.clock.getTime()).add(1, 'day').valueOf();
    expect(store.get(reviewItemsAtom)).toMatchObject([{ dueAt: expectedDueTime }]);
  });

  it('lowers the due count by 1', async () => {
    const { store } = await startPractice(['lights-on-2', 'lights-on-3', 'lights-on-4']);

    await checkAnswer('correct');

    expect(store.get(daySummaryAtom).dueReviews).toHaveLength(2);
  });
});
