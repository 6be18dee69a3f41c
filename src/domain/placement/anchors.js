/** An anchor is the point that the middle of a new item's back is best placed at. */
import {doConvexPolygonsOverlap} from 'domain/geometry/polygon';
import {toPlanPoint} from './frame';

const ROLL_HOLDER_OFFSET_MM = 200;

export function getBackCentre(item) {
  return toPlanPoint(item.frame, {x: item.widthMm / 2, y: 0});
}

function getWetAreaAnchors(item) {
  const {frame, widthMm, depthMm, isMirrored} = item;
  const tapEnd = toPlanPoint(frame, {
    x: isMirrored ? widthMm : 0,
    y: depthMm / 2,
  });
  return item.category === 'bath' || widthMm > depthMm
    ? [tapEnd]
    : [getBackCentre(item)];
}

function getSideAnchors({frame, widthMm}) {
  return [-ROLL_HOLDER_OFFSET_MM, widthMm + ROLL_HOLDER_OFFSET_MM].map(x =>
    toPlanPoint(frame, {x, y: 0}),
  );
}

/** Returns the items of the first of `categories` that has any without a companion like `item`. */
function findHosts(items, item, categories) {
  const companions = items.filter(
    other => other.category === item.category && other.id !== item.id,
  );
  const hosts = items.filter(
    host =>
      host.parentId === null &&
      !companions.some(companion =>
        doConvexPolygonsOverlap(companion.footprint, host.footprint),
      ),
  );
  return (
    categories
      .map(category => hosts.filter(host => host.category === category))
      .find(matches => matches.length > 0) ?? []
  );
}

/** Returns the points where a designer would put `item`; empty when any wall will do. */
export function findAnchors({items, room}, item) {
  if (item.category === 'mirror') {
    return findHosts(items, item, ['vanity', 'basin']).map(getBackCentre);
  }
  if (item.category === 'showerFitting') {
    return findHosts(items, item, ['showerTray', 'enclosure', 'bath']).flatMap(
      getWetAreaAnchors,
    );
  }
  if (item.shape.id === 'showerBasket') {
    return findHosts(items, item, ['showerTray', 'bath']).map(getBackCentre);
  }
  if (item.shape.id === 'toiletRollHolder') {
    return items
      .filter(other => other.category === 'wc')
      .flatMap(getSideAnchors);
  }
  const needsSoilPipe =
    item.category === 'wc' ||
    item.category === 'obstacle' ||
    item.shape.id === 'wcUnit';
  return needsSoilPipe && room.soilPipe
    ? [{x: room.soilPipe.xMm, y: room.soilPipe.yMm}]
    : [];
}
