import {View} from 'react-native';
import {Badge} from 'common/Badge/Badge';
import {Text} from 'common/Text/Text';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {styles} from './styles';

const labels = strings.priceListImport.rows;

function RowFrame({row, trailing, children}) {
  return (
    <View accessible role="row" style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.rowNumber}>
        {labels.rowNumber(row.rowNumber)}
      </Text>
      <View style={styles.fill}>
        <Text variant="label" weight="medium" numberOfLines={1}>
          {row.name || row.code}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

function RowPrice({row: {unit, unitPrice, previousUnitPrice}}) {
  const formatPrice = useFormatMoney();
  const hasChanged =
    previousUnitPrice !== null && previousUnitPrice !== unitPrice;
  return (
    <View style={styles.price}>
      <Text
        variant="label"
        weight="medium"
        color={unitPrice === null ? 'warning' : 'text'}>
        {formatPrice(unitPrice)}
        {unitPrice !== null && strings.catalogue.formatPriceUnit(unit)}
      </Text>
      {hasChanged && (
        <Text variant="caption" color="textSecondary">
          {labels.previousPrice(formatPrice(previousUnitPrice))}
        </Text>
      )}
    </View>
  );
}

export function ProductRow({row}) {
  const details = [
    row.code,
    strings.categories[row.category],
    strings.catalogue.formatFullSize(row),
    row.supplier,
  ];
  const notes = row.notes.filter(note => note !== 'noPrice');
  return (
    <RowFrame row={row} trailing={<RowPrice row={row} />}>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {details.filter(Boolean).join(' · ')}
      </Text>
      {notes.length > 0 && (
        <View style={styles.notes}>
          {notes.map(note => (
            <Badge key={note} label={labels.notes[note]} />
          ))}
        </View>
      )}
    </RowFrame>
  );
}

export function SkippedRow({row}) {
  return (
    <RowFrame row={row}>
      <Text variant="caption" color="warning">
        {[row.name && row.code, labels.skipReasons[row.reason](row)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </RowFrame>
  );
}
