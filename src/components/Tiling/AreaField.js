import {useState} from 'react';
import {NumberInput} from 'common/NumberField/NumberInput';
import {parseNumberText} from 'common/NumberField/parseNumberText';
import {createId} from 'domain/ids';

/**
 * Edits a number live, as one undo step: onChange(value, mergeKey). While the
 * text is invalid the value from before the edit applies, so typing 3000 where
 * 2400 is the limit does not leave 300. `findError(value)` adds a further check.
 */
export function AreaField({
  value,
  min = 0,
  max,
  maxDecimals = 0,
  unit = 'mm',
  findError,
  onChange,
  ...inputProps
}) {
  const [lastDraft, setDraft] = useState(null);
  // Undo, a preset or a drag replaces the draft.
  const draft = lastDraft?.appliedValue === value ? lastDraft : null;

  function handleChangeText(text) {
    const {initialValue, mergeKey} = draft?.isEditing
      ? draft
      : {initialValue: value, mergeKey: createId()};
    const result = parseNumberText(text, {min, max, maxDecimals, unit});
    const errorMessage = result.errorMessage ?? findError?.(result.value);
    const appliedValue = errorMessage ? initialValue : result.value;
    setDraft({
      text,
      errorMessage,
      appliedValue,
      initialValue,
      mergeKey,
      isEditing: true,
    });
    if (appliedValue !== value) {
      onChange(appliedValue, mergeKey);
    }
  }

  return (
    <NumberInput
      {...inputProps}
      unit={unit}
      isDecimal={maxDecimals > 0}
      isSigned={min < 0}
      value={draft?.text ?? String(value)}
      error={draft?.isEditing ? undefined : draft?.errorMessage}
      onChangeText={handleChangeText}
      onBlur={() =>
        setDraft(draft?.errorMessage ? {...draft, isEditing: false} : null)
      }
    />
  );
}
