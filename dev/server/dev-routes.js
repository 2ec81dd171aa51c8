import {fileURLToPath} from 'node:url';
import {eq, inArray, or, sql} from 'drizzle-orm';
import express from 'express';
import {z} from 'zod';
import {pick} from '../../server/db/columns.js';
import {users} from '../../server/db/schema/accounts.js';
import {signInAs} from '../../server/features/accounts/sign-in.js';
import {day, readInput} from '../../server/http/inputs.js';
import {answerWithProblem, found} from '../../server/http/problems.js';
import {MAIN_ACCOUNTS} from '../sample/main-accounts.js';
import {settleJobs} from './settle-jobs.js';

const IDENTITY_PAGE = fileURLToPath(
  new URL('identity-page.html', import.meta.url),
);

const standInSettings = z.object({
  identity: z
    .object({
      mode: z.enum(['normal', 'slow', 'refuse']),
      birthDate: day,
      verificationId: z.string(),
    })
    .partial()
    .optional(),
  preview: z.object({fails: z.boolean()}).optional(),
});

const lastDesignerOf = table =>
  sql.raw(
    `(select designer_id from ${table} where designer_id is not null order by created_at desc limit 1)`,
  );

async function listPanelAccounts(db) {
  const wasBooked = sql`id = ${lastDesignerOf('bookings')}`;
  const wasAsked = sql`id = ${lastDesignerOf('consultations')}`;
  const mainAccounts = Object.values(MAIN_ACCOUNTS);
  const rows = await db
    .select({...pick(users, 'email displayName'), wasBooked})
    .from(users)
    .where(
      or(
        inArray(
          users.email,
          mainAccounts.map(({email}) => email),
        ),
        wasBooked,
        wasAsked,
      ),
    );
  const main = mainAccounts.flatMap(({email, label}) =>
    rows.filter(row => row.email === email).map(row => ({...row, label})),
  );
  const recent = rows
    .filter(row => !main.some(({email}) => email === row.email))
    .map(row => ({
      ...row,
      label: row.wasBooked ? 'Designer just booked' : 'Designer just asked',
    }));
  return [...main, ...recent];
}

export function devRoutes({ctx, jobs}, mailbox) {
  const {db, clock, identity, preview, log} = ctx;
  const read = (req, shape) => readInput(z.object(shape), req.body, 'body');
  const readPanel = async () => ({
    now: clock.now(),
    identity: identity.settings,
    preview: preview.settings,
    accounts: await listPanelAccounts(db),
    mail: mailbox.list().slice(0, 20),
  });

  return express
    .Router()
    .use(express.json())
    .get('/accounts', async (req, res) =>
      res.json(
        await db
          .select(pick(users, 'id email role'))
          .from(users)
          .orderBy(users.createdAt, users.email),
      ),
    )
    .post('/sign-in', async (req, res) => {
      const {email} = read(req, {email: z.string().trim().toLowerCase()});
      const {id} = found(
        await db.select().from(users).where(eq(users.email, email)),
      );
      res.json(await signInAs(ctx, id));
    })
    .get('/mail', (req, res) => res.json(mailbox.list(req.query.to)))
    .post('/clock', async (req, res) => {
      const {advanceMinutes} = read(req, {
        advanceMinutes: z.number().min(0).max(5_000_000),
      });
      await clock.advance(advanceMinutes);
      await jobs.sweep();
      await settleJobs({ctx, jobs});
      res.json({now: clock.now()});
    })
    .get('/panel', async (req, res) => res.json(await readPanel()))
    .post('/stand-ins', async (req, res) => {
      const changes = readInput(standInSettings, req.body, 'body');
      Object.assign(identity.settings, changes.identity);
      Object.assign(preview.settings, changes.preview);
      res.json(await readPanel());
    })
    .get('/identity', (req, res) =>
      res.sendFile(IDENTITY_PAGE, {dotfiles: 'allow'}),
    )
    .use(answerWithProblem(log));
}
