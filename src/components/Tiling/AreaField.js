import {NumberInput} from 'common/NumberField/NumberInput';
import {useLiveNumberInput} from 'hooks/useLiveNumberInput';

/** A live number field. Its error waits for blur, because the first digits of a valid height can be invalid. */
export function AreaField({
  value,
  min = 0,
  max,
  maxDecimals = 0,
  unit = 'mm',
  findError,
  onChange,
  ...fieldProps
}) {
  const {inputProps, errorMessage, isEditing} = useLiveNumberInput({
    value,
    rules: {min, max, maxDecimals, unit},
    findError,
    onChange,
  });
  return (
    <NumberInput
      {...fieldProps}
      {...inputProps}
      error={isEditing ? undefined : errorMessage}
    />
  );
}
