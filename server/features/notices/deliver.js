import {NOTICES, wordNotice} from '@gyeol/domain/notices/index';
import {eq} from 'drizzle-orm';
import pTimeout from 'p-timeout';
import {given, prepared} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {notices} from '../../db/schema/notices.js';
import {selectNotices} from './inbox.js';

const PUSH_PATIENCE = 3000;

const MAIL_FOOTER = {
  en: 'Open Gyeol for the details. You can change these emails in Settings.',
  ko: '자세한 내용은 결 앱에서 확인해 주세요. 메일 수신은 설정에서 바꿀 수 있어요.',
};

const readWithReader = prepared(db =>
  selectNotices(db, {
    reader: {
      id: users.id,
      email: users.email,
      language: users.language,
      mutedTopics: users.mutedTopics,
      wantsEmail: users.wantsEmail,
    },
  })
    .innerJoin(users, eq(users.id, notices.userId))
    .where(eq(notices.id, given('noticeId'))),
);

// ctx.noticeMail[kind] lets a feature add attachments, or call a notice stale.
const askFeature = async (ctx, notice) =>
  (await ctx.noticeMail[notice.kind]?.(ctx, notice)) ?? {};

const isStaleReminder = async (ctx, notice) =>
  NOTICES[notice.kind].topic === 'reminders' &&
  (await askFeature(ctx, notice)).isStale;

const isMuted = ({reader, kind}) =>
  reader.mutedTopics.includes(NOTICES[kind].topic);

export async function pushNotice(ctx, {noticeId}) {
  const {db, push, log} = ctx;
  const [notice] = await readWithReader(db, {noticeId});
  if (!notice || (await isStaleReminder(ctx, notice))) {
    return;
  }
  const {id, kind, subjectId, reader} = notice;
  // A muted notice has no title: it refreshes open screens and shows nothing.
  const title = isMuted(notice)
    ? undefined
    : wordNotice(notice, reader.language).title;
  await pTimeout(push.send(reader.id, {id, kind, subjectId, title}), {
    milliseconds: PUSH_PATIENCE,
  }).catch(err => log.warn({err}, 'push failed'));
}

export async function mailNotice(ctx, {noticeId}) {
  const [notice] = await readWithReader(ctx.db, {noticeId});
  if (!notice?.reader.wantsEmail || isMuted(notice)) {
    return;
  }
  const {isStale, attachments} = await askFeature(ctx, notice);
  if (isStale) {
    return;
  }
  const {email, language} = notice.reader;
  const {title, body} = wordNotice(notice, language);
  await ctx.mailer.send({
    to: email,
    subject: title,
    text: `${title}\n${body}\n\n${MAIL_FOOTER[language]}`,
    attachments,
  });
}
