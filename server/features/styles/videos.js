import {randomUUID} from 'node:crypto';
import {and, eq, isNull} from 'drizzle-orm';
import {preparedQuery} from '../../db/prepared.js';
import {styles} from '../../db/schema/styles.js';
import {Problem, found} from '../../http/problems.js';
import {CACHE_FOR_GOOD, sendStream} from '../media/send-file.js';

const UNSATISFIABLE = -1;

const fileNameOf = videoId => `${videoId}.mp4`;

export async function storeVideo({files}, bytes) {
  const videoId = randomUUID();
  await files.put(fileNameOf(videoId), bytes);
  return videoId;
}

export const removeVideo = ({files}, {videoId}) =>
  files.remove(fileNameOf(videoId));

const findStyleShowing = preparedQuery((db, videoId) =>
  db
    .select({id: styles.id})
    .from(styles)
    .where(and(eq(styles.videoId, videoId), isNull(styles.retiredAt))),
);

export async function serveVideo({db, files}, {req, res, params}) {
  found(await findStyleShowing(db, params.id));
  const name = fileNameOf(params.id);
  const size = await files.sizeOf(name);
  const ranges = req.range(size, {combine: true});
  if (ranges === UNSATISFIABLE) {
    res.set('Content-Range', `bytes */${size}`);
    throw new Problem(416, 'bad_request');
  }
  const isPartial = ranges?.type === 'bytes' && ranges.length === 1;
  const {start, end} = isPartial ? ranges[0] : {start: 0, end: size - 1};
  const stream = await files.open(name, {start, end});
  if (isPartial) {
    res.status(206).set('Content-Range', `bytes ${start}-${end}/${size}`);
  }
  res.type('video/mp4').set({
    'Accept-Ranges': 'bytes',
    'Content-Length': end - start + 1,
    'Cache-Control': CACHE_FOR_GOOD,
  });
  await sendStream(stream, res);
}
