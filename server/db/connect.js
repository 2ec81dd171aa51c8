import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';

const wrap = client => drizzle({client, casing: 'snake_case'});

export function connectDatabase(connectionString, log, {poolSize = 16} = {}) {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    // Index reads are cheap on SSDs, and compiling a short query never pays.
    options:
      '-c timezone=UTC -c random_page_cost=1.1 -c jit=off -c max_parallel_workers_per_gather=0',
  });
  // Without listeners, a cut connection would end the process.
  const noteLoss = err => log.warn({err}, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', client => client.on('error', noteLoss));
  return wrap(pool);
}

const wrappedClients = new WeakMap();

// Unlike db.transaction, this hands out one lasting handle for each connection,
// so that prepared queries are built once inside transactions too.
export async function inTransaction(db, work) {
  const client = await db.$client.connect();
  try {
    if (!wrappedClients.has(client)) {
      wrappedClients.set(client, wrap(client));
    }
    const tx = wrappedClients.get(client);
    return await tx.transaction(() => work(tx));
  } finally {
    client.release();
  }
}
