import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useFormContext, useFormState} from 'react-hook-form';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {getSalesUnit} from 'domain/pricing/salesUnit';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {PriceField} from './PriceField';

const labels = strings.catalogue.form;

function getCostHint({unitPrice, costPrice}) {
  return unitPrice && costPrice !== null
    ? labels.marginHint(Math.round(((unitPrice - costPrice) / unitPrice) * 100))
    : labels.costPriceHint;
}

/** The cost price stays hidden until it is asked for, since the customer may be watching. */
function CostPriceField({draft, disabled}) {
  const {control} = useFormContext();
  const {errors} = useFormState({control, name: 'costPrice'});
  const [isRequested, setIsRequested] = useState(false);

  if (!isRequested && !errors.costPrice) {
    return (
      <Button
        variant="dashed"
        icon={Eye}
        label={labels.showCostPrice}
        onPress={() => setIsRequested(true)}
      />
    );
  }
  return (
    <PriceField
      control={control}
      name="costPrice"
      label={labels.costPrice}
      hint={getCostHint(draft)}
      disabled={disabled}
      accessory={
        <IconButton
          icon={EyeOff}
          label={labels.hideCostPrice}
          onPress={() => setIsRequested(false)}
        />
      }
    />
  );
}

export function PriceFields({draft, disabled}) {
  const {control, setValue} = useFormContext();
  const formatPrice = useFormatMoney();
  const salesUnit = getSalesUnit(draft);
  const isConverted =
    salesUnit.unit !== draft.unit && salesUnit.unitPrice !== null;
  const unitLabels =
    draft.category === 'tile'
      ? {...labels.units, each: labels.tileUnit}
      : labels.units;

  return (
    <>
      <PriceField
        control={control}
        name="unitPrice"
        label={labels.price}
        placeholder={strings.common.noPrice}
        hint={
          isConverted
            ? labels.boxPriceHint(formatPrice(salesUnit.unitPrice))
            : undefined
        }
        disabled={disabled}
      />
      <SegmentedControl
        label={labels.priceUnit}
        options={Object.entries(unitLabels).map(([value, label]) => ({
          value,
          label,
        }))}
        value={draft.unit}
        disabled={disabled}
        onChange={unit => setValue('unit', unit, {shouldDirty: true})}
      />
      <CostPriceField draft={draft} disabled={disabled} />
    </>
  );
}
