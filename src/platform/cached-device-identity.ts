import { File, Paths } from 'expo-file-system';

import type { DeviceIdentity } from '@/services/device-identity';

const FILE_NAME = 'device-id';
const ID_LENGTH = 12;
const ID_RADIX = 36;
const ID_PATTERN = new RegExp(`^[a-z\\d]{${ID_LENGTH}}$`);

function generateDeviceId(): string {
  return Array.from({ length: ID_LENGTH }, () => Math.floor(Math.random() * ID_RADIX).toString(ID_RADIX)).join('');
}

async function getDeviceId(): Promise<string> {
  const newId = generateDeviceId();
  try {
    const file = new File(Paths.cache, FILE_NAME);
    const storedId = file.exists ? await file.text() : '';
    if (ID_PATTERN.test(storedId)) {
      return storedId;
    }
    file.write(newId);
  } catch {
    // A full disk must not keep the user from their data. The new id then lasts until the app quits.
  }
  return newId;
}

/** Keeps the id in the cache directory, which backups exclude. If the system purges it, a new id loses nothing. */
export const cachedDeviceIdentity: DeviceIdentity = { getDeviceId };
