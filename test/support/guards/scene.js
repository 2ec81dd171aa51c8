// One customer and her designer, with one of everything between them.
// Whatever outsiders must never read holds the word PRIVATE.
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {LOOKS, videoPath} from '../../../server/catalogue/looks.js';
import {assertRefused, fileForm, fixturePath} from '../client.js';
import {emailedCode} from '../emailed-code.js';
import {CUT, PERM} from '../factories.js';

export const PRIVATE = 'Hushhush';

export const SALON = {
  salonName: 'Salon Bom',
  regionCode: '11440',
  address: '12 Wausan-ro',
  phone: '023330101',
};

export const STYLE = {
  title: 'Bob',
  titleKo: '단발',
  description: 'Cut level with the chin',
  descriptionKo: '턱선에 맞춘 단발',
  category: 'cut',
  genderFit: 'any',
};

const photoOf = async person => (await person.upload()).id;
const idOf = async created => (await created).id;

async function addPeople({make, ctx}) {
  const privately = name => ({
    email: `${PRIVATE}.${name}@test.example`.toLowerCase(),
    legalName: `${PRIVATE} ${name}`,
  });
  const customer = await make.customer(privately('customer'));
  const designer = await make.designer({
    ...privately('designer'),
    menu: [CUT, PERM],
  });
  const moderator = await make.moderator(privately('moderator'));
  const applicant = await make.designer({
    ...privately('applicant'),
    profile: {verificationStatus: 'rejected'},
  });
  await applicant.post('/me/designer/verification', {
    ...SALON,
    licencePhotoId: await photoOf(applicant),
  });
  const rejected = await make.designer({
    profile: {verificationStatus: 'rejected'},
  });
  for (const person of [customer, designer, moderator, rejected]) {
    person.sparePhoto = await photoOf(person);
  }
  const blocked = await make.designer();
  await customer.put(`/me/blocks/${blocked.id}`);
  const banned = await make.customer({
    suspendedAt: ctx.clock.now(),
    suspensionReason: PRIVATE,
  });
  return {customer, designer, moderator, applicant, rejected, blocked, banned};
}

async function addVisits({make, at, ctx}, {customer, designer}) {
  const terms = {note: PRIVATE, profileShared: true, recordsShared: true};
  const reviewed = await make.visit(customer, designer, terms);
  const completed = await make.visit(customer, designer, terms);
  const begun = await idOf(make.booking(customer, designer, terms));
  await ctx.clock.advance(180);
  const confirmed = await idOf(
    make.booking(customer, designer, {...terms, startsAt: at(3, '11:00')}),
  );
  const pending = await idOf(
    make.request(customer, designer, {...terms, startsAt: at(3, '14:00')}),
  );
  await designer.get(`/bookings/${confirmed}/hair-profile`);

  const record = reviewed.recordId;
  const recordPhoto = await photoOf(designer);
  await designer.put(`/hair-records/${record}/details`, {
    notes: PRIVATE,
    photoIds: [recordPhoto],
  });
  await customer.patch(`/hair-records/${record}`, {ownNote: PRIVATE});

  const photoIds = [await photoOf(designer)];
  await designer.put(`/hair-records/${completed.recordId}/details`, {photoIds});
  const {publication} = await designer.post(
    `/hair-records/${completed.recordId}/publication`,
    {
      title: PRIVATE,
      serviceId: designer.services[0].id,
      photoIds,
    },
  );
  const review = await idOf(
    customer.post(`/bookings/${reviewed.id}/review`, {
      rating: 5,
      text: 'Lovely',
    }),
  );
  const blockedTime = await idOf(
    designer.post('/schedule/blocks', {
      startsAt: at(3, '17:00'),
      endsAt: at(3, '18:00'),
      kind: 'personal',
      note: PRIVATE,
    }),
  );
  return {
    completed: completed.id,
    publication: publication.id,
    begun,
    confirmed,
    pending,
    record,
    recordPhoto,
    review,
    blockedTime,
  };
}

