import {memo, useCallback, useMemo} from 'react';
import {View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {Text} from 'common/Text/Text';
import {
  COMPACT_CARD_SIZE,
  ProductCard,
} from 'components/ProductCard/ProductCard';
import {styles as cardStyles} from 'components/ProductCard/styles';
import {createObstacle} from 'domain/placement/addItem';
import {toDragItem} from 'domain/placement/drag/dragContext';
import {createItem} from 'domain/placement/items';
import {PlanSymbol} from 'drawings/symbols/PlanSymbol';
import strings from 'localization/en';
import {DraggableCard} from './DraggableCard';
import {styles} from './styles';

const OBSTACLE_PICTURE_SIZE = {width: 110, height: 56};
const MAX_OBSTACLE_SCALE = 0.18;

/** Screen readers activate a card through an action, since it has no press handler. */
function getActivationProps(onActivate) {
  return {
    accessibilityHint: strings.planner.drawer.addHint,
    accessibilityActions: [{name: 'activate'}],
    onAccessibilityAction: onActivate,
  };
}

/** `roomDesign` is the design's {projectId, room, outline}, which placing an item does not change. */
export const FixtureCard = memo(function FixtureCardView({
  product,
  roomDesign,
  onAdd,
  ...dragProps
}) {
  const item = useMemo(
    () => toDragItem(createItem(roomDesign, product)),
    [roomDesign, product],
  );
  const addFixture = useCallback(() => onAdd(item.placement), [onAdd, item]);
  return (
    <DraggableCard
      testID={`card-${product.id}`}
      item={item}
      onTap={addFixture}
      {...dragProps}>
      <ProductCard
        product={product}
        size="compact"
        {...getActivationProps(addFixture)}
      />
    </DraggableCard>
  );
});

export const TileCard = memo(function TileCardView({
  product,
  onChoose,
  ...dragProps
}) {
  const chooseTile = useCallback(() => onChoose(product), [onChoose, product]);
  return (
    <DraggableCard
      testID={`card-${product.id}`}
      tileProductId={product.id}
      onTap={chooseTile}
      {...dragProps}>
      <ProductCard
        product={product}
        size="compact"
        {...getActivationProps(chooseTile)}
      />
    </DraggableCard>
  );
});

export const ObstacleCard = memo(function ObstacleCardView({
  preset,
  roomDesign,
  onAdd,
  ...dragProps
}) {
  const item = useMemo(
    () => createObstacle(roomDesign, preset),
    [roomDesign, preset],
  );
  const addObstacle = useCallback(() => onAdd(item.placement), [onAdd, item]);
  const {width, height} = OBSTACLE_PICTURE_SIZE;
  const scale = Math.min(
    MAX_OBSTACLE_SCALE,
    (width - 4) / item.widthMm,
    (height - 4) / item.depthMm,
  );
  const name = strings.planner.obstacles[preset.id];
  const sizeText = strings.planner.drawer.formatSize(
    preset.widthMm,
    preset.depthMm,
  );
  const heightText = strings.planner.drawer.formatHeight(preset.heightMm);
  return (
    <DraggableCard
      testID={`card-${preset.id}`}
      item={item}
      onTap={addObstacle}
      {...dragProps}>
      <View
        accessible
        role="button"
        aria-label={`${name}, ${sizeText}, ${heightText}`}
        {...getActivationProps(addObstacle)}
        style={[cardStyles.card, COMPACT_CARD_SIZE]}>
        <View
          style={[
            cardStyles.picture,
            cardStyles.compactPicture,
            styles.obstaclePicture,
          ]}>
          <Svg width={width} height={height}>
            <G
              transform={`translate(${width / 2} ${height / 2}) scale(${scale})`}>
              <PlanSymbol item={item} scale={scale} />
            </G>
          </Svg>
        </View>
        <View style={cardStyles.compactDetails}>
          <Text variant="caption" weight="medium" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {`${sizeText} · ${heightText}`}
          </Text>
        </View>
      </View>
    </DraggableCard>
  );
});
