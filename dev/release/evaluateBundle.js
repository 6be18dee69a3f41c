import vm from 'node:vm';

const WINDOW_METRICS = {width: 1180, height: 820, scale: 2, fontScale: 1};

/** A value that can be read, called, constructed and extended without effect. */
function createInertValue(overrides = {}) {
  const properties = new Map(
    Object.entries({then: undefined, __esModule: undefined, ...overrides}),
  );
  return new Proxy(function InertValue() {}, {
    get(target, key) {
      if (key === Symbol.toPrimitive) {
        return () => '';
      }
      if (typeof key === 'symbol' || key === 'prototype') {
        return target[key];
      }
      if (!properties.has(key)) {
        properties.set(key, createInertValue());
      }
      return properties.get(key);
    },
    set(_target, key, value) {
      properties.set(key, value);
      return true;
    },
    apply: () => createInertValue(),
  });
}

const defineConstants = constants =>
  createInertValue({getConstants: () => constants});

function createNativeModules(reportError) {
  return createInertValue({
    DeviceInfo: defineConstants({
      Dimensions: {window: WINDOW_METRICS, screen: WINDOW_METRICS},
    }),
    SourceCode: defineConstants({scriptURL: 'file:///main.jsbundle'}),
    PlatformConstants: defineConstants({
      Version: 35,
      osVersion: '18.0',
      reactNativeVersion: {major: 0, minor: 86, patch: 3},
    }),
    NativeReactNativeFeatureFlagsCxx: null,
    NativePerformanceCxx: null,
    EXDevLauncher: null,
    ExceptionsManager: createInertValue({
      reportException: ({message, isFatal}) => isFatal && reportError(message),
    }),
  });
}

/**
 * Runs a bundle's start-up code in an empty JavaScript context, with inert
 * native modules and without Node's or a browser's globals.
 *
 * @returns {{appKeys: string[], errors: string[]}} The registered root components, and the fatal errors.
 */
export function evaluateBundle(code) {
  const errors = [];
  const context = vm.createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeModuleProxy: createNativeModules(message => errors.push(message)),
    nativeFabricUIManager: createInertValue(),
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: createInertValue(),
    __reanimatedModuleProxy: createInertValue(),
    expo: createInertValue({
      modules: createInertValue({ExponentConstants: {}, ExpoUpdates: {}}),
    }),
    nativeLoggingHook() {},
    ...Object.fromEntries(
      [
        'setTimeout',
        'clearTimeout',
        'setInterval',
        'clearInterval',
        'requestAnimationFrame',
        'cancelAnimationFrame',
      ].map(name => [name, () => 0]),
    ),
    // Hermes provides these two.
    TextEncoder,
    HermesInternal: {hasPromise: () => true},
  });
  vm.runInContext(code, context);
  return {appKeys: context.RN$AppRegistry?.getAppKeys() ?? [], errors};
}
