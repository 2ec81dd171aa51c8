import {and, eq, isNull} from 'drizzle-orm';
import {notices} from '../../db/schema/notices.js';

// Having read the thing itself, she needs no badge for it.
export const markReadAbout = ({db, clock}, user, subjectId) =>
  db
    .update(notices)
    .set({readAt: clock.now()})
    .where(
      and(
        eq(notices.userId, user.id),
        eq(notices.subjectId, subjectId),
        isNull(notices.readAt),
      ),
    );
