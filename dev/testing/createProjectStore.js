import {putRecord} from 'domain/recordChanges';
import {applyDesignEdit} from 'store/design/actions';
import {selectProjectRecords} from 'store/records/selectors';
import {buildDemoDesign} from '../demo/buildDemoDesign';
import {createSignedInStore} from './createSignedInStore';
import {BATH_ROOM_SPEC} from './recordBuilders';

/** A createSignedInStore store that holds one project with a bath at x = 0, and functions to edit it. */
export async function createProjectStore(options) {
  const design = buildDemoDesign(BATH_ROOM_SPEC);
  const {projectId} = design;
  const {store, services} = await createSignedInStore({
    designs: [design],
    ...options,
  });

  const select = (selector, ...args) => selector(store.getState(), ...args);
  const getBath = () => select(selectProjectRecords, projectId).placements[0];
  const editDesign = (changes, mergeKey) =>
    store.dispatch(applyDesignEdit({projectId, changes, mergeKey}));
  const editBath = (fields, mergeKey) =>
    editDesign([putRecord('placement', {...getBath(), ...fields})], mergeKey);

  return {store, services, projectId, select, getBath, editDesign, editBath};
}
