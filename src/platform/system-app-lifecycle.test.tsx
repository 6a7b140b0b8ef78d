import { AppState, Linking } from 'react-native';

import { systemAppLifecycle } from './system-app-lifecycle';

function recordVisibilities() {
  const visibilities = [];
  systemAppLifecycle.subscribeToVisibility((visibility) => visibilities.push(visibility));
  return visibilities;
}

function emitEvent(emitter, event) {
  const [, listener] = emitter.addEventListener.mock.lastCall;
  listener(event);
}

it.each([
  ['active', ['foreground']],
  ['background', ['background']],
  ['inactive', []],
])('maps the app state %s to %j', (state, expectedVisibilities) => {
  const visibilities = recordVisibilities();

  emitEvent(AppState, state);

  expect(visibilities).toEqual(expectedVisibilities);
});

it('reports the foreground as soon as a link arrives', () => {
  const visibilities = recordVisibilities();

  emitEvent(Linking, { url: 'commandlinetutor:///riddle' });

  expect(visibilities).toEqual(['foreground']);
});
