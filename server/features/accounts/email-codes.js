import {randomInt} from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_LIFETIME,
  CODE_TRIES,
  RESEND_WAIT,
} from '@gyeol/domain/accounts';
import {MINUTE, before} from '@gyeol/domain/korean-time';
import {and, eq, gt, lt, lte, sql} from 'drizzle-orm';
import {signInCodes} from '../../db/schema/accounts.js';
import {Problem, unauthorised} from '../../http/problems.js';
import {keyedHash} from '../../secrets.js';

const MINUTES_VALID = CODE_LIFETIME / MINUTE;

const CODE_MAIL = {
  en: code => ({
    subject: `${code} is your Gyeol code`,
    text: `Your Gyeol code is ${code}. It works once, for ${MINUTES_VALID} minutes.\n\nIf you didn’t ask for it, you can ignore this email.`,
  }),
  ko: code => ({
    subject: `[결] 인증번호 ${code}`,
    text: `결 인증번호는 ${code}입니다. ${MINUTES_VALID}분 동안 한 번만 쓸 수 있어요.\n\n요청한 적이 없다면 이 메일은 무시해 주세요.`,
  }),
};

const hashesOf = (ctx, email, code) => ({
  emailHash: keyedHash(ctx, 'email', email),
  codeHash: keyedHash(ctx, 'code', email, code),
});

const useUp = (db, {emailHash, codeHash}) =>
  db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        eq(signInCodes.codeHash, codeHash),
      ),
    )
    .returning();

// Never looks at accounts, so known and unknown addresses get the same answer.
export async function sendCode(ctx, {email, language, address}) {
  const {db, clock, mailer, log} = ctx;
  const resendAfter = RESEND_WAIT / 1000;
  await ctx.spend('codesByAddress', address);
  await ctx.spend('codesByEmail', email);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const row = {...hashesOf(ctx, email, code), tries: 0, sentAt: clock.now()};
  const stored = await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({
      target: signInCodes.emailHash,
      set: row,
      setWhere: lte(signInCodes.sentAt, before(row.sentAt, RESEND_WAIT)),
    })
    .returning();
  if (stored.length === 0) {
    throw new Problem(429, 'resend_too_soon', {retryAfter: resendAfter});
  }

  // Sent at once: a queued job would hold the code in the clear.
  try {
    await mailer.send({to: email, ...CODE_MAIL[language](code)});
  } catch (err) {
    log.warn({err}, 'sign-in code not sent');
    await useUp(db, row);
    throw new Problem(503, 'mail_unavailable');
  }
  return {resendAfter};
}

export async function redeemCode(ctx, email, code) {
  const {db, clock} = ctx;
  const hashes = hashesOf(ctx, email, code);
  // The try is counted before the code is compared, so parallel guesses count too.
  const [attempt] = await db
    .update(signInCodes)
    .set({tries: sql`${signInCodes.tries} + 1`})
    .where(
      and(
        eq(signInCodes.emailHash, hashes.emailHash),
        lt(signInCodes.tries, CODE_TRIES),
        gt(signInCodes.sentAt, before(clock.now(), CODE_LIFETIME)),
      ),
    )
    .returning();
  if (attempt && (await useUp(db, hashes)).length === 1) {
    return;
  }
  const triesLeft = attempt ? CODE_TRIES - attempt.tries : 0;
  throw triesLeft > 0
    ? new Problem(401, 'code_wrong', {count: triesLeft})
    : unauthorised('code_expired');
}
