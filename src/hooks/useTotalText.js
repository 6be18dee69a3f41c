import strings from 'localization/en';
import {useFormatMoney} from './useFormatMoney';

/** Formats the result of selectQuoteTotals as one text, which says when unpriced lines are left out. */
export function useTotalText({currency, total, lineCount, unpricedCount}) {
  const formatMoney = useFormatMoney(currency);
  if (unpricedCount === 0) {
    return formatMoney(total);
  }
  return unpricedCount === lineCount
    ? strings.common.noPrice
    : strings.navigation.partialTotal(formatMoney(total));
}
