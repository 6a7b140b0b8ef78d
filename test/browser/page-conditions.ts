import { setTimeout as sleep } from 'node:timers/promises';

import { FILE_KEY, INDEXED_DB_NAME, OBJECT_STORE_NAME } from '../../dev/services/preview-database';

const CONDITION_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 100;

/** Resolves with true once `checkCondition` does, or with false after `CONDITION_TIMEOUT_MS`. */
export async function waitUntil(checkCondition) {
  const deadline = Date.now() + CONDITION_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (await checkCondition()) {
      return true;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

/** True if a tap on the center of `locator` would reach it without scrolling. */
export function isInView(locator) {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

/** True if the database file that survives a reload contains `text`. */
export function hasStoredText(page, text) {
  return page.evaluate(
    async ([databaseName, storeName, fileKey, expectedText]) => {
      const getResult = (request) =>
        new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
      const connection = await getResult(indexedDB.open(databaseName));
      const file = await getResult(connection.transaction(storeName).objectStore(storeName).get(fileKey));
      connection.close();
      return new TextDecoder().decode(file).includes(expectedText);
    },
    [INDEXED_DB_NAME, OBJECT_STORE_NAME, FILE_KEY, text],
  );
}
