import {keywordsOf, phrasesOfWork} from '@gyeol/domain/keywords';
import {before} from '@gyeol/domain/korean-time';
import {descriptionOf, titleOf} from '@gyeol/domain/styles';
import {publications} from '../../server/db/schema/hair-records.js';
import {portfolioItems} from '../../server/db/schema/portfolio.js';
import {traitsOf} from './looks.js';
import {serviceKeyOf} from './menus.js';

const TIPS = {
  cut: [
    {
      en: 'Finished dry, to follow how it falls.',
      ko: '마른 상태에서 흐름을 보며 마무리했어요.',
    },
    {
      en: 'It keeps its shape for about six weeks.',
      ko: '6주 정도 형태가 유지돼요.',
    },
    {
      en: 'Styled with a dryer and fingers only.',
      ko: '드라이어와 손으로만 말린 모습이에요.',
    },
  ],
  perm: [
    {
      en: 'It falls into place with a rough dry.',
      ko: '털어 말리기만 해도 자리를 잡아요.',
    },
    {
      en: 'No iron was used for these photos.',
      ko: '고데기 없이 찍은 사진이에요.',
    },
    {
      en: 'A mild solution kept the ends soft.',
      ko: '순한 약으로 모발 끝을 부드럽게 지켰어요.',
    },
  ],
  colour: [
    {
      en: 'Shown in daylight, with no filter.',
      ko: '보정 없이 자연광에서 찍었어요.',
    },
    {
      en: 'Roots and ends were mixed apart, for an even tone.',
      ko: '뿌리와 끝의 약을 따로 써서 톤을 맞췄어요.',
    },
  ],
  care: [
    {en: 'This is after one session.', ko: '한 번 관리한 뒤의 모습이에요.'},
    {en: 'Once a month keeps it this way.', ko: '한 달에 한 번이면 충분해요.'},
  ],
};

export const describeWork = (random, {language, menu}, look) => ({
  ...traitsOf(look),
  title: titleOf(look.style, language),
  caption: `${descriptionOf(look.style, language)} ${random.pick(TIPS[look.style.category])[language]}`,
  serviceId: menu[serviceKeyOf(look)].id,
  styleTags: look.style.styleTags,
});

// Designers share looks, so covers alternate between front and side.
const inCoverOrder = ([front, side, back], turn) =>
  turn % 2 === 0 ? [front, side, back] : [side, front, back];

function makeWork(
  {now, random, photos},
  {designer, look, position, turn, visit},
) {
  const id = random.uuid4();
  const reserve = picture => photos.reserve(designer, picture, 'work', id);
  const {scalp, ...ownTraits} = visit?.customer.hair ?? {};
  const draft = {...describeWork(random, designer, look), ...ownTraits};
  const type = look.style.category;
  const createdAt =
    visit?.record.detailedAt ??
    before(
      now,
      ((now - designer.createdAt) * (position + 1)) /
        (designer.looks.length + 1),
    );
  const showsBefore = look.before && (visit || random.bool(0.6));
  return {
    row: {
      ...draft,
      id,
      type,
      position,
      createdAt,
      designerId: designer.id,
      photoIds: inCoverOrder(look.pictures, turn).map(reserve),
      beforePhotoId: showsBefore ? reserve(look.before) : null,
      keywords: keywordsOf(phrasesOfWork({...draft, type})),
      verifiedBookingId: visit?.booking.id,
    },
    consent: visit && {
      recordId: visit.record.id,
      status: 'agreed',
      createdAt,
      work: {
        ...draft,
        photoIds: inCoverOrder(visit.record.photoIds, turn),
        beforePhotoId: visit.record.beforePhotoId,
      },
    },
  };
}

// Leaves each designer with `workIds`, by the look's name.
export async function seedPortfolios(stage, designers, visits) {
  const published = visits.filter(visit => visit.isPublished);
  const works = designers.flatMap((designer, order) => {
    designer.workIds = {};
    return designer.looks.map((look, position) => {
      const visit = published.find(
        one => one.designer === designer && one.look === look,
      );
      const turn = position + Math.floor(order / 3);
      const work = makeWork(stage, {designer, look, position, turn, visit});
      designer.workIds[look.name] = work.row.id;
      return work;
    });
  });
  await stage.insert(
    portfolioItems,
    works.map(({row}) => row),
  );
  await stage.insert(
    publications,
    works.flatMap(({consent}) => consent ?? []),
  );
}
