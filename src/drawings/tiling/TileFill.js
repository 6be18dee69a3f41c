import {G} from 'react-native-svg';
import {getFrontRegions, getSurfaceLayout} from 'domain/tiling/surfaceLayout';
import {RegionFill} from './RegionFill';

/**
 * A surface's tiles, in mm: plan coordinates for the floor, and x from the left
 * end with y up for a wall. `scale` is px per mm.
 */
export function TileFill({design, surfaceId, scale, hasTexture = true}) {
  return (
    <G>
      {getFrontRegions(getSurfaceLayout(design, surfaceId)).map(region => (
        <RegionFill
          key={region.id}
          region={region}
          scale={scale}
          hasTexture={hasTexture}
        />
      ))}
    </G>
  );
}
