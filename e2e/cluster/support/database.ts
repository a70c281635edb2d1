import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { getDatabaseUrl } from '../../../dev/scripts/server';
import { waitUntil } from './service';

export const DATABASE_URL = getDatabaseUrl('cluster');
const DATABASE_NAME = new URL(DATABASE_URL).pathname.slice(1);
const MAINTENANCE_URL = Object.assign(new URL(DATABASE_URL), { pathname: '/postgres' }).href;
const IS_OWN_BACKEND = `datname = '${DATABASE_NAME}' AND usename = current_user`;

function runMaintenanceSql(statement) {
  const options = ['--no-psqlrc', '--tuples-only', '--command', statement];
  return execFileSync('psql', [...options, MAINTENANCE_URL], { encoding: 'utf8' }).trim();
}

function waitForBackend(condition) {
  const statement = `SELECT pid FROM pg_stat_activity WHERE ${IS_OWN_BACKEND} AND ${condition}`;
  return waitUntil(() => runMaintenanceSql(statement), `a backend has ${condition}`);
}

export function allowConnections() {
  runMaintenanceSql(`ALTER DATABASE "${DATABASE_NAME}" ALLOW_CONNECTIONS true`);
}

/** Ends the connections to the cluster's database, and refuses new ones. */
export function dropConnections() {
  runMaintenanceSql(`ALTER DATABASE "${DATABASE_NAME}" ALLOW_CONNECTIONS false`);
  runMaintenanceSql(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE ${IS_OWN_BACKEND}`,
  );
}

/** Blocks writes to a table, which stops a request at a known point inside its transaction. */
export async function blockWrites(tableName) {
  const psql = spawn('psql', ['--no-psqlrc', DATABASE_URL], { stdio: ['pipe', 'ignore', 2] });
  psql.stdin.write(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE;\n`);
  await waitForBackend("state = 'idle in transaction' AND query LIKE 'LOCK TABLE%'");
  return {
    waitForWriter: () => waitForBackend("wait_event_type = 'Lock'"),
    async release() {
      psql.stdin.end();
      await once(psql, 'exit');
    },
  };
}

export function backUpDatabase(file) {
  execFileSync('pg_dump', ['--format=custom', `--file=${file}`, DATABASE_URL]);
}

export function restoreDatabase(file) {
  const maintenanceOption = `--maintenance-db=${MAINTENANCE_URL}`;
  execFileSync('dropdb', [maintenanceOption, '--force', DATABASE_NAME]);
  execFileSync('createdb', [maintenanceOption, '-T', 'template0', '-E', 'UTF8', DATABASE_NAME]);
  execFileSync('pg_restore', ['--exit-on-error', '--no-owner', `--dbname=${DATABASE_URL}`, file]);
}
