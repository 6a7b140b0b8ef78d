import { listDrawableTypes, loadWidgetRuntime } from '@test/widgets/ios-widget-runtime';
import { WAITING_SNAPSHOT, WIDGET_STATES } from '@test/widgets/widget-states';

import { expo as appConfig } from '../../../app.json';
import { createIosWidgetStore } from './ios-widget-store';

const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
const URL_PREFIX = `${appConfig.scheme}://`;

const mockAppGroup = {};

// Stands in for WidgetObject.swift, which writes the layout and the timeline to the app group.
jest.mock('expo-widgets/build/ExpoWidgets', () => ({
  Widget: class {
    constructor(_name, layout) {
      mockAppGroup.layout = layout;
    }

    updateTimeline(entries) {
      mockAppGroup.entries = entries;
    }
  },
}));

const evaluateLayout = loadWidgetRuntime();

async function renderWidget(widgetFamily, snapshot, environmentOverrides = {}) {
  await createIosWidgetStore().publishTimeline([{ time: 1000, snapshot }]);
  const environment = { widgetFamily, widgetRenderingMode: 'fullColor', widgetContentMargins: {} };
  return evaluateLayout(mockAppGroup.layout, mockAppGroup.entries[0].props, {
    ...environment,
    ...environmentOverrides,
  });
}

function listTexts(nodes) {
  return nodes.flatMap(({ props }) => props.text ?? props.title ?? []);
}

function listModifiers(nodes, type) {
  return nodes.flatMap(({ props }) => props.modifiers ?? []).filter((modifier) => modifier.$type === type);
}

function listLeafValues(value) {
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listLeafValues) : [value];
}

describe('the stored timeline', () => {
  beforeEach(() =>
    createIosWidgetStore().publishTimeline([
      { time: 1000, snapshot: WAITING_SNAPSHOT },
      { time: 2000, snapshot: null },
    ]),
  );

  it('keeps the time of each entry', () => {
    expect(mockAppGroup.entries).toMatchObject([{ timestamp: 1000 }, { timestamp: 2000 }]);
  });

  it('holds only values that UserDefaults accepts', () => {
    const valueTypes = new Set(listLeafValues(mockAppGroup.entries).map((value) => typeof value));

    expect(valueTypes).toEqual(new Set(['string', 'number']));
  });
});

describe.each(WIDGET_STATES)('with $inlineLabel', (state) => {
  const { snapshot, streakUnit, streakLabel, taskLabels, inlineLabel, primaryPath } = state;
  const streakText = String(snapshot.streak);

  it.each([
    ['systemSmall', [streakText, ...taskLabels]],
    ['systemMedium', [streakText, streakUnit, ...taskLabels, '>_']],
    ['accessoryCircular', [streakText]],
    ['accessoryRectangular', [streakLabel, ...taskLabels]],
    ['accessoryInline', [inlineLabel]],
  ])('%s shows the progress', async (family, expectedTexts) => {
    expect(listTexts(await renderWidget(family, snapshot))).toEqual(expectedTexts);
  });

  it(`systemSmall opens ${primaryPath}`, async () => {
    const nodes = await renderWidget('systemSmall', snapshot);

    expect(listModifiers(nodes, 'widgetURL')).toMatchObject([{ url: URL_PREFIX + primaryPath }]);
  });
});

describe.each(FAMILIES)('%s', (family) => {
  it('reads "Open the app" without a snapshot', async () => {
    expect(listTexts(await renderWidget(family, null))).toContain('Open the app');
  });

  it('uses only views that the extension can draw', async () => {
    const nodes = [...(await renderWidget(family, WAITING_SNAPSHOT)), ...(await renderWidget(family, null))];

    expect(listDrawableTypes()).toEqual(expect.arrayContaining(nodes.map((node) => node.type)));
  });

  it('has the container background that iOS 17 requires', async () => {
    expect(listModifiers(await renderWidget(family, WAITING_SNAPSHOT), 'containerBackground')).toHaveLength(1);
  });
});

describe('systemMedium', () => {
  it('links each task to its screen', async () => {
    const nodes = await renderWidget('systemMedium', WAITING_SNAPSHOT);

    const destinations = nodes.flatMap(({ props }) => props.destination ?? []);
    expect(destinations).toEqual([`${URL_PREFIX}/riddle`, `${URL_PREFIX}/practice`]);
  });

  it('draws translucent rings on a tinted home screen', async () => {
    const nodes = await renderWidget('systemMedium', WAITING_SNAPSHOT, { widgetRenderingMode: 'accented' });

    expect(listModifiers(nodes, 'opacity').filter(({ value }) => value < 1)).toHaveLength(6);
  });

  it('draws its own background on iOS 16', async () => {
    const nodes = await renderWidget('systemMedium', WAITING_SNAPSHOT, { widgetContentMargins: undefined });

    expect(listModifiers(nodes, 'background')).toMatchObject([{ style: { color: '#1D1933' } }]);
  });
});
