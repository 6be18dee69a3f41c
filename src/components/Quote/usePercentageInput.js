import {NUMBER_RANGES} from 'domain/fieldLimits';
import {useLiveNumberInput} from 'hooks/useLiveNumberInput';

const RULES = {
  ...NUMBER_RANGES.percentage,
  maxDecimals: 2,
  unit: '%',
  isOptional: true,
};

/** Returns the NumberInput props of a live percentage, whose error shows at once. */
export function usePercentageInput(value, onChange) {
  const {inputProps, errorMessage} = useLiveNumberInput({
    value,
    rules: RULES,
    onChange,
  });
  return {...inputProps, error: errorMessage};
}
