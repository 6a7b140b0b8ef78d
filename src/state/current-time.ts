import { atom } from 'jotai';

import { servicesAtom } from './dependencies';

/** The time that screens display. It advances when something visible changes with it; actions read the clock. */
export const currentTimeAtom = atom(0);

export const refreshCurrentTimeAtom = atom(null, (get, set) => {
  set(currentTimeAtom, get(servicesAtom).clock.getTime());
});
