/**
 * A sheet arranges a surface's faces for drawing. Sheet coordinates are the
 * surface's own; `ySign` is -1 for a wall, whose y runs up the screen.
 */
import {getBounds} from 'domain/geometry/polygon';
import {subtractVectors} from 'domain/geometry/vector';
import {findWall} from 'domain/room/outline';
import {findCutPiece, isPointInPolygons} from 'domain/tiling/pieces';
import {getSettingOutMarks} from 'domain/tiling/settingOutMarks';
import {getSurfaceLayout} from 'domain/tiling/surfaceLayout';
import {fitViewport, toModelPoint, toScreenPoint} from '../common/viewport';
import {fitRoomViewport} from '../room/roomViewport';
import {isRectangle} from '../room/wallDimensions';

export const FACE_GAP_MM = 180;
const WALL_PADDING_PX = {top: 48, right: 28, bottom: 56, left: 76};
const FLOOR_PADDING_PX = {top: 48, right: 72, bottom: 72, left: 48};
// Every wall of an irregular room is dimensioned, so its cuts take a second row.
const IRREGULAR_FLOOR_PADDING_PX = {...FLOOR_PADDING_PX, right: 88, bottom: 88};
const NO_OFFSET = {x: 0, y: 0};

/** An obstacle's sides and top cannot be seen straight on, so they are unfolded to the right of the wall. */
function placeFaces(faces) {
  let rightMm = faces[0].bounds.maxX;
  return faces.flatMap((face, index) => {
    if (index === 0 || face.kind === 'front') {
      return [{face, offset: NO_OFFSET, isUnfolded: false}];
    }
    if (face.regions.length === 0) {
      return [];
    }
    const {minX, minY, maxX} = face.bounds;
    const offset = {
      x: rightMm + FACE_GAP_MM - minX,
      y: face.kind === 'side' ? 0 : -minY,
    };
    rightMm = offset.x + maxX;
    return [{face, offset, isUnfolded: true}];
  });
}

/** `photoUris` maps the image ids of tile photos to their files. */
export function buildTilingSheet(design, surfaceId, photoUris) {
  const wall = findWall(design.outline, surfaceId);
  return {
    design,
    wall,
    photoUris,
    ySign: wall ? -1 : 1,
    placedFaces: placeFaces(getSurfaceLayout(design, surfaceId).faces),
  };
}

export function offsetBounds({minX, minY, maxX, maxY}, {x, y}) {
  return {minX: minX + x, minY: minY + y, maxX: maxX + x, maxY: maxY + y};
}

/** Returns the bounds of all faces in mm, with y down the screen. */
export function getSheetBounds({placedFaces, ySign}) {
  return getBounds(
    placedFaces
      .map(({face, offset}) => offsetBounds(face.bounds, offset))
      .flatMap(({minX, minY, maxX, maxY}) => [
        {x: minX, y: minY * ySign},
        {x: maxX, y: maxY * ySign},
      ]),
  );
}

export function fitSheetViewport(sheet, size) {
  const {outline, openings} = sheet.design;
  return sheet.wall
    ? fitViewport(getSheetBounds(sheet), size, WALL_PADDING_PX)
    : fitRoomViewport(
        outline,
        openings,
        size,
        isRectangle(outline) ? FLOOR_PADDING_PX : IRREGULAR_FLOOR_PADDING_PX,
      );
}

export function toSheetScreenPoint(sheet, viewport, {x, y}) {
  return toScreenPoint(viewport, {x, y: y * sheet.ySign});
}

export function toSheetPoint(sheet, viewport, screenPoint) {
  const {x, y} = toModelPoint(viewport, screenPoint);
  return {x, y: y * sheet.ySign};
}

/** Returns the setting-out marks of the area's region on the surface itself, or null when it has none there. */
export function getSheetMarks({design, wall, placedFaces}, areaId) {
  const region = placedFaces[0].face.regions.find(({areaIds}) =>
    areaIds.includes(areaId),
  );
  return region
    ? getSettingOutMarks(region, wall ? null : design.outline.interiorPoint)
    : null;
}

/** Returns {region, piece, isUnfolded} at a sheet point; piece is null on a whole tile. Null when nothing is tiled there. */
export function findSheetTile(sheet, point) {
  for (const {face, offset, isUnfolded} of [...sheet.placedFaces].reverse()) {
    const facePoint = subtractVectors(point, offset);
    const region = face.regions.find(({polygons}) =>
      isPointInPolygons(facePoint, polygons),
    );
    if (region) {
      return {region, piece: findCutPiece(region, facePoint), isUnfolded};
    }
  }
  return null;
}
