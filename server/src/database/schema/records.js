import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  checkPrice,
  checkRange,
  decimal,
  epochMilliseconds,
  isoTimestamp,
  jsonDocument,
} from '../columns.js';
import {defineRecordTable, referToRecord} from '../recordTables.js';
import {userReference} from './accounts.js';

export const recordType = pgEnum('record_type', [
  'userSettings',
  'product',
  'project',
  'room',
  'opening',
  'placement',
  'tileArea',
  'quote',
  'renderImage',
]);
export const productCategory = pgEnum('product_category', [
  'bath',
  'showerTray',
  'enclosure',
  'basin',
  'wc',
  'vanity',
  'furniture',
  'tile',
  'mirror',
  'radiator',
  'tap',
  'showerFitting',
  'accessory',
]);
export const priceUnit = pgEnum('price_unit', ['each', 'm²', 'box']);
export const quoteStatus = pgEnum('quote_status', [
  'draft',
  'quoted',
  'finalised',
]);

/** The sync state of every record, live or deleted. The other tables hold the fields. */
export const recordVersions = pgTable(
  'record_versions',
  {
    userId: userReference(),
    id: uuid().notNull(),
    type: recordType().notNull(),
    projectId: uuid(),
    clientModifiedAt: epochMilliseconds().notNull(),
    deviceId: text().notNull(),
    serverCommittedAt: epochMilliseconds().notNull(),
    isDeleted: boolean().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.id, table.type]}),
    // The predicate is always true. It keeps the planner from using this index
    // to find a record by id, which would scan the whole account.
    uniqueIndex('record_versions_commit_order')
      .on(table.userId, table.serverCommittedAt)
      .where(sql`${table.serverCommittedAt} > 0`),
    index('record_versions_project').on(table.projectId, table.userId),
  ],
);

export const userSettings = defineRecordTable(
  'user_settings',
  {
    companyName: text().notNull(),
    companyAddress: text().notNull(),
    companyContact: text().notNull(),
    currency: text().notNull(),
    defaultTaxRate: decimal().notNull(),
    defaultWastePct: decimal().notNull(),
    quoteTerms: text().notNull(),
    quoteValidityDays: integer().notNull(),
    units: text().notNull(),
  },
  table => [
    check('user_settings_id', sql`${table.id} = ${table.userId}`),
    checkRange('user_settings_tax_rate', table.defaultTaxRate, 0, 100),
  ],
);

export const products = defineRecordTable(
  'products',
  {
    code: text().notNull(),
    name: text().notNull(),
    category: productCategory().notNull(),
    shapeId: text(),
    widthMm: integer().notNull(),
    depthMm: integer().notNull(),
    heightMm: integer().notNull(),
    unitPrice: decimal(),
    costPrice: decimal(),
    unit: priceUnit().notNull(),
    tileWidthMm: integer(),
    tileHeightMm: integer(),
    tilesPerBox: integer(),
    supplier: text().notNull(),
    colour: text(),
    textureUrl: text(),
  },
  table => [
    checkPrice('products_unit_price', table.unitPrice),
    checkPrice('products_cost_price', table.costPrice),
    check(
      'products_size',
      sql`least(${table.widthMm}, ${table.depthMm}, ${table.heightMm}) > 0`,
    ),
  ],
);

export const projects = defineRecordTable('projects', {
  customerName: text().notNull(),
  siteRef: text(),
  roomName: text().notNull(),
  notes: text(),
  createdAt: isoTimestamp().notNull(),
});

function defineProjectTable(name, columns, getConstraints = () => []) {
  return defineRecordTable(
    name,
    {projectId: uuid().notNull(), ...columns},
    table => [
      referToRecord(
        `${name}_project_fk`,
        table,
        table.projectId,
        projects,
      ).onDelete('cascade'),
      index(`${name}_project`).on(table.projectId, table.userId),
      ...getConstraints(table),
    ],
  );
}

