import {Buffer} from 'node:buffer';
import {setImmediate as waitForWrites} from 'node:timers/promises';
import {MAX_ADDITIONAL_LINE_ITEM_COUNT, MAX_LENGTHS} from 'domain/fieldLimits';
import {createId} from 'domain/ids';
import {putRecord} from 'domain/recordChanges';
import {createProjectStore} from '../../../dev/testing/createProjectStore';
import {storeServerVersions, writeRecords} from '../records/actions';
import {selectProductsById, selectQuote} from '../records/selectors';

// Android stores a larger value without an error, and then cannot read it.
const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

const buildList = (length, buildItem) => Array.from({length}, buildItem);

/** Three bytes a character, the most that UTF-8 takes for one unit of maxLength. */
const buildLongText = length => '浴'.repeat(length);

function buildLongProductFields() {
  return Object.fromEntries(
    Object.entries(MAX_LENGTHS.product).map(([field, length]) => [
      field,
      buildLongText(length),
    ]),
  );
}

function buildLongLineItem() {
  return {
    id: createId(),
    productId: createId(),
    description: buildLongText(MAX_LENGTHS.additionalLineItem.description),
    unit: buildLongText(MAX_LENGTHS.additionalLineItem.unit),
    quantity: 99999,
    unitPrice: 9999999.99,
  };
}

function buildLongQuoteLine() {
  return {
    ...buildLongLineItem(),
    code: buildLongText(MAX_LENGTHS.product.code),
    lineTotal: 9999999.99,
  };
}

/** Stores each record as synced and then edits it, so that both versions are kept. */
function storeEditedRecords(store, changes, editedFields) {
  const versions = changes.map(change => ({
    ...change,
    projectId: change.record.projectId,
    record: {...change.record, clientModifiedAt: 1, deviceId: createId()},
  }));
  store.dispatch(storeServerVersions({versions}));
  store.dispatch(
    writeRecords(
      changes.map(({type, record}) =>
        putRecord(type, {...record, ...editedFields}),
      ),
    ),
  );
}

async function getLargestValueBytes(storage) {
  await waitForWrites();
  const entries = await storage.multiGet(await storage.getAllKeys());
  return Math.max(...entries.map(([, value]) => Buffer.byteLength(value)));
}

test('a project with the longest quote and 2,000 deleted items fits one value', async () => {
  const {store, services, projectId, select} = await createProjectStore();
  const deletions = buildList(2000, () => createId()).map(id => ({
    type: 'placement',
    id,
    projectId,
    record: {id, clientModifiedAt: Date.now(), deviceId: id, isDeleted: true},
  }));
  store.dispatch(storeServerVersions({versions: deletions}));
  const lines = buildList(
    MAX_ADDITIONAL_LINE_ITEM_COUNT + 60,
    buildLongQuoteLine,
  );
  const quote = {
    ...select(selectQuote, projectId),
    additionalLineItems: buildList(
      MAX_ADDITIONAL_LINE_ITEM_COUNT,
      buildLongLineItem,
    ),
    snapshot: {lines, orders: [{lines}]},
  };

  storeEditedRecords(store, [putRecord('quote', quote)], {discountPct: 5});

  expect(await getLargestValueBytes(services.storage)).toBeLessThan(
    ANDROID_VALUE_LIMIT_BYTES,
  );
});

test('one bucket of 100,000 products with the longest texts fits one value', async () => {
  const {store, services, select, getBath} = await createProjectStore();
  const product = select(selectProductsById)[getBath().productId];
  const changes = buildList(Math.ceil(100000 / 256), () =>
    putRecord('product', {
      ...product,
      ...buildLongProductFields(),
      id: `${createId().slice(0, -2)}00`,
    }),
  );

  storeEditedRecords(store, changes, {unitPrice: 1});

  expect(await getLargestValueBytes(services.storage)).toBeLessThan(
    ANDROID_VALUE_LIMIT_BYTES,
  );
});
