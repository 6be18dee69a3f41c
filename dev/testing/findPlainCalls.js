function isWorklet(value) {
  return typeof value === 'function' && value.__workletHash !== undefined;
}

function isCalled(name, code) {
  return new RegExp(`(?<![\\w$])${name}\\(`).test(code);
}

/** Returns the [name, value] pairs that a worklet captures, including the members of captured objects. */
function listCapturedValues(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    const isPlainObject =
      value?.constructor === Object && !value._isReanimatedSharedValue;
    const members = isPlainObject
      ? Object.entries(value).map(([key, member]) => [`${name}.${key}`, member])
      : [];
    return [[name, value], ...members];
  });
}

/**
 * Follows the closures that the worklets Babel plugin records, from each of `entryPoints`.
 * A plain call works in a browser and in Jest, and crashes on a device's UI thread.
 *
 * @param {Record<string, Function>} entryPoints
 * @param {Function[]} libraryFunctions Functions that are worklets on a device, but are mocked here.
 * @returns {{plainCalls: string[], workletNames: string[]}}
 */
export function findPlainCalls(entryPoints, libraryFunctions = []) {
  const plainCalls = [];
  const namesByWorklet = new Map();

  function visitFunction(name, value, path) {
    if (libraryFunctions.includes(value) || namesByWorklet.has(value)) {
      return;
    }
    if (!isWorklet(value)) {
      plainCalls.push(path);
      return;
    }
    namesByWorklet.set(value, name);
    for (const [capturedName, capturedValue] of listCapturedValues(value)) {
      // A worklet that is defined after its caller is captured as undefined.
      if (
        isWorklet(capturedValue) ||
        isCalled(capturedName, value.__initData.code)
      ) {
        visitFunction(capturedName, capturedValue, `${path} > ${capturedName}`);
      }
    }
  }

  for (const [name, value] of Object.entries(entryPoints)) {
    visitFunction(name, value, name);
  }
  return {plainCalls, workletNames: [...namesByWorklet.values()]};
}