export const rooms = defineProjectTable(
  'rooms',
  {
    shape: text().notNull(),
    ceilingHeightMm: integer().notNull(),
    closed: boolean().notNull(),
    walls: jsonDocument().notNull(),
    diagonalMm: integer(),
    paintColour: text(),
    soilPipe: jsonDocument(),
  },
  table => [
    unique('rooms_one_per_project').on(table.projectId, table.userId),
    checkRange('rooms_ceiling_height', table.ceilingHeightMm, 1800, 4000),
  ],
);

// A wall id has no foreign key: the room that wins a merge may lack that wall.
function defineRoomTable(name, columns, getConstraints = () => []) {
  return defineProjectTable(
    name,
    {roomId: uuid().notNull(), ...columns},
    table => [
      referToRecord(`${name}_room_fk`, table, table.roomId, rooms).onDelete(
        'cascade',
      ),
      index(`${name}_room`).on(table.roomId, table.userId),
      ...getConstraints(table),
    ],
  );
}

export const openings = defineRoomTable('openings', {
  wallId: text().notNull(),
  type: text().notNull(),
  offsetMm: integer().notNull(),
  widthMm: integer().notNull(),
  heightMm: integer().notNull(),
  sillMm: integer().notNull(),
  hingeSide: text(),
  swing: text(),
});

export const placements = defineRoomTable(
  'placements',
  {
    productId: uuid(),
    xMm: integer().notNull(),
    yMm: integer().notNull(),
    rotation: integer().notNull(),
    finish: text(),
    mountingHeightMm: integer().notNull(),
    wallId: text(),
    parentPlacementId: uuid(),
    isMirrored: boolean().notNull(),
    widthMm: integer(),
    depthMm: integer(),
    heightMm: integer(),
  },
  table => [
    referToRecord('placements_product_fk', table, table.productId, products),
    index('placements_product').on(table.productId, table.userId),
    check('placements_rotation', sql`${table.rotation} in (0, 90, 180, 270)`),
    check(
      'placements_obstacle_size',
      sql`${table.productId} is not null or num_nulls(${table.widthMm}, ${table.depthMm}, ${table.heightMm}) = 0`,
    ),
  ],
);

export const tileAreas = defineRoomTable(
  'tile_areas',
  {
    surface: text().notNull(),
    productId: uuid().notNull(),
    stackIndex: integer().notNull(),
    fromHeightMm: integer().notNull(),
    toHeightMm: integer().notNull(),
    fromOffsetMm: integer(),
    toOffsetMm: integer(),
    layout: text().notNull(),
    orientation: text().notNull(),
    bondOffset: text().notNull(),
    jointMm: decimal().notNull(),
    wastePct: decimal().notNull(),
    groutColour: text().notNull(),
    shiftXMm: decimal('shift_x_mm').notNull(),
    shiftYMm: decimal('shift_y_mm').notNull(),
  },
  table => [
    referToRecord('tile_areas_product_fk', table, table.productId, products),
    index('tile_areas_product').on(table.productId, table.userId),
  ],
);

export const quotes = defineProjectTable(
  'quotes',
  {
    status: quoteStatus().notNull(),
    discountPct: decimal().notNull(),
    taxRate: decimal().notNull(),
    finalisedAt: isoTimestamp(),
    designRevisions: jsonDocument(),
    additionalLineItems: jsonDocument().notNull(),
    snapshot: jsonDocument(),
  },
  table => [
    unique('quotes_one_per_project').on(table.projectId, table.userId),
    checkRange('quotes_discount', table.discountPct, 0, 100),
    checkRange('quotes_tax_rate', table.taxRate, 0, 100),
  ],
);

export const quoteNumbers = pgTable(
  'quote_numbers',
  {
    userId: userReference(),
    projectId: uuid().notNull(),
    quoteNumber: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.projectId]}),
    unique('quote_numbers_distinct').on(table.userId, table.quoteNumber),
    referToRecord(
      'quote_numbers_project_fk',
      table,
      table.projectId,
      projects,
    ).onDelete('cascade'),
  ],
);

export const renderImages = defineProjectTable('render_images', {
  createdAt: isoTimestamp().notNull(),
  widthPx: integer().notNull(),
  heightPx: integer().notNull(),
  approvedAt: isoTimestamp(),
  method: text().notNull(),
});
