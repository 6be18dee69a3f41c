/** Resolves once `predicate(state)` is true. */
export function waitForState(store, predicate) {
  return new Promise(resolve => {
    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
