import {namesOf} from '@gyeol/domain/booking';
import {MINUTE, after} from '@gyeol/domain/korean-time';
import {reviews} from '../../server/db/schema/reviews.js';
import {ENGLISH} from './review-words-en.js';
import {KOREAN} from './review-words-ko.js';
import {createDealer} from './stage.js';

const WORDS = {en: ENGLISH, ko: KOREAN};
const KEYWORD_CHANCES = {
  listened: 0.7,
  easy_at_home: 0.5,
  price_as_listed: 0.4,
  like_the_photo: 0.3,
  gentle: 0.25,
  on_time: 0.2,
};

// Ratings whose mean is the aim or just under, best first.
function ratingsFor({reviewCount, rating}) {
  let starsToLose = Math.ceil((5 - rating) * reviewCount);
  const losses = rating < 4.45 ? [3, 2, 1, 1, 2] : [1, 2, 1, 1, 1, 3];
  return Array.from({length: reviewCount}, (_, index) => {
    const lost = Math.min(starsToLose, losses[index] ?? 1);
    starsToLose -= lost;
    return 5 - lost;
  }).sort((one, other) => other - one);
}

// Gives a function that writes one profile's reviews, never the same text twice.
function createWriter(random) {
  const deal = createDealer(random);
  const written = new Set();

  function compose(words, type, rating) {
    if (rating <= 3) {
      return [deal(words.complaints[type]), deal(words.verdicts[rating])];
    }
    const praise = deal(words.praise[type]);
    if (rating === 4) {
      return [praise, deal(words.quibbles)];
    }
    return random.bool(0.75) ? [praise, deal(words.asides)] : [praise];
  }

  return function write(words, type, rating) {
    const text = compose(words, type, rating).join(' ');
    if (written.has(text)) {
      return write(words, type, rating);
    }
    written.add(text);
    return {
      text,
      reply: deal(rating <= 3 ? words.apologies : words.thanks[type]),
    };
  };
}

const visitNumberOf = ({customer, booking}, visits) =>
  visits.filter(
    other =>
      other.customer === customer && other.booking.startsAt <= booking.startsAt,
  ).length;

function reviewsOf({random, photos}, designer, visits) {
  const write = createWriter(random);
  const ratings = ratingsFor(designer.aim);
  return visits.map((visit, index) => {
    const {customer, look, booking, record} = visit;
    const id = random.uuid4();
    const rating = ratings[index];
    const isPleased = rating > 3;
    const language = designer.language === 'ko' ? 'ko' : customer.language;
    const {text, reply} = write(WORDS[language], look.style.category, rating);
    const createdAt = after(booking.endsAt, random.integer(60, 1200) * MINUTE);
    const repliedAt = after(createdAt, random.integer(20, 300) * MINUTE);
    const photoCount = isPleased && random.bool(0.3) ? random.integer(1, 3) : 0;
    return {
      ...(random.bool(0.75) && customer.hair),
      ...(random.bool(isPleased ? 0.3 : 0.85) && {reply, repliedAt}),
      id,
      rating,
      text,
      createdAt,
      bookingId: booking.id,
      designerId: designer.id,
      customerId: customer.id,
      serviceNames: namesOf(booking.services),
      serviceTypes: record.serviceTypes,
      visitNumber: visitNumberOf(visit, visits),
      keywords: Object.keys(KEYWORD_CHANCES).filter(
        keyword => isPleased && random.bool(KEYWORD_CHANCES[keyword]),
      ),
      photoIds: look.pictures
        .slice(0, photoCount)
        .map(picture => photos.reserve(customer, picture, 'review', id)),
    };
  });
}

export const seedReviews = (stage, designers, visits) =>
  stage.insert(
    reviews,
    designers.flatMap(designer =>
      reviewsOf(
        stage,
        designer,
        visits.filter(visit => visit.designer === designer),
      ),
    ),
  );
