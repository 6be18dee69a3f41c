import Svg, {G, Path, Rect} from 'react-native-svg';
import {getWallOpenings} from 'domain/room/openings';
import strings from 'localization/en';
import {colors} from 'theme';
import {DrawingLabel} from '../common/DrawingLabel';
import {LABEL_HEIGHT_PX, getLabelWidth} from '../common/labelLayout';
import {getViewportTransform} from '../common/viewport';
import {OpeningElevation} from '../elevation/OpeningElevation';
import {toScreenRectangle} from '../elevation/elevationViewport';
import {RoomShell} from '../room/RoomShell';
import {PlanSymbol} from '../symbols/PlanSymbol';
import {FaceTiles, getSheetTransform} from './FaceTiles';
import {FixtureOutlines} from './FixtureOutlines';
import {SheetDimensions} from './SheetDimensions';
import {formatPolygonsPath, getPatternTransform} from './tilePaths';
import {FACE_GAP_MM, getSheetMarks, offsetBounds} from './tilingSheet';

const FACE_LABEL_GAP_PX = 14;

function BoxingLabel({x, y, width, height}) {
  const text = strings.tiling.boxing;
  if (
    Math.min(width, height) < LABEL_HEIGHT_PX ||
    Math.max(width, height) < 2 * getLabelWidth(text)
  ) {
    return null;
  }
  const angleDeg = width < getLabelWidth(text) ? -90 : 0;
  return (
    <G
      transform={`translate(${x + width / 2} ${y + height / 3}) rotate(${angleDeg})`}>
      <Rect
        x={-getLabelWidth(text) / 2}
        y={-LABEL_HEIGHT_PX / 2}
        width={getLabelWidth(text)}
        height={LABEL_HEIGHT_PX}
        rx={6}
        fill={colors.surface}
        fillOpacity={0.9}
      />
      <DrawingLabel x={0} y={0} text={text} />
    </G>
  );
}

/** The label stands upright when it would reach the next face's. */
function UnfoldedLabel({x, y, width, text, scale}) {
  const isUpright = width + FACE_GAP_MM * scale < getLabelWidth(text);
  const gapPx = isUpright ? getLabelWidth(text) / 2 : FACE_LABEL_GAP_PX;
  return (
    <DrawingLabel
      x={x + width / 2}
      y={y - gapPx}
      text={text}
      angleDeg={isUpright ? -90 : 0}
    />
  );
}

function FaceOutline({placedFace: {face, offset, isUnfolded}, viewport}) {
  const rectangle = toScreenRectangle(
    viewport,
    offsetBounds(face.bounds, offset),
  );
  return (
    <G>
      <Rect
        {...rectangle}
        fill="none"
        stroke={colors.wall}
        strokeWidth={face.kind === 'wall' ? 2.5 : 1.25}
      />
      {face.kind === 'front' && <BoxingLabel {...rectangle} />}
      {isUnfolded && (
        <UnfoldedLabel
          {...rectangle}
          text={strings.tiling.faces[face.kind]}
          scale={viewport.scale}
        />
      )}
    </G>
  );
}

function WallStructure({sheet, viewport}) {
  return (
    <G>
      {getWallOpenings(sheet.design.openings, sheet.wall.id).map(opening => (
        <OpeningElevation
          key={opening.id}
          opening={opening}
          viewport={viewport}
        />
      ))}
      {sheet.placedFaces.map(placedFace => (
        <FaceOutline
          key={placedFace.face.id}
          placedFace={placedFace}
          viewport={viewport}
        />
      ))}
    </G>
  );
}

function FloorStructure({sheet: {design}, viewport}) {
  return (
    <G>
      <G transform={getViewportTransform(viewport)}>
        {design.items
          .filter(item => item.category === 'obstacle' && item.bottomMm === 0)
          .map(item => (
            <G
              key={item.id}
              transform={`translate(${item.centre.x} ${item.centre.y}) rotate(${item.angleDeg})`}>
              <PlanSymbol item={item} scale={viewport.scale} />
            </G>
          ))}
      </G>
      <RoomShell
        outline={design.outline}
        openings={design.openings}
        viewport={viewport}
        hasDimensions
      />
    </G>
  );
}

function PieceHighlight({sheet, viewport, selectedTile: {region, piece}}) {
  const {offset} = sheet.placedFaces.find(({face}) =>
    face.regions.includes(region),
  );
  return (
    <Path
      transform={`${getSheetTransform(viewport, sheet.ySign, offset)} ${getPatternTransform(region.pattern)}`}
      d={formatPolygonsPath([piece.polygon])}
      fill={colors.selection}
      fillOpacity={0.3}
      fillRule="evenodd"
      stroke={colors.selection}
      strokeWidth={2.5 / viewport.scale}
      strokeLinejoin="round"
    />
  );
}

/**
 * The tiling plan of one surface. The area with `areaId` has its setting out
 * dimensioned; `selectedTile` is a cut piece from findSheetTile.
 */
export function TilingDrawing({
  sheet,
  viewport,
  width,
  height,
  areaId = null,
  selectedTile = null,
}) {
  const Structure = sheet.wall ? WallStructure : FloorStructure;
  return (
    <Svg width={width} height={height}>
      {sheet.placedFaces.map(({face, offset}) => (
        <FaceTiles
          key={face.id}
          face={face}
          offsetX={offset.x}
          offsetY={offset.y}
          ySign={sheet.ySign}
          photoUris={sheet.photoUris}
          viewport={viewport}
          width={width}
          height={height}
        />
      ))}
      <FixtureOutlines sheet={sheet} viewport={viewport} />
      <Structure sheet={sheet} viewport={viewport} />
      {selectedTile && (
        <PieceHighlight
          sheet={sheet}
          viewport={viewport}
          selectedTile={selectedTile}
        />
      )}
      <SheetDimensions
        sheet={sheet}
        viewport={viewport}
        marks={getSheetMarks(sheet, areaId)}
      />
    </Svg>
  );
}
