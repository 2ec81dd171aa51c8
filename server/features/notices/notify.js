import {randomUUID} from 'node:crypto';
import {given, prepared} from '../../db/prepared.js';
import {notices} from '../../db/schema/notices.js';
import {addJobsCall, jobsFor} from '../../jobs/queue.js';

// Stores a notice and queues its delivery. It takes noticeValues(), and may be
// a part of another statement.
export const storeNotice = tx =>
  tx
    .insert(notices)
    .values({
      id: given('noticeId'),
      userId: given('userId'),
      actorId: given('actorId'),
      kind: given('kind'),
      subjectId: given('subjectId'),
      details: given('details'),
      createdAt: given('now'),
    })
    .returning({jobCount: addJobsCall(given('jobs'))});

// `details` feeds the wording in domain/notices and must name nobody.
export function noticeValues(
  now,
  {userId, kind, actorId = null, subjectId = null, details = {}},
) {
  const noticeId = randomUUID();
  const jobs = jobsFor(['pushNotice', 'mailNotice'], {noticeId});
  return {noticeId, userId, actorId, kind, subjectId, details, now, jobs};
}

const store = prepared(storeNotice);

// Call it inside the transaction of the change that it tells of.
export const notify = (tx, now, notice) => store(tx, noticeValues(now, notice));
