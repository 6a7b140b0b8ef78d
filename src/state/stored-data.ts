import { type Atom, atom, type PrimitiveAtom } from 'jotai';

import type { Entity, RecordBodies } from '@/engine/schema/user-record';
import { DEFAULT_DEVICE_VALUES } from '@/storage/device-values';
import type { Transaction } from '@/storage/tables';

import { repositoryAtom } from './dependencies';

/** Each counts the transactions that changed an entity, so that only the atoms which read it are recomputed. */
const changeCountAtoms: Record<Entity, PrimitiveAtom<number>> = {
  profile: atom(0),
  lessonProgress: atom(0),
  reviewItem: atom(0),
  dayActivity: atom(0),
  riddleAttempt: atom(0),
  sandboxNode: atom(0),
};

export const deviceValuesAtom = atom(DEFAULT_DEVICE_VALUES);

export const queuedRecordCountAtom = atom(0);

export const handleTransactionAtom = atom(null, (get, set, { records = [] }: Transaction) => {
  const repository = get(repositoryAtom);
  for (const entity of new Set(records.map((record) => record.entity))) {
    set(changeCountAtoms[entity], (count) => count + 1);
  }
  set(deviceValuesAtom, repository.getDeviceValues());
  set(queuedRecordCountAtom, repository.getQueuedKeys().size);
});

/** Creates an atom of the current bodies of `entity`, by record id. */
export function createBodiesAtom<Name extends Entity>(entity: Name): Atom<ReadonlyMap<string, RecordBodies[Name]>> {
  return atom((get) => {
    get(changeCountAtoms[entity]);
    return get(repositoryAtom).records.getBodies(entity);
  });
}
