import assert from 'node:assert/strict';
import {test} from 'node:test';
import {io} from 'socket.io-client';
import {worldForFile} from '../support/world-for-file.js';
import {startWorld} from '../support/world.js';

const world = await worldForFile();
const {make} = world;
const PATIENCE = {timeout: 60_000};

const next = (socket, event) =>
  new Promise(resolve => socket.once(event, resolve));

function openApp(t, {token}, url = world.url) {
  const socket = io(url, {
    auth: {token},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  t.after(() => socket.close());
  return socket;
}

test(
  'a notice reaches its reader’s open app, on any server, and nobody else’s',
  PATIENCE,
  async t => {
    const customer = await make.customer({displayName: 'Hana'});
    const designer = await make.designer();
    const second = await startWorld({databaseUrl: world.databaseUrl});
    const apps = [openApp(t, designer), openApp(t, customer, second.url)];
    t.after(() => second.close());
    await Promise.all(apps.map(app => next(app, 'connect')));
    const firstHeard = Promise.all(apps.map(app => next(app, 'notice:new')));

    const {id} = await make.request(customer, designer);
    await world.settle();
    await designer.post(`/bookings/${id}/confirm`);
    await world.settle();

    const [request, confirmation] = await firstHeard;
    assert.deepEqual(request, {
      id: (await designer.get('/notices')).items[0].id,
      kind: 'booking_requested',
      subjectId: id,
      title: 'Hana asked for an appointment',
    });
    assert.equal(confirmation.kind, 'booking_confirmed');
  },
);

test(
  'signing out closes her socket, and her token opens no other',
  PATIENCE,
  async t => {
    const customer = await make.customer();
    const app = openApp(t, customer);
    await next(app, 'connect');
    const closed = next(app, 'disconnect');
    await customer.post('/auth/sign-out');
    await world.settle();
    assert.equal(await closed, 'io server disconnect');
    const refusal = await next(openApp(t, customer), 'connect_error');
    assert.equal(refusal.message, 'signed_out');
  },
);
