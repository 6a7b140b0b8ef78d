import { atom } from 'jotai';

import { refreshCurrentTimeAtom } from './current-time';
import { repositoryAtom } from './dependencies';

/** `newerVersion` means that a later release wrote the database: an update helps, and a retry does not. */
export type LoadStatus = 'loading' | 'ready' | 'failed' | 'newerVersion';

export const loadStatusAtom = atom<LoadStatus>('loading');

const latestLoadAtom = atom<{ completion: Promise<void> } | null>(null);

const runLoadAtom = atom(null, async (get, set) => {
  set(loadStatusAtom, 'loading');
  const repository = get(repositoryAtom);
  const status = await repository.loadData().catch((): LoadStatus => 'failed');
  set(refreshCurrentTimeAtom);
  set(loadStatusAtom, status);
});

/** Starts the first load or retries a failed one. Resolves when the current load has ended. */
export const loadAppDataAtom = atom(null, async (get, set) => {
  if (get(latestLoadAtom) === null || get(loadStatusAtom) === 'failed') {
    set(latestLoadAtom, { completion: set(runLoadAtom) });
  }
  await get(latestLoadAtom)?.completion;
});
