import {allocateTexels} from '../dataTextures';

/** Box coordinates are 16-bit integers. */
export const MAX_COORDINATE = 0xffff;
export const LEAF_FLAG = 0x80000000;

const BIN_COUNT = 8;
/** Ranges up to this size are halved in space, without the area heuristic. */
const SMALL_RANGE_SIZE = 8;
const PRIMITIVES_PER_YIELD = 10000;

const EMPTY_BOX = [MAX_COORDINATE, MAX_COORDINATE, MAX_COORDINATE, 0, 0, 0];
const EMPTY_BINS = Int32Array.from(
  {length: BIN_COUNT * 6},
  (_, index) => EMPTY_BOX[index % 6],
);

const binBoxes = new Int32Array(BIN_COUNT * 6);
const binSizes = new Int32Array(BIN_COUNT);
const upperCosts = new Float64Array(BIN_COUNT);
const sweepBox = new Int32Array(6);

function growBox(targets, target, sources, source) {
  for (let lower = 0, upper = 3; lower < 3; lower++, upper++) {
    if (sources[source + lower] < targets[target + lower]) {
      targets[target + lower] = sources[source + lower];
    }
    if (sources[source + upper] > targets[target + upper]) {
      targets[target + upper] = sources[source + upper];
    }
  }
}

function getHalfArea(box) {
  const x = box[3] - box[0];
  const y = box[4] - box[1];
  const z = box[5] - box[2];
  return x * y + y * z + z * x;
}

/** The range of the primitives' centres on an axis. Centres are doubled. */
function measureCentres({boxes, order}, start, end, axis) {
  let min = Infinity;
  let max = 0;
  for (let index = start; index < end; index++) {
    const offset = order[index] * 6 + axis;
    const centre = boxes[offset] + boxes[offset + 3];
    min = centre < min ? centre : min;
    max = centre > max ? centre : max;
  }
  return {min, extent: max - min};
}

/** The cheapest split on one axis by the binned surface area heuristic. */
function findAreaSplit(primitives, start, end, axis) {
  const {boxes, order} = primitives;
  const {min, extent} = measureCentres(primitives, start, end, axis);
  const binWidth = Math.floor(extent / BIN_COUNT) + 1;
  binBoxes.set(EMPTY_BINS);
  binSizes.fill(0);
  for (let index = start; index < end; index++) {
    const offset = order[index] * 6;
    const centre = boxes[offset + axis] + boxes[offset + axis + 3];
    const bin = ((centre - min) / binWidth) | 0;
    binSizes[bin]++;
    growBox(binBoxes, bin * 6, boxes, offset);
  }

  sweepBox.set(EMPTY_BOX);
  for (let bin = BIN_COUNT - 1, size = 0; bin > 0; bin--) {
    growBox(sweepBox, 0, binBoxes, bin * 6);
    size += binSizes[bin];
    upperCosts[bin] = size > 0 ? size * getHalfArea(sweepBox) : Infinity;
  }
  const split = {axis, position: min, cost: Infinity};
  sweepBox.set(EMPTY_BOX);
  for (let bin = 1, size = 0; bin < BIN_COUNT; bin++) {
    growBox(sweepBox, 0, binBoxes, (bin - 1) * 6);
    size += binSizes[bin - 1];
    const cost = size * getHalfArea(sweepBox) + upperCosts[bin];
    if (cost < split.cost) {
      split.cost = cost;
      split.position = min + bin * binWidth;
    }
  }
  return split;
}

function findMiddleSplit(primitives, start, end, axis) {
  const {min, extent} = measureCentres(primitives, start, end, axis);
  return {axis, position: min + extent / 2, cost: -extent};
}

/** Reorders a range into two non-empty parts; returns the second's start. */
function partitionRange(primitives, start, end) {
  if (end - start === 2) {
    return start + 1;
  }
  const findSplit =
    end - start > SMALL_RANGE_SIZE ? findAreaSplit : findMiddleSplit;
  let split = findSplit(primitives, start, end, 0);
  for (let axis = 1; axis < 3; axis++) {
    const candidate = findSplit(primitives, start, end, axis);
    split = candidate.cost < split.cost ? candidate : split;
  }

  const {boxes, order} = primitives;
  const {axis, position} = split;
  let middle = start;
  for (let index = start; index < end; index++) {
    const primitive = order[index];
    const offset = primitive * 6 + axis;
    if (boxes[offset] + boxes[offset + 3] < position) {
      order[index] = order[middle];
      order[middle++] = primitive;
    }
  }
  return middle > start ? middle : (start + end) >> 1;
}

/** Fills in the boxes of inner nodes, children before parents. */
function fitInnerNodes(nodes, nodeCount) {
  for (let node = nodeCount - 1; node >= 0; node--) {
    if (nodes[node * 4 + 3] < LEAF_FLAG) {
      const left = node + 1;
      const leftLink = nodes[left * 4 + 3];
      const right = leftLink < LEAF_FLAG ? leftLink : left + 1;
      for (let axis = 0; axis < 3; axis++) {
        const a = nodes[left * 4 + axis];
        const b = nodes[right * 4 + axis];
        nodes[node * 4 + axis] =
          Math.min(a & MAX_COORDINATE, b & MAX_COORDINATE) |
          (Math.max(a >>> 16, b >>> 16) << 16);
      }
    }
  }
}

/**
 * Builds a stackless BVH with one primitive a leaf, yielding at intervals.
 *
 * Nodes are in depth-first order, four integers each: `min | max << 16` for x,
 * y and z, then a link. An inner node's link is the index of the node after
 * its subtree; a leaf's is `LEAF_FLAG | payloads[primitive]`.
 *
 * @param {Uint16Array} boxes min x, y, z and max x, y, z of each primitive
 * @param {Uint32Array} payloads 31 bits for each primitive
 */
export function* buildBvh(boxes, payloads) {
  const nodeCount = payloads.length * 2 - 1;
  const nodes = allocateTexels(Uint32Array, nodeCount);
  const order = payloads.map((_, index) => index);
  const primitives = {boxes, order};
  const rangeEnds = [payloads.length];
  let start = 0;
  let workSinceYield = 0;

  for (let node = 0; node < nodeCount; node++) {
    const end = rangeEnds.pop();
    if (end - start > 1) {
      nodes[node * 4 + 3] = node + (end - start) * 2 - 1;
      rangeEnds.push(end, partitionRange(primitives, start, end));
      workSinceYield += end - start;
    } else {
      const primitive = order[start++];
      for (let axis = 0; axis < 3; axis++) {
        const offset = primitive * 6 + axis;
        nodes[node * 4 + axis] = boxes[offset] | (boxes[offset + 3] << 16);
      }
      nodes[node * 4 + 3] = LEAF_FLAG | payloads[primitive];
    }
    if (workSinceYield > PRIMITIVES_PER_YIELD) {
      workSinceYield = 0;
      yield;
    }
  }
  fitInnerNodes(nodes, nodeCount);
  return {nodes, nodeCount};
}
