import { FakeICloudDevice } from '@test/fakes/fake-icloud';

import { ICloudSyncStore } from '@/platform/icloud/icloud-sync-store';

/** Runs the adapter and its own copy of the library's JavaScript over fake native modules. */
export function createICloudTestStore(account = []) {
  const iCloud = new FakeICloudDevice();
  iCloud.switchAccount(account);
  jest.doMock('react-native', () => ({
    Platform: { OS: 'ios', select: (options) => options.ios },
    TurboModuleRegistry: { get: (name) => iCloud.nativeModules[name] },
  }));
  let library;
  jest.isolateModules(() => {
    library = jest.requireActual('react-native-cloud-storage');
  });
  const syncStore = new ICloudSyncStore(new library.CloudStorage('icloud'), new library.CloudKVStorage('icloud'));
  return { iCloud, syncStore };
}
