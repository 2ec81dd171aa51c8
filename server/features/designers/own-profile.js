import {publicPhotoUrl} from '@gyeol/domain/photos';
import {regionOf} from '@gyeol/domain/regions';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {preparedQuery} from '../../db/prepared.js';
import {designerProfiles} from '../../db/schema/designers.js';
import {found} from '../../http/problems.js';
import {setPhotos} from '../media/attach-photos.js';
import {signedPhotoUrl} from '../media/signed-links.js';
import {changeDesigner, setProfile} from './change-designer.js';
import {menuOf} from './menu.js';

const centreOf = regionCode => {
  const {lat, lng} = regionOf(regionCode);
  return {lat, lng};
};

export const openProfile = (tx, {id, regionCode}) =>
  tx
    .insert(designerProfiles)
    .values({userId: id, regionCode, ...centreOf(regionCode)});

const selectProfile = (db, designerId, more) =>
  db
    .select({...getTableColumns(designerProfiles), ...more})
    .from(designerProfiles)
    .where(eq(designerProfiles.userId, designerId));

export const readProfileRow = async (db, designerId) =>
  found(await selectProfile(db, designerId));

const readWithMenu = preparedQuery((db, id) =>
  selectProfile(db, id, {
    services: menuOf(id),
    workCount: sql`(select count(*)::int from portfolio_items where designer_id = ${id})`,
  }),
);

export async function readOwnProfile(ctx, {id}) {
  const {photoId, licencePhotoId, ...profile} = found(
    await readWithMenu(ctx.db, id),
  );
  return {
    ...profile,
    photoUrl: publicPhotoUrl(photoId),
    licencePhotoUrl: signedPhotoUrl(ctx, licencePhotoId),
  };
}

// A salon stands where the device was, or else at its district's centre.
export function salonChanges(current, {position, ...salon}) {
  const hasMoved = salon.regionCode !== current.regionCode;
  return {...salon, ...(position ?? (hasMoved && centreOf(salon.regionCode)))};
}

export async function editOwnProfile(ctx, designer, changes) {
  await changeDesigner(ctx.db, designer.id, async tx => {
    await setPhotos(tx, {
      uploaderId: designer.id,
      purpose: 'avatar',
      subjectId: designer.id,
      ids: [changes.photoId],
    });
    await setProfile(
      tx,
      designer.id,
      salonChanges(await readProfileRow(tx, designer.id), changes),
    );
  });
  return readOwnProfile(ctx, designer);
}
