import {createGeometry} from '../geometry/patch';

const MAX_MODELS_PER_BUILDER = 80;

const cachesByBuilder = new Map();

/** Converts parts to a model: a list of `{slot, geometry}` in metres. */
export function createModel(parts) {
  return Object.entries(parts)
    .filter(([, patches]) => patches.length > 0)
    .map(([slot, patches]) => ({slot, geometry: createGeometry(patches)}));
}

/** Returns the model of `buildParts(...parameters)`, from a least-recently-used cache. */
export function getCachedModel(buildParts, ...parameters) {
  if (!cachesByBuilder.has(buildParts)) {
    cachesByBuilder.set(buildParts, new Map());
  }
  const cache = cachesByBuilder.get(buildParts);
  const key = JSON.stringify(parameters);
  const model = cache.get(key) ?? createModel(buildParts(...parameters));
  cache.delete(key);
  cache.set(key, model);
  if (cache.size > MAX_MODELS_PER_BUILDER) {
    cache.delete(cache.keys().next().value);
  }
  return model;
}
