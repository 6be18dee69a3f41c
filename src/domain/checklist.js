import {findDesignConflicts} from './placement/conflicts';
import {FLOOR} from './tiling/tileAreas';

/**
 * Lists the steps from an empty room to a finalised quote, as `{id, isDone}`.
 * The step that resolves conflicts appears only while there are some.
 */
export function listChecklistSteps({
  design,
  unpricedCount,
  imageCount,
  status,
}) {
  const hasProducts = design.items.some(item => item.product !== null);
  const hasConflicts = findDesignConflicts(design).length > 0;
  return [
    {id: 'fixtures', isDone: hasProducts},
    ...(hasConflicts ? [{id: 'conflicts', isDone: false}] : []),
    {
      id: 'floor',
      isDone: design.tileAreas.some(area => area.surface === FLOOR),
    },
    {
      id: 'walls',
      isDone: design.tileAreas.some(area => area.surface !== FLOOR),
    },
    {id: 'image', isDone: imageCount > 0},
    {id: 'prices', isDone: hasProducts && unpricedCount === 0},
    {id: 'quote', isDone: status === 'finalised'},
  ];
}
