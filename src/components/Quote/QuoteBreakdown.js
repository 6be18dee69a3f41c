import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {FieldRow} from 'common/Field/FieldRow';
import {NumberInput} from 'common/NumberField/NumberInput';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {selectQuoteTotals} from 'store/pricing/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {AmountRow} from './AmountRow';
import {styles} from './styles';

const labels = strings.quote.summary;

/** `discountInput` and `taxInput` are the results of usePercentageInput. */
export function QuoteBreakdown({projectId, discountInput, taxInput}) {
  const {currency, subtotal, discountAmount, taxAmount} = useSelector(state =>
    selectQuoteTotals(state, projectId),
  );
  const isReadOnly = useSelector(selectIsReadOnly);
  const formatPrice = useFormatMoney(currency);

  return (
    <>
      <FieldRow>
        <NumberInput
          {...discountInput}
          label={labels.discount}
          disabled={isReadOnly}
        />
        <NumberInput {...taxInput} label={labels.tax} disabled={isReadOnly} />
      </FieldRow>
      <View style={styles.amounts}>
        <AmountRow label={labels.subtotal} value={formatPrice(subtotal)} />
        {discountAmount > 0 && (
          <AmountRow
            label={labels.discount}
            value={labels.formatDeduction(formatPrice(discountAmount))}
          />
        )}
        <AmountRow label={labels.tax} value={formatPrice(taxAmount)} />
      </View>
    </>
  );
}
