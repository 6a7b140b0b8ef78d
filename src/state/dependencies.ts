import { atom } from 'jotai';

import type { Services } from '@/services/services';
import { Repository } from '@/storage/repository';
import { SyncEngine } from '@/sync/sync-engine';

/** Set once by `createAppStore`, so each atom below has one instance for each store. */
export const injectedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom((get) => {
  const services = get(injectedServicesAtom);
  if (services === null) {
    throw new Error('servicesAtom was read from a store that createAppStore did not create.');
  }
  return services;
});

export const repositoryAtom = atom((get) => new Repository(get(servicesAtom)));

export const syncEngineAtom = atom((get) => new SyncEngine(get(repositoryAtom), get(servicesAtom)));
