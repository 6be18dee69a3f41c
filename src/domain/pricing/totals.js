import Big from 'big.js';
import {roundMoney} from './money';

/**
 * Rounds the total once. The discount and the tax are the differences on either
 * side of the rounded discounted subtotal, so the displayed amounts add up.
 *
 * @returns {{discountAmount: number, taxAmount: number, total: number}}
 */
export function calculateQuoteTotals({subtotal, discountPct, taxRate}) {
  const exactNetAmount = new Big(subtotal)
    .times(new Big(100).minus(discountPct))
    .div(100);
  const netAmount = roundMoney(exactNetAmount);
  const total = roundMoney(
    exactNetAmount.times(new Big(100).plus(taxRate)).div(100),
  );
  return {
    discountAmount: roundMoney(new Big(subtotal).minus(netAmount)),
    taxAmount: roundMoney(new Big(total).minus(netAmount)),
    total,
  };
}
