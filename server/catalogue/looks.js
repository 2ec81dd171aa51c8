import {fileURLToPath} from 'node:url';
import {STYLE_NAMES} from '@gyeol/domain/style-terms';
import {COLOURS} from './colours.js';
import {SHAPES} from './shapes.js';

// Category, shape, colour, the same figure's "before" picture, and whether it has a video.
const TABLE = [
  ['cut', 'tassel-cut', 'ash-brown', 'before-long-1', true],
  ['cut', 'hush-cut', 'choco-brown', 'before-long-2', true],
  ['cut', 'two-block', 'natural-black', 'before-short-3', true],
  ['cut', 'blunt-bob', 'natural-black', 'before-long-4', false],
  ['cut', 'blunt-bob', 'choco-brown', 'before-long-5', false],
  ['cut', 'tassel-cut', 'natural-black', 'before-long-6', false],
  ['cut', 'hush-cut', 'natural-black', 'before-long-1', false],
  ['cut', 'long-layered', 'choco-brown', 'before-long-2', false],
  ['cut', 'long-layered', 'ash-brown', 'before-long-3', false],
  ['cut', 'hime-cut', 'natural-black', 'before-long-4', false],
  ['cut', 'pixie', 'choco-brown', 'before-long-5', false],
  ['cut', 'dandy-cut', 'choco-brown', 'before-short-6', false],
  ['cut', 'crop-cut', 'natural-black', 'before-short-1', false],
  ['cut', 'pomade', 'natural-black', 'before-short-2', false],
  ['perm', 'goddess-wave', 'choco-brown', 'before-long-3', true],
  ['perm', 'wavy-bob', 'milk-tea', 'before-long-4', true],
  ['perm', 'shadow-perm', 'choco-brown', 'before-short-5', true],
  ['perm', 'goddess-wave', 'ash-brown', 'before-long-6', false],
  ['perm', 'goddess-wave', 'natural-black', 'before-long-1', false],
  ['perm', 'c-curl-lob', 'choco-brown', 'before-long-2', false],
  ['perm', 'c-curl-lob', 'ash-brown', 'before-long-3', false],
  ['perm', 'hippie-perm', 'choco-brown', 'before-long-4', false],
  ['perm', 'hippie-perm', 'copper', 'before-long-5', false],
  ['perm', 'wavy-bob', 'choco-brown', 'before-long-6', false],
  ['perm', 'curly-short', 'choco-brown', 'before-long-1', false],
  ['perm', 'centre-part-perm', 'natural-black', 'before-short-2', false],
  ['perm', 'centre-part-perm', 'ash-brown', 'before-short-3', false],
  ['perm', 'shadow-perm', 'natural-black', 'before-short-4', false],
  ['colour', 'goddess-wave', 'ombre', 'before-long-5', true],
  ['colour', 'c-curl-lob', 'copper', 'before-long-6', true],
  ['colour', 'two-block', 'ash-grey', 'before-short-1', true],
  ['colour', 'long-layered', 'milk-tea', 'before-long-2', false],
  ['colour', 'wavy-bob', 'rose-pink', 'before-long-3', false],
  ['colour', 'hush-cut', 'ash-grey', 'before-long-4', false],
  ['colour', 'hime-cut', 'wine', 'before-long-5', false],
  ['colour', 'tassel-cut', 'blonde', 'before-long-6', false],
  ['colour', 'blunt-bob', 'wine', 'before-long-1', false],
  ['colour', 'pixie', 'blonde', 'before-long-2', false],
  ['colour', 'long-layered', 'blue-black', 'before-long-3', false],
  ['colour', 'centre-part-perm', 'milk-tea', 'before-short-4', false],
  ['colour', 'crop-cut', 'ash-grey', 'before-short-5', false],
  ['colour', 'dandy-cut', 'blue-black', 'before-short-6', false],
  ['care', 'long-straight', 'choco-brown', null, true],
  ['care', 'c-curl-lob', 'natural-black', null, true],
  ['care', 'tassel-cut', 'milk-tea', null, true],
  ['care', 'long-straight', 'ash-brown', null, false],
  ['care', 'curly-short', 'natural-black', null, false],
  ['care', 'pomade', 'choco-brown', null, false],
];

const CARE = {
  title: {en: 'gloss care', ko: '윤기 클리닉'},
  en: 'A moisture treatment smooths the surface and brings back shine.',
  ko: '수분 클리닉으로 결을 정돈하고 윤기를 되살려요.',
};

function wordsOf(category, shape, colour, language) {
  const shapeName = STYLE_NAMES[shape][language];
  const colourName = STYLE_NAMES[colour][language];
  const isCare = category === 'care';
  const name = isCare ? `${shapeName} ${CARE.title[language]}` : shapeName;
  return [
    language === 'ko'
      ? `${colourName} ${name}`
      : `${name}, ${colourName.toLowerCase()}`,
    `${SHAPES[shape][language]} ${(isCare ? CARE : COLOURS[colour])[language]}`,
  ];
}

const pathOf = file => fileURLToPath(new URL(file, import.meta.url));

export const picturePath = name => pathOf(`pictures/${name}.webp`);
export const videoPath = name => pathOf(`videos/${name}.mp4`);

export const LOOKS = TABLE.map(
  ([category, shape, colour, before, hasVideo]) => {
    const name = `${shape}-${colour}`;
    const [title, description] = wordsOf(category, shape, colour, 'en');
    const [titleKo, descriptionKo] = wordsOf(category, shape, colour, 'ko');
    const {genderFit, tags} = SHAPES[shape];
    return {
      name,
      before,
      hasVideo,
      pictures: ['front', 'side', 'back'].map(angle => `${name}-${angle}`),
      style: {
        title,
        titleKo,
        description,
        descriptionKo,
        category,
        genderFit,
        tags: tags.split(' '),
        styleTags: [shape, colour],
      },
    };
  },
);
