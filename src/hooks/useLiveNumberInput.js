import {useState} from 'react';
import {parseNumberText} from 'common/NumberField/parseNumberText';
import {createId} from 'domain/ids';

/**
 * Edits `value` on each keystroke, as one undo step: onChange(value, mergeKey).
 * While the text is invalid the value from before the edit applies, so typing
 * 150 where 100 is the limit does not leave 15. `rules` are parseNumberText's; an
 * empty optional field is 0. `findError(value)` adds a further check.
 *
 * @returns {{inputProps: object, errorMessage?: string, isEditing: boolean}}
 *   `inputProps` are for a NumberInput.
 */
export function useLiveNumberInput({value, rules, findError, onChange}) {
  const [lastDraft, setDraft] = useState(null);
  // Any other change to the value, such as an undo or a sync, replaces the draft.
  const draft = lastDraft?.appliedValue === value ? lastDraft : null;
  const isEditing = Boolean(draft?.isEditing);

  function handleChangeText(text) {
    const {initialValue, mergeKey} = isEditing
      ? draft
      : {initialValue: value, mergeKey: createId()};
    const result = parseNumberText(text, rules);
    const errorMessage = result.errorMessage ?? findError?.(result.value);
    const appliedValue = errorMessage ? initialValue : (result.value ?? 0);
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

  return {
    isEditing,
    errorMessage: draft?.errorMessage,
    inputProps: {
      unit: rules.unit,
      isDecimal: rules.maxDecimals > 0,
      isSigned: rules.min < 0,
      value: draft?.text ?? String(value),
      onChangeText: handleChangeText,
      onBlur: () =>
        setDraft(draft?.errorMessage ? {...draft, isEditing: false} : null),
    },
  };
}
