import Truck from 'lucide-react-native/icons/truck';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Card} from 'common/Card/Card';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {SwitchRow} from 'common/SwitchRow/SwitchRow';
import {Text} from 'common/Text/Text';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {selectQuoteDocument} from 'store/pricing/selectors';
import {colors, sizes} from 'theme';
import {TableHeader} from '../Parts/TableHeader';
import {TableFooter, TableRow} from '../Parts/TableRow';
import {useIsTableStacked} from '../Parts/useIsTableStacked';
import {buildColumns} from './columns';
import {styles} from './styles';

const labels = strings.quote.orders;
const PRICE_COLUMNS = buildColumns(strings.parts.columns.description);
const COST_COLUMNS = buildColumns(
  strings.parts.columns.description,
  labels.unitCost,
);

function describeVariant({finish, specialSize}) {
  return [finish, specialSize && labels.specialSize(specialSize)]
    .filter(Boolean)
    .join(' · ');
}

function SupplierOrder({order, currency, hasCosts}) {
  const formatPrice = useFormatMoney(currency);
  const isStacked = useIsTableStacked();
  const supplierName = order.supplier || labels.noSupplier;
  const columns = hasCosts ? COST_COLUMNS : PRICE_COLUMNS;
  const formatCost = amount =>
    amount === null ? labels.noCost : formatPrice(amount);
  const costSubtotalText =
    order.costSubtotal === null
      ? labels.incompleteCost
      : formatPrice(order.costSubtotal);

  return (
    <Card isPadded={false} role="table" aria-label={supplierName}>
      <View style={[styles.supplier, isStacked && styles.stackedSupplier]}>
        <Truck size={sizes.icon} color={colors.textSecondary} />
        <Text
          role="heading"
          weight="semiBold"
          numberOfLines={1}
          style={styles.fill}>
          {supplierName}
        </Text>
      </View>
      {!isStacked && <TableHeader columns={columns} />}
      {order.lines.map((line, index) => (
        <TableRow
          key={index}
          columns={columns}
          line={
            hasCosts
              ? {...line, unitPrice: line.costPrice, lineTotal: line.costTotal}
              : line
          }
          detail={describeVariant(line)}
          formatPrice={hasCosts ? formatCost : formatPrice}
        />
      ))}
      <TableFooter
        label={hasCosts ? labels.costSubtotal : labels.subtotal}
        value={hasCosts ? costSubtotalText : formatPrice(order.subtotal)}
      />
    </Card>
  );
}

/** One order per supplier. Costs start hidden on every visit, since the customer may be watching. */
export function OrderList({projectId}) {
  const {orders, currency} = useSelector(state =>
    selectQuoteDocument(state, projectId),
  );
  const [hasCosts, setHasCosts] = useState(false);

  if (orders.length === 0) {
    return (
      <EmptyState
        icon={Truck}
        title={labels.emptyTitle}
        message={labels.emptyMessage}
      />
    );
  }
  return (
    <>
      {orders.map(order => (
        <SupplierOrder
          key={order.supplier}
          order={order}
          currency={currency}
          hasCosts={hasCosts}
        />
      ))}
      <Card style={styles.switchCard}>
        <SwitchRow
          label={labels.showCosts}
          value={hasCosts}
          onChange={setHasCosts}
        />
      </Card>
    </>
  );
}
