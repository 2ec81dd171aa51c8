// Runs in a worker thread: decoding a phone's HEIC blocks for seconds.
import {MOST_UPLOAD_PIXELS} from '@gyeol/domain/photos';
import decode from 'heic-decode';

export default async function decodeHeic(bytes) {
  const images = await decode.all({buffer: bytes});
  try {
    const [{width, height}] = images;
    return width * height > MOST_UPLOAD_PIXELS
      ? {width, height}
      : await images[0].decode();
  } finally {
    images.dispose();
  }
}
