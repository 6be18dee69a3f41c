import Search from 'lucide-react-native/icons/search';
import {memo, useCallback, useState} from 'react';
import {FlatList, View} from 'react-native';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {SearchField} from 'common/SearchField/SearchField';
import {Text} from 'common/Text/Text';
import {CategoryChips} from 'components/ProductCard/CategoryChips';
import {COMPACT_CARD_SIZE} from 'components/ProductCard/ProductCard';
import {CATEGORIES} from 'domain/catalogue/shapes';
import {OBSTACLE_PRESETS} from 'domain/placement/addItem';
import {useBackButton} from 'hooks/useBackButton';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {useProductSearch} from 'hooks/useProductSearch';
import strings from 'localization/en';
import {FixtureCard, ObstacleCard, TileCard} from './DrawerCards';
import {CARD_GAP, LIST_PADDING, styles} from './styles';
import {TileTargetMenu} from './TileTargetMenu';

const DRAWER_CATEGORIES = [...CATEGORIES, 'obstacle'];
const CARD_PITCH = COMPACT_CARD_SIZE.width + CARD_GAP;

function getCardLayout(_entries, index) {
  return {length: CARD_PITCH, offset: LIST_PADDING + CARD_PITCH * index, index};
}

const ROW_LIST_PROPS = {
  horizontal: true,
  getItemLayout: getCardLayout,
  showsHorizontalScrollIndicator: false,
  style: styles.list,
  contentContainerStyle: styles.listContent,
};
const GRID_LIST_PROPS = {
  numColumns: 2,
  style: styles.fill,
  contentContainerStyle: styles.gridContent,
};

function findObstaclePresets(query) {
  return OBSTACLE_PRESETS.filter(preset =>
    strings.planner.obstacles[preset.id]
      .toLowerCase()
      .includes(query.trim().toLowerCase()),
  );
}

/** Returns the products and obstacle presets of a category, or those that match a search of every category. */
function useDrawerEntries(category, query) {
  const isSearching = query.trim() !== '';
  const products = useProductSearch({
    query,
    categories: isSearching || category === 'obstacle' ? undefined : [category],
  });
  if (isSearching) {
    return [...findObstaclePresets(query), ...products];
  }
  return category === 'obstacle' ? OBSTACLE_PRESETS : products;
}

/** Category chips or a search field, over a list of cards to tap or drag into the room. */
export const CatalogueDrawer = memo(function CatalogueDrawerView({
  roomDesign,
  category,
  drag,
  canvasRef,
  hasSelection,
  isCovered,
  isBesideCanvas,
  onChangeCategory,
  onAdd,
  onTile,
}) {
  // Null while the search field is closed.
  const [query, setQuery] = useState(null);
  const [tileMenu, setTileMenu] = useState(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  // While a dimension is typed, the plan needs all the height above the keyboard.
  const isHidden =
    isCovered || (hasSelection && isKeyboardVisible && query === null);
  const entries = useDrawerEntries(category, query ?? '');
  const chooseTile = useCallback(
    product => setTileMenu({product, isVisible: true}),
    [],
  );
  const closeSearch = () => setQuery(null);
  useBackButton(closeSearch, query !== null && !isHidden);

  function renderCard({item: entry}) {
    const dragProps = {drag, canvasRef, isBesideCanvas};
    if (OBSTACLE_PRESETS.includes(entry)) {
      return (
        <ObstacleCard
          preset={entry}
          roomDesign={roomDesign}
          onAdd={onAdd}
          {...dragProps}
        />
      );
    }
    if (entry.category === 'tile') {
      return <TileCard product={entry} onChoose={chooseTile} {...dragProps} />;
    }
    return (
      <FixtureCard
        product={entry}
        roomDesign={roomDesign}
        onAdd={onAdd}
        {...dragProps}
      />
    );
  }

  return (
    <View
      testID="catalogue-drawer"
      aria-hidden={isHidden}
      style={[
        styles.drawer,
        isBesideCanvas && styles.sideDrawer,
        isHidden && styles.hidden,
      ]}>
      {query === null ? (
        <View style={styles.header}>
          <IconButton
            icon={Search}
            label={strings.planner.drawer.search}
            isOutlined
            onPress={() => setQuery('')}
          />
          <CategoryChips
            categories={DRAWER_CATEGORIES}
            value={category}
            onChange={onChangeCategory}
            style={styles.chipRow}
            contentStyle={styles.chips}
          />
        </View>
      ) : (
        <View style={[styles.header, styles.searchHeader]}>
          <SearchField
            autoFocus
            value={query}
            onChangeText={setQuery}
            placeholder={strings.planner.drawer.search}
            style={styles.fill}
          />
          <Button
            variant="plain"
            label={strings.common.done}
            aria-label={strings.planner.drawer.closeSearch}
            onPress={closeSearch}
          />
        </View>
      )}
      {entries.length === 0 ? (
        <View style={styles.noMatches}>
          <Text color="textSecondary" align="center" numberOfLines={3}>
            {strings.planner.drawer.noMatches(query ?? '')}
          </Text>
        </View>
      ) : (
        <FlatList
          key={[query || category, isBesideCanvas].join()}
          data={entries}
          renderItem={renderCard}
          initialNumToRender={7}
          windowSize={5}
          keyboardShouldPersistTaps="always"
          {...(isBesideCanvas ? GRID_LIST_PROPS : ROW_LIST_PROPS)}
        />
      )}
      {tileMenu && (
        <TileTargetMenu
          {...tileMenu}
          outline={roomDesign.outline}
          onTile={onTile}
          onClose={() => setTileMenu({...tileMenu, isVisible: false})}
        />
      )}
    </View>
  );
});