async function addConsultations({at}, {customer, designer}, {work}) {
  const ask = more =>
    idOf(
      customer.post('/consultations', {
        question: `${PRIVATE}, would it suit me?`,
        designerId: designer.id,
        ...more,
      }),
    );
  const threadPhoto = await photoOf(customer);
  const thread = await ask({
    ownPhotoIds: [threadPhoto],
    reference: {photoId: await photoOf(customer)},
  });
  const suggestion = {
    serviceId: designer.services[0].id,
    price: 25_000,
    times: [at(2, '12:00')],
  };
  const answer = await idOf(
    designer.post(`/consultations/${thread}/answers`, {
      text: PRIVATE,
      suggestion,
    }),
  );
  await customer.post(`/answers/${answer}/messages`, {text: PRIVATE});
  const advice = await ask({question: 'How short can I go?', isPublic: true});
  await designer.post(`/consultations/${advice}/answers`, {text: 'Very'});
  const lookbookItemId = await idOf(
    customer.put(`/lookbook/${randomUUID()}`, {portfolioItemId: work}),
  );
  const unanswered = await ask({reference: {lookbookItemId}});
  await ask({question: 'Who cuts curls dry?', designerId: null});
  const {url} = await customer.get(`/media/${threadPhoto}/link`);
  const signedLink = Object.fromEntries(new URLSearchParams(url.split('?')[1]));
  return {
    thread,
    threadPhoto,
    signedLink,
    suggestion,
    answer,
    advice,
    unanswered,
  };
}

async function addBelongings(
  {make, day, stranger},
  {customer, designer, moderator},
) {
  const work = await idOf(make.work(designer));
  const stylePhoto = await photoOf(moderator);
  const style = await idOf(
    moderator.post('/styles', {...STYLE, photoIds: [stylePhoto]}),
  );
  const videoBytes = await readFile(
    videoPath(LOOKS.find(look => look.hasVideo).name),
  );
  const {videoUrl} = await moderator.put(
    `/styles/${style}/video`,
    fileForm(videoBytes),
  );
  await customer.put('/me/hair-profile', {curl: 'wavy', scalp: 'sensitive'});
  await customer.put('/me/allergies', {text: PRIVATE, consent: true});
  await customer.put(`/scraps/designer/${designer.id}`);
  await customer.post('/search/terms', {q: 'perm'});
  await customer.post('/reports', {
    targetType: 'work',
    targetId: work,
    reason: 'spam',
    note: PRIVATE,
  });
  await stranger.post('/attributions', {
    campaign: 'spring',
    advertisingIdHash: 'a'.repeat(64),
  });
  return {
    work,
    style,
    stylePhoto,
    videoBytes,
    video: videoUrl.split('/').at(-1),
    photoBytes: await readFile(fixturePath('sideways-with-gps.jpg')),
    treatment: await idOf(
      customer.post('/me/treatments', {
        type: 'bleach',
        date: day(-9),
        place: 'home',
        note: PRIVATE,
      }),
    ),
    lookbookItem: await idOf(
      customer.put(`/lookbook/${randomUUID()}`, {
        styleId: style,
        note: PRIVATE,
      }),
    ),
    ticket: await idOf(
      customer.post('/tickets', {subject: PRIVATE, message: PRIVATE}),
    ),
  };
}

// Newcomers, each stopped at a different step of signing up.
async function addNewcomers({stranger, mailbox, ctx}) {
  async function withCode(name) {
    const email = `${name}@test.example`;
    return {email, code: await emailedCode({stranger, mailbox}, email)};
  }
  async function withResponse(name) {
    const {ticket} = await stranger.post('/auth/verify', await withCode(name));
    const {url} = await stranger.post('/auth/identity/start', {ticket});
    return {ticket, response: new URL(url).search.slice(1)};
  }
  ctx.identity.settings.mode = 'refuse';
  await assertRefused(
    stranger.post('/auth/identity/finish', await withResponse('refused')),
    403,
    'identity_refused',
  );
  ctx.identity.settings.mode = 'normal';
  const verified = await withResponse('verified');
  await stranger.post('/auth/identity/finish', verified);
  return {
    mailed: await withCode('mailed'),
    returning: await withResponse('returning'),
    verified,
  };
}

export async function setScene(world) {
  const people = await addPeople(world);
  const belongings = await addBelongings(world, people);
  return {
    at: world.at,
    day: world.day,
    stranger: world.stranger,
    ...people,
    ...belongings,
    ...(await addVisits(world, people)),
    ...(await addConsultations(world, people, belongings)),
    ...(await addNewcomers(world)),
  };
}
