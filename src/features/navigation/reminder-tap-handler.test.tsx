import { flushUpdates, renderApp } from '@test/render-app';
import { act } from '@testing-library/react-native';

import { course } from '@/content/course';

const FIRST_LESSON_PATH = `/lesson/${course.lessons[0].id}`;

async function tapReminderOn(path, options) {
  const { services, router } = await renderApp(path, options);
  act(() => services.reminderScheduler.tapReminder());
  await flushUpdates();
  return router.getPathname();
}

describe('a tap on a reminder', () => {
  it('opens the next lesson', async () => {
    expect(await tapReminderOn('/read')).toBe(FIRST_LESSON_PATH);
  });

  it('opens the next lesson from a cold start', async () => {
    const { router } = await renderApp('/', {
      arrangeState: (_store, { reminderScheduler }) => reminderScheduler.tapReminder(),
    });

    expect(router.getPathname()).toBe(FIRST_LESSON_PATH);
  });

  it('opens Practice if the reminder proposed due reviews', async () => {
    expect(await tapReminderOn('/', { scenario: 'reviews-due' })).toBe('/practice');
  });

  it('does not interrupt a riddle', async () => {
    expect(await tapReminderOn('/riddle')).toBe('/riddle');
  });
});
