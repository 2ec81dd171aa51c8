// Runs in a worker thread: decoding a phone's HEIC blocks for seconds.
import {MOST_UPLOAD_PIXELS} from '@gyeol/domain/photos';
import decode from 'heic-decode';
import {move, transferableSymbol, valueSymbol} from 'piscina';

// Copying this many pixels would stall the thread that answers requests.
const handOver = image =>
  move({[transferableSymbol]: [image.data.buffer], [valueSymbol]: image});

export default async function decodeHeic(bytes) {
  const images = await decode.all({buffer: bytes});
  try {
    const [{width, height}] = images;
    return width * height > MOST_UPLOAD_PIXELS
      ? {width, height}
      : handOver(await images[0].decode());
  } finally {
    images.dispose();
  }
}
