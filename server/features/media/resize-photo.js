import {MOST_UPLOAD_PIXELS, PHOTO_SIZES} from '@gyeol/domain/photos';
import {Piscina} from 'piscina';
import sharp from 'sharp';
import {Problem} from '../../http/problems.js';

const BEST_QUALITY = 76;
const LEAST_QUALITY = 44;
const QUALITY_STEP = 16;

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

// Grids load dozens at once, so a busy picture gives up quality, then size.
const MOST_BYTES = {thumb: 20_000, grid: 40_000, full: Infinity};

async function encode(image, side, mostBytes, quality = BEST_QUALITY) {
  const encoded = await image
    .clone()
    .resize(within(side))
    .webp({quality, effort: 2})
    .toBuffer();
  if (encoded.length <= mostBytes) {
    return encoded;
  }
  return quality > LEAST_QUALITY
    ? encode(image, side, mostBytes, quality - QUALITY_STEP)
    : encode(image, Math.round(side * 0.85), mostBytes, quality);
}

// Every size is encoded afresh from bare pixels, so no metadata can survive.
// Only a bundled picture, which is a clean WebP already, is its own full size.
export async function resizePhoto(bytes, {isHeic, isBundled} = {}) {
  const {data, info} = await decodePixels(bytes, isHeic);
  const {width, height, channels} = info;
  const image = sharp(data, {raw: {width, height, channels}});
  const sizes = await Promise.all(
    Object.entries(PHOTO_SIZES).map(async ([size, side]) => [
      size,
      isBundled && size === 'full'
        ? bytes
        : await encode(image, side, MOST_BYTES[size]),
    ]),
  );
  return {width, height, sizes};
}
