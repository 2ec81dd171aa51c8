// Every person, salon and review here is made up. All of it is dated from the
// clock that is handed in, and is otherwise the same on every run.
import {media} from '../../server/db/schema/media.js';
import {addAccounts, makeAccount} from './accounts.js';
import {seedApplicants} from './applicants.js';
import {seedBusyTimes} from './busy-times.js';
import {catchUp} from './catch-up.js';
import {seedConsultations} from './consultations.js';
import {seedCustomers} from './customers.js';
import {listDesigners, seedDesigners} from './designers.js';
import {readStyleIds} from './looks.js';
import {seedMainCustomer} from './main-customer.js';
import {seedMainDesigner} from './main-designer.js';
import {seedPastVisits} from './past-visits.js';
import {seedPortfolios} from './portfolios.js';
import {seedReports} from './reports.js';
import {seedReviews} from './reviews.js';
import {seedSaved} from './saved.js';
import {createStage} from './stage.js';
import {seedCampaigns, seedTickets} from './support.js';
import {seedTrends} from './trends.js';

const MODERATOR = {key: 'moderator', role: 'admin', regionCode: '11440'};

// Needs no picture's file, so it runs while the pictures are being resized.
async function seedPeopleAndTheirPast(stage) {
  await addAccounts(stage, [makeAccount(stage, MODERATOR)]);
  const crowd = await seedCustomers(stage);
  const designers = await seedDesigners(stage);
  const visits = await seedPastVisits(stage, designers, crowd);
  await seedReviews(stage, designers, visits);
  await seedPortfolios(stage, designers, visits);
  await listDesigners(stage, designers);
  await seedApplicants(stage);
  await seedTickets(stage);
  await seedCampaigns(stage);
  return {crowd, designers};
}

export async function seedSampleData(ctx) {
  const stage = createStage(ctx);
  const [{crowd, designers}] = await Promise.all([
    seedPeopleAndTheirPast(stage),
    stage.photos.load(),
  ]);
  await stage.insert(media, stage.photos.reservedRows());
  const styleIds = await readStyleIds(ctx.db);

  // Visits at set hours go first, and those at any free time fit around them.
  await seedMainDesigner(stage);
  await seedMainCustomer(stage);
  const others = designers.filter(one => one !== stage.people.seoyeon);
  await seedBusyTimes(stage, others, crowd);

  const adviceIds = await seedConsultations(stage, styleIds);
  await seedSaved(stage, {styleIds, adviceIds});
  await seedTrends(stage, crowd, styleIds);
  await seedReports(stage);
  await catchUp(stage);
}
