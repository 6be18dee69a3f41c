import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {buildPartLines} from 'domain/pricing/partLines';
import {calculateProductConsumption} from 'domain/tiling/consumption';
import {
  findProductShortfall,
  getOrderedTileCount,
} from 'domain/tiling/shortfalls';
import {isSheetProduct, isSoldByArea} from 'domain/tiling/tileProduct';
import {calculateTileUsage} from 'domain/tiling/usage';
import {useFormatMoney} from 'hooks/useFormatMoney';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {colors} from 'theme';
import {quantityStyles as styles} from './quantityStyles';

const text = strings.tiling;

/** Returns calculateTileUsage's entries, each with its `partLine` from the parts list. */
export function usePricedUsages(design) {
  return useMemo(() => {
    const partLines = buildPartLines(design);
    return calculateTileUsage(design).map(usage => ({
      ...usage,
      partLine: partLines.find(line => line.productId === usage.productId),
    }));
  }, [design]);
}

/** An area, then the product's tile count, order quantity and cost. */
export function QuantityFigures({usage, areaMm2, areaLabel, countLabel}) {
  const formatPrice = useFormatMoney();
  const {isPhone} = useLayout();
  const {product, tileCount, boxCount, partLine} = usage;
  const figures = [
    [text.formatArea(areaMm2), areaLabel],
    isSoldByArea(product)
      ? [
          strings.parts.formatQuantity(partLine.quantity, partLine.unit),
          text.toOrder,
        ]
      : [text.formatTiles(tileCount), countLabel],
    boxCount !== null && [
      text.formatBoxes(boxCount),
      text.perBox(product.tilesPerBox),
    ],
    [formatPrice(partLine.lineTotal), text.cost],
  ].filter(Boolean);
  return (
    <View style={styles.figures}>
      {figures.map(([value, label], index) => (
        <View
          key={label}
          style={[styles.figure, index === 1 && !isPhone && styles.wideFigure]}>
          <Text
            variant={isPhone ? 'label' : 'heading'}
            weight="semiBold"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function checkConsumption(design, productId) {
  const usage = calculateTileUsage(design).find(
    entry => entry.productId === productId,
  );
  if (!usage || isSheetProduct(usage.product)) {
    return null;
  }
  return {
    consumption: calculateProductConsumption(design, productId),
    orderedTileCount: getOrderedTileCount(usage),
    shortfall: findProductShortfall(design, usage),
  };
}

/** Compares the tiles that the layout consumes with the order, and offers the remedy for a short one. */
export function ConsumptionCheck({
  editor: {design, isReadOnly, applyChanges},
  productId,
}) {
  // Cutting every surface can take longer than a keystroke.
  const deferredDesign = useDeferredValue(design);
  const check = useMemo(
    () => checkConsumption(deferredDesign, productId),
    [deferredDesign, productId],
  );
  if (!check) {
    return null;
  }
  const {consumption, orderedTileCount, shortfall} = check;
  const Icon = shortfall ? TriangleAlert : CircleCheck;
  const formatMessage = shortfall
    ? text.formatShortfall
    : text.formatConsumption;
  // Both states have one height, so that the drawing above does not resize between edits.
  return (
    <View style={[styles.consumption, shortfall && styles.shortfall]}>
      <Icon size={16} color={shortfall ? colors.warning : colors.success} />
      <Text
        variant="caption"
        color={shortfall ? 'warning' : 'textSecondary'}
        style={styles.consumptionText}>
        {formatMessage(consumption, orderedTileCount)}
      </Text>
      {shortfall?.changes.length > 0 && !isReadOnly && (
        <Touchable
          onPress={() =>
            applyChanges(
              checkConsumption(design, productId)?.shortfall?.changes ?? [],
            )
          }
          style={styles.remedy}>
          <Text
            variant="caption"
            weight="semiBold"
            color="warning"
            style={styles.remedyLabel}>
            {text.raiseWaste(shortfall.wastePct)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
