import {readFile} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {picturePath} from '../../server/catalogue/looks.js';

export function createFakePreview() {
  const settings = {fails: false, delay: 2500};
  return {
    settings,
    async generate({signal}) {
      await sleep(settings.delay, undefined, {signal});
      if (settings.fails) {
        throw new Error('The preview fake was told to fail');
      }
      return readFile(picturePath('goddess-wave-choco-brown-front'));
    },
  };
}
