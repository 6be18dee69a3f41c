import {offsetPolygon} from 'domain/geometry/polygon';
import {getDistance} from 'domain/geometry/vector';
import {getWallOpenings} from 'domain/room/openings';
import {WALL_THICKNESS_MM, getWallPoint} from 'domain/room/outline';

/** Returns each wall's outer corners [start, end]. The loose ends of an unclosed outline are square. */
function getOuterEdges({walls}) {
  const lastWall = walls[walls.length - 1];
  const isClosed = getDistance(lastWall.end, walls[0].start) === 0;
  const points = walls.map(wall => wall.start);
  if (isClosed) {
    const corners = offsetPolygon(points, WALL_THICKNESS_MM);
    return walls.map((_, index) => [
      corners[index],
      corners[(index + 1) % walls.length],
    ]);
  }
  const corners = offsetPolygon([...points, lastWall.end], WALL_THICKNESS_MM);
  corners[0] = getWallPoint(walls[0], 0, -WALL_THICKNESS_MM);
  corners[walls.length] = getWallPoint(
    lastWall,
    lastWall.lengthMm,
    -WALL_THICKNESS_MM,
  );
  return walls.map((_, index) => [corners[index], corners[index + 1]]);
}

/** Returns, for each wall, the quadrilaterals of its solid parts between doorways, in mm. */
export function getWallPolygons(outline, openings) {
  const outerEdges = getOuterEdges(outline);
  return outline.walls.map(wall => {
    const [outerStart, outerEnd] = outerEdges[wall.index];
    const getCrossSection = offsetMm => [
      getWallPoint(wall, offsetMm),
      getWallPoint(wall, offsetMm, -WALL_THICKNESS_MM),
    ];
    const polygons = [];
    let crossSection = [wall.start, outerStart];
    let solidStartMm = 0;
    for (const {type, offsetMm, widthMm} of getWallOpenings(
      openings,
      wall.id,
    )) {
      if (
        type === 'door' &&
        offsetMm >= solidStartMm &&
        offsetMm + widthMm <= wall.lengthMm
      ) {
        polygons.push([
          ...crossSection,
          ...getCrossSection(offsetMm).reverse(),
        ]);
        solidStartMm = offsetMm + widthMm;
        crossSection = getCrossSection(solidStartMm);
      }
    }
    return [...polygons, [...crossSection, outerEnd, wall.end]];
  });
}
