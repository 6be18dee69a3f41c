import {useState} from 'react';
import {ConfirmDialog} from 'common/Modal/ConfirmDialog';
import {Notice} from 'common/Notice/Notice';
import {adjustLastWall, reverseDraftWalls} from 'domain/room/draft';
import {getWallLabel} from 'domain/room/outline';
import strings from 'localization/en';
import {SummaryRow} from './SummaryRow';

const text = strings.roomWizard;

function OpenRoomNotice({walls, closure: {gapMm, adjustedWalls}, onAdjust}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const label = getWallLabel(walls.length - 1);
  const message = text.closure.open(gapMm, label);
  if (!adjustedWalls) {
    return (
      <Notice
        tone="error"
        message={`${message} ${text.closure.cannotAdjust}`}
      />
    );
  }
  const [lengths, angles] = [
    [walls, adjustedWalls].map(candidate =>
      text.length(candidate.at(-1).lengthMm),
    ),
    [walls, adjustedWalls].map(candidate =>
      text.angle(candidate.at(-2).angleDeg),
    ),
  ];
  return (
    <>
      <Notice
        tone="error"
        message={message}
        actionLabel={text.closure.adjust(label)}
        onAction={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={text.closure.adjustTitle(label)}
        message={text.closure.adjustMessage}
        confirmLabel={text.closure.apply}
        onConfirm={onAdjust}
        onCancel={() => setIsConfirming(false)}>
        <SummaryRow
          label={text.fieldLabels.wallLength(label)}
          value={text.closure.change(...lengths)}
        />
        <SummaryRow
          label={text.cornerName(getWallLabel(walls.length - 2), label)}
          value={text.closure.change(...angles)}
        />
      </ConfirmDialog>
    </>
  );
}

/** Says why the walls do not form a room, and offers the remedy where there is one. */
export function ClosureNotice({
  draft,
  evaluation: {walls, closure},
  onChangeDraft,
}) {
  switch (closure.status) {
    case 'open':
      return (
        <OpenRoomNotice
          walls={walls}
          closure={closure}
          onAdjust={() => onChangeDraft(adjustLastWall(draft))}
        />
      );
    case 'crossing':
      return (
        <Notice
          tone="error"
          message={text.closure.crossing(
            ...closure.wallIndices.map(getWallLabel),
          )}
        />
      );
    case 'anticlockwise':
      return (
        <Notice
          tone="warning"
          message={text.closure.anticlockwise}
          actionLabel={text.closure.reverse}
          onAction={() => onChangeDraft(reverseDraftWalls(draft))}
        />
      );
    case 'impossible':
      return <Notice tone="error" message={text.closure.impossible} />;
    default:
      return null;
  }
}
