import {NumberInput} from 'common/NumberField/NumberInput';
import {FormTextField} from 'common/TextField/FormTextField';
import {getCurrencySymbol} from 'domain/pricing/money';
import {useCurrency} from 'hooks/useFormatMoney';

/** A react-hook-form field for an amount in the account's currency. */
export function PriceField(fieldProps) {
  const currency = useCurrency();
  return (
    <FormTextField
      component={NumberInput}
      isDecimal
      unit={getCurrencySymbol(currency)}
      {...fieldProps}
    />
  );
}
