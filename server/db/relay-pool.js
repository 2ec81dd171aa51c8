// The pool as Socket.IO's adapter gets it, which would otherwise keep connections for good.
export function relayPool(pool) {
  let listener;
  return {
    query: (...query) => pool.query(...query),

    // The adapter replaces a cut connection without giving it back.
    connect() {
      listener = pool
        .connect()
        .then(client => client.once('end', () => client.release(true)));
      return listener;
    },

    // Closed before its LISTEN is answered, it keeps that one too. This query
    // is answered after the LISTEN, or fails if there is nothing to keep.
    settle: () =>
      Promise.allSettled([listener.then(client => client.query('select'))]),
  };
}
