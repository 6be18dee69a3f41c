import {GestureHint} from 'common/GestureHint/GestureHint';
import {getFamily, getRootItem} from 'domain/placement/family';
import strings from 'localization/en';

function getHintName({items}, selectedItem, category) {
  if (selectedItem) {
    return getFamily(items, getRootItem(items, selectedItem)).length > 1
      ? 'stack'
      : 'move';
  }
  if (category === 'tile') {
    return 'tile';
  }
  return items.length === 0 ? 'add' : 'zoom';
}

/** Shows the hint for the gesture that is most useful now, once per account. */
export function PlannerHint({design, selectedItem, category}) {
  const name = getHintName(design, selectedItem, category);
  return (
    <GestureHint
      key={name}
      hintId={`planner.${name}`}
      text={strings.planner.hints[name]}
    />
  );
}
