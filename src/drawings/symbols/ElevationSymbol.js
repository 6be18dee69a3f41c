import {SymbolParts} from './SymbolParts';

/**
 * An item straight on, in mm from its top-left corner. `view` is 'front', or
 * 'left' or 'right' for the side of the picture that the item's back is on.
 */
export function ElevationSymbol({item, view, scale}) {
  const isFront = view === 'front';
  const isFlipped = isFront ? item.isMirrored : view === 'right';
  const transform = isFlipped
    ? `translate(${isFront ? item.widthMm : item.depthMm} 0) scale(-1 1)`
    : undefined;
  return (
    <SymbolParts
      item={item}
      view={isFront ? 'front' : 'side'}
      scale={scale}
      transform={transform}
    />
  );
}
