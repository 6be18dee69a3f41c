import {useFormContext} from 'react-hook-form';
import {Divider} from 'common/Divider/Divider';
import {FormTextField} from 'common/TextField/FormTextField';
import {MAX_LENGTHS} from 'domain/fieldLimits';
import strings from 'localization/en';
import {ColourFields, PhotoField} from './AppearanceFields';
import {PriceFields} from './PriceFields';
import {ShapeFields, SizeFields} from './ShapeFields';
import {SupplierSuggestions} from './SupplierSuggestions';

const labels = strings.catalogue.form;

export function ProductFields({
  draft,
  hasPhoto,
  isNew,
  isGeneric,
  isInUse,
  disabled,
}) {
  const {control, setValue} = useFormContext();
  const isTile = draft.category === 'tile';

  function getTextFieldProps(name) {
    return {
      control,
      name,
      disabled,
      label: labels[name],
      maxLength: MAX_LENGTHS.product[name],
      autoCorrect: false,
    };
  }

  return (
    <>
      <FormTextField {...getTextFieldProps('name')} />
      {!isGeneric && (
        <ShapeFields
          draft={draft}
          isNew={isNew}
          isInUse={isInUse}
          disabled={disabled}
        />
      )}
      <SizeFields isTile={isTile} disabled={disabled} />
      <Divider />
      <PriceFields draft={draft} disabled={disabled} />
      <Divider />
      <FormTextField
        {...getTextFieldProps('code')}
        autoCapitalize="characters"
      />
      <FormTextField
        {...getTextFieldProps('supplier')}
        autoCapitalize="words"
      />
      {!disabled && (
        <SupplierSuggestions
          text={draft.supplier}
          onSelect={name => setValue('supplier', name, {shouldDirty: true})}
        />
      )}
      <Divider />
      {!disabled && <PhotoField isTile={isTile} hasPhoto={hasPhoto} />}
      {!hasPhoto && <ColourFields draft={draft} disabled={disabled} />}
    </>
  );
}
