import {conflict} from '../../http/problems.js';
import {setPhotos} from '../media/attach-photos.js';
import {changeDesigner, setProfile} from './change-designer.js';
import {readOwnProfile, readProfileRow, salonChanges} from './own-profile.js';

export async function submitVerification(ctx, designer, submission) {
  await changeDesigner(ctx.db, designer.id, async tx => {
    const current = await readProfileRow(tx, designer.id);
    if (current.verificationStatus === 'approved') {
      throw conflict('wrong_status');
    }
    await setPhotos(tx, {
      uploaderId: designer.id,
      purpose: 'licence',
      subjectId: designer.id,
      ids: [submission.licencePhotoId],
    });
    await setProfile(tx, designer.id, {
      ...salonChanges(current, submission),
      verificationStatus: 'pending',
      rejectionReason: null,
      submittedAt: ctx.clock.now(),
    });
  });
  return readOwnProfile(ctx, designer);
}
