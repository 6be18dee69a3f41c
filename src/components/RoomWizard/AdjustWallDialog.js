import {ConfirmDialog} from 'common/Modal/ConfirmDialog';
import {getWallLabel} from 'domain/room/outline';
import strings from 'localization/en';
import {SummaryRow} from './SummaryRow';

const text = strings.roomWizard;

const formatLastLength = walls => text.length(walls.at(-1).lengthMm);
const formatLastAngle = walls => text.angle(walls.at(-2).angleDeg);

/** Shows the length and angle that would close the room, before they are applied. */
export function AdjustWallDialog({walls, adjustedWalls, onConfirm, onCancel}) {
  const label = getWallLabel(walls.length - 1);
  return (
    <ConfirmDialog
      isVisible
      title={text.closure.adjustTitle(label)}
      message={text.closure.adjustMessage}
      confirmLabel={text.closure.apply}
      onConfirm={onConfirm}
      onCancel={onCancel}>
      <SummaryRow
        label={text.fieldLabels.wallLength(label)}
        value={text.closure.change(
          formatLastLength(walls),
          formatLastLength(adjustedWalls),
        )}
      />
      <SummaryRow
        label={text.cornerName(getWallLabel(walls.length - 2), label)}
        value={text.closure.change(
          formatLastAngle(walls),
          formatLastAngle(adjustedWalls),
        )}
      />
    </ConfirmDialog>
  );
}
