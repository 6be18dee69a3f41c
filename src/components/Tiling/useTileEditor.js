import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {findWall} from 'domain/room/outline';
import * as edits from 'domain/tiling/edits';
import {getAdditionalAreaFields} from 'domain/tiling/heightPresets';
import {
  FLOOR,
  getAreaBounds,
  getAreaExtentFields,
  getSurfaceAreas,
  getWallBounds,
} from 'domain/tiling/tileAreas';
import {applyDesignEdit} from 'store/design/actions';
import {selectDesign} from 'store/design/selectors';
import {selectUserSettings} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';

/** The selected surface and tile area, and the edits that apply to them. */
export function useTileEditor(projectId, initialSurfaceId) {
  const dispatch = useDispatch();
  const design = useSelector(state => selectDesign(state, projectId));
  const {defaultWastePct} = useSelector(selectUserSettings);
  const isReadOnly = useSelector(selectIsReadOnly);
  const [requestedSurfaceId, selectSurface] = useState(
    initialSurfaceId ?? design.outline.walls[0].id,
  );
  const [requestedAreaId, selectArea] = useState(null);

  // Undo or another device can remove the selected wall or area.
  const wall = findWall(design.outline, requestedSurfaceId);
  const surfaceId = wall?.id ?? FLOOR;
  const areas = getSurfaceAreas(design, surfaceId);
  const area =
    areas.find(({id}) => id === requestedAreaId) ??
    edits.findMainArea(design, surfaceId);

  function applyChanges(changes, mergeKey) {
    // Keeps the selection when the edit makes another area the largest.
    selectArea(area?.id);
    return dispatch(applyDesignEdit({projectId, changes, mergeKey}));
  }

  function updateArea(fields, mergeKey) {
    applyChanges(edits.updateTileArea(design, area.id, fields), mergeKey);
  }

  return {
    design,
    surfaceId,
    wall,
    areas,
    area,
    product: area && design.productsById[area.productId],
    isReadOnly,
    selectSurface,
    selectArea,
    applyChanges,
    updateArea,
    addArea(product) {
      const overrides = wall ? getAdditionalAreaFields(design, wall) : {};
      const changes = edits.addTileArea(design, {
        surfaceId,
        product,
        defaultWastePct,
        overrides,
      });
      applyChanges(changes);
      selectArea(changes[0].id);
    },
    removeArea: () => applyChanges(edits.removeTileArea(design, area.id)),
    setProduct: product =>
      applyChanges(
        edits.setTileAreaProduct(design, area.id, {product, defaultWastePct}),
      ),
    setLayout: layout =>
      applyChanges(
        edits.setTileAreaLayout(design, area.id, {layout, defaultWastePct}),
      ),
    shiftArea: (shifts, mergeKey) =>
      applyChanges(edits.shiftTileArea(design, area.id, shifts), mergeKey),
    moveEdge(edge, positionMm, mergeKey) {
      const wallBounds = getWallBounds(design, wall);
      updateArea(
        getAreaExtentFields(
          {...getAreaBounds(area, wallBounds), [edge]: positionMm},
          wallBounds,
        ),
        mergeKey,
      );
    },
  };
}
