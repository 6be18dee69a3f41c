import {SymbolParts} from './SymbolParts';

/**
 * An item from above, in mm, centred on the origin with its back at the top.
 * `scale` is px per mm, and only sizes the strokes.
 */
export function PlanSymbol({item, scale}) {
  const transform = `scale(${item.isMirrored ? -1 : 1} 1) translate(${-item.widthMm / 2} ${-item.depthMm / 2})`;
  return (
    <SymbolParts item={item} view="plan" scale={scale} transform={transform} />
  );
}
