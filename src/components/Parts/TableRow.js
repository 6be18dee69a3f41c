import Hammer from 'lucide-react-native/icons/hammer';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {selectProductsById} from 'store/records/selectors';
import {colors, sizes} from 'theme';
import {ProductPicture} from '../ProductCard/ProductPicture';
import {getCellStyle} from './columns';
import {styles} from './styles';
import {useIsTableStacked} from './useIsTableStacked';

const NO_VALUE = '–';
const MIN_ILLUSTRATED_TABLE_WIDTH = 720;

function LinePicture({productId}) {
  const product = useSelector(state => selectProductsById(state)[productId]);
  return product ? (
    <ProductPicture product={product} style={styles.picture} />
  ) : (
    <View style={[styles.picture, styles.placeholderPicture]}>
      <Hammer size={18} color={colors.textSecondary} />
    </View>
  );
}

/** On a small tablet the columns leave no room for a picture beside the description. */
function useHasPictures() {
  const {width, hasSidePanel} = useLayout();
  const tableWidth = width - sizes.rail - (hasSidePanel ? sizes.panel : 0);
  return useIsTableStacked() || tableWidth >= MIN_ILLUSTRATED_TABLE_WIDTH;
}

function Description({line, details}) {
  const hasPictures = useHasPictures();
  return (
    <>
      {hasPictures && <LinePicture productId={line.productId} />}
      <View style={styles.description}>
        <Text variant="label" weight="medium">
          {line.description}
        </Text>
        {details.filter(Boolean).map(detail => (
          <Text key={detail} variant="caption" color="textSecondary">
            {detail}
          </Text>
        ))}
      </View>
    </>
  );
}

function LineTotal({line, formatPrice, unpricedAction}) {
  if (line.lineTotal === null && unpricedAction) {
    return (
      <Text variant="label" weight="medium" color="primary">
        {unpricedAction}
      </Text>
    );
  }
  return (
    <Text variant="label" weight="medium">
      {line.lineTotal === null ? NO_VALUE : formatPrice(line.lineTotal)}
    </Text>
  );
}

function Cell({field, hasUnitColumn, ...rowProps}) {
  const {line, detail, formatPrice} = rowProps;
  const {formatQuantity, formatUnit} = strings.parts;
  switch (field) {
    case 'description':
      return <Description line={line} details={[detail]} />;
    case 'code':
      return (
        <Text variant="caption" color="textSecondary" style={styles.code}>
          {line.code}
        </Text>
      );
    case 'quantity':
      return (
        <Text variant="label" align="right">
          {hasUnitColumn
            ? line.quantity
            : formatQuantity(line.quantity, line.unit)}
        </Text>
      );
    case 'unit':
      return (
        <Text variant="label">{formatUnit(line.quantity, line.unit)}</Text>
      );
    case 'unitPrice':
      return (
        <Text
          variant="label"
          color={line.unitPrice === null ? 'warning' : 'text'}>
          {formatPrice(line.unitPrice)}
        </Text>
      );
    default:
      return <LineTotal {...rowProps} />;
  }
}

function StackedCells(rowProps) {
  const {line, detail, formatPrice} = rowProps;
  const quantityText =
    line.unit === 'each' && line.unitPrice !== null
      ? line.quantity
      : strings.parts.formatQuantity(line.quantity, line.unit);
  const priceText =
    line.unitPrice === null
      ? `${quantityText} · ${formatPrice(null)}`
      : `${quantityText} × ${formatPrice(line.unitPrice)}`;
  return (
    <>
      <Description
        line={line}
        details={[[line.code, detail].filter(Boolean).join(' · '), priceText]}
      />
      <LineTotal {...rowProps} />
    </>
  );
}

function ColumnCells({columns, ...rowProps}) {
  const hasUnitColumn = columns.some(({field}) => field === 'unit');
  return columns.map(column => (
    <View
      key={column.field}
      role="cell"
      style={[styles.cell, getCellStyle(column)]}>
      <Cell {...rowProps} field={column.field} hasUnitColumn={hasUnitColumn} />
    </View>
  ));
}

/**
 * One line of the parts list, the quote or an order. `detail` is shown under the
 * description, and `unpricedAction` replaces the total of a line without a price.
 */
export function TableRow({onPress, pressHint, ...rowProps}) {
  const Cells = useIsTableStacked() ? StackedCells : ColumnCells;
  const cells = <Cells {...rowProps} />;
  return onPress ? (
    <Touchable
      accessibilityHint={pressHint}
      onPress={onPress}
      style={styles.row}>
      {cells}
    </Touchable>
  ) : (
    <View accessible role="row" style={styles.row}>
      {cells}
    </View>
  );
}

/** A table's closing row: a label and an amount. */
export function TableFooter({label, value}) {
  return (
    <View accessible role="row" style={styles.row}>
      <Text variant="label" color="textSecondary" style={styles.description}>
        {label}
      </Text>
      <Text weight="semiBold">{value}</Text>
    </View>
  );
}
