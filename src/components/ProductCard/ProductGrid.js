import {useEffect, useMemo, useRef} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {MAX_FONT_SCALE, spacing} from 'theme';
import {ProductCard} from './ProductCard';
import {PICTURE_ASPECT_RATIO, styles} from './styles';

const MIN_CARD_WIDTH = 160;
const DETAILS_HEIGHT = 100;
const CARD_GAP = spacing.md;

function VirtualizedGrid({
  width,
  inset,
  products,
  scrollKey,
  selectedProductId,
  onPress,
  emptyState,
}) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rowWidth = width - 2 * inset + CARD_GAP;
  const columnCount = Math.max(
    2,
    Math.floor(rowWidth / (MIN_CARD_WIDTH * fontScale + CARD_GAP)),
  );
  const cardWidth = Math.floor(rowWidth / columnCount - CARD_GAP);
  const cardHeight = Math.round(
    cardWidth / PICTURE_ASPECT_RATIO + DETAILS_HEIGHT * fontScale,
  );
  const rowHeight = cardHeight + CARD_GAP;
  const cardStyle = useMemo(
    () => ({width: cardWidth, height: cardHeight, marginBottom: CARD_GAP}),
    [cardWidth, cardHeight],
  );

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [scrollKey]);

  return (
    <FlatList
      ref={listRef}
      // FlatList cannot change numColumns without remounting.
      key={columnCount}
      data={products}
      numColumns={columnCount}
      keyExtractor={product => product.id}
      renderItem={({item: product}) => (
        <ProductCard
          product={product}
          isSelected={product.id === selectedProductId}
          onPress={onPress}
          style={cardStyle}
        />
      )}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={{gap: CARD_GAP}}
      contentContainerStyle={[styles.gridContent, {paddingHorizontal: inset}]}
    />
  );
}

/**
 * Fills its parent with product cards, and renders only those near the visible
 * rows. It scrolls back to the top when `scrollKey` changes.
 */
export function ProductGrid({inset = 0, ...gridProps}) {
  return (
    <MeasuredView>
      {({width}) => (
        <VirtualizedGrid {...gridProps} width={width} inset={inset} />
      )}
    </MeasuredView>
  );
}
