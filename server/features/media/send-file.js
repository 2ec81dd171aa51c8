import {pipeline} from 'node:stream/promises';

// A reader who scrolls on or seeks closes the connection early, which is no fault.
export const sendStream = (stream, res) =>
  pipeline(stream, res).catch(error => {
    if (
      !['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'].includes(
        error.code,
      )
    ) {
      throw error;
    }
  });

export const CACHE_FOR_GOOD = 'public, max-age=31536000, immutable';
