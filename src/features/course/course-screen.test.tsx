import { act, screen } from '@testing-library/react-native';

import { course } from '@/content/course';
import { getPlainText } from '@/engine/text/plain-text';
import { completeLessonAtom } from '@/state/progress/progress-actions';
import { pressButton, renderApp } from '@test/render-app';

function renderMidCourse() {
  return renderApp('/learn', { scenario: 'mid-course' });
}

function queryOpeningStory(chapterNumber) {
  return screen.queryByText(getPlainText(course.chapters[chapterNumber - 1].openingStory));
}

it('counts the completed lessons', async () => {
  await renderMidCourse();

  expect(screen.getByText('28 of 43')).toBeOnTheScreen();
});

it('shows the progress of each chapter', async () => {
  await renderMidCourse();

  const percentages = screen.getAllByRole('progressbar').map(({ props }) => props['aria-valuenow']);

  expect(percentages).toEqual([100, 100, 100, 100, 60, 0, 0]);
});

it('expands only the current chapter', async () => {
  await renderMidCourse();

  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Chapter 5/);
});

it('expands the next chapter when the current one is completed', async () => {
  const { store } = await renderMidCourse();

  await act(async () => {
    store.set(completeLessonAtom, { lessonId: 'known-associates', topicIds: [], accuracy: 1 });
    store.set(completeLessonAtom, { lessonId: 'every-drawer', topicIds: [], accuracy: 1 });
  });

  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Chapter 6/);
});

it('shows the story of a chapter when it is expanded', async () => {
  await renderMidCourse();

  await pressButton(/^Chapter 2/);

  expect(queryOpeningStory(2)).toBeOnTheScreen();
});

it('withholds the story of a locked chapter', async () => {
  await renderMidCourse();

  await pressButton(/^Chapter 7/);

  expect(queryOpeningStory(7)).not.toBeOnTheScreen();
});

it('hides the lessons of a chapter when it is collapsed', async () => {
  await renderMidCourse();

  await pressButton(/^Chapter 5/);

  expect(screen.queryByText('Known Associates')).not.toBeOnTheScreen();
});

it.each([
  ['opens the next lesson', /^Known Associates/, '/lesson/known-associates'],
  ['replays a completed lesson', /^Count the Nights/, '/lesson/count-the-nights'],
  ['does not open a locked lesson', /^Every Drawer/, '/learn'],
])('%s', async (_description, buttonName, expectedPathname) => {
  const { router } = await renderMidCourse();

  await pressButton(buttonName);

  expect(router.getPathname()).toBe(expectedPathname);
});

it('links to the resources', async () => {
  const { router } = await renderApp('/learn');

  await pressButton(/^Where next/);

  expect(router.getPathname()).toBe('/resources');
});
