import {Circle, G} from 'react-native-svg';
import {addVectors} from 'domain/geometry/vector';
import {WALL_THICKNESS_MM} from 'domain/room/outline';
import strings from 'localization/en';
import {colors} from 'theme';
import {DimensionLines} from '../common/DimensionLine';
import {isRectangle} from '../room/wallDimensions';
import {toSheetScreenPoint} from './tilingSheet';

const ROW_SPACING_PX = 27;
/** A start nearer than this to the floor has its dimensions moved aside, clear of its marker. */
const START_CLEARANCE_PX = 44;

function getSegmentLabel({fromMm, toMm, tileCount, periodMm}) {
  if (tileCount === 0) {
    return Math.round(toMm - fromMm);
  }
  return periodMm
    ? strings.tiling.formatRepeats(tileCount, periodMm)
    : strings.tiling.formatTiles(tileCount);
}

/** Returns a function from two sheet points and a px shift to a dimension's ends. */
function createEndsGetter(sheet, viewport) {
  return (from, to, shiftPx = {x: 0, y: 0}) => {
    const [start, end] = [from, to].map(point =>
      addVectors(toSheetScreenPoint(sheet, viewport, point), shiftPx),
    );
    return {start, end};
  };
}

/** Edge cuts run below the surface, and beside it: left of a wall, right of a floor. */
function getCutDimensions(sheet, viewport, marks) {
  const getEnds = createEndsGetter(sheet, viewport);
  const {outline} = sheet.design;
  const floorGapPx =
    WALL_THICKNESS_MM * viewport.scale +
    ROW_SPACING_PX * (isRectangle(outline) ? 1 : 2);
  const {x, y, shiftX, shiftY} = sheet.wall
    ? {x: 0, y: 0, shiftX: -ROW_SPACING_PX, shiftY: ROW_SPACING_PX}
    : {
        x: outline.bounds.maxX,
        y: outline.bounds.maxY,
        shiftX: floorGapPx,
        shiftY: floorGapPx,
      };
  return [
    ...marks.x.map(segment => ({
      ...getEnds(
        {x: segment.toMm, y},
        {x: segment.fromMm, y},
        {x: 0, y: shiftY},
      ),
      label: getSegmentLabel(segment),
    })),
    ...marks.y.map(segment => ({
      ...getEnds(
        {x, y: segment.fromMm},
        {x, y: segment.toMm},
        {x: shiftX, y: 0},
      ),
      label: getSegmentLabel(segment),
    })),
  ];
}

function getStartDimensions(sheet, viewport, {start, datum}) {
  const getEnds = createEndsGetter(sheet, viewport);
  const isLow = (start.y - datum.y) * viewport.scale < START_CLEARANCE_PX;
  const asidePx = isLow ? START_CLEARANCE_PX * 0.75 : 0;
  return [
    {
      ...getEnds({x: datum.x, y: start.y}, start, {
        x: 0,
        y: (sheet.ySign * asidePx) / 2,
      }),
      label: Math.round(start.x - datum.x),
    },
    {
      ...getEnds({x: start.x, y: datum.y}, start, {x: asidePx, y: 0}),
      label: Math.round(start.y - datum.y),
    },
  ]
    .filter(({label}) => label > 0)
    .map(dimension => ({...dimension, variant: 'selected'}));
}

function getWallSizeDimensions(sheet, viewport) {
  const getEnds = createEndsGetter(sheet, viewport);
  const {maxX, maxY} = sheet.placedFaces[0].face.bounds;
  return [
    {
      ...getEnds(
        {x: 0, y: maxY},
        {x: maxX, y: maxY},
        {x: 0, y: -ROW_SPACING_PX},
      ),
      label: maxX,
    },
    {
      ...getEnds(
        {x: 0, y: 0},
        {x: 0, y: maxY},
        {x: -2.2 * ROW_SPACING_PX, y: 0},
      ),
      label: maxY,
    },
  ];
}

export function StartMarker({x, y}) {
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={7}
        fill={colors.surface}
        stroke={colors.selection}
        strokeWidth={2}
      />
      <Circle cx={x} cy={y} r={3} fill={colors.selection} />
    </G>
  );
}

/** A wall's size, and the start point and edge cuts of `marks` (which may be null). */
export function SheetDimensions({sheet, viewport, marks}) {
  const dimensions = [
    ...(sheet.wall ? getWallSizeDimensions(sheet, viewport) : []),
    ...(marks
      ? [
          ...getStartDimensions(sheet, viewport, marks),
          ...getCutDimensions(sheet, viewport, marks),
        ]
      : []),
  ];
  return (
    <G>
      <DimensionLines dimensions={dimensions} />
      {marks && (
        <StartMarker {...toSheetScreenPoint(sheet, viewport, marks.start)} />
      )}
    </G>
  );
}
