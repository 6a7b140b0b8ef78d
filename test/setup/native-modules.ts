// expo-router/testing-library installs Reanimated's mock, which lacks isWorkletFunction and useReducedMotion.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// Jest has no layout engine. A tall viewport makes FlashList render every row of an ordinary list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 10_000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 50 }),
  };
});

// jest-expo poses as Expo Go, in which expo-notifications warns while it loads. The app runs in a development build.
jest.mock('expo/src/environment/ExpoGo', () => ({
  ...jest.requireActual('expo/src/environment/ExpoGo'),
  isRunningInExpoGo: () => false,
}));
