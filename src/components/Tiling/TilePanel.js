import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {ChipRow} from 'common/Chip/ChipRow';
import {Divider} from 'common/Divider/Divider';
import {Notice} from 'common/Notice/Notice';
import {Panel} from 'common/Panel/Panel';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {ProductPicture} from 'components/ProductCard/ProductPicture';
import {getSalesUnit} from 'domain/pricing/salesUnit';
import {getNetArea, getSurfaceLayout} from 'domain/tiling/surfaceLayout';
import {getTileSize} from 'domain/tiling/tileProduct';
import {useFormatMoney} from 'hooks/useFormatMoney';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {colors, sizes} from 'theme';
import {AreaFields} from './AreaFields';
import {LookButton} from './LookButton';
import {EveryWallButton} from './WallActions';
import {styles} from './styles';

const text = strings.tiling;

function TileHeader({product, isReadOnly, onPress}) {
  const formatPrice = useFormatMoney();
  const {unit, unitPrice} = getSalesUnit(product);
  const priceText =
    unitPrice === null
      ? strings.common.noPrice
      : text.formatUnitPrice(formatPrice(unitPrice), unit);
  const Container = isReadOnly ? View : Touchable;
  const pressProps = isReadOnly
    ? {}
    : {'aria-label': text.changeTile(product.name), onPress};
  return (
    <Container {...pressProps} style={styles.tileHeader}>
      <ProductPicture product={product} style={styles.tilePicture} />
      <View style={styles.fill}>
        <Text variant="heading" numberOfLines={2}>
          {product.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${text.formatTileSize(getTileSize(product))} · ${priceText}`}
        </Text>
      </View>
      {!isReadOnly && (
        <ChevronRight size={sizes.icon} color={colors.textSecondary} />
      )}
    </Container>
  );
}

/** The selected area's tile and settings. `summary` goes beneath the tile where the drawing has no room for it. */
export function TilePanel({editor, summary, onChangeTile, onAddArea}) {
  const {design, surfaceId, wall, areas, area, product, isReadOnly} = editor;
  const {hasSidePanel} = useLayout();
  const isHidden =
    getNetArea(getSurfaceLayout(design, surfaceId), area.id) === 0;
  return (
    <Panel
      footer={
        !isReadOnly &&
        (wall ? (
          <EveryWallButton editor={editor} />
        ) : (
          <LookButton editor={editor} />
        ))
      }>
      <View style={[styles.panelTop, hasSidePanel && styles.sidePanelTop]}>
        {areas.length > 1 && (
          <ChipRow
            options={areas.map(({id}, index) => ({
              value: id,
              label: text.formatAreaName(index),
            }))}
            value={area.id}
            onChange={editor.selectArea}
            contentStyle={styles.areaChips}
          />
        )}
        <TileHeader
          product={product}
          isReadOnly={isReadOnly}
          onPress={onChangeTile}
        />
      </View>
      {isHidden && <Notice tone="warning" message={text.hiddenArea} />}
      {summary}
      <AreaFields key={area.id} editor={editor} />
      {!isReadOnly && (
        <>
          <Divider />
          <View style={styles.buttons}>
            {wall && (
              <Button
                variant="secondary"
                icon={Plus}
                label={text.addArea}
                onPress={onAddArea}
              />
            )}
            {wall && <LookButton editor={editor} />}
            <Button
              variant="destructive"
              icon={Trash}
              label={text.removeArea}
              onPress={editor.removeArea}
            />
          </View>
        </>
      )}
    </Panel>
  );
}
