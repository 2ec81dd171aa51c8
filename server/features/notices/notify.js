import {randomUUID} from 'node:crypto';
import {given, prepared} from '../../db/prepared.js';
import {notices} from '../../db/schema/notices.js';
import {addJobCall} from '../../jobs/queue.js';

const storeAndQueue = prepared(tx =>
  tx
    .insert(notices)
    .values({
      id: given('id'),
      userId: given('userId'),
      actorId: given('actorId'),
      kind: given('kind'),
      subjectId: given('subjectId'),
      details: given('details'),
      createdAt: given('now'),
    })
    .returning({job: addJobCall('pushNotice', given('payload'))}),
);

// Call it inside the transaction of the change that it tells of.
// `details` feeds the wording in domain/notices and must name nobody.
export function notify(
  tx,
  now,
  {userId, kind, actorId = null, subjectId = null, details = {}},
) {
  const id = randomUUID();
  const payload = JSON.stringify({noticeId: id});
  return storeAndQueue(tx, {
    id,
    userId,
    actorId,
    kind,
    subjectId,
    details,
    now,
    payload,
  });
}
