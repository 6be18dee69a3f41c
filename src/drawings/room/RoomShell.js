import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {DimensionLines} from 'drawings/common/DimensionLine';
import {getVariant} from 'drawings/common/variants';
import {formatPolygonPath, toScreenPoints} from 'drawings/common/viewport';
import {colors} from 'theme';
import {OpeningSymbol} from './OpeningSymbol';
import {getWallDimensions} from './wallDimensions';
import {getWallPolygons} from './wallGeometry';

const WALL_COLORS = {
  default: colors.wall,
  selected: colors.selection,
  error: colors.error,
};

/** The walls, doors and windows of a plan, as an SVG group to draw over the floor. */
export const RoomShell = memo(function RoomShellGroup({
  outline,
  openings,
  viewport,
  hasDimensions = false,
  selectedWallId = null,
  selectedOpeningId = null,
  conflictWallIds = [],
  conflictOpeningIds = [],
}) {
  const wallPolygons = getWallPolygons(outline, openings);
  return (
    <G pointerEvents="none">
      {outline.walls.map(wall => {
        const color =
          WALL_COLORS[getVariant(wall.id, selectedWallId, conflictWallIds)];
        const path = wallPolygons[wall.index]
          .map(polygon => formatPolygonPath(toScreenPoints(viewport, polygon)))
          .join('');
        // The stroke covers the anti-aliased seam at each mitre.
        return (
          <Path
            key={wall.id}
            d={path}
            fill={color}
            stroke={color}
            strokeWidth={0.75}
            strokeLinejoin="round"
          />
        );
      })}
      {openings.map(opening => (
        <OpeningSymbol
          key={opening.id}
          opening={opening}
          outline={outline}
          viewport={viewport}
          variant={getVariant(
            opening.id,
            selectedOpeningId,
            conflictOpeningIds,
          )}
        />
      ))}
      {hasDimensions && (
        <DimensionLines dimensions={getWallDimensions(outline, viewport)} />
      )}
    </G>
  );
});
