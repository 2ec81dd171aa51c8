import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import {relayPool} from './db/relay-pool.js';
import {checkAccess} from './http/access.js';
import {id, readInput} from './http/inputs.js';
import {Problem, notFound} from './http/problems.js';

export const sessionRoom = sessionId => `session:${sessionId}`;

// `rooms` maps a room's prefix to a function that throws unless the user may join.
export function createSockets(ctx, rooms) {
  const io = new Server({
    serveClient: false,
    transports: ['websocket'],
    maxHttpBufferSize: 4096,
  });
  const relay = relayPool(ctx.db.$client);
  io.adapter(
    createAdapter(relay, {
      errorHandler: err => ctx.log.warn({err}, 'socket relay failed'),
    }),
  );

  function codeOf(err) {
    if (err instanceof Problem) {
      return err.code;
    }
    ctx.log.error({err}, 'socket request failed');
    return 'server_error';
  }

  const userOf = async ({handshake}) =>
    checkAccess('member', await ctx.authenticate(handshake.auth.token));

  async function join(socket, room) {
    const [kind, subject] = typeof room === 'string' ? room.split(':') : [];
    if (!Object.hasOwn(rooms, kind)) {
      throw notFound();
    }
    const subjectId = readInput(id, subject, 'room');
    const user = await userOf(socket);
    await ctx.spend('writes', user.id);
    await rooms[kind](ctx, user, subjectId);
    socket.join(`${kind}:${subjectId}`);
  }

  io.use((socket, next) =>
    userOf(socket).then(
      user => {
        socket.join([sessionRoom(user.sessionId), `user:${user.id}`]);
        next();
      },
      error => next(new Error(codeOf(error))),
    ),
  );

  io.on('connection', socket => {
    socket.on('join', async (room, acknowledge) => {
      const answer = await join(socket, room).then(
        () => ({ok: true}),
        error => ({ok: false, code: codeOf(error)}),
      );
      if (typeof acknowledge === 'function') {
        acknowledge(answer);
      }
    });
  });
  return {io, close: () => relay.settle().then(() => io.close())};
}
