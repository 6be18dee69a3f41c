import {zodResolver} from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useForm, useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {z} from 'zod';
import {Button} from 'common/Button/Button';
import {ChipRow} from 'common/Chip/ChipRow';
import {FieldRow} from 'common/Field/FieldRow';
import {createNumberSchema} from 'common/NumberField/createNumberSchema';
import {NumberInput} from 'common/NumberField/NumberInput';
import {FormTextField} from 'common/TextField/FormTextField';
import {MAX_LENGTHS, NUMBER_RANGES} from 'domain/fieldLimits';
import {createId} from 'domain/ids';
import {removeRepeatedLines} from 'domain/pricing/lineItems';
import {multiplyPrice} from 'domain/pricing/money';
import {getSalesUnit} from 'domain/pricing/salesUnit';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {selectRecentLines} from 'store/pricing/selectors';
import {selectProductsById} from 'store/records/selectors';
import {PriceField} from '../Catalogue/PriceField';
import {formatPriceInput, OPTIONAL_PRICE_SCHEMA} from '../Catalogue/priceInput';
import {AmountRow} from './AmountRow';
import {FormDialog} from './FormDialog';
import {useQuoteEditing} from './useQuoteEditing';

const labels = strings.quote.lineForm;

const QUANTITY_SCHEMA = createNumberSchema({
  ...NUMBER_RANGES.lineItemQuantity,
  min: 0.01,
  maxDecimals: 2,
});

const resolver = zodResolver(
  z.object({
    description: z.string().trim().min(1, labels.descriptionRequired),
    quantity: QUANTITY_SCHEMA,
    unit: z.string().trim(),
    unitPrice: OPTIONAL_PRICE_SCHEMA,
  }),
);

/** A catalogue line's price field holds the product's own price, which may be per tile or per m². */
function getDefaultValues(lineItem, product) {
  const {unit} = product ? getSalesUnit(product) : lineItem;
  const {unitPrice} = product ?? lineItem;
  return {
    description: product?.name ?? lineItem.description,
    quantity: String(lineItem.quantity),
    unit,
    unitPrice: formatPriceInput(unitPrice),
  };
}

/** Converts the price field's value to a price per the line's unit. */
function getLinePrice(product, unitPrice) {
  return product ? getSalesUnit({...product, unitPrice}).unitPrice : unitPrice;
}

/** Offers the lines used before, at their last rates, and then common trades. */
function PresetChips({control, setValue}) {
  const recentLines = useSelector(selectRecentLines);
  const description = useWatch({control, name: 'description'});
  const presets = removeRepeatedLines([...recentLines, ...labels.presets]);

  function applyPreset(presetDescription) {
    const {unit, unitPrice = null} = presets.find(
      preset => preset.description === presetDescription,
    );
    const values = {
      description: presetDescription,
      unit,
      unitPrice: formatPriceInput(unitPrice),
    };
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, {shouldValidate: true});
    }
  }

  return (
    <ChipRow
      options={presets.map(preset => ({
        value: preset.description,
        label: preset.description,
      }))}
      value={description}
      onChange={applyPreset}
    />
  );
}

function LineTotalRow({control, product}) {
  const formatPrice = useFormatMoney();
  const [quantityText, priceText] = useWatch({
    control,
    name: ['quantity', 'unitPrice'],
  });
  const quantity = QUANTITY_SCHEMA.safeParse(quantityText).data ?? 0;
  const unitPrice = OPTIONAL_PRICE_SCHEMA.safeParse(priceText).data ?? null;
  return (
    <AmountRow
      label={labels.lineTotal}
      value={formatPrice(
        multiplyPrice(getLinePrice(product, unitPrice), quantity),
      )}
    />
  );
}

/** Adds or edits an additional line item. A catalogue line's price is its product's. */
export function LineItemDialog({projectId, lineItem, isNew, onClose}) {
  const product = useSelector(
    state => selectProductsById(state)[lineItem.productId],
  );
  const {saveLineItem, saveProductPrice, removeLineItem} =
    useQuoteEditing(projectId);
  const {control, formState, handleSubmit, setValue} = useForm({
    resolver,
    defaultValues: getDefaultValues(lineItem, product),
  });
  const {isDirty, dirtyFields} = formState;
  const limits = MAX_LENGTHS.additionalLineItem;
  const isCatalogueLine = Boolean(product);

  const submitForm = handleSubmit(values => {
    const mergeKey = createId();
    if (isCatalogueLine && dirtyFields.unitPrice) {
      saveProductPrice(product, values.unitPrice, mergeKey);
    }
    const unitPrice = getLinePrice(product, values.unitPrice);
    if (saveLineItem({...lineItem, ...values, unitPrice}, mergeKey)) {
      onClose();
    }
  });

  function handleRemove() {
    removeLineItem(lineItem.id);
    onClose();
  }

  return (
    <FormDialog
      title={isNew ? labels.addTitle : labels.editTitle}
      width={520}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <FieldRow>
          {!isNew && (
            <Button
              variant="destructive"
              icon={Trash2}
              label={labels.remove}
              onPress={handleRemove}
            />
          )}
          <Button
            label={isNew ? labels.add : strings.common.save}
            onPress={submitForm}
          />
        </FieldRow>
      }>
      {isNew && <PresetChips control={control} setValue={setValue} />}
      <FormTextField
        control={control}
        name="description"
        label={labels.description}
        hint={isCatalogueLine ? labels.catalogueHint : undefined}
        maxLength={limits.description}
        disabled={isCatalogueLine}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="quantity"
          component={NumberInput}
          isDecimal
          label={labels.quantity}
        />
        <FormTextField
          control={control}
          name="unit"
          label={labels.unit}
          maxLength={limits.unit}
          autoCapitalize="none"
          disabled={isCatalogueLine}
        />
      </FieldRow>
      <PriceField
        control={control}
        name="unitPrice"
        label={
          isCatalogueLine
            ? strings.quote.priceForm.formatLabel(product)
            : labels.unitPrice
        }
      />
      <LineTotalRow control={control} product={product} />
    </FormDialog>
  );
}
