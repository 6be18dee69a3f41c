import {allocateTexels} from '../dataTextures';
import {LEAF_FLAG, MAX_COORDINATE} from './buildBvh';

/** Testing a box pays only if enough of the rays that reach it miss it. */
const MAX_AREA_RATIO = 0.6;

const getExtent = range => (range >>> 16) - (range & MAX_COORDINATE);

function getNodeArea(nodes, node) {
  const x = getExtent(nodes[node * 4]);
  const y = getExtent(nodes[node * 4 + 1]);
  const z = getExtent(nodes[node * 4 + 2]);
  return x * y + y * z + z * x;
}

/**
 * Removes the inner nodes that are nearly as large as their parent, and the
 * root. A stackless tree allows any number of children, so theirs move up.
 */
export function contractBvh({nodes, nodeCount}) {
  const keptNodes = allocateTexels(Uint32Array, nodeCount);
  const ancestors = [{area: getNodeArea(nodes, 0), end: Infinity}];
  let keptCount = 0;

  for (let node = 0; node <= nodeCount; node++) {
    while (ancestors[ancestors.length - 1].end === node) {
      keptNodes[ancestors.pop().linkOffset] = keptCount;
    }
    if (node === nodeCount) {
      break;
    }
    const link = nodes[node * 4 + 3];
    if (link < LEAF_FLAG) {
      const area = getNodeArea(nodes, node);
      if (area > ancestors[ancestors.length - 1].area * MAX_AREA_RATIO) {
        continue;
      }
      ancestors.push({area, end: link, linkOffset: keptCount * 4 + 3});
    }
    for (let channel = 0; channel < 4; channel++) {
      keptNodes[keptCount * 4 + channel] = nodes[node * 4 + channel];
    }
    keptCount++;
  }
  return {nodes: keptNodes, nodeCount: keptCount};
}
