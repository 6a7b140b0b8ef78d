import { FakeClock } from '@test/fakes/fake-clock';
import { WAITING_SNAPSHOT, WIDGET_STATES } from '@test/widgets/widget-states';
import { File, Paths } from 'expo-file-system';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { expo as appConfig } from '../../../app.json';
import { createAndroidWidgetStore } from './android-widget-store';

const SMALL_SIZE = { width: 140, height: 120 };
const WIDE_SIZE = { width: 340, height: 180 };
const MIDNIGHT = 2000;
const EXPIRY_TIME = 3000;
const TIMELINE = [
  { time: 1000, snapshot: { ...WAITING_SNAPSHOT, riddleStatus: 'solved' } },
  { time: MIDNIGHT, snapshot: WAITING_SNAPSHOT },
  { time: EXPIRY_TIME, snapshot: null },
];

// Outside Android the library's native module does nothing. All of its JavaScript runs as it does on a phone.
const getWidgetInfo = jest.spyOn(AndroidWidget, 'getWidgetInfo');
const drawWidgetById = jest.spyOn(AndroidWidget, 'drawWidgetById');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

const timelineFile = new File(Paths.document, 'widget-timeline.json');

function flattenNodes(node) {
  return [node, ...node.children.flatMap(flattenNodes)];
}

/** Returns the values of `propName` in the tree that was last sent to the native module. */
function listDrawnProps(propName) {
  const [{ light: tree }] = drawWidgetById.mock.lastCall;
  return flattenNodes(tree).flatMap(({ props }) => props[propName] ?? []);
}

async function publishSnapshot(snapshot, size) {
  getWidgetInfo.mockResolvedValueOnce([{ widgetId: 1, ...size }]);
  await createAndroidWidgetStore(new FakeClock()).publishTimeline([{ time: 0, snapshot }]);
}

/** Runs the task as Android does while the app is closed: on a new store. */
async function runHeadlessTask(time, widgetAction = 'WIDGET_UPDATE') {
  createAndroidWidgetStore(new FakeClock(time));
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetAction, widgetId: 1, ...WIDE_SIZE });
}

beforeEach(() => jest.clearAllMocks());

describe.each(WIDGET_STATES)('with $inlineLabel', ({ snapshot, streakUnit, taskLabels }) => {
  it('a small widget shows the progress', async () => {
    await publishSnapshot(snapshot, SMALL_SIZE);

    expect(listDrawnProps('text')).toEqual([String(snapshot.streak), ...taskLabels]);
  });

  it('a wide widget shows the progress', async () => {
    await publishSnapshot(snapshot, WIDE_SIZE);

    expect(listDrawnProps('text')).toEqual([String(snapshot.streak), streakUnit, ...taskLabels]);
  });
});

describe.each([SMALL_SIZE, WIDE_SIZE])('a widget of $width by $height', (size) => {
  it('reads "Open the app" without a snapshot', async () => {
    await publishSnapshot(null, size);

    expect(listDrawnProps('text')).toEqual(['Open the app']);
  });

  it('links to the matching screens', async () => {
    await publishSnapshot(WAITING_SNAPSHOT, size);

    const expectedLinks = ['/', '/riddle', '/practice'].map((path) => ({ uri: `${appConfig.scheme}://${path}` }));
    expect(listDrawnProps('clickActionData')).toEqual(expectedLinks);
  });

  it('describes its bitmap to a screen reader', async () => {
    await publishSnapshot(WAITING_SNAPSHOT, size);

    expect(listDrawnProps('accessibilityLabel')[0]).toBe('12-day streak. Riddle waiting. 4 reviews due.');
  });
});

describe('the headless task', () => {
  beforeEach(() => createAndroidWidgetStore(new FakeClock()).publishTimeline(TIMELINE));

  it.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])('draws the stored entry on %s', async (widgetAction) => {
    await runHeadlessTask(MIDNIGHT - 1, widgetAction);

    expect(listDrawnProps('text')).toContain('Riddle solved');
  });

  it('draws the next entry at midnight', async () => {
    await runHeadlessTask(MIDNIGHT);

    expect(listDrawnProps('text')).toContain('Riddle waiting');
  });

  it('draws "Open the app" once the timeline has expired', async () => {
    await runHeadlessTask(EXPIRY_TIME);

    expect(listDrawnProps('text')).toEqual(['Open the app']);
  });

  it.each([
    ['missing', () => timelineFile.delete()],
    ['truncated', () => timelineFile.write('[{"time":')],
    ['of another shape', () => timelineFile.write('[{"time":0,"snapshot":{}}]')],
  ])('draws "Open the app" if the file is %s', async (_condition, corruptFile) => {
    corruptFile();

    await runHeadlessTask(MIDNIGHT);

    expect(listDrawnProps('text')).toEqual(['Open the app']);
  });
});
