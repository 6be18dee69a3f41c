import {useState} from 'react';
import {parseNumberText} from 'common/NumberField/parseNumberText';
import {NUMBER_RANGES} from 'domain/fieldLimits';
import {createId} from 'domain/ids';

const RULES = {
  ...NUMBER_RANGES.percentage,
  maxDecimals: 2,
  unit: '%',
  isOptional: true,
};

/**
 * Returns NumberInput props that call `onChange(value, mergeKey)` on each
 * keystroke; an empty field is 0. Invalid text shows its error at once and
 * restores the value from before the edit, so that typing "150" never leaves 15
 * in the quote.
 */
export function usePercentageInput(value, onChange) {
  const [edit, setEdit] = useState(null);
  // An undo or a sync that changes the value ends the edit.
  const activeEdit = edit?.value === value ? edit : null;

  function handleChangeText(text) {
    const {initialValue, mergeKey} = activeEdit ?? {
      initialValue: value,
      mergeKey: createId(),
    };
    const {value: parsedValue, errorMessage} = parseNumberText(text, RULES);
    const nextValue = errorMessage ? initialValue : (parsedValue ?? 0);
    setEdit({initialValue, mergeKey, text, errorMessage, value: nextValue});
    if (nextValue !== value) {
      onChange(nextValue, mergeKey);
    }
  }

  function handleBlur() {
    if (!activeEdit?.errorMessage) {
      setEdit(null);
    }
  }

  return {
    isDecimal: true,
    unit: RULES.unit,
    value: activeEdit?.text ?? String(value),
    error: activeEdit?.errorMessage,
    onChangeText: handleChangeText,
    onBlur: handleBlur,
  };
}
