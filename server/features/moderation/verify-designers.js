import {and, eq, isNotNull, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {pagedList} from '../../db/paged-list.js';
import {preparedQuery} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {designerProfiles} from '../../db/schema/designers.js';
import {isActive} from '../../db/visibility.js';
import {found} from '../../http/problems.js';
import {logAction} from '../audit/log.js';
import {changeDesigner, setProfile} from '../designers/change-designer.js';
import {signedPhotoUrl} from '../media/signed-links.js';
import {notify} from '../notices/notify.js';

const isWaiting = and(
  sql`verification_status = 'pending'`,
  isNotNull(designerProfiles.submittedAt),
  isActive,
);

const selectApplicants = db =>
  db
    .select({
      ...pick(users, 'id displayName legalName birthDate verifiedAt'),
      ...pick(
        designerProfiles,
        'salonName regionCode address phone submittedAt licencePhotoId',
      ),
    })
    .from(designerProfiles)
    .innerJoin(users, eq(users.id, designerProfiles.userId));

const readPage = pagedList(
  db => ({
    query: selectApplicants(db),
    where: isWaiting,
    columns: [designerProfiles.submittedAt, designerProfiles.userId],
    ascending: true,
  }),
  {keyOf: applicant => [applicant.submittedAt, applicant.id]},
);

export const listApplicants = ({db}, page) => readPage(db, {page});

const readOne = preparedQuery((db, id) =>
  selectApplicants(db).where(and(eq(users.id, id), isWaiting)),
);

const findApplicant = async (db, id) => found(await readOne(db, id));

export async function readApplicant(ctx, id) {
  const applicant = await findApplicant(ctx.db, id);
  return {
    ...applicant,
    licencePhotoUrl: signedPhotoUrl(ctx, applicant.licencePhotoId),
  };
}

export const judgeApplicant = (
  {db, clock},
  moderator,
  userId,
  {status, reason},
) =>
  changeDesigner(db, userId, async tx => {
    const now = clock.now();
    await findApplicant(tx, userId);
    await setProfile(tx, userId, {
      verificationStatus: status,
      rejectionReason: reason,
      moderation: 'visible',
    });
    await notify(tx, now, {
      kind: `designer_${status}`,
      userId,
      details: {reason},
    });
    await logAction(tx, now, moderator, {
      action: `designer_${status}`,
      userId,
      reason,
    });
  });
