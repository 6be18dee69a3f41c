import {getBounds, offsetPolygon} from 'domain/geometry/polygon';
import {movePoint} from 'domain/geometry/vector';
import {getDoorSwing} from 'domain/room/openings';
import {WALL_THICKNESS_MM} from 'domain/room/outline';
import {fitViewport} from 'drawings/common/viewport';

/** Fits the room, its walls and any door that opens outwards into size. */
export function fitRoomViewport(outline, openings, size, padding = 56) {
  const doorTips = openings
    .filter(opening => opening.swing === 'outwards')
    .flatMap(opening => {
      const swing = getDoorSwing(opening, outline);
      return swing
        ? [
            movePoint(
              swing.hinge,
              swing.openDirection,
              opening.widthMm + WALL_THICKNESS_MM,
            ),
          ]
        : [];
    });
  const corners = offsetPolygon(outline.vertices, WALL_THICKNESS_MM);
  return fitViewport(
    getBounds([
      ...corners,
      ...doorTips,
      outline.walls[outline.walls.length - 1].end,
    ]),
    size,
    padding,
  );
}
