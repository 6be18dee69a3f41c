import {createListenerSet} from 'services/rangefinder/listenerSet';

/** The system time, plus whatever `advance` has added. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

export function createFakeNetwork(isInitiallyOnline = true) {
  const listeners = createListenerSet();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listener(isOnline);
      return listeners.add(listener);
    },
    setIsOnline(value) {
      isOnline = value;
      listeners.emit(isOnline);
    },
  };
}

export function createFakeAppState() {
  const listeners = createListenerSet();
  return {subscribe: listeners.add, setIsActive: listeners.emit};
}
