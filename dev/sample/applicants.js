import {HOUR} from '@gyeol/domain/korean-time';
import sharp from 'sharp';
import {openProfile} from '../../server/features/designers/own-profile.js';
import {submitVerification} from '../../server/features/designers/submit-verification.js';
import {storePhoto} from '../../server/features/media/photo-files.js';
import {judgeApplicant} from '../../server/features/moderation/verify-designers.js';
import {addAccounts, makeAccount} from './accounts.js';
import {phoneOf} from './designers.js';

// Key, salon, district, address, and how many hours ago she sent her licence.
const APPLICANTS = [
  ['dahye', 'Salon Dalbit', '11440', '2F, 31 Seongji-gil', 20],
  ['eunsol', 'Hair Poom', '26500', '1F, 88 Suyeong-ro', 6],
  ['mirae', 'Studio Mirae', '11590', '3F, 17 Sangdo-ro', 75],
];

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

async function apply(stage, [key, salonName, regionCode, address, hoursAgo]) {
  const ctx = stage.ago(hoursAgo * HOUR);
  const applicant = makeAccount(stage, {
    key,
    regionCode,
    role: 'designer',
    gender: 'female',
    daysHere: Math.ceil(hoursAgo / 24),
  });
  await addAccounts(stage, [applicant]);
  await openProfile(ctx.db, applicant);
  const licence = await storePhoto(
    ctx,
    applicant.id,
    await drawLicence(applicant),
  );
  await submitVerification(ctx, applicant, {
    salonName,
    regionCode,
    address,
    phone: phoneOf(stage.random),
    licencePhotoId: licence.id,
  });
}

export async function seedApplicants(stage) {
  const {people, ago} = stage;
  for (const row of APPLICANTS) {
    await apply(stage, row);
  }
  await judgeApplicant(ago(70 * HOUR), people.moderator, people.mirae.id, {
    status: 'rejected',
    reason:
      'We found no salon at this address. Please check it and send again.',
  });
}
