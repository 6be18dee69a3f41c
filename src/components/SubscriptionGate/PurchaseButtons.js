import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import strings from 'localization/en';
import {selectSubscription} from 'store/subscription/selectors';
import {startPurchase} from 'store/subscription/slice';

const texts = strings.account.subscription;

const INFORMATIVE_CODES = ['purchaseCancelled', 'purchaseUnavailable'];

/** Subscribe and Restore, below the reason why the latest attempt gave no subscription. */
export function PurchaseButtons({purchaseVariant = 'primary'}) {
  const dispatch = useDispatch();
  const {purchaseMethod, purchaseFailureCode} = useSelector(selectSubscription);

  const renderButton = (method, variant) => (
    <Button
      variant={variant}
      label={texts[method]}
      isLoading={purchaseMethod === method}
      disabled={purchaseMethod !== null}
      onPress={() => dispatch(startPurchase(method))}
    />
  );

  return (
    <>
      {purchaseFailureCode !== null && (
        <Notice
          tone={
            INFORMATIVE_CODES.includes(purchaseFailureCode) ? 'info' : 'error'
          }
          message={
            texts.purchaseErrors[purchaseFailureCode] ??
            texts.purchaseErrors.unexpected
          }
        />
      )}
      {renderButton('purchase', purchaseVariant)}
      {renderButton('restore', 'secondary')}
    </>
  );
}
