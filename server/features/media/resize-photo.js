import {MOST_UPLOAD_PIXELS, PHOTO_SIZES} from '@gyeol/domain/photos';
import {Piscina} from 'piscina';
import sharp from 'sharp';
import {Problem} from '../../http/problems.js';

const heicDecoders = new Piscina({
  filename: new URL('decode-heic.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 1000,
});

function refuseIfHuge({width, height}) {
  if (width * height > MOST_UPLOAD_PIXELS) {
    throw new Problem(422, 'photo_too_many_pixels');
  }
}

async function openUpright(bytes, isHeic) {
  if (isHeic) {
    const {width, height, data} = await heicDecoders.run(bytes);
    refuseIfHuge({width, height});
    return sharp(data, {raw: {width, height, channels: 4}});
  }
  const image = sharp(bytes, {limitInputPixels: false, failOn: 'error'});
  refuseIfHuge(await image.metadata());
  return image.autoOrient();
}

const within = side => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

async function decodePixels(bytes, isHeic) {
  try {
    const image = await openUpright(bytes, isHeic);
    return await image
      .resize(within(PHOTO_SIZES.full))
      .flatten({background: 'white'})
      .toColourspace('srgb')
      .raw()
      .toBuffer({resolveWithObject: true});
  } catch (error) {
    throw error instanceof Problem ? error : new Problem(422, 'photo_damaged');
  }
}

// Every size is encoded afresh from bare pixels, so no metadata can survive.
export async function resizePhoto(bytes, {isHeic = false} = {}) {
  const {data, info} = await decodePixels(bytes, isHeic);
  const {width, height, channels} = info;
  const sizes = await Promise.all(
    Object.entries(PHOTO_SIZES).map(async ([size, side]) => [
      size,
      await sharp(data, {raw: {width, height, channels}})
        .resize(within(side))
        .webp({quality: 76, effort: 2})
        .toBuffer(),
    ]),
  );
  return {width, height, sizes};
}
