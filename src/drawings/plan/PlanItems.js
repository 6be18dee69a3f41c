import {memo} from 'react';
import {G, Polygon} from 'react-native-svg';
import {formatPoints} from 'drawings/common/viewport';
import {PlanSymbol} from 'drawings/symbols/PlanSymbol';
import {colors} from 'theme';

const OUTLINE_WIDTH_PX = 3;
const CONFLICT_FILL_OPACITY = 0.18;

// resolveItem builds new items on every edit, but from the same records.
function isSameDrawing(previous, next) {
  return (
    previous.scale === next.scale &&
    previous.item.placement === next.item.placement &&
    previous.item.product === next.item.product &&
    previous.item.angleDeg === next.item.angleDeg
  );
}

const PlanItem = memo(function PlanItemGroup({item, scale}) {
  return (
    <G
      testID={`plan-item-${item.shape.id}`}
      transform={`translate(${item.centre.x} ${item.centre.y}) rotate(${item.angleDeg})`}>
      <PlanSymbol item={item} scale={scale} />
    </G>
  );
}, isSameDrawing);

/** Draws items in mm, as seen from above. `scale` is px per mm and sizes the strokes. */
export function PlanItems({items, scale}) {
  return [...items]
    .sort((a, b) => a.bottomMm - b.bottomMm || a.topMm - b.topMm)
    .map(item => <PlanItem key={item.id} item={item} scale={scale} />);
}

/** Outlines a footprint, in mm. A conflict is also dashed and filled, so that colour is not its only signal. */
export function ItemOutline({item, scale, isConflict = false}) {
  return (
    <Polygon
      testID={isConflict ? 'conflict-outline' : 'selection-outline'}
      points={formatPoints(item.footprint)}
      fill={isConflict ? colors.error : 'none'}
      fillOpacity={CONFLICT_FILL_OPACITY}
      stroke={isConflict ? colors.error : colors.selection}
      strokeWidth={OUTLINE_WIDTH_PX / scale}
      strokeDasharray={isConflict ? [9 / scale, 4 / scale] : undefined}
      strokeLinejoin="round"
    />
  );
}
