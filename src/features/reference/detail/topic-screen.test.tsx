import { screen } from '@testing-library/react-native';

import { getTopic } from '@/content/topics';
import { getPlainText } from '@/engine/text/plain-text';
import { completeLessonAtom } from '@/state/progress/progress-actions';
import { getCommandLine } from '@test/drivers/terminal-driver';
import { pressButton, renderApp } from '@test/render-app';

function renderLearnedTopic(topicId) {
  return renderApp(`/topic/${topicId}`, { scenario: 'finished' });
}

it.each([
  ['synopsis', 'rm [flags] path…'],
  ['useful options', /^Deletes folders too/],
  ['mistakes', getTopic('rm').mistakes[0].wrongLine],
  ['examples', getTopic('rm').examples[0].line],
])('shows the %s', async (_section, expectedText) => {
  await renderLearnedTopic('rm');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('hides the remaining options at first', async () => {
  await renderLearnedTopic('rm');

  expect(screen.queryByText('--no-preserve-root')).not.toBeOnTheScreen();
});

it('shows the remaining options on request', async () => {
  await renderLearnedTopic('rm');

  await pressButton(/^Show \d+ more flags$/);

  expect(screen.getByText('--no-preserve-root')).toBeOnTheScreen();
});

it.each([
  [0, 'Review tomorrow'],
  [1, 'Review due'],
])('%d days after the lesson shows "%s"', async (elapsedDayCount, expectedText) => {
  function arrangeState(store, { clock }) {
    store.set(completeLessonAtom, { lessonId: 'you-are-here', topicIds: ['pwd'], accuracy: 1 });
    clock.advanceDays(elapsedDayCount);
  }

  await renderApp('/topic/pwd', { arrangeState });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

// These examples hold characters that are reserved in a URL.
it.each(
  ['chmod', 'export', 'command-substitution'].flatMap((topicId) =>
    getTopic(topicId).examples.map((example) => ({ topicId, ...example })),
  ),
)('places $line at the prompt of the sandbox', async ({ topicId, line, caption }) => {
  await renderLearnedTopic(topicId);

  await pressButton(`${line}: ${getPlainText(caption)}`);

  expect(getCommandLine()).toHaveDisplayValue(line);
});

it.each([
  ['a topic that is not learned', 'grep', 'Go to Learn', '/learn'],
  ['an unknown topic', 'constructor', 'Go to Knowledge', '/knowledge'],
])('offers a way out of %s', async (_description, topicId, buttonName, expectedPathname) => {
  const { router } = await renderApp(`/topic/${topicId}`);

  await pressButton(buttonName);

  expect(router.getPathname()).toBe(expectedPathname);
});
