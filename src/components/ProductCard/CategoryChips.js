import {ChipRow} from 'common/Chip/ChipRow';
import {CATEGORIES} from 'domain/catalogue/shapes';
import strings from 'localization/en';

/** A single choice of category. With `hasAll`, the first chip has the value null. */
export function CategoryChips({
  categories = CATEGORIES,
  hasAll = false,
  ...chipRowProps
}) {
  const options = categories.map(category => ({
    value: category,
    label: strings.categories[category],
  }));
  const allOption = {value: null, label: strings.catalogue.allCategories};
  return (
    <ChipRow
      {...chipRowProps}
      options={hasAll ? [allOption, ...options] : options}
    />
  );
}
