const INSTALL_MARK = 'keychain-is-ours';

export function createKeychain(Keychain, storage) {
  // iOS keeps the keychain of a deleted app. Whoever installs it next must not
  // find the last person signed in, or her allergy note.
  async function emptyIfInherited() {
    if (!(await storage.getItem(INSTALL_MARK))) {
      for (const service of await Keychain.getAllGenericPasswordServices()) {
        await Keychain.resetGenericPassword({service});
      }
      await storage.setItem(INSTALL_MARK, 'yes');
    }
  }

  // One call at a time, so that a slow save cannot land after sign-out's removal.
  let lastCall = Promise.resolve();
  function inTurn(call) {
    const result = lastCall.then(emptyIfInherited).then(call);
    lastCall = result.catch(() => {});
    return result;
  }

  return {
    // An entry that Android can no longer decrypt is as good as none.
    get: service =>
      inTurn(() => Keychain.getGenericPassword({service})).then(
        entry => (entry ? entry.password : null),
        () => null,
      ),
    set: (service, value) =>
      inTurn(() =>
        Keychain.setGenericPassword(service, value, {
          service,
          accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        }),
      ),
    remove: service => inTurn(() => Keychain.resetGenericPassword({service})),
  };
}
