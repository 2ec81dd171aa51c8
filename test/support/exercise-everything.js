// A customer and a designer who use every feature together, so that a purge of
// either has something to remove from every table.
import {randomUUID} from 'node:crypto';
import {BLOCK_KINDS} from '@gyeol/domain/schedule';
import {
  answer,
  ask,
  askAboutWork,
  askWithPhotos,
  firstAnswerOf,
  say,
} from './consulting.js';
import {itemsAt} from './looking.js';
import {
  SALON_DETAILS,
  applyForApproval,
  decide,
  report,
  targetOf,
} from './moderating.js';
import {addStyle} from './styles.js';

const photoBy = async person => (await person.upload()).id;

async function setUpShop({at}, {designer, moderator}) {
  await applyForApproval(designer);
  await moderator.post(`/moderation/designers/${designer.id}/approve`);
  await designer.put('/me/designer', {
    ...SALON_DETAILS,
    bio: `I am ${designer.displayName}`,
    photoId: await photoBy(designer),
  });
  await designer.post('/schedule/blocks', {
    startsAt: at(20, '10:00'),
    endsAt: at(20, '12:00'),
    kind: BLOCK_KINDS[0],
  });
}

async function browse({customer, designer, moderator}) {
  const style = await addStyle(moderator);
  await customer.put('/me/hair-profile', {thickness: 'fine', curl: 'wavy'});
  await customer.put('/me/allergies', {text: 'PPD', consent: true});
  await customer.post('/me/treatments', {
    type: 'bleach',
    date: '2026-10-01',
    place: 'home',
  });
  await customer.post(`/styles/${style.id}/views`);
  await customer.post('/search/terms', {q: designer.displayName});
  await customer.put(`/lookbook/${randomUUID()}`, {
    photoId: await photoBy(customer),
  });
  await customer.put(`/scraps/designer/${designer.id}`);
  return style;
}

async function consult(world, {customer, designer}) {
  const startsAt = world.at(1, '12:00');
  const question = await askWithPhotos(customer, {isPublic: true});
  const reply = await answer(designer, question, {
    text: `Hello ${customer.displayName}, this is ${designer.displayName}`,
    withPreview: true,
    suggestion: {
      serviceId: designer.services[0].id,
      price: 25_000,
      times: [startsAt],
    },
  });
  const message = await say(customer, reply, `Thanks ${designer.displayName}`);
  await world.settle();
  const [suggestion] = (await firstAnswerOf(customer, question)).suggestions;
  return {
    question,
    reply,
    message,
    offer: {startsAt, suggestionId: suggestion.id},
  };
}

// The visit ends as a work in the portfolio, with the customer's consent.
export async function publishVisit({make, ctx}, {customer, designer}, offer) {
  const booking = await make.booking(customer, designer, {
    ...offer,
    profileShared: true,
  });
  await designer.get(`/bookings/${booking.id}/hair-profile`);
  await ctx.clock.advance(26 * 60);
  const {recordId} = await designer.post(`/bookings/${booking.id}/complete`);
  const record = `/hair-records/${recordId}`;
  const photoIds = [await photoBy(designer)];
  await designer.put(`${record}/details`, {
    notes: 'Two fingers off',
    photoIds,
    nextVisitWeeks: 1,
  });
  await customer.patch(record, {ownPhotoIds: [await photoBy(customer)]});
  const {publication} = await designer.post(`${record}/publication`, {
    title: 'Her bob',
    serviceId: booking.serviceId,
    photoIds,
  });
  await customer.put(`/publications/${publication.id}`, {status: 'agreed'});
  const works = await itemsAt(customer, `/designers/${designer.id}/portfolio`);
  return {booking, published: works.find(({title}) => title === 'Her bob')};
}

async function review({customer, designer}, booking) {
  const written = await customer.post(`/bookings/${booking.id}/review`, {
    rating: 4,
    text: `${designer.displayName} listens. ${customer.legalName}`,
    photoIds: [await photoBy(customer)],
    showTraits: true,
  });
  await designer.put(`/reviews/${written.id}/reply`, {
    text: `Thank you, ${customer.displayName}`,
  });
  return written;
}

async function complain(person, targets, {moderator, bystander}) {
  const note = `From ${person.legalName}`;
  for (const target of targets) {
    await report(person, target, {note});
  }
  await decide(moderator, targets[0], 'dismiss');
  const {id} = await person.post('/tickets', {
    subject: note,
    message: person.email,
  });
  await moderator.post(`/moderation/tickets/${id}/reply`, {reply: 'Noted'});
  await person.put(`/me/blocks/${bystander.id}`);
  await bystander.put(`/me/blocks/${person.id}`);
  await person.upload();
}

export async function exerciseEverything(world, people) {
  const {customer, designer, bystander} = people;
  await setUpShop(world, people);
  const style = await browse(people);
  const {question, reply, message, offer} = await consult(world, people);
  const direct = await ask(customer, {designerId: designer.id});
  const {booking, published} = await publishVisit(world, people, offer);
  const work = await world.make.work(designer);
  await askAboutWork(bystander, published);
  await askAboutWork(bystander, work);
  const written = await review(people, booking);
  await world.make.booking(customer, designer, {
    startsAt: world.at(12, '12:00'),
    portfolioItemId: work.id,
  });
  await complain(
    customer,
    [
      targetOf('designer', designer),
      targetOf('work', work),
      targetOf('answer', reply),
      targetOf('reply', written),
    ],
    people,
  );
  await complain(
    designer,
    [
      targetOf('consultation', question),
      targetOf('message', message),
      targetOf('review', written),
    ],
    people,
  );
  return {style, question, direct, booking, published};
}
