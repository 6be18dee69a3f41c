import {randomUUID} from 'node:crypto';
import {getTableColumns, sql} from 'drizzle-orm';
import {products, recordVersions} from '../database/schema/records.js';
import {reserveTimestamps} from '../records/accountClock.js';
import {SERVER_DEVICE_ID} from '../records/storage.js';

/** Selects `rows` in the column order of `table`, from one JSON parameter instead of one for each value. */
function selectRows(table, rows) {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([name, column]) =>
      sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as source(${sql.join(definitions, sql`, `)})`;
}

/** Writes the added and updated products of `plan`. The caller holds the account's lock. */
export async function saveProducts(connection, userId, {added, updated}) {
  const changes = [...added, ...updated];
  if (changes.length === 0) {
    return;
  }
  const now = Date.now();
  const firstTimestamp = await reserveTimestamps(
    connection,
    userId,
    changes.length,
  );
  const productRows = changes.map(({product}) => ({
    ...product,
    userId,
    id: product.id ?? randomUUID(),
  }));
  const versionRows = productRows.map(({id, clientModifiedAt = 0}, index) => ({
    userId,
    id,
    type: 'product',
    clientModifiedAt: Math.max(now, clientModifiedAt + 1),
    deviceId: SERVER_DEVICE_ID,
    serverCommittedAt: firstTimestamp + index,
    isDeleted: false,
  }));

  await connection
    .insert(products)
    .select(selectRows(products, productRows))
    .onConflictDoUpdate({
      target: [products.userId, products.id],
      set: {
        unitPrice: sql`excluded.unit_price`,
        costPrice: sql`excluded.cost_price`,
        unit: sql`excluded.unit`,
        tilesPerBox: sql`excluded.tiles_per_box`,
      },
    });
  await connection
    .insert(recordVersions)
    .select(selectRows(recordVersions, versionRows))
    .onConflictDoUpdate({
      target: [recordVersions.userId, recordVersions.id, recordVersions.type],
      set: {
        clientModifiedAt: sql`excluded.client_modified_at`,
        deviceId: sql`excluded.device_id`,
        serverCommittedAt: sql`excluded.server_committed_at`,
      },
    });
}
