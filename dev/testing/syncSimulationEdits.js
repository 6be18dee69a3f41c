import {createId} from 'domain/ids';
import {putRecord, removeRecord} from 'domain/recordChanges';
import {
  applyDesignEdit,
  redoDesignEdit,
  undoDesignEdit,
} from 'store/design/actions';
import {writeRecords} from 'store/records/actions';
import {
  selectProducts,
  selectProjectRecords,
  selectProjectsUsingProduct,
  selectProjectSummaries,
  selectQuote,
} from 'store/records/selectors';
import {updateUserSettings} from 'store/records/updateUserSettings';
import {buildDemoDesign} from '../demo/buildDemoDesign';
import {buildDesignChanges} from './recordBuilders';

// Each edit takes (state, random) and returns an action, or a falsy value when it does not apply.

const ROOM_SPEC = {
  wallLengthsMm: [2400, 1800, 2400, 1800],
  openings: [{type: 'door', wall: 2, offsetMm: 100}],
};

// Few products, so that devices often edit and use the same one.
const GENERIC_PRODUCT_COUNT = 2;

function pickProduct(state, random) {
  const products = selectProducts(state);
  const ownProducts = products
    .filter(product => product.code !== '')
    .sort((first, second) => first.code.localeCompare(second.code));
  return random.pick([
    ...products.slice(0, GENERIC_PRODUCT_COUNT),
    ...ownProducts,
  ]);
}

/** Wraps an edit of one project's records; `edit` is not called when there is no project. */
function inProject(edit) {
  return (state, random) => {
    const summary = random.pick(selectProjectSummaries(state));
    const records = summary && selectProjectRecords(state, summary.id);
    return (
      records?.room && edit({...records, projectId: summary.id, state}, random)
    );
  };
}

function inDesign(buildChange) {
  return inProject((records, random) => {
    const change = buildChange(records, random);
    return (
      change &&
      applyDesignEdit({projectId: records.projectId, changes: [change]})
    );
  });
}

export const createProject = () =>
  writeRecords(buildDesignChanges(buildDemoDesign(ROOM_SPEC)));

const renameProject = inProject(({project}, random) =>
  writeRecords([
    putRecord('project', {
      ...project,
      customerName: `Customer ${random.nextInteger(10000)}`,
    }),
  ]),
);

const deleteProject = inProject(({projectId}) =>
  writeRecords([removeRecord('project', projectId)]),
);

const resizeRoom = inDesign(({room}, random) =>
  putRecord('room', {
    ...room,
    ceilingHeightMm: 1800 + random.nextInteger(2000),
  }),
);

const addPlacement = inDesign(({state}, random) =>
  putRecord('placement', {
    id: createId(),
    productId: pickProduct(state, random).id,
    xMm: random.nextInteger(2000),
    yMm: 0,
    rotation: 0,
    finish: null,
    mountingHeightMm: 0,
    wallId: null,
    parentPlacementId: null,
    isMirrored: false,
    widthMm: null,
    depthMm: null,
    heightMm: null,
  }),
);

const movePlacement = inDesign(({placements}, random) => {
  const placement = random.pick(placements);
  return (
    placement &&
    putRecord('placement', {...placement, xMm: random.nextInteger(2000)})
  );
});

const deletePlacement = inDesign(({placements}, random) => {
  const placement = random.pick(placements);
  return placement && removeRecord('placement', placement.id);
});

const moveOpening = inDesign(({openings}, random) => {
  const opening = random.pick(openings);
  return (
    opening &&
    putRecord('opening', {...opening, offsetMm: random.nextInteger(1500)})
  );
});

const discountQuote = inDesign(({state, projectId}, random) =>
  putRecord('quote', {
    ...selectQuote(state, projectId),
    discountPct: random.nextInteger(100),
  }),
);

const undoEdit = inProject(({projectId}) => undoDesignEdit(projectId));

const redoEdit = inProject(({projectId}) => redoDesignEdit(projectId));

const addProduct = (state, random) =>
  writeRecords([
    putRecord('product', {
      ...pickProduct(state, random),
      id: createId(),
      code: `P${random.nextInteger(10000)}`,
    }),
  ]);

const priceProduct = (state, random) =>
  writeRecords([
    putRecord('product', {
      ...pickProduct(state, random),
      unitPrice: random.nextInteger(100000) / 100,
    }),
  ]);

function deleteProduct(state, random) {
  const {id} = pickProduct(state, random);
  return (
    selectProjectsUsingProduct(state, id).length === 0 &&
    writeRecords([removeRecord('product', id)])
  );
}

const renameCompany = (state, random) =>
  updateUserSettings({companyName: `Company ${random.nextInteger(10000)}`});

/** [edit, relative frequency] */
export const WEIGHTED_EDITS = [
  [createProject, 2],
  [renameProject, 3],
  [deleteProject, 1],
  [resizeRoom, 3],
  [addPlacement, 6],
  [movePlacement, 8],
  [deletePlacement, 4],
  [moveOpening, 3],
  [discountQuote, 3],
  [undoEdit, 6],
  [redoEdit, 2],
  [addProduct, 2],
  [priceProduct, 3],
  [deleteProduct, 2],
  [renameCompany, 1],
];
