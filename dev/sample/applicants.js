import {HOUR} from '@gyeol/domain/korean-time';
import sharp from 'sharp';
import {submitVerification} from '../../server/features/designers/submit-verification.js';
import {storePhoto} from '../../server/features/media/photo-files.js';
import {judgeApplicant} from '../../server/features/moderation/verify-designers.js';
import {APPLICANT_TABLE} from './designer-table.js';
import {seedDesigners} from './designers.js';

const HOURS_SINCE_SENDING = {dahye: 20, eunsol: 6, mirae: 75};

const drawLicence = ({legalName, birthDate}) =>
  sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="900" height="620" font-family="sans-serif" fill="#27302f">
        <rect width="900" height="620" fill="#fbf8ef"/>
        <rect x="28" y="28" width="844" height="564" fill="none" stroke="#a9a284" stroke-width="4"/>
        <text x="450" y="130" font-size="48" font-weight="bold" text-anchor="middle">Hairdresser’s licence</text>
        <text x="110" y="230" font-size="32">Name: ${legalName}</text>
        <text x="110" y="285" font-size="32">Date of birth: ${birthDate}</text>
        <text x="110" y="340" font-size="32">Number: 0000-00000</text>
        <text x="450" y="480" font-size="96" font-weight="bold" text-anchor="middle" fill="#b8442a" opacity="0.6">SPECIMEN</text>
        <text x="450" y="550" font-size="24" text-anchor="middle">Sample data. Issued by no authority.</text>
      </svg>`),
  )
    .png()
    .toBuffer();

async function sendLicence({ago}, applicant) {
  const {id, key, salonName, regionCode, address, phone} = applicant;
  const ctx = ago(HOURS_SINCE_SENDING[key] * HOUR);
  const licence = await storePhoto(ctx, id, await drawLicence(applicant));
  await submitVerification(ctx, applicant, {
    salonName,
    regionCode,
    address,
    phone,
    licencePhotoId: licence.id,
  });
}

// Their profiles are ready, so approving one puts her straight into search.
export async function seedApplicants(stage) {
  const {people, ago} = stage;
  const applicants = await seedDesigners(stage, APPLICANT_TABLE, {
    verificationStatus: 'pending',
    daysHere: 4,
  });
  for (const applicant of applicants) {
    await sendLicence(stage, applicant);
  }
  await judgeApplicant(ago(70 * HOUR), people.moderator, people.mirae.id, {
    status: 'rejected',
    reason:
      'We found no salon at this address. Please check it and send again.',
  });
  return applicants;
}
