import {G, Polygon} from 'react-native-svg';
import {getClearanceZone} from 'domain/placement/clearance';
import {findDesignConflicts} from 'domain/placement/conflicts';
import {getFamily, getRootItem} from 'domain/placement/family';
import {getGapLines} from 'domain/placement/gaps';
import {findBlockingItems} from 'domain/placement/spans';
import {DimensionLines} from 'drawings/common/DimensionLine';
import {
  formatPoints,
  getViewportTransform,
  toScreenPoint,
} from 'drawings/common/viewport';
import {colors} from 'theme';
import {ItemOutline, PlanItems} from './PlanItems';

function ClearanceZone({zone, scale}) {
  const color = zone.isBlocked ? colors.warning : colors.selection;
  return (
    <Polygon
      testID="clearance-zone"
      points={formatPoints(zone.polygon)}
      fill={color}
      fillOpacity={0.1}
      stroke={color}
      strokeWidth={1.25 / scale}
      strokeDasharray={[5 / scale, 4 / scale]}
    />
  );
}

/** Marks the selected item: its outline, and the clearance zone and gaps of its family. */
export function SelectionMarks({design, item, viewport}) {
  const {items, outline} = design;
  const root = getRootItem(items, item);
  // The plan already outlines a conflict in red.
  const hasConflict = findDesignConflicts(design).some(
    conflict => conflict.placementId === item.id,
  );
  const zone = getClearanceZone(item, design) ?? getClearanceZone(root, design);
  const dimensions = getGapLines(
    root,
    outline,
    findBlockingItems(getFamily(items, root), items),
  ).map(({start, end, lengthMm}) => ({
    start: toScreenPoint(viewport, start),
    end: toScreenPoint(viewport, end),
    label: lengthMm,
    variant: 'selected',
  }));
  return (
    <G>
      <G transform={getViewportTransform(viewport)}>
        {zone && <ClearanceZone zone={zone} scale={viewport.scale} />}
        {!hasConflict && <ItemOutline item={item} scale={viewport.scale} />}
      </G>
      <DimensionLines dimensions={dimensions} />
    </G>
  );
}

/** Shows the items of a refused edit in red, where they would have gone. */
export function RefusalMarks({items, viewport}) {
  return (
    <G transform={getViewportTransform(viewport)}>
      <G opacity={0.8}>
        <PlanItems items={items} scale={viewport.scale} />
      </G>
      <ItemOutline item={items[0]} scale={viewport.scale} isConflict />
    </G>
  );
}
