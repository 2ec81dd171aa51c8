import {HAIR_TRAITS, SCALP_CONDITIONS} from '@gyeol/domain/hair';
import {DAY} from '@gyeol/domain/korean-time';
import {hairProfiles} from '../../server/db/schema/hair-profiles.js';
import {saveAllergies} from '../../server/features/hair-profiles/allergies.js';
import {addTreatment} from '../../server/features/hair-profiles/treatments.js';
import {addAccounts, makeAccount} from './accounts.js';

// District, gender and keys. A Korean name follows its key after a colon.
const CROWD = [
  ['11440', 'female', 'nayeon chaewon hana bora eunji sohee emma'],
  ['11440', 'female', 'dasom yeji seulgi hyerin claire miso ahyeon sena'],
  ['11440', 'female', 'jimin:지민 suyeon:수연 eunseo:은서 hayoon:하윤'],
  ['11440', 'male', 'doyun junho taemin woojin daniel siwoo:시우 gunwoo:건우'],
  ['11410', 'female', 'yuri sumin gaeun linh hyojin dain:다인 seoa:서아'],
  ['11410', 'male', 'jaemin sungho kenji hajun:하준'],
  ['11170', 'female', 'sofia aiko priya naeun hannah yewon:예원'],
  ['11170', 'male', 'marco inho seungmin minseok:민석'],
  [
    '11680',
    'female',
    'serin jiyoung heejin rina juhee chaerin:채린 soyul:소율',
  ],
  ['11680', 'male', 'donghyun kihoon yejun:예준 sangwoo:상우'],
  ['11200', 'female', 'bomi hyuna inseo mei arin:아린 jiyu:지유'],
  ['11710', 'female', 'eunbi sejin yoonah hyewon:혜원 minji:민지'],
  ['41135', 'female', 'soojin nari dahee:다희'],
  ['41135', 'male', 'chanwoo youngjae juwon:주원'],
  ['26230', 'female', 'haerin miyeon sora yujin boyoung:보영 eunju:은주'],
  ['26350', 'female', 'gyuri seohee anna jihye:지혜 sunyoung:선영'],
  ['26500', 'male', 'jinwoo taeho minho dongwook:동욱 hyunsu:현수'],
  ['27110', 'female', 'yeeun somin hyemi:혜미 jieun:지은'],
  ['30200', 'male', 'seojun wonho kyungmin:경민 jaewon:재원'],
  ['50110', 'female', 'bada haneul areum:아름 sujeong:수정'],
];

const FINE_AND_FLAT = {
  length: 'medium',
  thickness: 'fine',
  volume: 'low',
  curl: 'straight',
  scalp: 'sensitive',
};

// Their every visit is written by hand, so they stay out of the crowd.
const CHARACTERS = [
  {key: 'jiwoo', age: 28, hair: FINE_AND_FLAT},
  {key: 'sua', hair: {...FINE_AND_FLAT, length: 'long', scalp: 'dry'}},
  {key: 'yerin', hair: {...FINE_AND_FLAT, volume: 'normal', scalp: 'normal'}},
  {key: 'mina', hair: {...FINE_AND_FLAT, length: 'short'}},
  {key: 'harin', age: 16},
  {key: 'kangmin', gender: 'male'},
  {key: 'rocky', gender: 'male', daysHere: 60},
];

const ALLERGY_NOTES = {
  jiwoo:
    'A black box dye with PPD made my scalp itch for days. Please patch test any new dye.',
  yerin: 'Allergic to latex. Nitrile gloves are fine.',
  mina: 'Ammonia stings badly at my hairline. A barrier cream helped last time.',
  jimin: '향이 강한 제품을 쓰면 두피가 붉어져요.',
};

// Who, what, how many days ago, where, and her note.
const OWN_TREATMENTS = [
  ['jiwoo', 'bleach', 340, 'home', 'One round, ends only'],
  ['jiwoo', 'colour', 520, 'elsewhere', 'Dark brown, near campus'],
  ['sua', 'bleach', 340, 'elsewhere', 'Highlights, two rounds'],
  ['chaewon', 'bleach', 95, 'home', 'Under layer only'],
  ['mina', 'bleach', 200, 'elsewhere', ''],
];

const hairOf = (random, gender) => ({
  length: gender === 'male' ? 'short' : random.pick(HAIR_TRAITS.length),
  thickness: random.pick([...HAIR_TRAITS.thickness, 'fine']),
  volume: random.pick([...HAIR_TRAITS.volume, 'low']),
  curl: random.bool(0.6) ? 'straight' : random.pick(['wavy', 'wavy', 'curly']),
  scalp: random.pick(SCALP_CONDITIONS),
});

// Gives the crowd, from which the other topics draw at random.
export async function seedCustomers(stage) {
  const {people, random, ago, day} = stage;
  const makeCustomer = ({gender = 'female', ...person}) =>
    makeAccount(stage, {
      role: 'customer',
      regionCode: '11440',
      gender,
      hair: hairOf(random, gender),
      ...person,
    });
  const crowd = CROWD.flatMap(([regionCode, gender, names]) =>
    names.split(' ').map(name => {
      const [key, koreanName] = name.split(':');
      return makeCustomer({key, koreanName, regionCode, gender});
    }),
  );
  const customers = [...CHARACTERS.map(makeCustomer), ...crowd];
  await addAccounts(stage, customers);
  await stage.insert(
    hairProfiles,
    customers.map(({id, hair, createdAt}) => ({
      ...hair,
      userId: id,
      updatedAt: createdAt,
    })),
  );
  for (const [key, text] of Object.entries(ALLERGY_NOTES)) {
    await saveAllergies(ago(60 * DAY), people[key], {text, consent: true});
  }
  for (const [key, type, daysAgo, place, note] of OWN_TREATMENTS) {
    await addTreatment(ago(0), people[key], {
      type,
      place,
      note,
      date: day(-daysAgo),
    });
  }
  return crowd;
}

const CAPITAL_AREA = /^(11|28|41)/;
const areaOf = ({regionCode}) =>
  CAPITAL_AREA.test(regionCode) ? 'capital' : regionCode.slice(0, 2);

export const livingNear = (crowd, designer) =>
  crowd.filter(customer => areaOf(customer) === areaOf(designer));
