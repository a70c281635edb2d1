/** The calls of expo-sqlite that the app makes, on a real SQLite engine (sql.js). */
import initSqlJs from 'sql.js/dist/sql-wasm-inline';

let engine;

export async function loadSqliteEngine() {
  engine = await initSqlJs();
}

export function openDatabaseSync() {
  const database = new engine.Database();

  async function getAllAsync(sql, ...parameters) {
    const [{ columns = [], values = [] } = {}] = database.exec(sql, parameters);
    return values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
  }

  return {
    execSync: (sql) => database.exec(sql),
    getAllAsync,
    getFirstAsync: async (...args) => (await getAllAsync(...args))[0] ?? null,
    async withExclusiveTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task({ runAsync: getAllAsync });
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
