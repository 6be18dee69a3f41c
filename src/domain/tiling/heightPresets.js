import {getAreaBounds, getAreaExtentFields, getWallBounds} from './tileAreas';
import {findItemsAgainstWall} from './wallItems';

export const HEIGHT_PRESETS = ['splashback', 'half', 'full'];

const HALF_HEIGHT_MM = 1200;
const BASIN_RIM_HEIGHT_MM = 850;
const SPLASHBACK_HEIGHT_MM = 300;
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

/** Returns the fields that give a wall area one of HEIGHT_PRESETS. */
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
