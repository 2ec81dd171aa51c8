import assert from 'node:assert/strict';
import {test} from 'node:test';
import pg from 'pg';
import {withName} from '../../dev/server/databases.js';
import {databaseNameOf} from '../../dev/settings.js';
import {eventually} from '../support/production/deployment.js';
import {BOUNDED, startSalonDay} from './salon-day.js';

const PGAPPNAME = 'gyeol-drill';
// More than a pool holds, so that one connection leaked at each cut would show.
const CUTS = 9;

// From outside, since the drill's database may be refusing connections.
async function askAbout({env}, statement) {
  const client = new pg.Client(withName(env.DATABASE_URL, 'postgres'));
  await client.connect();
  return client
    .query(statement(databaseNameOf(env.DATABASE_URL)))
    .finally(() => client.end());
}

// Only the drill's own servers, on its own throwaway database.
async function cutConnections(day) {
  const {rowCount} = await askAbout(day, database => ({
    text: 'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name = $2',
    values: [database, PGAPPNAME],
  }));
  assert.ok(rowCount > 0);
}

const allowConnections = (day, isAllowed) =>
  askAbout(
    day,
    database =>
      `alter database ${pg.escapeIdentifier(database)} allow_connections ${isAllowed}`,
  );

// A notice is sent by one server, so it reaches both only through the database.
async function untilSocketsAreRelayed({make}, designer, heard) {
  const asked = [];
  await eventually('a notice reaches both servers', async () => {
    const customer = await make.customer();
    const {body} = await customer.send('POST', '/consultations', {
      question: 'Can you hear me?',
      designerId: designer.id,
    });
    asked.push(body.id);
    return asked.some(id => heard.every(subjects => subjects.has(id)));
  });
}

test(
  'servers whose database connections are cut recover by themselves',
  BOUNDED,
  async t => {
    const day = await startSalonDay(t, {PGAPPNAME});
    const designer = await day.make.designer({wantsEmail: false});
    const heard = await Promise.all(
      day.servers.map(async server => {
        const subjects = new Set();
        const socket = await server.connect(designer);
        socket.on('notice:new', ({subjectId}) => subjects.add(subjectId));
        return subjects;
      }),
    );
    for (let cut = 0; cut < CUTS; cut++) {
      await day.afterMoreBookings(10);
      await cutConnections(day);
      await untilSocketsAreRelayed(day, designer, heard);
    }
    await day.afterMoreBookings(10);
    await day.stopLoad();
    assert.ok(day.ledger.unanswered > 0);
    await day.checkNothingIsLost();
  },
);

test(
  'servers that cannot reconnect say so, and recover once they can',
  BOUNDED,
  async t => {
    const day = await startSalonDay(t, {PGAPPNAME});
    const untilHealthIs = expected =>
      Promise.all(
        day.servers.map(server =>
          eventually(
            `/health answers ${expected}`,
            async () =>
              (await server.as().send('GET', '/health')).status === expected,
          ),
        ),
      );
    await day.afterMoreBookings(30);
    await allowConnections(day, false);
    await cutConnections(day);
    await untilHealthIs(503);
    await eventually(
      'the outage has lasted a while',
      () => day.ledger.unanswered > 400,
    );
    await allowConnections(day, true);
    await untilHealthIs(200);
    await day.afterMoreBookings(30);
    await day.stopLoad();
    await day.checkNothingIsLost();
  },
);
