import { atom } from 'jotai';

import { repositoryAtom } from './dependencies';

/** True while changes are held in memory because a write failed. */
export const hasSaveFailureAtom = atom(false);

/** Commits the unsaved changes in their original order. Resolves to true if none is left. */
export const retrySaveAtom = atom(null, (get) => get(repositoryAtom).writeQueue.flushBatches());
