const keyOf = name => `keychain:${name}`;

export const keychain = {
  get: async name => localStorage.getItem(keyOf(name)),
  set: async (name, value) => localStorage.setItem(keyOf(name), value),
  remove: async name => localStorage.removeItem(keyOf(name)),
};
