import { openDatabaseSync } from 'expo-sqlite';
import type { CollectionName } from '../../generated/api';
import type { SnapshotStorage } from '../storage';

const SCHEMA = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS snapshot_rows (
    account_id TEXT, collection TEXT, entity_id TEXT, json TEXT NOT NULL,
    PRIMARY KEY (account_id, collection, entity_id)
  );
  CREATE TABLE IF NOT EXISTS snapshot_cursors (
    account_id TEXT PRIMARY KEY, cursor INTEGER NOT NULL, sync_epoch TEXT NOT NULL
  );
  PRAGMA user_version = 1;`;

// A page is bound as one JSON array, so that it takes one native call rather than one per row.
const UPSERT_ROWS = `
  INSERT OR REPLACE INTO snapshot_rows
  SELECT ?, value ->> '$.collection', value ->> '$.entity.id', value -> '$.entity'
  FROM json_each(?)`;
const DELETE_ROWS = `
  DELETE FROM snapshot_rows WHERE account_id = ? AND (collection, entity_id) IN (
    SELECT value ->> '$.collection', value ->> '$.entityId' FROM json_each(?)
  )`;
const DELETE_ALL_ROWS = 'DELETE FROM snapshot_rows WHERE account_id = ?';

export function createSnapshotStorage(): SnapshotStorage {
  const database = openDatabaseSync('snapshot.db');
  database.execSync(SCHEMA);

  return {
    async load(accountId) {
      const position = await database.getFirstAsync<{ cursor: number; syncEpoch: string }>(
        'SELECT cursor, sync_epoch AS syncEpoch FROM snapshot_cursors WHERE account_id = ?',
        accountId,
      );
      if (!position) return null;
      const rows = await database.getAllAsync<{ collection: CollectionName; json: string }>(
        'SELECT collection, json FROM snapshot_rows WHERE account_id = ?',
        accountId,
      );
      return {
        ...position,
        rows: rows.map(({ collection, json }) => ({ collection, entity: JSON.parse(json) })),
      };
    },

    savePage: (accountId, page) =>
      database.withExclusiveTransactionAsync(async (transaction) => {
        if (page.replacesSnapshot) await transaction.runAsync(DELETE_ALL_ROWS, accountId);
        await transaction.runAsync(UPSERT_ROWS, accountId, JSON.stringify(page.rows));
        await transaction.runAsync(DELETE_ROWS, accountId, JSON.stringify(page.deletions));
        await transaction.runAsync(
          'INSERT OR REPLACE INTO snapshot_cursors VALUES (?, ?, ?)',
          accountId,
          page.cursor,
          page.syncEpoch,
        );
      }),

    clear: (accountId) =>
      database.withExclusiveTransactionAsync(async (transaction) => {
        await transaction.runAsync(DELETE_ALL_ROWS, accountId);
        await transaction.runAsync('DELETE FROM snapshot_cursors WHERE account_id = ?', accountId);
      }),
  };
}
