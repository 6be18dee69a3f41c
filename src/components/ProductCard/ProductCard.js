import {memo} from 'react';
import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {getSalesUnit} from 'domain/pricing/salesUnit';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {ProductPicture} from './ProductPicture';
import {styles} from './styles';

export const COMPACT_CARD_SIZE = {width: 148, height: 124};

/**
 * A product's picture, name, size and price. A regular card takes its width
 * from `style`. Without `onPress` it handles no touches, so it can be dragged.
 */
export const ProductCard = memo(function ProductCardView({
  product,
  onPress,
  size = 'regular',
  isSelected = false,
  isDisabled = false,
  hasPrice = true,
  style,
  ...viewProps
}) {
  const formatPrice = useFormatMoney();
  const isCompact = size === 'compact';
  const {unit, unitPrice} = getSalesUnit(product);
  const sizeText = strings.catalogue.formatCardSize(product);
  const priceText = formatPrice(unitPrice, {isCompact: true});
  const unitText =
    unitPrice === null || isCompact
      ? ''
      : strings.catalogue.formatPriceUnit(unit);
  const label = [product.name, sizeText, hasPrice && priceText + unitText]
    .filter(Boolean)
    .join(', ');
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && {
    onPress: () => onPress(product),
    disabled: isDisabled,
  };

  return (
    <Container
      accessible
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      {...pressProps}
      {...viewProps}
      style={[
        styles.card,
        isCompact && COMPACT_CARD_SIZE,
        isSelected && styles.selectedCard,
        isDisabled && styles.disabledCard,
        style,
      ]}>
      <ProductPicture
        product={product}
        style={isCompact ? styles.compactPicture : styles.cardPicture}
      />
      <View style={isCompact ? styles.compactDetails : styles.details}>
        <Text
          variant={isCompact ? 'caption' : 'label'}
          weight="medium"
          numberOfLines={isCompact ? 1 : 2}>
          {product.name}
        </Text>
        {!isCompact && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {strings.catalogue.formatSource(product)}
          </Text>
        )}
        <View style={styles.priceRow}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.size}>
            {sizeText}
          </Text>
          {hasPrice && (
            <Text
              variant={isCompact ? 'caption' : 'label'}
              weight={unitPrice === null ? 'regular' : 'semiBold'}
              color={unitPrice === null ? 'textSecondary' : 'primary'}
              numberOfLines={1}>
              {priceText}
              <Text variant="caption" color="textSecondary">
                {unitText}
              </Text>
            </Text>
          )}
        </View>
      </View>
    </Container>
  );
});
