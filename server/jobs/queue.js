import {sql} from 'drizzle-orm';
import {Logger} from 'graphile-worker';
import {given, preparedRow} from '../db/prepared.js';

export const queueOptions = ({db, log}) => ({
  pgPool: db.$client,
  noHandleSignals: true,
  logger: new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      log.warn(message);
    }
  }),
});

export const addJobCall = (task, payload) =>
  sql`(graphile_worker.add_job(${task}, ${payload}::json)).id`;

const addJob = preparedRow({id: addJobCall(given('task'), given('payload'))});

// The job commits or rolls back with the transaction that queues it.
export const queueJob = (tx, task, payload) =>
  addJob(tx, {task, payload: JSON.stringify(payload)});
