import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {z} from 'zod';
import {Button} from 'common/Button/Button';
import strings from 'localization/en';
import {selectProductsById} from 'store/records/selectors';
import {PriceField} from '../Catalogue/PriceField';
import {formatPriceInput, PRICE_SCHEMA} from '../Catalogue/priceInput';
import {FormDialog} from './FormDialog';
import {useQuoteEditing} from './useQuoteEditing';

const resolver = zodResolver(z.object({unitPrice: PRICE_SCHEMA}));

/** Sets a product's catalogue price without leaving the quote. */
export function PriceDialog({projectId, productId, onClose}) {
  const labels = strings.quote.priceForm;
  const product = useSelector(state => selectProductsById(state)[productId]);
  const {saveProductPrice} = useQuoteEditing(projectId);
  const {control, formState, handleSubmit} = useForm({
    resolver,
    defaultValues: {unitPrice: formatPriceInput(product.unitPrice)},
  });
  const submitForm = handleSubmit(({unitPrice}) => {
    if (saveProductPrice(product, unitPrice)) {
      onClose();
    }
  });

  return (
    <FormDialog
      title={product.name}
      width={400}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={labels.save} onPress={submitForm} />}>
      <PriceField
        autoFocus
        control={control}
        name="unitPrice"
        label={labels.formatLabel(product)}
        hint={labels.hint}
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
