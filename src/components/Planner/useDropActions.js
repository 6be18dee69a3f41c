import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {addItem} from 'domain/placement/addItem';
import {createId} from 'domain/ids';
import {findItem, resolveItem} from 'domain/placement/items';
import {dropItem} from 'domain/placement/moveEdits';
import {findWall} from 'domain/room/outline';
import {applyChangesToDesign} from 'domain/design';
import {tileSurface} from 'domain/tiling/edits';
import {FLOOR} from 'domain/tiling/tileAreas';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {selectUserSettings} from 'store/records/selectors';

/** Returns the design's item for `placement`, or a new item when it comes from the drawer. */
export function resolveDraggedItem(design, placement) {
  return (
    findItem(design.items, placement.id) ??
    resolveItem(
      {...placement, id: createId()},
      design.productsById[placement.productId] ?? null,
      design.outline,
    )
  );
}

function getTiledMessage({outline}, surfaceIds, {name}) {
  const messages = strings.planner.drawer;
  if (surfaceIds.length > 1) {
    return messages.wallsTiled(name);
  }
  return surfaceIds[0] === FLOOR
    ? messages.floorTiled(name)
    : messages.wallTiled(findWall(outline, surfaceIds[0]).label, name);
}

/** Returns the edits that end a drag or a tap on a drawer card. Their identity is stable. */
export function useDropActions({commitEdit}, onSelect) {
  const store = useStore();
  const {notifier} = useServices();

  return useMemo(() => {
    function selectResult(proposal) {
      if (proposal) {
        onSelect(proposal.items[0].id);
      }
      return proposal !== null;
    }

    function addPlacement(placement) {
      selectResult(
        commitEdit(design =>
          addItem(design, resolveDraggedItem(design, placement)),
        ),
      );
    }

    /** Returns false when the drop is refused. */
    function dropPlacement(placement, fields) {
      return selectResult(
        commitEdit(
          design =>
            dropItem(design, resolveDraggedItem(design, placement), fields),
          {showsAttempt: false},
        ),
      );
    }

    function tileSurfaces(productId, surfaceIds) {
      const {defaultWastePct} = selectUserSettings(store.getState());
      const proposal = commitEdit(design => {
        const product = design.productsById[productId];
        const changes = surfaceIds.reduce(
          (earlierChanges, surfaceId) => [
            ...earlierChanges,
            ...tileSurface(applyChangesToDesign(design, earlierChanges), {
              surfaceId,
              product,
              defaultWastePct,
            }),
          ],
          [],
        );
        return {changes, message: getTiledMessage(design, surfaceIds, product)};
      });
      if (proposal) {
        notifier.showToast({type: 'success', text: proposal.message});
      }
    }

    return {addPlacement, dropPlacement, tileSurfaces};
  }, [commitEdit, onSelect, store, notifier]);
}
