/* global ErrorUtils */

export const uncaughtErrors = {
  /**
   * Calls `listener(error)` for a fatal error outside rendering, such as in an
   * event handler or a timer. Meanwhile such an error is logged, and does not
   * end the app before its last edit is stored.
   */
  subscribe(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      defaultHandler(error, false);
      if (isFatal) {
        listener(error);
      }
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};
