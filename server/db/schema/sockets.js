import {bigserial, customType, pgTable, timestamp} from 'drizzle-orm/pg-core';

const bytes = customType({dataType: () => 'bytea'});

// Socket.IO's PostgreSQL adapter relays large events through this table.
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({mode: 'number'}).primaryKey(),
  createdAt: timestamp({withTimezone: true}).defaultNow(),
  payload: bytes(),
});
