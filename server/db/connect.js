import {DrizzleQueryError} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';

const SESSION_SETTINGS = [
  'timezone=UTC',
  // A machine that vanishes mid-booking must not keep its designer locked.
  'idle_in_transaction_session_timeout=60s',
  // Index reads are cheap on SSDs, and compiling a short query never pays.
  'random_page_cost=1.1',
  'jit=off',
  'max_parallel_workers_per_gather=0',
];

const wrap = client => drizzle({client, casing: 'snake_case'});

export function connectDatabase(connectionString, log, {poolSize = 16} = {}) {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    // Queries started together in a transaction share a trip, and still run in order.
    pipeline: true,
    // Listening connections are silent for long, and firewalls drop such ones.
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
  });
  // Without listeners, a cut connection would end the process.
  const noteLoss = err => log.warn({err}, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', client => client.on('error', noteLoss));
  return wrap(pool);
}

// The driver gives its own connection errors no code.
const LOST_CONNECTION =
  /^(timeout exceeded when trying to connect|Connection terminated|Client has encountered a connection error)/;

export function isDatabaseUnreachable(error) {
  const isFromQuery = error instanceof DrizzleQueryError;
  const {severity, message, syscall} = isFromQuery ? error.cause : error;
  return (
    severity === 'FATAL' ||
    LOST_CONNECTION.test(message) ||
    (isFromQuery && Boolean(syscall))
  );
}

const wrappedClients = new WeakMap();

function handleOf(client) {
  if (!wrappedClients.has(client)) {
    wrappedClients.set(client, wrap(client));
  }
  return wrappedClients.get(client);
}

const command = (client, word) =>
  client.query(word).catch(cause => {
    throw new DrizzleQueryError(word, [], cause);
  });

// Unlike db.transaction, this hands out one lasting handle for each connection, so
// that prepared queries are built once, and sends "begin" with the first query.
export async function inTransaction(db, work) {
  const client = await db.$client.connect();
  const run = async () => work(handleOf(client));
  try {
    const [, result] = await Promise.all([command(client, 'begin'), run()]);
    await command(client, 'commit');
    return result;
  } catch (error) {
    await command(client, 'rollback');
    throw error;
  } finally {
    client.release();
  }
}
