import {createId} from 'domain/ids';
import {putRecord} from 'domain/recordChanges';

export const BATH_ROOM_SPEC = {
  wallLengthsMm: [2400, 1800, 2400, 1800],
  items: [{shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0}],
};

export function buildProject(fields) {
  return {
    id: createId(),
    customerName: 'Hartley',
    roomName: 'Family bathroom',
    siteRef: null,
    notes: null,
    createdAt: '2026-03-02T09:00:00.000Z',
    ...fields,
  };
}

/** Returns the changes that store a design as a project, with the products that it uses. */
export function buildDesignChanges(design, projectFields) {
  const {projectId, room, openings, placements, tileAreas} = design;
  const productIds = new Set(
    [...placements, ...tileAreas]
      .map(record => record.productId)
      .filter(Boolean),
  );
  return [
    ...[...productIds].map(id => putRecord('product', design.productsById[id])),
    putRecord('project', buildProject({id: projectId, ...projectFields})),
    putRecord('room', room),
    ...openings.map(record => putRecord('opening', record)),
    ...placements.map(record => putRecord('placement', record)),
    ...tileAreas.map(record => putRecord('tileArea', record)),
  ];
}
