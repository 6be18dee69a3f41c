import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {ProductPicture} from 'components/ProductCard/ProductPicture';
import {sumDecimals} from 'domain/pricing/money';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {selectPartLines, selectQuoteTotals} from 'store/pricing/selectors';
import {styles} from './styles';

const text = strings.planner.overview;

/** The running parts list. A row selects its item on the plan, or calls `onOpenTiling` for a tile. */
export function PartsSummary({
  design: {projectId, items, productsById},
  onSelect,
  onOpenTiling,
}) {
  const lines = useSelector(state => selectPartLines(state, projectId));
  const currency = useSelector(
    state => selectQuoteTotals(state, projectId).currency,
  );
  const formatPrice = useFormatMoney(currency);
  const lineTotals = lines
    .map(line => line.lineTotal)
    .filter(lineTotal => lineTotal !== null);

  function openLine(line) {
    const item = items.find(
      candidate => candidate.placement.productId === line.productId,
    );
    if (item) {
      onSelect(item.id);
    } else {
      onOpenTiling();
    }
  }

  return (
    <View style={styles.section}>
      <Text role="heading" weight="semiBold">
        {text.parts}
      </Text>
      {lines.length === 0 && (
        <Text variant="label" color="textSecondary">
          {text.noParts}
        </Text>
      )}
      <View>
        {lines.map(line => (
          <Touchable
            key={line.productId}
            testID="part-row"
            onPress={() => openLine(line)}
            style={styles.partRow}>
            <ProductPicture
              product={productsById[line.productId]}
              style={styles.partPicture}
            />
            <View style={styles.fill}>
              <Text variant="label" numberOfLines={1}>
                {line.description}
              </Text>
              {(line.quantity !== 1 || line.unit !== 'each') && (
                <Text variant="caption" color="textSecondary">
                  {strings.parts.formatQuantity(line.quantity, line.unit)}
                </Text>
              )}
            </View>
            <Text
              variant="label"
              color={line.lineTotal === null ? 'textSecondary' : 'text'}>
              {formatPrice(line.lineTotal)}
            </Text>
          </Touchable>
        ))}
      </View>
      {lineTotals.length > 0 && (
        <View style={styles.subtotalRow}>
          <Text variant="label" color="textSecondary">
            {text.subtotal}
          </Text>
          <Text variant="label" weight="semiBold">
            {formatPrice(sumDecimals(lineTotals))}
          </Text>
        </View>
      )}
    </View>
  );
}
