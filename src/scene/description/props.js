/** Chooses towels and ornaments for a design. They exist only in the scene, so they are never priced. */
import {
  createRectangle,
  doConvexPolygonsOverlap,
  isConvexPolygonInside,
} from 'domain/geometry/polygon';
import {toPlanPoint} from 'domain/placement/frame';
import {BASKET_FLOOR_MM, getTowelBar} from '../models/accessories';
import {getTapDeckDepth} from '../models/basins';
import {getCachedModel} from '../models/modelCache';
import {
  buildBathRack,
  buildBottle,
  buildCandle,
  buildPottedPlant,
  buildVaseWithSprigs,
} from '../models/ornaments';
import {getTowelRung} from '../models/radiators';
import {
  buildBathMat,
  buildDrapedTowel,
  buildFoldedTowel,
  buildHangingTowel,
} from '../models/textiles';
import {REVEAL_DEPTH_MM, SILL_THICKNESS_MM} from '../models/window';

const MAT_SIZES_MM = [
  [760, 480],
  [600, 400],
];
const MAT_GAP_MM = 50;
const MIN_PLANT_WINDOW_MM = 480;

/** `size` is the `[width, depth, height]` that a prop needs free. */
const BOTTLE = {build: buildBottle, size: [58, 58, 165]};
const TALL_BOTTLE = {
  build: buildBottle,
  parameters: [26, 150],
  size: [54, 54, 195],
};
const CANDLE = {build: buildCandle, size: [70, 70, 70]};
const VASE = {build: buildVaseWithSprigs, size: [90, 90, 330]};
const PLANT = {build: buildPottedPlant, size: [110, 96, 250]};
const TOWEL_STACK = {
  build: buildFoldedTowel,
  parameters: [200, 130],
  size: [210, 130, 55],
};

function getSize(item) {
  return {width: item.widthMm, depth: item.depthMm, height: item.heightMm};
}

/** A towel over `bar`, as long as the space below it allows. */
function getTowelCandidates(bar, width, lengths) {
  return lengths.map(length => ({
    build: buildDrapedTowel,
    parameters: [bar, width, length],
    position: [0, 0, 0],
    centre: [0, bar.y - length, bar.z],
    size: [width, 50, length],
  }));
}

function getWorktopProps({width, depth, height}) {
  const z = Math.min(85, depth / 2);
  return [
    [{...BOTTLE, position: [width / 2 - (width > 800 ? 200 : 62), height, z]}],
    [{...VASE, position: [-width / 2 + (width > 800 ? 130 : 66), height, z]}],
    [{...TOWEL_STACK, position: [width / 2 - 135, height, depth - 130]}].filter(
      () => width > 800,
    ),
  ];
}

function getDeckProps(
  {width, depth, height},
  x = Math.min(width / 2 - 55, 190),
) {
  return [
    [
      {
        ...BOTTLE,
        position: [x, height, Math.max(31, getTapDeckDepth(depth) / 2)],
      },
    ],
  ];
}

function getLedgeProps({width, depth, height}) {
  return [
    [PLANT, CANDLE].map(prop => ({
      ...prop,
      position: [-width / 2 + 95, height, depth / 2],
    })),
    [TOWEL_STACK, CANDLE]
      .filter(prop => prop.size[1] <= depth && prop.size[0] + 220 <= width)
      .map(prop => ({...prop, position: [width / 2 - 125, height, depth / 2]})),
  ];
}

function getMatCandidates({depth}, item) {
  return MAT_SIZES_MM.flatMap(([matWidth, matDepth]) =>
    [0, 200, -200, 400, -400]
      .filter(x => Math.abs(x) + matWidth / 2 <= item.widthMm / 2 + 50)
      .map(x => ({
        build: buildBathMat,
        parameters: [matWidth, matDepth],
        position: [x, -item.bottomMm, depth + MAT_GAP_MM],
        centre: [x, -item.bottomMm, depth + MAT_GAP_MM + matDepth / 2],
        size: [matWidth, matDepth, 20],
      })),
  );
}

