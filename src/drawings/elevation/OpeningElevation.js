import {G, Path, Rect} from 'react-native-svg';
import {getOpeningBounds} from 'domain/room/openings';
import {formatPolylinePath} from 'drawings/common/viewport';
import {colors} from 'theme';
import {toScreenRectangle} from './elevationViewport';

const FRAME_WIDTH_MM = 45;
const HANDLE_HEIGHT_MM = 1000;
const HANDLE_LENGTH_MM = 110;

function insetRectangle({x, y, width, height}, insetPx) {
  return {
    x: x + insetPx,
    y: y + insetPx,
    width: Math.max(width - 2 * insetPx, 0),
    height: Math.max(height - 2 * insetPx, 0),
  };
}

function DoorDetails({opening, rectangle: {x, y, width, height}, scale}) {
  const [hingeX, latchX] =
    opening.hingeSide === 'left' ? [x, x + width] : [x + width, x];
  const towardsHinge = Math.sign(hingeX - latchX) * scale;
  const handleX = latchX + towardsHinge * FRAME_WIDTH_MM;
  const handleY = y + height - Math.min(HANDLE_HEIGHT_MM * scale, height / 2);
  // By drawing convention the dashed lines meet at the hinged edge.
  const swingLines = [
    {x: latchX, y},
    {x: hingeX, y: y + height / 2},
    {x: latchX, y: y + height},
  ];
  return (
    <G fill="none">
      {opening.swing !== 'sliding' && (
        <Path
          d={formatPolylinePath(swingLines)}
          stroke={colors.border}
          strokeDasharray="6 4"
        />
      )}
      <Path
        d={formatPolylinePath([
          {x: handleX, y: handleY},
          {x: handleX + towardsHinge * HANDLE_LENGTH_MM, y: handleY},
        ])}
        stroke={colors.outline}
        strokeWidth={Math.max(18 * scale, 1)}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A door or window seen straight on, from inside the room. */
export function OpeningElevation({opening, viewport, hasConflict = false}) {
  const rectangle = toScreenRectangle(viewport, getOpeningBounds(opening));
  return (
    <G>
      <Rect
        {...rectangle}
        fill={colors.surface}
        stroke={hasConflict ? colors.error : colors.outline}
        strokeWidth={hasConflict ? 2.5 : 1.25}
      />
      {opening.type === 'door' ? (
        <DoorDetails
          opening={opening}
          rectangle={rectangle}
          scale={viewport.scale}
        />
      ) : (
        <Rect
          {...insetRectangle(rectangle, FRAME_WIDTH_MM * viewport.scale)}
          fill={colors.glass}
          stroke={colors.outlineLight}
        />
      )}
    </G>
  );
}
