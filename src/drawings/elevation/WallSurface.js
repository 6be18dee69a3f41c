import {memo, useId} from 'react';
import {ClipPath, Defs, G, Rect} from 'react-native-svg';
import {ElevationSymbol} from 'drawings/symbols/ElevationSymbol';
import {TileFill} from 'drawings/tiling/TileFill';
import {colors} from 'theme';
import {OpeningElevation} from './OpeningElevation';
import {FRAME_WIDTH_PX} from './elevationLayout';
import {toScreenRectangle} from './elevationViewport';

// Tiles are faded so that lines and labels stay legible over a dark one.
const TILE_FADE_OPACITY = 0.45;

function ProjectedItem({projection: {item, view, bounds}, viewport}) {
  const {x, y, width} = toScreenRectangle(viewport, bounds);
  const isBack = view === 'back';
  // An item at an angle to the wall is stretched to the width that it covers.
  const scaleX =
    width / (view === 'front' || isBack ? item.widthMm : item.depthMm);
  const transform = isBack
    ? `translate(${x + width} ${y}) scale(${-scaleX} ${viewport.scale})`
    : `translate(${x} ${y}) scale(${scaleX} ${viewport.scale})`;
  return (
    <G transform={transform}>
      <ElevationSymbol
        item={item}
        view={isBack ? 'front' : view}
        scale={viewport.scale}
      />
    </G>
  );
}

/** The wall itself: tiles, openings and items, without annotation. */
export const WallSurface = memo(function WallSurfaceGroup({
  design,
  elevation,
  viewport,
}) {
  const clipId = useId();
  const {wall, ceilingHeightMm, openings, conflictOpeningIds, projections} =
    elevation;
  const {scale, offsetX, offsetY} = viewport;
  const rectangle = toScreenRectangle(viewport, {
    minX: 0,
    minY: 0,
    maxX: wall.lengthMm,
    maxY: ceilingHeightMm,
  });
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...rectangle} />
        </ClipPath>
      </Defs>
      <Rect
        {...rectangle}
        stroke={colors.wall}
        strokeWidth={2 * FRAME_WIDTH_PX}
      />
      <Rect {...rectangle} fill={colors.background} />
      <G
        transform={`translate(${offsetX} ${offsetY}) scale(${scale} ${-scale})`}>
        <TileFill
          design={design}
          surfaceId={wall.id}
          scale={scale}
          hasTexture={false}
        />
      </G>
      <Rect
        {...rectangle}
        fill={colors.surface}
        fillOpacity={TILE_FADE_OPACITY}
      />
      <G clipPath={`url(#${clipId})`}>
        {openings.map(opening => (
          <OpeningElevation
            key={opening.id}
            opening={opening}
            viewport={viewport}
            hasConflict={conflictOpeningIds.includes(opening.id)}
          />
        ))}
        {projections.map(projection => (
          <ProjectedItem
            key={projection.item.id}
            projection={projection}
            viewport={viewport}
          />
        ))}
      </G>
    </G>
  );
});
