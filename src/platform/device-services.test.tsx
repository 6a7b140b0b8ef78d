// Both libraries call their native modules while they load.
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('expo-notifications');

/** Loads and runs the production entry's services in a new module registry. Returns the headless tasks' names. */
function startServices(platform) {
  jest.resetModules();
  const { AppRegistry, Platform } = jest.requireActual('react-native');
  Platform.OS = platform;
  // Jest resolves ExpoWidgets.ios.js. This is the stub that Metro resolves on Android.
  jest.doMock('expo-widgets/build/ExpoWidgets', () => jest.requireActual('expo-widgets/build/ExpoWidgets.js'));
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  jest.requireActual('./device-services').createDeviceServices();
  return registerHeadlessTask.mock.calls.map(([taskName]) => taskName);
}

describe('createDeviceServices', () => {
  it('registers the widget task on Android, which has no iCloud module', () => {
    expect(startServices('android')).toEqual(['RNWidgetBackgroundTask']);
  });

  it('registers no task on iOS, which has no Android widget module', () => {
    jest.doMock('react-native-cloud-storage');

    expect(startServices('ios')).toEqual([]);
  });
});
