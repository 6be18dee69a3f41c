import {G, Path} from 'react-native-svg';
import {getCrossProduct, movePoint} from 'domain/geometry/vector';
import {getDoorSwing} from 'domain/room/openings';
import {WALL_THICKNESS_MM, findWall, getWallPoint} from 'domain/room/outline';
import {VARIANT_COLORS} from 'drawings/common/variants';
import {
  formatPoints,
  formatPolygonPath,
  formatPolylinePath,
  toScreenPoint,
  toScreenPoints,
} from 'drawings/common/viewport';
import {colors} from 'theme';

const LEAF_THICKNESS_MM = 35;

/** Returns the rectangle within the wall from fromMm to toMm, between two fractions of its thickness. */
function getWallRectangle(
  wall,
  fromMm,
  toMm,
  innerFraction = 0,
  outerFraction = 1,
) {
  return [
    getWallPoint(wall, fromMm, -WALL_THICKNESS_MM * innerFraction),
    getWallPoint(wall, toMm, -WALL_THICKNESS_MM * innerFraction),
    getWallPoint(wall, toMm, -WALL_THICKNESS_MM * outerFraction),
    getWallPoint(wall, fromMm, -WALL_THICKNESS_MM * outerFraction),
  ];
}

function getWindowPaths({offsetMm, widthMm}, wall, viewport) {
  const frame = getWallRectangle(wall, offsetMm, offsetMm + widthMm);
  const glass = getWallRectangle(wall, offsetMm, offsetMm + widthMm, 0.5).slice(
    0,
    2,
  );
  return {
    body: formatPolygonPath(toScreenPoints(viewport, frame)),
    detail: formatPolylinePath(toScreenPoints(viewport, glass)),
  };
}

function getSlidingDoorPaths({offsetMm, widthMm, hingeSide}, wall, viewport) {
  const leafStartMm = offsetMm + (hingeSide === 'left' ? 0 : widthMm * 0.3);
  const leaf = getWallRectangle(
    wall,
    leafStartMm,
    leafStartMm + widthMm * 0.7,
    0.3,
    0.7,
  );
  const track = getWallRectangle(wall, offsetMm, offsetMm + widthMm);
  return {
    body: formatPolygonPath(toScreenPoints(viewport, leaf)),
    detail: formatPolygonPath(toScreenPoints(viewport, track)),
  };
}

function getHingedDoorPaths(opening, outline, viewport) {
  const {hinge, closedDirection, openDirection} = getDoorSwing(
    opening,
    outline,
  );
  const pivot = movePoint(
    hinge,
    openDirection,
    opening.swing === 'outwards' ? WALL_THICKNESS_MM : 0,
  );
  const openTip = movePoint(pivot, openDirection, opening.widthMm);
  const closedTip = movePoint(pivot, closedDirection, opening.widthMm);
  const leaf = [
    pivot,
    openTip,
    movePoint(openTip, closedDirection, LEAF_THICKNESS_MM),
    movePoint(pivot, closedDirection, LEAF_THICKNESS_MM),
  ];
  const radiusPx = opening.widthMm * viewport.scale;
  const sweepFlag = getCrossProduct(closedDirection, openDirection) > 0 ? 1 : 0;
  const [arcStart, arcEnd] = [closedTip, openTip].map(point =>
    formatPoints([toScreenPoint(viewport, point)]),
  );
  return {
    body: formatPolygonPath(toScreenPoints(viewport, leaf)),
    detail: `M${arcStart}A${radiusPx} ${radiusPx} 0 0 ${sweepFlag} ${arcEnd}`,
  };
}

function getOpeningPaths(opening, wall, outline, viewport) {
  if (opening.type === 'window') {
    return getWindowPaths(opening, wall, viewport);
  }
  return opening.swing === 'sliding'
    ? getSlidingDoorPaths(opening, wall, viewport)
    : getHingedDoorPaths(opening, outline, viewport);
}

/** A door or window on the plan. variant is 'default', 'selected' or 'error'. */
export function OpeningSymbol({opening, outline, viewport, variant}) {
  const wall = findWall(outline, opening.wallId);
  if (!wall) {
    return null;
  }
  const {body, detail} = getOpeningPaths(opening, wall, outline, viewport);
  const isDefault = variant === 'default';
  const doorway = getWallRectangle(
    wall,
    opening.offsetMm,
    opening.offsetMm + opening.widthMm,
  );
  return (
    <G>
      {opening.type === 'door' && (
        <Path
          d={formatPolygonPath(toScreenPoints(viewport, doorway))}
          fill={colors.surface}
          stroke={isDefault ? 'none' : VARIANT_COLORS[variant]}
        />
      )}
      <Path
        d={body}
        fill={opening.type === 'window' ? colors.glass : colors.surface}
        stroke={isDefault ? colors.wall : VARIANT_COLORS[variant]}
        strokeWidth={isDefault ? Math.min(1.25, viewport.scale * 15) : 2.5}
      />
      <Path
        d={detail}
        fill="none"
        stroke={VARIANT_COLORS[variant]}
        strokeWidth={Math.min(1, viewport.scale * 15)}
      />
    </G>
  );
}
