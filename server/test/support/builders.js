import {randomUUID} from 'node:crypto';

const CREATED_AT = '2027-01-10T09:30:00.123Z';

function buildRecord(fields) {
  return {
    id: randomUUID(),
    clientModifiedAt: 1000,
    deviceId: 'tablet-a',
    ...fields,
  };
}

export function buildUserSettings(userId, overrides) {
  return buildRecord({
    id: userId,
    companyName: 'Harbour Bathrooms',
    companyAddress: '3 Quay Street\nWhitby YO21 1AA',
    companyContact: '01632 960123\nhello@harbour.example',
    currency: 'GBP',
    defaultTaxRate: 17.5,
    defaultWastePct: 10,
    quoteTerms: 'A 30% deposit secures your fitting date.',
    quoteValidityDays: 30,
    units: 'mm',
    ...overrides,
  });
}

export function buildProduct(overrides) {
  return buildRecord({
    code: 'BT-1700',
    name: 'Single-ended bath',
    category: 'bath',
    shapeId: 'bathSingleEnded',
    widthMm: 1700,
    depthMm: 700,
    heightMm: 510,
    unitPrice: 329.07,
    costPrice: null,
    unit: 'each',
    tileWidthMm: null,
    tileHeightMm: null,
    tilesPerBox: null,
    supplier: 'Sample Supplies',
    colour: null,
    textureUrl: null,
    ...overrides,
  });
}

export function buildProject(overrides) {
  return buildRecord({
    customerName: 'Hartley',
    siteRef: '14 Mill Lane',
    roomName: 'Family bathroom',
    notes: null,
    createdAt: CREATED_AT,
    ...overrides,
  });
}

export function buildSnapshot(overrides) {
  const line = {
    productId: null,
    code: 'BT-1700',
    description: 'Single-ended bath',
    quantity: 1,
    unit: 'each',
    unitPrice: 1000.25,
    lineTotal: 1000.25,
  };
  return {
    issuedAt: CREATED_AT,
    currency: 'GBP',
    discountPct: 5,
    taxRate: 20,
    subtotal: 1000.25,
    discountAmount: 50.01,
    taxAmount: 190.05,
    total: 1140.29,
    terms: 'A 30% deposit secures your fitting date.',
    validityDays: 30,
    lines: [{kind: 'design', ...line}],
    orders: [
      {
        supplier: 'Sample Supplies',
        subtotal: 1000.25,
        costSubtotal: 612.4,
        lines: [
          {
            ...line,
            finish: 'White',
            specialSize: null,
            costPrice: 612.4,
            costTotal: 612.4,
          },
        ],
      },
    ],
    ...overrides,
  };
}

/** Snapshot overrides that put `text` in every text field. */
export function buildSnapshotWithText(text) {
  const {lines, orders} = buildSnapshot();
  const textFields = {code: text, description: text};
  return {
    terms: text,
    lines: [{...lines[0], ...textFields}],
    orders: [
      {
        ...orders[0],
        supplier: text,
        lines: [
          {
            ...orders[0].lines[0],
            ...textFields,
            finish: text,
            specialSize: text,
          },
        ],
      },
    ],
  };
}

/** One record of every type except the settings, keyed by type, parents first. */
export function buildDesign(projectOverrides) {
  const product = buildProduct();
  const project = buildProject(projectOverrides);
  const projectId = project.id;
  const walls = [2400, 1900, 2400, 1900].map((lengthMm, index) => ({
    id: randomUUID(),
    index,
    lengthMm,
    angleDeg: 90,
    source: 'manual',
  }));
  const room = buildRecord({
    projectId,
    shape: 'rectangle',
    ceilingHeightMm: 2400,
    closed: true,
    walls,
    diagonalMm: null,
    paintColour: '#F5F4F1',
    soilPipe: null,
  });
  const inRoom = {projectId, roomId: room.id};
  return {
    product,
    project,
    room,
    opening: buildRecord({
      ...inRoom,
      wallId: walls[2].id,
      type: 'door',
      offsetMm: 100,
      widthMm: 762,
      heightMm: 1981,
      sillMm: 0,
      hingeSide: 'left',
      swing: 'inwards',
    }),
    placement: buildRecord({
      ...inRoom,
      productId: product.id,
      xMm: 0,
      yMm: -15,
      rotation: 90,
      finish: 'white',
      mountingHeightMm: 0,
      wallId: walls[0].id,
      parentPlacementId: null,
      isMirrored: false,
      widthMm: null,
      depthMm: null,
      heightMm: null,
    }),
    tileArea: buildRecord({
      ...inRoom,
      surface: 'floor',
      productId: product.id,
      stackIndex: 0,
      fromHeightMm: 0,
      toHeightMm: 0,
      fromOffsetMm: null,
      toOffsetMm: null,
      layout: 'straight',
      orientation: 'horizontal',
      bondOffset: 'half',
      jointMm: 2.5,
      wastePct: 10,
      groutColour: '#FFFFFF',
      shiftXMm: 0,
      shiftYMm: 0,
    }),
    quote: buildRecord({
      projectId,
      status: 'draft',
      discountPct: 5,
      taxRate: 20,
      finalisedAt: null,
      designRevisions: null,
      additionalLineItems: [
        {
          id: randomUUID(),
          productId: null,
          description: 'Fitting',
          quantity: 4.5,
          unit: 'days',
          unitPrice: 250,
        },
      ],
      snapshot: null,
    }),
    renderImage: buildRecord({
      projectId,
      createdAt: CREATED_AT,
      widthPx: 1600,
      heightPx: 1200,
      approvedAt: null,
      method: 'pathTraced',
    }),
  };
}

/** A design whose quote is finalised at the design's current revisions. */
export function buildFinalisedDesign({project, snapshot} = {}) {
  const design = buildDesign(project);
  const designRecords = [
    design.room,
    design.opening,
    design.placement,
    design.tileArea,
  ];
  const quote = {
    ...design.quote,
    status: 'finalised',
    finalisedAt: CREATED_AT,
    designRevisions: Object.fromEntries(
      designRecords.map(record => [record.id, record.clientModifiedAt]),
    ),
    snapshot: buildSnapshot(snapshot),
  };
  return {...design, quote};
}

export const RECORD_TYPE_NAMES = Object.keys(buildDesign());
