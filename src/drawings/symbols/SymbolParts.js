import {G, Path} from 'react-native-svg';
import {FINISHES} from 'domain/catalogue/finishes';
import {getBrightness} from 'domain/tiling/appearance';
import {colors} from 'theme';
import {SYMBOLS_BY_SHAPE_ID} from './shapeSymbols';

const OUTLINE_WIDTH_PX = 1.3;
const DETAIL_WIDTH_PX = 0.9;
/** Lines become thinner below this many px per mm, so that thumbnails stay light. */
const FULL_STROKE_SCALE = 0.12;
const DARK_BRIGHTNESS = 0.45;

/** A finish that the user chose comes first, then the product's own colour. */
function getItemColour({placement, product, finish}) {
  const finishColour = FINISHES[finish]?.colour ?? colors.surface;
  return placement?.finish ? finishColour : (product?.colour ?? finishColour);
}

function getStyles(item, pixelMm) {
  const colour = getItemColour(item);
  const isDark = getBrightness(colour) < DARK_BRIGHTNESS;
  // Chrome is too pale to read as a thin solid shape.
  const metalColour =
    colour === FINISHES.chrome.colour ? colors.outlineLight : colour;
  const outline = {
    stroke: colors.outline,
    strokeWidth: OUTLINE_WIDTH_PX * pixelMm,
  };
  const detail = {
    fill: 'none',
    stroke: colors.outlineLight,
    strokeWidth: DETAIL_WIDTH_PX * pixelMm,
  };
  const isTintedCeramic =
    item.shape.finishGroup === 'ceramic' && colour !== colors.surface;
  return {
    body: {...outline, fill: colour},
    ceramic: {...outline, fill: colors.surface},
    bowl: {
      ...detail,
      fill: colors.water,
      fillOpacity: isTintedCeramic ? 0.2 : 1,
    },
    glass: {...outline, fill: colors.glass, fillOpacity: 0.35},
    pane: {...detail, stroke: colors.outline, fill: colors.glass},
    mirror: {...outline, fill: colors.glass},
    overhead: {...detail, fill: colors.surface, fillOpacity: 0.6},
    metal: {
      ...detail,
      stroke: metalColour,
      strokeWidth: pixelMm / 2,
      fill: metalColour,
    },
    hose: {fill: 'none', stroke: metalColour, strokeWidth: 12},
    handle: {fill: isDark ? colors.border : colors.outline},
    detail,
    faint: {...detail, strokeOpacity: 0.4},
  };
}

/** Draws one view of the item's symbol, in mm from its top-left corner. */
export function SymbolParts({item, view, scale, transform}) {
  const styles = getStyles(
    item,
    1 / Math.max(scale, (scale + FULL_STROKE_SCALE) / 2),
  );
  const size = {
    width: item.widthMm,
    depth: item.depthMm,
    height: item.heightMm,
  };
  return (
    <G transform={transform} strokeLinejoin="round">
      {SYMBOLS_BY_SHAPE_ID[item.shape.id]
        [view](size)
        .map(
          ([style, pathData], index) =>
            pathData !== '' && (
              <Path key={index} d={pathData} {...styles[style]} />
            ),
        )}
    </G>
  );
}
