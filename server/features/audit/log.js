import {getTableColumns, sql} from 'drizzle-orm';
import {pagedList} from '../../db/paged-list.js';
import {moderationLog} from '../../db/schema/moderation.js';

export const logAction = (tx, now, moderator, entry) =>
  tx
    .insert(moderationLog)
    .values({...entry, moderatorId: moderator.id, createdAt: now});

const readPage = pagedList(db => ({
  query: db
    .select({
      ...getTableColumns(moderationLog),
      moderatorName: sql`(select display_name from users where id = moderation_log.moderator_id)`,
      userName: sql`(select display_name from users where id = moderation_log.user_id)`,
    })
    .from(moderationLog),
  columns: [moderationLog.createdAt, moderationLog.id],
}));

export const listActions = ({db}, page) => readPage(db, {page});
