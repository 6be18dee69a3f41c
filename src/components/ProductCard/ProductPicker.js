import {useState} from 'react';
import {Dialog} from 'common/Modal/Dialog';
import {SearchField} from 'common/SearchField/SearchField';
import {CATEGORIES} from 'domain/catalogue/shapes';
import {useProductSearch} from 'hooks/useProductSearch';
import strings from 'localization/en';
import {CategoryChips} from './CategoryChips';
import {NoMatchingProducts} from './NoMatchingProducts';
import {ProductGrid} from './ProductGrid';

const DIALOG_WIDTH = 920;

function ProductBrowser({
  categories = CATEGORIES,
  selectedProductId,
  onSelect,
}) {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(null);
  const products = useProductSearch({
    query,
    categories: category ? [category] : categories,
  });

  return (
    <>
      <SearchField
        placeholder={strings.catalogue.searchPlaceholder}
        value={query}
        onChangeText={setQuery}
      />
      {categories.length > 1 && (
        <CategoryChips
          hasAll
          categories={categories}
          value={category}
          onChange={setCategory}
        />
      )}
      <ProductGrid
        scrollKey={`${category}:${query}`}
        products={products}
        selectedProductId={selectedProductId}
        onPress={onSelect}
        emptyState={<NoMatchingProducts />}
      />
    </>
  );
}

/** A modal to choose one product from `categories` (default: all). */
export function ProductPicker({isVisible, title, onClose, ...browserProps}) {
  return (
    <Dialog
      isFullHeight
      isVisible={isVisible}
      title={title}
      width={DIALOG_WIDTH}
      onClose={onClose}>
      <ProductBrowser {...browserProps} />
    </Dialog>
  );
}
