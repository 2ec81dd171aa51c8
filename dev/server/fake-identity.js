import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';

const SLOW_ANSWER = 12_000;

// `mode` is normal, slow or refuse. Each check is of a new person, unless
// `verificationId` is set to play the same one again.
export function createFakeIdentity(pageUrl) {
  const settings = {
    mode: 'normal',
    legalName: '김하늘',
    birthDate: '1998-04-12',
    verificationId: '',
  };
  return {
    settings,

    async start() {
      const state = randomUUID();
      return {url: `${pageUrl}?state=${state}`, checks: {state}};
    },

    async finish({response, checks}) {
      const {mode, legalName, birthDate, verificationId} = settings;
      if (mode === 'slow') {
        await sleep(SLOW_ANSWER, undefined, {ref: false});
      }
      if (new URLSearchParams(response).get('state') !== checks.state) {
        throw new Error('The response belongs to another check');
      }
      return mode === 'refuse'
        ? null
        : {
            legalName,
            birthDate,
            verificationId: verificationId || randomUUID(),
          };
    },
  };
}
