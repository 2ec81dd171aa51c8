export const COLOURS = {
  'ash-brown': {
    en: 'Ash brown mutes red and orange tones.',
    ko: '애쉬 브라운이 붉은 기를 눌러 줘요.',
  },
  'choco-brown': {
    en: 'Choco brown is warm and grows out softly.',
    ko: '초코 브라운은 따뜻하고 뿌리가 자라도 자연스러워요.',
  },
  'natural-black': {
    en: 'Natural black shows the shape at its clearest.',
    ko: '내추럴 블랙은 형태를 가장 또렷하게 보여 줘요.',
  },
  'milk-tea': {
    en: 'Milk tea beige usually takes one or two rounds of bleach.',
    ko: '밀크티 베이지는 보통 탈색이 한두 번 필요해요.',
  },
  copper: {
    en: 'Copper glows in daylight and fades to gold.',
    ko: '코퍼는 햇빛에서 빛나고 금빛으로 빠져요.',
  },
  ombre: {
    en: 'Dark roots melt into light ends, so regrowth never shows.',
    ko: '어두운 뿌리에서 밝은 끝으로 이어져 뿌리 염색 걱정이 없어요.',
  },
  'ash-grey': {
    en: 'Ash grey needs bleach, and a purple shampoo at home.',
    ko: '애쉬 그레이는 탈색과 보색 샴푸 관리가 필요해요.',
  },
  'rose-pink': {
    en: 'Rose pink sits on bleached hair and softens with each wash.',
    ko: '로즈 핑크는 탈색모에 올리고 감을수록 부드러워져요.',
  },
  wine: {
    en: 'Wine looks deep indoors and red in the sun.',
    ko: '와인은 실내에서는 깊고 햇빛에서는 붉게 보여요.',
  },
  blonde: {
    en: 'Blonde takes several rounds of bleach and regular care.',
    ko: '블론드는 여러 번의 탈색과 꾸준한 관리가 필요해요.',
  },
  'blue-black': {
    en: 'Blue black adds a cool shine without bleach.',
    ko: '블루 블랙은 탈색 없이 차가운 윤기를 더해요.',
  },
};
