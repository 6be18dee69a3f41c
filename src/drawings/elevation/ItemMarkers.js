import {Circle, G, Text} from 'react-native-svg';
import {getDistance} from 'domain/geometry/vector';
import {colors, fonts} from 'theme';
import {toScreenRectangle} from './elevationViewport';

const RADIUS_PX = 10;
const STEP_PX = 2 * RADIUS_PX + 2;
const MAX_STEP_COUNT = 12;

/** A marker sits inside its item's top left corner, or beside an item too small to hold it. */
function getPreferredCentre({x, y, width, height}) {
  const insetPx = RADIUS_PX + 5;
  const isInside = width > 4 * insetPx && height > 2 * insetPx;
  return {
    x: isInside ? x + insetPx : x - RADIUS_PX - 3,
    y: y + Math.min(insetPx, height / 2),
  };
}

function layOutMarkers(schedule, viewport) {
  const markers = [];
  for (const entry of schedule) {
    const rectangle = toScreenRectangle(viewport, {
      ...entry.bounds,
      minX: Math.max(entry.bounds.minX, 0),
    });
    const preferred = getPreferredCentre(rectangle);
    const x = Math.max(preferred.x, viewport.offsetX + RADIUS_PX + 2);
    const y = Math.min(preferred.y, viewport.offsetY - RADIUS_PX - 2);
    const candidates = Array.from({length: MAX_STEP_COUNT}, (_, index) => ({
      x: x + index * STEP_PX,
      y,
    }));
    const centre = candidates.find(candidate =>
      markers.every(
        marker => getDistance(marker.centre, candidate) >= STEP_PX - 1,
      ),
    );
    markers.push({entry, centre: centre ?? candidates[0]});
  }
  return markers;
}

/** The numbers that link items to the setting-out table. */
export function ItemMarkers({schedule, viewport}) {
  return layOutMarkers(schedule, viewport).map(({entry, centre}) => (
    <G key={entry.item.id} transform={`translate(${centre.x} ${centre.y})`}>
      <Circle r={RADIUS_PX} fill={colors.navigation} stroke={colors.surface} />
      <Text
        y={4}
        textAnchor="middle"
        fontFamily={fonts.semiBold}
        fontSize={11}
        fill={colors.surface}>
        {String(entry.number)}
      </Text>
    </G>
  ));
}
