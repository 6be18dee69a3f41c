import FileUp from 'lucide-react-native/icons/file-up';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ListRow} from 'common/ListRow/ListRow';
import {Panel} from 'common/Panel/Panel';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {selectCatalogueSummary} from 'store/catalogue/selectors';
import {styles} from './styles';

const labels = strings.catalogue.overview;
const MAX_SUPPLIER_COUNT = 20;

function Count({label, count}) {
  return (
    <View accessible style={styles.count}>
      <Text variant="heading">{labels.formatNumber(count)}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** The side panel while no product is open. `onImport` is null for a read-only account. */
export function OverviewPanel({onSelectSupplier, onImport}) {
  const {ownCount, unpricedCount, suppliers} = useSelector(
    selectCatalogueSummary,
  );
  const footer = onImport && (
    <>
      <Text variant="label" color="textSecondary">
        {labels.importMessage}
      </Text>
      <Button
        variant="secondary"
        icon={FileUp}
        label={strings.catalogue.importPriceList}
        onPress={onImport}
      />
    </>
  );

  return (
    <Panel title={labels.title} subtitle={labels.subtitle} footer={footer}>
      {ownCount === 0 ? (
        <Text color="textSecondary">{labels.emptyMessage}</Text>
      ) : (
        <View style={styles.actions}>
          <Count label={labels.ownCount} count={ownCount} />
          <Count label={labels.unpricedCount} count={unpricedCount} />
        </View>
      )}
      {suppliers.length > 0 && (
        <View style={styles.list}>
          <Text variant="caption" color="textSecondary">
            {labels.suppliers}
          </Text>
          {suppliers
            .slice(0, MAX_SUPPLIER_COUNT)
            .map(({name, productCount}) => (
              <ListRow
                key={name}
                title={name}
                subtitle={labels.formatProductCount(productCount)}
                onPress={() => onSelectSupplier(name)}
              />
            ))}
        </View>
      )}
    </Panel>
  );
}
