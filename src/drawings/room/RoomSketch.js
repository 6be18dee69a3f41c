import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import {getDistanceToBoundary, getVertexMean} from 'domain/geometry/polygon';
import {addVectors, getDistance, getMidpoint} from 'domain/geometry/vector';
import {
  getConflictWallIds,
  getUnmeasuredWallIds,
} from 'domain/room/draftEvaluation';
import {findWall} from 'domain/room/outline';
import {DimensionLines} from 'drawings/common/DimensionLine';
import {DrawingLabel} from 'drawings/common/DrawingLabel';
import {VARIANT_COLORS} from 'drawings/common/variants';
import {
  formatPolylinePath,
  toScreenPoint,
  toScreenPoints,
} from 'drawings/common/viewport';
import strings from 'localization/en';
import {colors, fonts} from 'theme';
import {RoomFloor} from './RoomFloor';
import {RoomShell} from './RoomShell';
import {WallBadges} from './WallBadges';
import {getSketchDimensions} from './sketchDimensions';

const MIN_AREA_CLEARANCE_PX = 60;
const GAP_LABEL_OFFSET_PX = {x: -44, y: -30};
const MIN_GAP_LABEL_X_PX = 40;

function DashedLine({start, end, variant}) {
  return (
    <Path
      d={formatPolylinePath([start, end])}
      stroke={VARIANT_COLORS[variant]}
      strokeWidth={variant === 'default' ? 1 : 2}
      strokeDasharray="6 5"
    />
  );
}

function Diagonal({evaluation, viewport, isSelected}) {
  const {vertices} = evaluation.outline;
  const [start, end] = toScreenPoints(viewport, [vertices[0], vertices[2]]);
  const {value} = evaluation.fields.find(field => field.kind === 'diagonal');
  const variant = isSelected ? 'selected' : 'default';
  const labelCentre = getMidpoint(start, getMidpoint(start, end));
  return (
    <G>
      <DashedLine start={start} end={end} variant={variant} />
      <DrawingLabel
        x={labelCentre.x + (isSelected ? 0 : 26)}
        y={labelCentre.y}
        text={value ?? strings.roomWizard.unknownLength}
        variant={variant}
      />
    </G>
  );
}

/** Joins the end of the last wall to the start of the first. gapMm is undefined until every wall is entered. */
function ClosureGap({outline, viewport, gapMm}) {
  const [start, end] = toScreenPoints(viewport, [
    outline.walls.at(-1).end,
    outline.walls[0].start,
  ]);
  if (gapMm === undefined) {
    return (
      getDistance(start, end) > 0 && (
        <DashedLine start={start} end={end} variant="default" />
      )
    );
  }
  // Above and left of wall A's start is the one area that no badge or dimension uses.
  const labelCentre = addVectors(end, GAP_LABEL_OFFSET_PX);
  return (
    <G>
      <DashedLine start={start} end={end} variant="error" />
      <Circle
        cx={end.x}
        cy={end.y}
        r={5}
        fill={colors.surface}
        stroke={colors.error}
        strokeWidth={2}
      />
      <Circle
        cx={start.x}
        cy={start.y}
        r={4}
        fill={colors.error}
        stroke={colors.surface}
      />
      <DrawingLabel
        x={Math.max(labelCentre.x, MIN_GAP_LABEL_X_PX)}
        y={labelCentre.y}
        text={strings.roomWizard.closure.gap(gapMm)}
        variant="error"
      />
    </G>
  );
}

function CornerMarker({wall, viewport}) {
  const {x, y} = toScreenPoint(viewport, wall.end);
  return (
    <Circle
      cx={x}
      cy={y}
      r={22}
      fill={colors.selection}
      fillOpacity={0.2}
      stroke={colors.selection}
      strokeWidth={2}
    />
  );
}

function AreaLabel({
  outline: {vertices, interiorPoint, areaMm2},
  viewport,
  hasDiagonal,
}) {
  const centre = hasDiagonal
    ? getVertexMean(vertices.slice(0, 3))
    : interiorPoint;
  const {x, y} = toScreenPoint(viewport, centre);
  const clearancePx = getDistanceToBoundary(centre, vertices) * viewport.scale;
  return (
    clearancePx >= MIN_AREA_CLEARANCE_PX && (
      <Text
        x={x}
        y={y - 4}
        textAnchor="middle"
        fontFamily={fonts.semiBold}
        fontSize={clearancePx > 2 * MIN_AREA_CLEARANCE_PX ? 22 : 15}
        fill={colors.text}>
        {strings.roomWizard.area(areaMm2)}
      </Text>
    )
  );
}

/** The plan of a draft evaluation. highlight is {kind?, wallId?, openingId?}: what the active field measures. */
export function RoomSketch({evaluation, viewport, width, height, highlight}) {
  const {outline, openings, closure, openingEntries} = evaluation;
  const conflictWallIds = getConflictWallIds(evaluation);
  const selectedWallId =
    highlight.kind === 'wallLength' ? highlight.wallId : null;
  const cornerWall =
    highlight.kind === 'wallAngle' ? findWall(outline, highlight.wallId) : null;
  const dimensions = getSketchDimensions({
    evaluation,
    viewport,
    highlight,
    conflictWallIds,
    unmeasuredWallIds: getUnmeasuredWallIds(evaluation),
  });
  const hasDiagonal = evaluation.layoutId === 'outOfSquare';
  const shellProps = {
    outline,
    openings,
    viewport,
    selectedWallId,
    conflictWallIds,
  };
  return (
    <Svg width={width} height={height}>
      <RoomFloor outline={outline} viewport={viewport} />
      <RoomShell
        {...shellProps}
        selectedOpeningId={highlight.openingId}
        conflictOpeningIds={openingEntries
          .filter(entry => entry.conflict)
          .map(entry => entry.opening.id)}
      />
      {hasDiagonal && (
        <Diagonal
          evaluation={evaluation}
          viewport={viewport}
          isSelected={highlight.kind === 'diagonal'}
        />
      )}
      {closure.status === 'closed' && (
        <AreaLabel
          hasDiagonal={hasDiagonal}
          outline={outline}
          viewport={viewport}
        />
      )}
      <WallBadges {...shellProps} />
      <DimensionLines dimensions={dimensions} />
      <ClosureGap outline={outline} viewport={viewport} gapMm={closure.gapMm} />
      {cornerWall && <CornerMarker wall={cornerWall} viewport={viewport} />}
    </Svg>
  );
}
