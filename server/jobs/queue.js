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

// Takes a JSON list of {identifier, payload}, and wakes the lanes once for all.
export const addJobsCall = jobs => sql`(
  select count(*) from graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, ${jobs}::json))))`;

// List the quickest task first: its lane then need not search past the others' backlog.
export const jobsFor = (tasks, payload) =>
  JSON.stringify(
    tasks.map((identifier, priority) => ({identifier, payload, priority})),
  );

const addJobs = preparedRow({count: addJobsCall(given('jobs'))});

// The job commits or rolls back with the transaction that queues it.
export const queueJob = (tx, task, payload) =>
  addJobs(tx, {jobs: jobsFor([task], payload)});
