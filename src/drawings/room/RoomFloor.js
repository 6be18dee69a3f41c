import {Polygon} from 'react-native-svg';
import {formatPoints, toScreenPoints} from 'drawings/common/viewport';
import {colors} from 'theme';

export function RoomFloor({outline, viewport, fill = colors.surface}) {
  return (
    <Polygon
      points={formatPoints(toScreenPoints(viewport, outline.vertices))}
      fill={fill}
    />
  );
}
