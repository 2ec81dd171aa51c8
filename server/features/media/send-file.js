import {finished} from 'node:stream';

// A reader who scrolls on or seeks closes the connection early, which is no
// fault. stream.pipeline would call it one, and costs more than a small file does.
export const sendStream = (stream, res) =>
  new Promise((resolve, reject) => {
    finished(res, () => resolve(stream.destroy()));
    stream.on('error', reject).pipe(res);
  });

export const CACHE_FOR_GOOD = 'public, max-age=31536000, immutable';
