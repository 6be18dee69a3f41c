import {useDeferredValue, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {searchProducts} from 'domain/catalogue/search';
import {selectSearchIndex} from 'store/catalogue/selectors';

/**
 * Returns the catalogue's products that match `query`, within `categories`
 * (default: all). The query is deferred, so typing never waits for a search.
 */
export function useProductSearch({query = '', categories} = {}) {
  const index = useSelector(selectSearchIndex);
  const deferredQuery = useDeferredValue(query);
  // Compared by value, so that callers can pass an array literal.
  const categoryKey = categories?.join();
  return useMemo(
    () =>
      searchProducts(index, {
        query: deferredQuery,
        categories: categoryKey?.split(','),
      }),
    [index, deferredQuery, categoryKey],
  );
}
