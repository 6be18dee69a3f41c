import {Notice} from 'common/Notice/Notice';
import {openDoorOutwards} from 'domain/placement/remedies';
import {findDoorOverWcZone} from 'domain/placement/warnings';
import strings from 'localization/en';

/** Says when a door swings over the space in front of the selected WC. */
export function DoorSwingNotice({design, item, edits, isReadOnly}) {
  const door = findDoorOverWcZone(item, design);
  if (!door) {
    return null;
  }
  return (
    <Notice
      message={strings.planner.panel.doorOverWcZone}
      actionLabel={isReadOnly ? null : strings.planner.remedies.openOutwards()}
      onAction={() => edits.commitEdit(() => openDoorOutwards(door))}
    />
  );
}
