import {useEffect, useEffectEvent, useState} from 'react';
import {NumberInput} from './NumberInput';
import {parseNumberText} from './parseNumberText';

/**
 * Edits a stored number. `onChange` receives each valid value as it is typed,
 * `onInvalid` each other keystroke, and `onCommit` the final value.
 * Invalid text stays in the field with its message until it is corrected or `value` changes.
 */
export function NumberField({
  value,
  onChange,
  onInvalid,
  onCommit,
  min = 0,
  max,
  maxDecimals = 0,
  unit,
  isOptional = false,
  error,
  onBlur,
  ...inputProps
}) {
  const [draftText, setDraftText] = useState(null);
  const [rejection, setRejection] = useState(null);
  const rules = {min, max, maxDecimals, unit, isOptional};
  const currentRejection = rejection?.value === value ? rejection : null;

  function handleChangeText(text) {
    setDraftText(text);
    setRejection(null);
    const result = parseNumberText(text, rules);
    if (result.errorMessage) {
      onInvalid?.();
    } else {
      onChange?.(result.value);
    }
  }

  function commitDraft() {
    if (draftText === null) {
      return;
    }
    const result = parseNumberText(draftText, rules);
    setDraftText(null);
    if (result.errorMessage) {
      setRejection({value, text: draftText, message: result.errorMessage});
    } else {
      onCommit?.(result.value);
    }
  }

  // An input that unmounts while focused receives no blur event.
  const handleUnmount = useEffectEvent(commitDraft);
  useEffect(() => () => handleUnmount(), []);

  function handleBlur(event) {
    commitDraft();
    onBlur?.(event);
  }

  return (
    <NumberInput
      {...inputProps}
      unit={unit}
      isDecimal={maxDecimals > 0}
      isSigned={min < 0}
      value={draftText ?? currentRejection?.text ?? String(value ?? '')}
      error={currentRejection?.message ?? error}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  );
}
