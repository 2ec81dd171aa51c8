import {bleachRoundsOf, colourOf, shapeOf} from './looks.js';

// Type, English and Korean names, the usual price in Mapo-gu, and minutes.
const SERVICES = {
  cut: ['cut', 'Cut', '커트', 35_000, 60],
  mensCut: ['cut', 'Men’s cut', '남성 커트', 25_000, 30],
  layeredCut: ['cut', 'Layered cut', '레이어드 커트', 42_000, 60],
  downPerm: ['perm', 'Down perm', '다운펌', 35_000, 30],
  texturePerm: ['perm', 'Texture perm', '텍스처펌', 90_000, 90],
  cCurlPerm: ['perm', 'C-curl perm', 'C컬펌', 110_000, 120],
  spiralPerm: ['perm', 'Spiral perm', '스파이럴펌', 140_000, 150],
  digitalPerm: ['perm', 'Digital perm', '디지털펌', 150_000, 150],
  roots: ['colour', 'Root touch-up', '뿌리 염색', 60_000, 60],
  colour: ['colour', 'Full colour', '전체 염색', 90_000, 120],
  bleach: ['colour', 'Bleach and tone', '탈색 염색', 190_000, 180],
  balayage: ['colour', 'Balayage', '발레아쥬', 240_000, 180],
  scalpCare: ['care', 'Scalp care', '두피 케어', 55_000, 60],
  moistureCare: ['care', 'Moisture treatment', '수분 클리닉', 70_000, 60],
};

const PERM_FOR = {
  'goddess-wave': 'digitalPerm',
  'wavy-bob': 'digitalPerm',
  'c-curl-lob': 'cCurlPerm',
  'hippie-perm': 'spiralPerm',
  'curly-short': 'spiralPerm',
  'shadow-perm': 'texturePerm',
  'centre-part-perm': 'texturePerm',
};

const SERVICE_FOR = {
  cut(look) {
    if (look.style.genderFit === 'male') {
      return 'mensCut';
    }
    return /hush|layered/.test(look.name) ? 'layeredCut' : 'cut';
  },
  perm: look => PERM_FOR[shapeOf(look)],
  colour(look) {
    if (colourOf(look) === 'ombre') {
      return 'balayage';
    }
    return bleachRoundsOf(look) > 0 ? 'bleach' : 'colour';
  },
  care: () => 'moistureCare',
};

export const serviceKeyOf = look => SERVICE_FOR[look.style.category](look);

// Her services by key: the given basics, and whatever her portfolio shows.
export function makeMenu(random, designer, basics) {
  const offered = [...basics, ...designer.looks.map(serviceKeyOf)];
  return Object.fromEntries(
    Object.entries(SERVICES)
      .filter(([key]) => offered.includes(key))
      .map(([key, [type, en, ko, price, durationMin]]) => [
        key,
        {
          id: random.uuid4(),
          type,
          name: {en, ko}[designer.language],
          price: Math.round((price * designer.priceLevel) / 1000) * 1000,
          durationMin,
        },
      ]),
  );
}
