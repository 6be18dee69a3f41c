import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {formatMoney} from 'domain/pricing/money';
import strings from 'localization/en';
import {selectUserSettings} from 'store/records/selectors';

/** Returns the account's ISO 4217 currency code. */
export function useCurrency() {
  return useSelector(state => selectUserSettings(state).currency);
}

/**
 * Returns `(amount, options) => text` for `currency`, which defaults to the
 * account's. A null amount is formatted as "No price".
 */
export function useFormatMoney(currency) {
  const accountCurrency = useCurrency();
  const displayCurrency = currency ?? accountCurrency;
  return useCallback(
    (amount, options) =>
      amount === null
        ? strings.common.noPrice
        : formatMoney(amount, displayCurrency, options),
    [displayCurrency],
  );
}
