/** The graphics service of a device with no usable GL context. */
export function createFakeGraphics() {
  return {
    stillLimits: {},
    createContext: () =>
      Promise.reject(new Error('No GL context is available')),
    destroyContext: async () => {},
    removeSnapshot: () => {},
  };
}