function getBathProps(size, item) {
  const {width, depth, height} = size;
  const x =
    width *
    (item.shape.id === 'bathFreestanding' ? 0.13 : 0.16) *
    (item.isMirrored ? -1 : 1);
  const rack = {
    build: buildBathRack,
    parameters: [depth - 6],
    position: [x, height, 3],
    centre: [x, height, depth / 2],
    size: [190, depth - 6, 90],
  };
  return [
    item.shape.id === 'bathShower' ? [] : [rack],
    getMatCandidates(size, item),
  ];
}

/** Returns, for each prop that suits `item`, its candidates in order of preference. */
function getCandidateGroups(item) {
  const size = getSize(item);
  const {width, depth, height} = size;
  switch (item.shape.id) {
    case 'towelRail':
      return [getTowelCandidates(getTowelBar(size), width * 0.66, [480, 300])];
    case 'robeHook':
      return [
        [
          {
            build: buildHangingTowel,
            parameters: [height / 2, depth * 0.62, 620],
            position: [0, 0, 0],
            centre: [0, -600, depth / 2],
            size: [220, depth, 620],
          },
        ],
      ];
    case 'showerBasket':
      return [TALL_BOTTLE, BOTTLE].map((prop, index) => [
        {
          ...prop,
          position: [-width / 2 + 55 + index * 66, BASKET_FLOOR_MM, depth / 2],
        },
      ]);
    case 'wallShelf':
    case 'wcUnit':
    case 'baseCabinet':
      return getLedgeProps(size);
    case 'basinCountertop':
      return [];
    case 'vanityDouble':
      return getDeckProps(size, 0);
  }
  switch (item.category) {
    case 'radiator':
      return [
        getTowelCandidates(getTowelRung(size), width * 0.68, [
          Math.min(520, height * 0.5),
        ]),
      ];
    case 'vanity':
      return item.shape.hasBasin ? getDeckProps(size) : getWorktopProps(size);
    case 'basin':
      return getDeckProps(size);
    case 'bath':
      return getBathProps(size, item);
    case 'showerTray':
      return [getMatCandidates(size, item)];
    default:
      return [];
  }
}

function isFree({position, centre = position, size}, item, design) {
  const planCentre = toPlanPoint(item.frame, {
    x: item.widthMm / 2 + centre[0],
    y: centre[2],
  });
  const footprint = createRectangle(
    planCentre,
    size[0],
    size[1],
    item.angleDeg,
  );
  const bottomMm = item.bottomMm + centre[1];
  const isInTheWay = other =>
    other !== item &&
    other.topMm > bottomMm &&
    other.bottomMm < bottomMm + size[2] &&
    doConvexPolygonsOverlap(footprint, other.footprint);
  return (
    bottomMm >= 0 &&
    bottomMm + size[2] <= design.room.ceilingHeightMm &&
    isConvexPolygonInside(footprint, design.outline.vertices) &&
    !design.items.some(isInTheWay)
  );
}

function toProp({build, parameters = [], position}) {
  return {position, model: getCachedModel(build, ...parameters)};
}

/** Returns the `{model, position}` props of `item`, with positions in millimetres in its model's frame. */
export function findItemProps(item, design) {
  return getCandidateGroups(item)
    .map(candidates =>
      candidates.find(candidate => isFree(candidate, item, design)),
    )
    .filter(Boolean)
    .map(toProp);
}

export function findWindowProps({widthMm, heightMm}) {
  const position = [
    widthMm / 2 - 150,
    SILL_THICKNESS_MM,
    -REVEAL_DEPTH_MM / 2 + 14,
  ];
  return Math.min(widthMm, heightMm) >= MIN_PLANT_WINDOW_MM
    ? [toProp({...PLANT, position})]
    : [];
}
