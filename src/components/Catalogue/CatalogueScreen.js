import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {DiscardChangesDialog} from 'common/Modal/DiscardChangesDialog';
import {PanelLayout} from 'common/Panel/PanelLayout';
import {SearchField} from 'common/SearchField/SearchField';
import {createProduct, duplicateProduct} from 'domain/catalogue/productEdits';
import {CATEGORIES} from 'domain/catalogue/shapes';
import {MAX_LENGTHS} from 'domain/fieldLimits';
import {useLayout} from 'hooks/useLayout';
import {useProductSearch} from 'hooks/useProductSearch';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {selectIsReadOnly} from 'store/session/selectors';
import {getHomeGutter, HomeHeader, HomeShell} from '../HomeShell/HomeShell';
import {CategoryChips} from '../ProductCard/CategoryChips';
import {NoMatchingProducts} from '../ProductCard/NoMatchingProducts';
import {ProductGrid} from '../ProductCard/ProductGrid';
import {OverviewPanel} from './OverviewPanel';
import {ProductPanel} from './ProductPanel';
import {styles} from './styles';
import {useProductEditor} from './useProductEditor';

const labels = strings.catalogue;

function HeaderActions({onImport, onAdd}) {
  const {isPhone, hasSidePanel} = useLayout();
  if (isPhone) {
    return (
      <>
        <IconButton
          isOutlined
          icon={FileUp}
          label={labels.importPriceList}
          onPress={onImport}
          style={styles.actionButton}
        />
        <Button
          icon={Plus}
          label={labels.add}
          aria-label={labels.addProduct}
          onPress={onAdd}
        />
      </>
    );
  }
  return (
    <>
      {!hasSidePanel && (
        <Button
          variant="secondary"
          icon={FileUp}
          label={labels.importPriceList}
          onPress={onImport}
        />
      )}
      <Button icon={Plus} label={labels.addProduct} onPress={onAdd} />
    </>
  );
}

export function CatalogueScreen({navigation}) {
  const {isPhone, hasSidePanel} = useLayout();
  const isReadOnly = useSelector(selectIsReadOnly);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(null);
  const products = useProductSearch({
    query,
    categories: category ? [category] : CATEGORIES,
  });
  const {target, requestTarget, replaceTarget, setIsDirty, discardDialogProps} =
    useProductEditor();
  const gutter = getHomeGutter(isPhone);
  const openImport = () => navigation.navigate(ROUTES.PRICE_LIST_IMPORT);

  function addProduct() {
    requestTarget({
      product: createProduct(category ?? CATEGORIES[0]),
      isNew: true,
    });
  }

  function addDuplicate(product) {
    const name = labels.form
      .copyName(product.name)
      .slice(0, MAX_LENGTHS.product.name);
    requestTarget({
      product: duplicateProduct(product, name),
      isNew: true,
    });
  }

  function showResults(nextQuery, nextCategory) {
    setQuery(nextQuery);
    setCategory(nextCategory);
  }

  function handleDone(savedProduct) {
    if (savedProduct && target.isNew) {
      showResults('', savedProduct.category);
    }
    replaceTarget(null);
  }

  const panel = target ? (
    <ProductPanel
      key={target.product.id}
      {...target}
      onDirtyChange={setIsDirty}
      onDuplicate={addDuplicate}
      onDone={handleDone}
      onClose={() => requestTarget(null)}
    />
  ) : (
    hasSidePanel && (
      <OverviewPanel
        onSelectSupplier={name => showResults(name, null)}
        onImport={isReadOnly ? null : openImport}
      />
    )
  );

  return (
    <HomeShell>
      <PanelLayout panel={panel} sheetHeight={isPhone ? '88%' : '60%'}>
        <View style={styles.browser}>
          <HomeHeader title={labels.title}>
            {!isReadOnly && (
              <HeaderActions onImport={openImport} onAdd={addProduct} />
            )}
          </HomeHeader>
          <SearchField
            placeholder={labels.searchPlaceholder}
            value={query}
            onChangeText={setQuery}
            style={{marginHorizontal: gutter}}
          />
          <CategoryChips
            hasAll
            value={category}
            onChange={setCategory}
            style={styles.chips}
            contentStyle={{paddingHorizontal: gutter}}
          />
          <ProductGrid
            products={products}
            scrollKey={`${category}:${query}`}
            inset={gutter}
            selectedProductId={target?.product.id}
            onPress={product => requestTarget({product, isNew: false})}
            emptyState={
              <NoMatchingProducts>
                {category && (
                  <Button
                    variant="secondary"
                    label={labels.searchAllCategories}
                    onPress={() => setCategory(null)}
                  />
                )}
              </NoMatchingProducts>
            }
          />
        </View>
      </PanelLayout>
      <DiscardChangesDialog {...discardDialogProps} />
    </HomeShell>
  );
}
