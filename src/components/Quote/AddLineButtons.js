import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import {MAX_ADDITIONAL_LINE_ITEM_COUNT} from 'domain/fieldLimits';
import {buildProductLineItem, createLineItem} from 'domain/pricing/lineItems';
import {findMaterialSuggestions} from 'domain/pricing/materials';
import strings from 'localization/en';
import {
  selectMaterialEstimates,
  selectRecentLines,
} from 'store/pricing/selectors';
import {selectQuote} from 'store/records/selectors';
import {ProductPicker} from '../ProductCard/ProductPicker';
import {styles} from './styles';
import {useQuoteEditing} from './useQuoteEditing';

const labels = strings.quote;

function MaterialButton({suggestion, onSave}) {
  const {material, quantity, unit, lineItem} = suggestion;
  const {names, descriptions, add, increase} = labels.materials;
  const description = descriptions[material];
  const recentLine = useSelector(selectRecentLines).find(
    line => line.description === description && line.unit === unit,
  );
  const formatLabel = lineItem ? increase : add;

  function handlePress() {
    const baseLineItem =
      lineItem ?? createLineItem({description, unit, ...recentLine});
    onSave({...baseLineItem, quantity});
  }

  return (
    <Button
      variant="dashed"
      icon={Plus}
      label={formatLabel(
        names[material],
        strings.parts.formatQuantity(quantity, unit),
      )}
      onPress={handlePress}
    />
  );
}

/** Adds a free-text line, a catalogue product or a suggested material. */
export function AddLineButtons({projectId, onAddLine}) {
  const lineItems = useSelector(
    state => selectQuote(state, projectId).additionalLineItems,
  );
  const estimates = useSelector(state =>
    selectMaterialEstimates(state, projectId),
  );
  const {saveLineItem} = useQuoteEditing(projectId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function handleSelectProduct(product) {
    setIsPickerVisible(false);
    saveLineItem(buildProductLineItem(lineItems, product));
  }

  if (lineItems.length >= MAX_ADDITIONAL_LINE_ITEM_COUNT) {
    return (
      <Text variant="label" color="textSecondary" style={styles.tableNote}>
        {labels.lineLimit(MAX_ADDITIONAL_LINE_ITEM_COUNT)}
      </Text>
    );
  }
  return (
    <View style={styles.addButtons}>
      <Button
        variant="secondary"
        icon={Plus}
        label={labels.addLine}
        onPress={onAddLine}
      />
      <Button
        variant="secondary"
        icon={LayoutGrid}
        label={labels.addProduct}
        onPress={() => setIsPickerVisible(true)}
      />
      {findMaterialSuggestions(
        estimates,
        lineItems,
        labels.materials.names,
      ).map(suggestion => (
        <MaterialButton
          key={suggestion.material}
          suggestion={suggestion}
          onSave={saveLineItem}
        />
      ))}
      <ProductPicker
        isVisible={isPickerVisible}
        title={labels.addProductTitle}
        onSelect={handleSelectProduct}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
