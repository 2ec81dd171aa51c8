// Every person, salon and review here is made up. All of it is dated from the
// clock that is handed in, and is otherwise the same on every run.
import {media} from '../../server/db/schema/media.js';
import {addAccounts, makeAccount} from './accounts.js';
import {seedApplicants} from './applicants.js';
import {seedBusyTimes} from './busy-times.js';
import {catchUp} from './catch-up.js';
import {seedConsultations} from './consultations.js';
import {seedCustomers} from './customers.js';
import {DESIGNER_TABLE} from './designer-table.js';
import {listDesigners, seedDesigners} from './designers.js';
import {readStyleIds} from './looks.js';
import {seedMainCustomer} from './main-customer.js';
import {bookMainDiary, workThroughMainDiary} from './main-designer.js';
import {seedPastVisits} from './past-visits.js';
import {seedPortfolios} from './portfolios.js';
import {seedReports} from './reports.js';
import {seedReviews} from './reviews.js';
import {seedSaved} from './saved.js';
import {createStage} from './stage.js';
import {seedCampaigns, seedTickets} from './support.js';
import {seedSearches, seedStyleInterest} from './trends.js';

const MODERATOR = {
  key: 'moderator',
  displayName: 'Gwangsu',
  role: 'admin',
  regionCode: '11440',
};

async function seedWithoutPictures(stage) {
  await addAccounts(stage, [makeAccount(stage, MODERATOR)]);
  const crowd = await seedCustomers(stage);
  const approved = await seedDesigners(stage, DESIGNER_TABLE, {
    verificationStatus: 'approved',
  });
  const designers = [...approved, ...(await seedApplicants(stage))];
  const visits = await seedPastVisits(stage, approved, crowd);
  await seedReviews(stage, approved, visits);
  await seedPortfolios(stage, designers, visits);
  await listDesigners(stage, designers);

  // Visits at set hours go first, and those at any free time fit around them.
  const mainDiary = await bookMainDiary(stage);
  const others = approved.filter(one => one !== stage.people.seoyeon);
  await seedBusyTimes(stage, others, crowd);

  await seedSearches(stage, crowd);
  await seedReports(stage);
  await seedTickets(stage);
  await seedCampaigns(stage);
  return {crowd, mainDiary};
}

async function seedWithPictures(stage, {crowd, mainDiary}) {
  await stage.insert(media, stage.photos.reservedRows());
  await workThroughMainDiary(stage, mainDiary);
  await seedMainCustomer(stage);
  const styleIds = await readStyleIds(stage.db);
  const adviceIds = await seedConsultations(stage, styleIds);
  await seedSaved(stage, {styleIds, adviceIds});
  await seedStyleInterest(stage, crowd, styleIds);
}

export async function seedSampleData(ctx) {
  const stage = createStage(ctx);
  // Resizing the pictures takes longest, so all that can runs beside it.
  const [seeded] = await Promise.all([
    seedWithoutPictures(stage),
    stage.photos.load(),
  ]);
  await seedWithPictures(stage, seeded);
  await catchUp(stage);
}
