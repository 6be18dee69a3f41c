import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {getSalesUnit} from 'domain/pricing/salesUnit';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {ProductPicture} from '../ProductCard/ProductPicture';
import {styles} from './styles';

/** The product as the form has it now. */
export function ProductPreview({product, photoUri}) {
  const formatPrice = useFormatMoney();
  const {unit, unitPrice} = getSalesUnit(product);
  const {form, formatPriceUnit, formatFullSize} = strings.catalogue;
  return (
    <View role="group" aria-label={form.preview} style={styles.preview}>
      <ProductPicture
        product={product}
        photoUri={photoUri}
        style={styles.previewPicture}
      />
      <View style={styles.fill}>
        <Text variant="label" weight="medium" numberOfLines={2}>
          {product.name || strings.shapes[product.shapeId]}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatFullSize(product)}
        </Text>
        <Text
          variant="label"
          weight="semiBold"
          color={unitPrice === null ? 'textSecondary' : 'primary'}>
          {formatPrice(unitPrice)}
          {unitPrice !== null && formatPriceUnit(unit)}
        </Text>
      </View>
    </View>
  );
}
