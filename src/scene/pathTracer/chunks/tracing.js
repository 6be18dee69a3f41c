import {SURFACE_CHUNK} from 'scene/surface/surfaceChunk';
import {CACHE_LOOKUP_CHUNK} from './cacheLookup';
import {CAMERA_PATH_CHUNK} from './cameraPath';
import {ILLUMINATION_CHUNK} from './illumination';
import {LIGHTS_CHUNK} from './lights';
import {REFLECTANCE_CHUNK} from './reflectance';
import {SAMPLING_CHUNK} from './sampling';
import {TRAVERSAL_CHUNK} from './traversal';

/** Everything that a pass needs to trace rays, in dependency order. */
export const TRACING_CHUNKS = [
  SURFACE_CHUNK,
  SAMPLING_CHUNK,
  TRAVERSAL_CHUNK,
  REFLECTANCE_CHUNK,
  LIGHTS_CHUNK,
  CACHE_LOOKUP_CHUNK,
  ILLUMINATION_CHUNK,
  CAMERA_PATH_CHUNK,
].join('\n');
