import {getDistance} from 'domain/geometry/vector';
import {getRoomOutline} from 'domain/room/outline';
import {WALL_BADGE_RADIUS_PX, layOutBadges} from './badgeLayout';

const outline = getRoomOutline({
  walls: [3000, 1700, 1200, 900, 1800, 2600].map((lengthMm, index) => ({
    id: `wall${index}`,
    lengthMm,
    angleDeg: index === 2 ? 270 : 90,
  })),
});

const layOutAtScale = (scale, selectedWallId) =>
  layOutBadges({
    outline,
    openings: [],
    viewport: {scale, offsetX: 0, offsetY: 0},
    selectedWallId,
    isOutside: true,
  });

test('the badges at the inner corner of a small L-shape are both drawn, apart', () => {
  const [, , badgeC, badgeD] = layOutAtScale(0.047);
  expect([badgeC.wall.label, badgeD.wall.label]).toEqual(['C', 'D']);
  expect(getDistance(badgeC.centre, badgeD.centre)).toBeGreaterThanOrEqual(
    2 * WALL_BADGE_RADIUS_PX,
  );
});

test('the selected wall keeps its badge when others do not fit', () => {
  expect(
    layOutAtScale(0.001, 'wall5').map(badge => badge.wall.label),
  ).toContain('F');
});
