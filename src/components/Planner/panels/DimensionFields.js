import {View} from 'react-native';
import {FieldRow} from 'common/Field/FieldRow';
import {Notice} from 'common/Notice/Notice';
import {NumberField} from 'common/NumberField/NumberField';
import {BACK, LEFT, getWallDistances} from 'domain/placement/gaps';
import {getMinSize, resizeItem} from 'domain/placement/itemEdits';
import {findItem} from 'domain/placement/items';
import {
  getChildOffset,
  setChildOffset,
  setMountingHeight,
  setWallDistance,
} from 'domain/placement/moveEdits';
import {isGlassPanel} from 'domain/placement/slots';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {getRefusalMessage} from '../usePlannerEdits';
import {styles} from './styles';

const text = strings.planner.panel;

const SIZE_FIELDS = [
  {field: 'widthMm', label: text.width},
  {field: 'depthMm', label: text.depth},
  {field: 'heightMm', label: text.height},
];

function canSlideOnParent(item, parent) {
  return (
    parent !== null &&
    item.angleDeg === parent.angleDeg &&
    (item.category !== 'enclosure' || isGlassPanel(item))
  );
}

/** The item's size and position. Each keystroke moves the item, and each finished value is one undo step. */
export function DimensionFields({design, item, edits, attempt, isReadOnly}) {
  const {hasSidePanel} = useLayout();
  const {leftMm, backMm} = getWallDistances(item, design.outline);
  const parent = findItem(design.items, item.parentId);
  const refusal = attempt?.isTyping ? attempt.refusal : null;

  function renderField(label, value, edit, min = 0) {
    return (
      <NumberField
        key={label}
        label={label}
        unit={strings.common.millimetres}
        value={value}
        min={min}
        disabled={isReadOnly}
        onChange={typedValue =>
          edits.applyTypedEdit(item.id, currentDesign =>
            edit(currentDesign, typedValue),
          )
        }
        onInvalid={edits.revertTypedEdit}
        onCommit={() => edits.finishTypedEdit(refusal)}
      />
    );
  }

  return (
    <View style={styles.fields}>
      <FieldRow>
        {SIZE_FIELDS.map(({field, label}) =>
          renderField(
            label,
            item[field],
            (current, sizeMm) => resizeItem(current, item.id, field, sizeMm),
            getMinSize(item),
          ),
        )}
      </FieldRow>
      <FieldRow>
        {renderField(text.fromLeftWall, leftMm, (current, distanceMm) =>
          setWallDistance(current, item.id, LEFT, distanceMm),
        )}
        {renderField(text.fromBackWall, backMm, (current, distanceMm) =>
          setWallDistance(current, item.id, BACK, distanceMm),
        )}
      </FieldRow>
      <FieldRow>
        {renderField(text.aboveFloor, item.bottomMm, (current, heightMm) =>
          setMountingHeight(current, item.id, heightMm),
        )}
        {canSlideOnParent(item, parent) ? (
          renderField(
            text.childOffset(parent.category),
            getChildOffset(parent, item),
            (current, offsetMm) => setChildOffset(current, item.id, offsetMm),
          )
        ) : (
          <View />
        )}
      </FieldRow>
      {/* A sheet has no room for the message, so the plan shows it. */}
      {refusal && hasSidePanel && (
        <Notice tone="error" message={getRefusalMessage(refusal)} />
      )}
    </View>
  );
}
