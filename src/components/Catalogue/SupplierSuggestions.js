import {useSelector} from 'react-redux';
import {ChipRow} from 'common/Chip/ChipRow';
import {normalizeSearchText} from 'domain/catalogue/search';
import {selectCatalogueSummary} from 'store/catalogue/selectors';

const MAX_SUGGESTION_COUNT = 6;

/** Offers the catalogue's suppliers that match `text`, so that one supplier keeps one spelling. */
export function SupplierSuggestions({text, onSelect}) {
  const {suppliers} = useSelector(selectCatalogueSummary);
  const searchText = normalizeSearchText(text);
  const names = suppliers
    .map(({name}) => name)
    .filter(name => normalizeSearchText(name).includes(searchText));
  if (names.length === 0 || names.includes(text)) {
    return null;
  }
  return (
    <ChipRow
      options={names
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(name => ({value: name, label: name}))}
      onChange={onSelect}
    />
  );
}
