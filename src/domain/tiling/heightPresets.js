import {
  getAreaBounds,
  getAreaExtentFields,
  getSurfaceAreas,
  getWallBounds,
} from './tileAreas';
import {findItemsAgainstWall} from './wallItems';

const HALF_HEIGHT_MM = 1200;
const BASIN_RIM_HEIGHT_MM = 850;
const SPLASHBACK_HEIGHT_MM = 300;
const FEATURE_WIDTH_MM = 900;
const SPLASHBACK_CATEGORIES = ['vanity', 'basin', 'bath'];

/** Returns the preset that describes a wall area's heights, or null. */
export function getHeightPreset(area, ceilingHeightMm) {
  if (area.fromHeightMm > 0) {
    return area.toHeightMm - area.fromHeightMm === SPLASHBACK_HEIGHT_MM
      ? 'splashback'
      : null;
  }
  if (area.toHeightMm >= ceilingHeightMm) {
    return 'full';
  }
  return area.toHeightMm === HALF_HEIGHT_MM ? 'half' : null;
}

/** Above the wall's vanity, basin or bath; along the whole wall when it has none. */
function getSplashbackBounds(design, wall) {
  const wallItems = findItemsAgainstWall(design, wall);
  const [fixture] = SPLASHBACK_CATEGORIES.flatMap(category =>
    wallItems.filter(({item}) => item.category === category),
  );
  const {minX, maxX, maxY} = fixture?.bounds ?? {
    minX: 0,
    maxX: wall.lengthMm,
    maxY: BASIN_RIM_HEIGHT_MM,
  };
  const minY = Math.min(
    maxY,
    design.room.ceilingHeightMm - SPLASHBACK_HEIGHT_MM,
  );
  return {minX, maxX, minY, maxY: minY + SPLASHBACK_HEIGHT_MM};
}

/** Returns the fields that give a wall area a preset: 'splashback', 'half' or 'full'. */
export function getHeightPresetFields(design, wall, area, preset) {
  const wallBounds = getWallBounds(design, wall);
  if (preset === 'splashback') {
    return getAreaExtentFields(getSplashbackBounds(design, wall), wallBounds);
  }
  const isSplashback = getHeightPreset(area, wallBounds.maxY) === 'splashback';
  const span = isSplashback ? wallBounds : getAreaBounds(area, wallBounds);
  return getAreaExtentFields(
    {
      ...span,
      minY: 0,
      maxY: preset === 'half' ? HALF_HEIGHT_MM : wallBounds.maxY,
    },
    wallBounds,
  );
}

/** Returns the extent of a further area: the bare wall above the others, or else a central strip. */
export function getAdditionalAreaFields(design, wall) {
  const wallBounds = getWallBounds(design, wall);
  const tiledHeightMm = Math.max(
    0,
    ...getSurfaceAreas(design, wall.id).map(area => area.toHeightMm),
  );
  if (tiledHeightMm < wallBounds.maxY) {
    return getAreaExtentFields(
      {...wallBounds, minY: tiledHeightMm},
      wallBounds,
    );
  }
  const marginMm = Math.round(
    Math.max(wall.lengthMm - FEATURE_WIDTH_MM, wall.lengthMm / 2) / 2,
  );
  return getAreaExtentFields(
    {...wallBounds, minX: marginMm, maxX: wall.lengthMm - marginMm},
    wallBounds,
  );
}
