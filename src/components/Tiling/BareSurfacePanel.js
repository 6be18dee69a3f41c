import Search from 'lucide-react-native/icons/search';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Panel} from 'common/Panel/Panel';
import {ProductCard} from 'components/ProductCard/ProductCard';
import {useProductSearch} from 'hooks/useProductSearch';
import strings from 'localization/en';
import {LookButton} from './LookButton';
import {styles} from './styles';

const MAX_SUGGESTED_TILE_COUNT = 14;

/** Offers tiles for an untiled surface, starting with those already in the room. */
export function BareSurfacePanel({editor, onBrowse}) {
  const {design, wall, isReadOnly, addArea} = editor;
  const catalogueTiles = useProductSearch({categories: ['tile']});
  const title = strings.tiling.formatSurface(wall);
  if (isReadOnly) {
    return (
      <Panel title={title} subtitle={strings.tiling.emptyReadOnlyMessage} />
    );
  }
  const usedIds = new Set(design.tileAreas.map(area => area.productId));
  const products = [
    ...catalogueTiles.filter(product => usedIds.has(product.id)),
    ...catalogueTiles.filter(product => !usedIds.has(product.id)),
  ].slice(0, MAX_SUGGESTED_TILE_COUNT);

  return (
    <Panel
      title={title}
      subtitle={strings.tiling.emptyMessage}
      footer={
        <>
          <Button
            variant="secondary"
            icon={Search}
            label={strings.tiling.allTiles}
            onPress={onBrowse}
          />
          <LookButton editor={editor} />
        </>
      }>
      <View style={styles.tileGrid}>
        {products.map(product => (
          <ProductCard
            key={product.id}
            product={product}
            size="compact"
            onPress={addArea}
            style={styles.tileCard}
          />
        ))}
      </View>
    </Panel>
  );
}
