import { resolveSnapshot } from '@/engine/grading/resolve-snapshot';
import type { SnapshotFile } from '@/engine/schema/snapshot';

import { cacheById } from './cache-by-id';

/** Keyed by snapshot id, in story order. */
export const SNAPSHOT_LOADERS = new Map<string, () => SnapshotFile>([
  ['first-morning', () => require('../../content/snapshots/first-morning.json')],
  ['case-opened', () => require('../../content/snapshots/case-opened.json')],
  ['bait-set', () => require('../../content/snapshots/bait-set.json')],
  ['second-morning', () => require('../../content/snapshots/second-morning.json')],
  ['desk-cleared', () => require('../../content/snapshots/desk-cleared.json')],
  ['letter-opened', () => require('../../content/snapshots/letter-opened.json')],
  ['stock-counted', () => require('../../content/snapshots/stock-counted.json')],
  ['report-drafted', () => require('../../content/snapshots/report-drafted.json')],
  ['report-finished', () => require('../../content/snapshots/report-finished.json')],
  ['reconstruction', () => require('../../content/snapshots/reconstruction.json')],
  ['unsealed', () => require('../../content/snapshots/unsealed.json')],
  ['shelf-named', () => require('../../content/snapshots/shelf-named.json')],
]);

function loadSnapshotFile(snapshotId: string): SnapshotFile {
  const loadFile = SNAPSHOT_LOADERS.get(snapshotId);
  if (!loadFile) {
    throw new Error(`snapshotId="${snapshotId}" does not reference a snapshot`);
  }
  return loadFile();
}

/** Evaluates the snapshot's JSON, and that of its bases, on first use. */
export const getSnapshot = cacheById((snapshotId) => resolveSnapshot(loadSnapshotFile(snapshotId), loadSnapshotFile));
