import {createListenerSet} from 'services/rangefinder/listenerSet';

/** `report(error)` stands for an error thrown outside rendering. */
export function createFakeUncaughtErrors() {
  const listeners = createListenerSet();
  return {subscribe: listeners.add, report: listeners.emit};
}
