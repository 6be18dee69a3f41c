import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import {Notice} from 'common/Notice/Notice';
import {Text} from 'common/Text/Text';
import {buildPartLines} from 'domain/pricing/partLines';
import {calculateProductConsumption} from 'domain/tiling/consumption';
import {
  findProductShortfall,
  getOrderedTileCount,
} from 'domain/tiling/shortfalls';
import {isSheetProduct} from 'domain/tiling/tileProduct';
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
    isSheetProduct(product)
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
  if (shortfall) {
    return (
      <Notice
        tone="warning"
        message={text.formatShortfall(consumption, orderedTileCount)}
        actionLabel={
          !isReadOnly &&
          shortfall.changes.length > 0 &&
          text.raiseWaste(shortfall.wastePct)
        }
        onAction={() =>
          applyChanges(
            checkConsumption(design, productId)?.shortfall?.changes ?? [],
          )
        }
      />
    );
  }
  return (
    <View style={styles.consumption}>
      <CircleCheck size={16} color={colors.success} />
      <Text variant="caption" color="textSecondary" style={styles.fill}>
        {text.formatConsumption(consumption, orderedTileCount)}
      </Text>
    </View>
  );
}
