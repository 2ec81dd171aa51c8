// The names of services, shapes and colours. Works are tagged with these ids,
// and search knows each in both languages.
export const TYPE_NAMES = {
  cut: {en: 'Cut', ko: '커트'},
  perm: {en: 'Perm', ko: '펌'},
  colour: {en: 'Colour', ko: '염색'},
  care: {en: 'Care', ko: '클리닉'},
};

export const SHAPE_NAMES = {
  'hush-cut': {en: 'Hush cut', ko: '허쉬컷'},
  'tassel-cut': {en: 'Tassel cut', ko: '태슬컷'},
  'goddess-wave': {en: 'Goddess wave', ko: '여신 웨이브'},
  'shadow-perm': {en: 'Shadow perm', ko: '쉐도우펌'},
  'c-curl-lob': {en: 'C-curl lob', ko: 'C컬 중단발'},
  'two-block': {en: 'Two-block', ko: '투블럭'},
  'long-layered': {en: 'Long layers', ko: '롱 레이어드'},
  'blunt-bob': {en: 'Blunt bob', ko: '칼단발'},
  'wavy-bob': {en: 'Wavy bob', ko: '웨이브 단발'},
  'hime-cut': {en: 'Hime cut', ko: '히메컷'},
  pixie: {en: 'Pixie cut', ko: '픽시컷'},
  'dandy-cut': {en: 'Dandy cut', ko: '댄디컷'},
  'crop-cut': {en: 'Crop cut', ko: '크롭컷'},
  pomade: {en: 'Pomade', ko: '포마드'},
  'hippie-perm': {en: 'Hippie perm', ko: '히피펌'},
  'curly-short': {en: 'Short curls', ko: '숏 컬'},
  'centre-part-perm': {en: 'Centre-part perm', ko: '가르마펌'},
  'long-straight': {en: 'Long straight', ko: '롱 스트레이트'},
};

export const COLOUR_NAMES = {
  'ash-brown': {en: 'Ash brown', ko: '애쉬 브라운'},
  'choco-brown': {en: 'Choco brown', ko: '초코 브라운'},
  'natural-black': {en: 'Natural black', ko: '내추럴 블랙'},
  'milk-tea': {en: 'Milk tea', ko: '밀크티'},
  copper: {en: 'Copper', ko: '코퍼'},
  ombre: {en: 'Ombré', ko: '옴브레'},
  'ash-grey': {en: 'Ash grey', ko: '애쉬 그레이'},
  'rose-pink': {en: 'Rose pink', ko: '로즈 핑크'},
  wine: {en: 'Wine', ko: '와인'},
  blonde: {en: 'Blonde', ko: '블론드'},
  'blue-black': {en: 'Blue black', ko: '블루 블랙'},
};

export const STYLE_NAMES = {...SHAPE_NAMES, ...COLOUR_NAMES};
export const STYLE_TAGS = Object.keys(STYLE_NAMES);
