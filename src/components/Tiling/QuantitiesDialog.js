import {useState} from 'react';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Card} from 'common/Card/Card';
import {Dialog} from 'common/Modal/Dialog';
import {Text} from 'common/Text/Text';
import {ProductPicture} from 'components/ProductCard/ProductPicture';
import {findWall} from 'domain/room/outline';
import {getTileSize, isSoldByArea} from 'domain/tiling/tileProduct';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {ConsumptionCheck, QuantityFigures} from './Quantities';
import {quantityStyles as styles} from './quantityStyles';

const text = strings.tiling;
const DIALOG_WIDTH = 640;

function Working({design, usage}) {
  const formatPrice = useFormatMoney();
  const {product, boxCount, partLine} = usage;
  const {quantity, unit, unitPrice, lineTotal} = partLine;
  const formatAreaWorking = isSoldByArea(product)
    ? text.formatGrossAreaWorking
    : text.formatTileCountWorking;
  const rows = [
    ...usage.areas.map(entry => [
      text.formatSurface(findWall(design.outline, entry.area.surface)),
      formatAreaWorking(entry, getTileSize(product)),
    ]),
    boxCount !== null && [text.boxes, text.formatBoxWorking(usage)],
    unitPrice !== null && [
      text.cost,
      text.formatCostWorking(
        strings.parts.formatQuantity(quantity, unit),
        formatPrice(unitPrice),
        formatPrice(lineTotal),
      ),
    ],
  ].filter(Boolean);
  return (
    <View style={styles.working}>
      {rows.map(([label, calculation], index) => (
        <View key={index} style={styles.workingRow}>
          <Text variant="label" weight="medium" style={styles.workingLabel}>
            {label}
          </Text>
          <Text variant="label" style={styles.fill}>
            {calculation}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {text.workingNote}
      </Text>
    </View>
  );
}

function ProductQuantities({editor, usage}) {
  const [isWorkingVisible, setIsWorkingVisible] = useState(false);
  const {product} = usage;
  return (
    <Card style={styles.product}>
      <View style={styles.productHeader}>
        <ProductPicture product={product} style={styles.productPicture} />
        <View style={styles.fill}>
          <Text weight="semiBold" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {text.formatTileSize(getTileSize(product))}
          </Text>
        </View>
        <Button
          variant="plain"
          label={isWorkingVisible ? text.hideWorking : text.showWorking}
          onPress={() => setIsWorkingVisible(!isWorkingVisible)}
        />
      </View>
      <View style={styles.summaryButton}>
        <QuantityFigures
          usage={usage}
          areaMm2={usage.netAreaMm2}
          areaLabel={text.netArea}
          countLabel={text.tiles}
        />
      </View>
      {isWorkingVisible && <Working design={editor.design} usage={usage} />}
      <ConsumptionCheck editor={editor} productId={product.id} />
    </Card>
  );
}

export function QuantitiesDialog({isVisible, editor, usages, onClose}) {
  return (
    <Dialog
      isVisible={isVisible}
      title={text.quantities}
      width={DIALOG_WIDTH}
      onClose={onClose}>
      {usages.map(usage => (
        <ProductQuantities
          key={usage.productId}
          editor={editor}
          usage={usage}
        />
      ))}
    </Dialog>
  );
}
