import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';
import {Touchable} from 'common/Touchable/Touchable';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {colors, sizes} from 'theme';
import {ConsumptionCheck, QuantityFigures, usePricedUsages} from './Quantities';
import {QuantitiesDialog} from './QuantitiesDialog';
import {quantityStyles as styles} from './quantityStyles';

/** The selected tile's quantities. Tapping them opens those of every tile. */
export function TileSummary({editor}) {
  const {design, surfaceId, wall, product} = editor;
  const {isPhone} = useLayout();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const usages = usePricedUsages(design);
  const usage = usages.find(entry => entry.productId === product?.id);
  if (!usage) {
    return null;
  }
  const areaMm2 = usage.areas
    .filter(({area}) => area.surface === surfaceId)
    .reduce((sum, entry) => sum + entry.netAreaMm2, 0);
  return (
    <View
      style={[
        styles.summary,
        isPhone ? styles.panelSummary : styles.canvasSummary,
      ]}>
      <Touchable
        accessibilityHint={strings.tiling.showQuantities}
        onPress={() => setIsDialogVisible(true)}
        style={[styles.summaryButton, !isPhone && styles.canvasSummaryButton]}>
        <QuantityFigures
          usage={usage}
          areaMm2={areaMm2}
          areaLabel={strings.tiling.thisSurface(wall)}
          countLabel={
            isPhone
              ? strings.tiling.inRoom
              : strings.tiling.wholeRoom(product.name)
          }
        />
        <ChevronRight size={sizes.icon} color={colors.textSecondary} />
      </Touchable>
      <ConsumptionCheck editor={editor} productId={product.id} />
      <QuantitiesDialog
        isVisible={isDialogVisible}
        editor={editor}
        usages={usages}
        onClose={() => setIsDialogVisible(false)}
      />
    </View>
  );
}
