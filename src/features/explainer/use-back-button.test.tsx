import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBackButton } from './use-back-button';

const listeners = new Set();

/** Returns true if a listener consumed the press. */
function pressBackButton() {
  return [...listeners].some((listener) => listener());
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

it('calls onPress while it is enabled', () => {
  const onPress = jest.fn();
  renderHook(() => useBackButton(true, onPress));

  pressBackButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([true, false])('consumes the press only if isEnabled, here %s', (isEnabled) => {
  renderHook(() => useBackButton(isEnabled, () => {}));

  expect(pressBackButton()).toBe(isEnabled);
});
