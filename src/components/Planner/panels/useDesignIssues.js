import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {findDesignConflicts} from 'domain/placement/conflicts';
import {findDesignWarnings} from 'domain/placement/warnings';
import {selectQuote} from 'store/records/selectors';

function countUndrawnTaps({additionalLineItems}, productsById) {
  return additionalLineItems
    .filter(line => productsById[line.productId]?.category === 'tap')
    .reduce((count, line) => count + Math.floor(line.quantity), 0);
}

/** Returns the design's {conflicts, warnings}, with each overlap listed once. */
export function useDesignIssues(design) {
  const undrawnTapCount = useSelector(state =>
    countUndrawnTaps(selectQuote(state, design.projectId), design.productsById),
  );
  return useMemo(
    () => ({
      conflicts: findDesignConflicts(design).filter(
        conflict =>
          conflict.type !== 'item' ||
          conflict.placementId < conflict.otherPlacementId,
      ),
      warnings: findDesignWarnings(design, undrawnTapCount),
    }),
    [design, undrawnTapCount],
  );
}

/** Returns the issues that involve any of `items`. */
export function filterIssues({conflicts, warnings}, items) {
  const isRelevant = issue =>
    items.some(
      item =>
        item.id === issue.placementId || item.id === issue.otherPlacementId,
    );
  return {
    conflicts: conflicts.filter(isRelevant),
    warnings: warnings.filter(isRelevant),
  };
}
