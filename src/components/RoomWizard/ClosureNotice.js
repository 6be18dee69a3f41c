import {Notice} from 'common/Notice/Notice';
import {getWallLabel} from 'domain/room/outline';
import strings from 'localization/en';

const text = strings.roomWizard.closure;

function OpenRoomNotice({walls, closure: {gapMm, adjustedWalls}, onAdjust}) {
  const label = getWallLabel(walls.length - 1);
  const message = text.open(gapMm, label);
  return adjustedWalls ? (
    <Notice
      tone="error"
      message={message}
      actionLabel={text.adjust(label)}
      onAction={onAdjust}
    />
  ) : (
    <Notice tone="error" message={`${message} ${text.cannotAdjust}`} />
  );
}

/** Says why the walls do not form a room, and offers the remedy where there is one. */
export function ClosureNotice({
  evaluation: {walls, closure},
  onAdjust,
  onReverse,
}) {
  switch (closure.status) {
    case 'open':
      return (
        <OpenRoomNotice walls={walls} closure={closure} onAdjust={onAdjust} />
      );
    case 'crossing':
      return (
        <Notice
          tone="error"
          message={text.crossing(...closure.wallIndices.map(getWallLabel))}
        />
      );
    case 'anticlockwise':
      return (
        <Notice
          tone="warning"
          message={text.anticlockwise}
          actionLabel={text.reverse}
          onAction={onReverse}
        />
      );
    case 'impossible':
      return <Notice tone="error" message={text.impossible} />;
    default:
      return null;
  }
}
