import BrickWall from 'lucide-react-native/icons/brick-wall';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import {ActionMenu} from 'common/Modal/ActionMenu';
import {FLOOR} from 'domain/tiling/tileAreas';
import strings from 'localization/en';

/** Asks where a tapped tile goes. A single wall is tiled by dragging, or on the Tiling screen. */
export function TileTargetMenu({isVisible, product, outline, onTile, onClose}) {
  const text = strings.planner.drawer;
  const wallIds = outline.walls.map(wall => wall.id);
  return (
    <ActionMenu
      isVisible={isVisible}
      title={text.tileTitle(product.name)}
      actions={[
        {
          label: text.floor,
          icon: Grid2x2,
          onPress: () => onTile(product.id, [FLOOR]),
        },
        {
          label: text.everyWall,
          icon: BrickWall,
          onPress: () => onTile(product.id, wallIds),
        },
      ]}
      onClose={onClose}
    />
  );
}
