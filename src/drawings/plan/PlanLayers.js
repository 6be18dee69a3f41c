import {G} from 'react-native-svg';
import {findDesignConflicts} from 'domain/placement/conflicts';
import {FLOOR} from 'domain/tiling/tileAreas';
import {getViewportTransform} from 'drawings/common/viewport';
import {RoomFloor} from 'drawings/room/RoomFloor';
import {RoomShell} from 'drawings/room/RoomShell';
import {TileFill} from 'drawings/tiling/TileFill';
import {colors} from 'theme';
import {ItemOutline, PlanItems} from './PlanItems';
import {WallTileBands} from './WallTileBands';

/** The whole plan as an SVG group. A thumbnail has no dimensions or textures. */
export function PlanLayers({design, viewport, isThumbnail = false}) {
  const {outline, openings, items} = design;
  const {scale} = viewport;
  const transform = getViewportTransform(viewport);
  const conflicts = findDesignConflicts(design);
  const conflictingItems = items.filter(item =>
    conflicts.some(conflict => conflict.placementId === item.id),
  );
  return (
    <G>
      <RoomFloor
        outline={outline}
        viewport={viewport}
        fill={colors.backgroundStrong}
      />
      <G transform={transform}>
        <TileFill
          design={design}
          surfaceId={FLOOR}
          scale={scale}
          hasTexture={!isThumbnail}
        />
      </G>
      <RoomShell
        outline={outline}
        openings={openings}
        viewport={viewport}
        hasDimensions={!isThumbnail}
        conflictOpeningIds={conflicts
          .filter(conflict => conflict.type === 'opening')
          .map(conflict => conflict.openingId)}
      />
      <G transform={transform}>
        <WallTileBands design={design} />
        <PlanItems items={items} scale={scale} />
        {conflictingItems.map(item => (
          <ItemOutline key={item.id} item={item} scale={scale} isConflict />
        ))}
      </G>
    </G>
  );
}
