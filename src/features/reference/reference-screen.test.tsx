import { act, fireEvent, screen } from '@testing-library/react-native';

import { completeLessonAtom } from '@/state/progress/progress-actions';
import { getCommandLine } from '@test/drivers/terminal-driver';
import { flushUpdates, PHONE_WIDTH, pressButton, renderApp, setWindowWidth, TABLET_WIDTH } from '@test/render-app';

function renderMidCourse(options = {}) {
  return renderApp('/knowledge', { scenario: 'mid-course', ...options });
}

async function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search what you have learned'), query);
  await flushUpdates();
}

describe('before the first lesson', () => {
  it('shows the empty state', async () => {
    await renderApp('/knowledge');

    expect(screen.getByText('Finish your first lesson')).toBeOnTheScreen();
  });

  it('leads to that lesson', async () => {
    const { router } = await renderApp('/knowledge');

    await pressButton('Start the first lesson');

    expect(router.getPathname()).toBe('/lesson/you-are-here');
  });
});

describe('the list', () => {
  it('gains a topic when its lesson is completed', async () => {
    const { store } = await renderApp('/knowledge');

    await act(async () => store.set(completeLessonAtom, { lessonId: 'you-are-here', topicIds: ['pwd'], accuracy: 1 }));

    expect(screen.getByLabelText(/^pwd:/)).toBeOnTheScreen();
  });

  it('hides a topic that is not learned', async () => {
    await renderMidCourse();

    expect(screen.queryByLabelText(/^grep:/)).not.toBeOnTheScreen();
  });

  it('has a heading for each chapter with a learned topic', async () => {
    await renderApp('/knowledge', { scenario: 'goal-met' });

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

    expect(headings).toEqual(['Knowledge', 'Down the Stairs', 'The Paper Trail']);
  });

  it('opens a topic', async () => {
    const { router } = await renderMidCourse();

    await pressButton(/^rm:/);

    expect(router.getPathname()).toBe('/topic/rm');
  });
});

describe('the search', () => {
  it('narrows the list by purpose', async () => {
    await renderMidCourse();

    await enterQuery(' Delete ');

    expect(screen.getByLabelText(/^\w+: /)).toHaveAccessibleName(/^rm:/);
  });

  it('shows the option that matched', async () => {
    await renderMidCourse();

    await enterQuery('rm --recursive');

    expect(screen.getByLabelText(/^rm:/)).toHaveAccessibleName(/-r: Deletes folders/);
  });

  it('does not find a topic that is not learned', async () => {
    await renderMidCourse();

    await enterQuery('export');

    expect(screen.getByText('No match')).toBeOnTheScreen();
  });

  it.each(['Clear search', 'Show everything'])('is cleared by "%s"', async (buttonName) => {
    await renderMidCourse();
    await enterQuery('frobnicate');

    await pressButton(buttonName);

    expect(screen.getByText('Down the Stairs')).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  it('shows the selected topic beside the list', async () => {
    await renderMidCourse({ width: TABLET_WIDTH });

    await pressButton(/^rm:/);

    expect(screen.getAllByRole('heading', { name: /^(Knowledge|rm)$/ })).toHaveLength(2);
  });

  it('keeps the picked topic open when the window becomes narrow', async () => {
    const { router } = await renderMidCourse({ width: TABLET_WIDTH });
    await pressButton(/^rm:/);

    act(() => setWindowWidth(PHONE_WIDTH));
    await flushUpdates();

    expect(router.getPathname()).toBe('/topic/rm');
  });

  it('returns to the list from a topic that a resize opened', async () => {
    const { router } = await renderMidCourse({ width: TABLET_WIDTH });
    await pressButton(/^rm:/);
    act(() => setWindowWidth(PHONE_WIDTH));
    await flushUpdates();

    await pressButton('Back');

    expect(router.getPathname()).toBe('/knowledge');
  });

  it('shows the list in a narrow window if no topic was picked', async () => {
    const { router } = await renderMidCourse({ width: TABLET_WIDTH });

    act(() => setWindowWidth(PHONE_WIDTH));
    await flushUpdates();

    expect(router.getPathname()).toBe('/knowledge');
  });

  it('shows the best match of a search', async () => {
    await renderMidCourse({ width: TABLET_WIDTH });

    await enterQuery('rename');

    expect(screen.getByRole('heading', { name: 'mv' })).toBeOnTheScreen();
  });

  it('places an example at the prompt of the sandbox', async () => {
    await renderMidCourse({ width: TABLET_WIDTH });

    await pressButton('Try it in the Undercroft');

    expect(getCommandLine()).toHaveDisplayValue('pwd');
  });
});
