import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useAnimatedStyle} from 'react-native-reanimated';
import {IconButton} from 'common/IconButton/IconButton';
import {useZoom} from 'components/Zoom/useZoom';
import {AREA_EDGES, getEdgeTrack} from 'domain/tiling/areaEdges';
import {
  containsPoint,
  getAreaBounds,
  getSurfaceAreas,
  getWallBounds,
  isEmptyBounds,
} from 'domain/tiling/tileAreas';
import {TilingDrawing} from 'drawings/tiling/TilingDrawing';
import {
  findSheetTile,
  fitSheetViewport,
  getSheetBounds,
  toSheetPoint,
} from 'drawings/tiling/tilingSheet';
import strings from 'localization/en';
import {EdgeHandle} from './EdgeHandle';
import {PieceCard} from './PieceCard';
import {ZoomLayer} from '../Zoom/ZoomLayer';
import {canvasStyles as styles} from './canvasStyles';

function AreaHandles({editor, viewport, liveViewport}) {
  const {design, wall, area} = editor;
  const bounds = getAreaBounds(area, getWallBounds(design, wall));
  // The handles are positioned for `viewport`, so they are hidden during a pinch or pan.
  const visibilityStyle = useAnimatedStyle(() => {
    const {scale, offsetX, offsetY} = liveViewport.get();
    const isAtRest =
      scale === viewport.scale &&
      offsetX === viewport.offsetX &&
      offsetY === viewport.offsetY;
    return {opacity: isAtRest ? 1 : 0};
  });
  if (isEmptyBounds(bounds)) {
    return null;
  }
  return AREA_EDGES.map(edge => (
    <EdgeHandle
      key={edge}
      edge={edge}
      bounds={bounds}
      track={getEdgeTrack(design, wall, area, edge)}
      viewport={viewport}
      style={visibilityStyle}
      onMove={positionMm => editor.moveEdge(edge, positionMm)}
    />
  ));
}

function findAreaAt({design, wall}, point) {
  const wallBounds = getWallBounds(design, wall);
  return getSurfaceAreas(design, wall.id)
    .filter(area => containsPoint(getAreaBounds(area, wallBounds), point))
    .pop();
}

/** The drawing with its gestures: tap a tile or an area, drag an area's edges, pinch and pan. */
export function TilingCanvas({sheet, editor, width, height}) {
  const size = {width, height};
  const {viewport, liveViewport, gesture, isZoomed, zoomIn, zoomToFit} =
    useZoom(fitSheetViewport(sheet, size), getSheetBounds(sheet), size);
  const [tappedTile, setTappedTile] = useState(null);
  // An edit lays the surface out again, which leaves the tapped piece behind.
  const isTileCurrent = sheet.placedFaces.some(({face}) =>
    face.regions.includes(tappedTile?.region),
  );
  const selectedTile = isTileCurrent ? tappedTile : null;

  function handleTap({x, y}) {
    const point = toSheetPoint(sheet, viewport, {x, y});
    const tile = findSheetTile(sheet, point);
    const tappedArea = sheet.wall && findAreaAt(sheet, point);
    if (tappedArea) {
      editor.selectArea(tappedArea.id);
    }
    setTappedTile(
      tile?.piece
        ? {...tile, isOnLeft: x < width / 2, isAtTop: y < height / 2}
        : null,
    );
  }

  const tap = Gesture.Tap()
    .withTestId('tilingTap')
    .runOnJS(true)
    .onEnd(handleTap);

  return (
    <View style={styles.canvas}>
      <GestureDetector gesture={Gesture.Race(gesture, tap)}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={strings.tiling.drawingLabel(
            strings.tiling.formatSurface(sheet.wall),
          )}
          style={styles.fill}>
          <ZoomLayer
            viewport={viewport}
            liveViewport={liveViewport}
            size={size}>
            <TilingDrawing
              sheet={sheet}
              viewport={viewport}
              {...size}
              areaId={editor.area?.id}
              selectedTile={selectedTile}
            />
          </ZoomLayer>
        </View>
      </GestureDetector>
      {sheet.wall && editor.area && !editor.isReadOnly && (
        <AreaHandles
          editor={editor}
          viewport={viewport}
          liveViewport={liveViewport}
        />
      )}
      <View
        style={[styles.zoomControls, isZoomed && styles.raisedZoomControls]}>
        {isZoomed && (
          <IconButton
            icon={Scan}
            label={strings.tiling.zoomToFit}
            onPress={zoomToFit}
          />
        )}
        <IconButton
          icon={ZoomIn}
          label={strings.tiling.zoomIn}
          color="textSecondary"
          onPress={zoomIn}
        />
      </View>
      {selectedTile && (
        <PieceCard
          selectedTile={selectedTile}
          ySign={sheet.ySign}
          onClose={() => setTappedTile(null)}
        />
      )}
    </View>
  );
}
