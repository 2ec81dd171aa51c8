import {useImperativeHandle} from 'react';
import longHair from '../../../server/catalogue/pictures/before-long-3.webp';
import shortHair from '../../../server/catalogue/pictures/before-short-5.webp';
import wave from '../../../server/catalogue/pictures/goddess-wave-choco-brown-front.webp';
import hushCut from '../../../server/catalogue/pictures/hush-cut-choco-brown-front.webp';
import hushCutVideo from '../../../server/catalogue/videos/hush-cut-choco-brown.mp4';
import heic from '../../../test/fixtures/portrait-12mp.heic?url';
import png from '../../../test/fixtures/portrait.png';
import sideways from '../../../test/fixtures/sideways-with-gps.jpg';
import chooseFile from './choose-file.svg';
import {Picture} from './Picture.jsx';

const item = (name, uri, source = uri) => ({id: name, name, uri, source});

const FROM_DISK = item('Choose a file', chooseFile, null);

const ROLLS = {
  photo: [
    FROM_DISK,
    item('Long hair', longHair),
    item('Short hair', shortHair),
    item('Wave', wave),
    item('Hush cut', hushCut),
    item('PNG portrait', png),
    item('Sideways JPEG', sideways),
    item('HEIC portrait', png, heic),
  ],
  video: [FROM_DISK, item('Hush cut video', hushCut, hushCutVideo)],
};

// The artwork is WebP, which a phone's camera never gives.
async function asPhoneFile(source) {
  const blob = await (await fetch(source)).blob();
  if (blob.type !== 'image/webp') {
    return blob;
  }
  const bitmap = await createImageBitmap(blob);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0);
  return canvas.convertToBlob({type: 'image/jpeg'});
}

const askForFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.onchange = () => {
      const [blob] = input.files;
      resolve({name: blob.name, uri: URL.createObjectURL(blob), blob});
    };
    input.oncancel = () => resolve(null);
    input.click();
  });

export const gallery = {
  list: async ({kind}) => ({items: ROLLS[kind], nextCursor: null}),
  open: async ({name, uri, source}) =>
    source ? {name, uri, blob: await asPhoneFile(source)} : askForFile(),
};

export function Viewfinder({ref, facing, style}) {
  const uri = facing === 'front' ? longHair : wave;
  useImperativeHandle(ref, () => ({
    capture: () => gallery.open(item('Camera photo', uri)),
  }));
  return <Picture uri={uri} style={style} />;
}
