import {memo} from 'react';
import Svg from 'react-native-svg';
import {fitRoomViewport} from 'drawings/room/roomViewport';
import {PlanLayers} from './PlanLayers';

const THUMBNAIL_PADDING_PX = 6;
const DIMENSION_PADDING_PX = 44;

/** A static plan, fitted to `width` × `height`. `children(viewport)` can draw over it. */
export const PlanDrawing = memo(function PlanDrawingSvg({
  design,
  width,
  height,
  isThumbnail = false,
  children,
}) {
  const paddingPx = isThumbnail ? THUMBNAIL_PADDING_PX : DIMENSION_PADDING_PX;
  const viewport = fitRoomViewport(
    design.outline,
    design.openings,
    {width, height},
    paddingPx,
  );
  return (
    <Svg width={width} height={height}>
      <PlanLayers
        design={design}
        viewport={viewport}
        isThumbnail={isThumbnail}
      />
      {children?.(viewport)}
    </Svg>
  );
});
