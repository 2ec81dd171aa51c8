import {io} from 'socket.io-client';

// A real socket for one test. `heard` lists each event as [name, payload].
export async function listen(t, {url}, {token}) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: {token},
    forceNew: true,
    reconnection: false,
  });
  t.after(() => socket.close());
  const heard = [];
  socket.onAny((...event) => heard.push(event));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  const join = room => socket.emitWithAck('join', room);

  return {
    heard,
    join,
    closed: new Promise(resolve => socket.on('disconnect', resolve)),
    async until(name, times = 1) {
      while (heard.filter(([each]) => each === name).length < times) {
        await new Promise(resolve => socket.once(name, resolve));
      }
    },
  };
}
