// The app's real store and sagas in Node, on a device that is kept in memory.
import {setTimeout as pause} from 'node:timers/promises';
import {createStore} from '../../src/store/create-store.js';
import {withChanges} from '../../src/store/lookbook-queue.js';
import {signedIn, signedOut} from '../../src/store/session.js';

export async function until(isDone) {
  while (!isDone()) {
    await pause(5);
  }
}

function memoryDevice({stored, secrets, pictures}) {
  return {
    storage: {
      getItem: async key => stored.get(key),
      setItem: async (key, value) => stored.set(key, value),
    },
    keychain: {
      get: async name => secrets.get(name) ?? null,
      set: async (name, value) => secrets.set(name, value),
      remove: async name => secrets.delete(name),
    },
    async forgetOldUploads() {},
    files: {
      async keep(id, url, headers) {
        pictures.set(id, await (await fetch(url, {headers})).blob());
      },
      keepOnly: async ids =>
        pictures.forEach((_, id) => ids.includes(id) || pictures.delete(id)),
    },
  };
}

// `prepare` may break parts of the device before the app starts.
export async function startApp(t, world, {memory, isOffline, prepare} = {}) {
  const kept = {
    stored: new Map(memory?.stored),
    secrets: new Map(memory?.secrets),
    pictures: new Map(memory?.pictures),
  };
  let setNetwork;
  const device = {
    ...memoryDevice(kept),
    apiUrl: world.url,
    network: {
      watch(onChange) {
        setNetwork = onChange;
        onChange(!isOffline);
        return () => {};
      },
    },
  };
  prepare?.(device);
  const {dispatch, getState} = createStore(device);
  await until(() => getState().session.isRestored);
  function stop() {
    dispatch(signedOut());
    setNetwork(true);
  }
  t.after(stop);

  const isWritten = () =>
    ['preferences', 'offlineCopies', 'lookbookQueue'].every(
      slice =>
        JSON.parse(kept.stored.get('persist:gyeol') ?? '{}')[slice] ===
        JSON.stringify(getState()[slice]),
    );

  return {
    ...kept,
    device,
    dispatch,
    getState,
    setNetwork,
    written: () => until(isWritten),
    synced: () => until(() => getState().lookbookQueue.changes.length === 0),
    looks: () =>
      withChanges(
        getState().offlineCopies.lookbook ?? [],
        getState().lookbookQueue.changes,
      ),
    async signIn({token, get}) {
      dispatch(signedIn({token, user: await get('/me')}));
      await until(() =>
        Object.values(getState().api.queries).every(
          ({status}) => status !== 'pending',
        ),
      );
    },
    async restart(options) {
      await until(isWritten);
      const next = startApp(t, world, {memory: kept, ...options});
      stop();
      return next;
    },
  };
}

// Hands each request whose "METHOD /path" matches to `answer(send, request)`.
export function intercept(t, pattern, answer) {
  const realFetch = fetch;
  return t.mock.method(globalThis, 'fetch', (...given) => {
    const request = new Request(...given);
    const send = () => realFetch(request);
    return pattern.test(`${request.method} ${new URL(request.url).pathname}`)
      ? answer(send, request)
      : send();
  }).mock;
}
