import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {getBounds} from 'domain/geometry/polygon';
import {scaleVector} from 'domain/geometry/vector';
import {getTextureImageId} from 'domain/imageFiles';
import {colors} from 'theme';
import {CutMarks} from './CutMarks';
import {RegionFill} from './RegionFill';
import {formatPolygonsPath} from './tilePaths';
import {offsetBounds} from './tilingSheet';

export function getSheetTransform({scale, offsetX, offsetY}, ySign, offset) {
  return `translate(${offsetX} ${offsetY}) scale(${scale} ${scale * ySign}) translate(${offset.x} ${offset.y})`;
}

/** One face's tiles with its cuts marked. Only what lies within width × height px is drawn. */
export const FaceTiles = memo(function FaceTilesGroup({
  face,
  offsetX,
  offsetY,
  ySign,
  photoUris,
  viewport,
  width,
  height,
}) {
  const {scale} = viewport;
  const offset = {x: offsetX, y: offsetY};
  const screenCorners = [
    {x: 0, y: 0},
    {x: width, y: height},
  ].map(({x, y}) => ({
    x: (x - viewport.offsetX) / scale,
    y: (ySign * (y - viewport.offsetY)) / scale,
  }));
  const visibleBounds = offsetBounds(
    getBounds(screenCorners),
    scaleVector(offset, -1),
  );
  return (
    <G transform={getSheetTransform(viewport, ySign, offset)}>
      <Path
        d={formatPolygonsPath(face.barePolygons)}
        fill={colors.surface}
        fillRule="evenodd"
      />
      {face.regions.map(region => (
        <G key={region.id}>
          <RegionFill
            region={region}
            ySign={ySign}
            photoUri={photoUris[getTextureImageId(region.product)]}
            scale={scale}
            visibleBounds={visibleBounds}
          />
          <CutMarks
            region={region}
            ySign={ySign}
            scale={scale}
            visibleBounds={visibleBounds}
          />
        </G>
      ))}
    </G>
  );
});
