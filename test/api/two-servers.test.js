import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {assertRefused} from '../support/client.js';
import {eventually, startDeployment} from '../support/production/deployment.js';

const deployment = await startDeployment();
after(() => deployment.destroy());
const {startServer, mailbox, rows} = deployment;
const servers = await Promise.all([startServer(), startServer()]);
const [one, other] = servers;
const make = deployment.factoriesOn(one);
const bounded = {timeout: 60_000};

test(
  'an answer written on one server reaches a thread open on the other',
  bounded,
  async () => {
    const customer = await make.customer();
    const designer = await make.designer();
    const {id} = await customer.post('/consultations', {
      question: 'Would a bob suit me?',
    });
    const socket = await other.connect(customer);
    assert.deepEqual(await socket.emitWithAck('join', `consultation:${id}`), {
      ok: true,
    });
    const heard = once(socket, 'answer:new');
    const answer = await designer.post(`/consultations/${id}/answers`, {
      text: 'Yes',
    });
    assert.equal((await heard)[0].answerId, answer.id);
  },
);

test(
  'a notice reaches her sockets on both servers, and signing out closes both',
  bounded,
  async () => {
    const designer = await make.designer();
    const sockets = await Promise.all(
      servers.map(server => server.connect(designer)),
    );
    const onBoth = event =>
      Promise.all(sockets.map(socket => once(socket, event)));
    const heard = onBoth('notice:new');
    const {id} = await make.request(await make.customer(), designer);
    assert.deepEqual(
      (await heard).map(([notice]) => notice.subjectId),
      [id, id],
    );

    const closed = onBoth('disconnect');
    await designer.post('/auth/sign-out');
    assert.deepEqual(
      (await closed).map(([reason]) => reason),
      Array(2).fill('io server disconnect'),
    );
  },
);

test('with two servers taking jobs, each mail goes out once', async () => {
  const designer = await make.designer();
  for (let count = 0; count < 10; count++) {
    await make.request(servers[count % 2].as(await make.customer()), designer);
  }
  await eventually(
    'the queue is empty',
    async () => (await rows('select from graphile_worker.jobs')).length === 0,
  );
  assert.equal(mailbox.list(designer.email).length, 10);
});

test('a photo uploaded to one server is served by the other', async () => {
  const customer = await make.customer();
  const {id} = await customer.upload();
  const {status, headers} = await other
    .as(customer)
    .send('GET', `/media/private/${id}`);
  assert.deepEqual([status, headers.get('content-type')], [200, 'image/webp']);
});

test('a person’s limit counts her requests to both servers, and nobody else’s', async () => {
  const customer = await make.customer();
  const write = (server, person) =>
    server.as(person).post('/tickets', {subject: 'Hi', message: 'Again'});
  for (let count = 0; count < 30; count++) {
    await write(servers[count % 2], customer);
  }
  for (const server of servers) {
    const {retryAfter} = await assertRefused(
      write(server, customer),
      429,
      'too_many_requests',
    );
    assert.ok(retryAfter > 0);
  }
  await write(one, await make.customer());
});

test('an address’s limit trusts the proxy’s word, and not the caller’s', async () => {
  const ask = (count, address) =>
    servers[count % 2]
      .as()
      .send(
        'POST',
        '/auth/identity/start',
        {ticket: 'unknown'},
        {'x-forwarded-for': `198.51.100.${count % 250}, ${address}`},
      );
  for (let count = 0; count < 600; count += 20) {
    await Promise.all(
      Array.from({length: 20}, (_, index) => ask(count + index, '192.0.2.1')),
    );
  }
  const refusal = await ask(600, '192.0.2.1');
  assert.equal(refusal.status, 429);
  assert.match(refusal.headers.get('retry-after'), /^\d+$/);
  assert.equal((await ask(601, '192.0.2.2')).status, 401);
});
