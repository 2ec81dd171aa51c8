// A PushService that only remembers what it was asked to do.
export function createRecordingPush() {
  const push = {
    tokens: [],
    sent: [],
    register: async token => push.tokens.push(token),
    send: async (userId, payload) => push.sent.push({userId, ...payload}),
  };
  return push;
}
