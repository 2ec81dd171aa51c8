// Each is asked of all designers unless it names one in `to`. A `reference` is
// a look, and an answer's `messages` alternate, starting with the customer's.
export const QUESTIONS = [
  {
    who: 'yuri',
    hoursAgo: 430,
    isPublic: true,
    question:
      'I bleached twice last spring. How long should I wait before a perm?',
    answers: [
      {
        by: 'seoyeon',
        text: 'Waiting does not mend bleached hair, so it depends on how much is left. Stretch a wet strand: if it stays stretched, do not perm it yet. I always do a test curl first.',
      },
      {
        by: 'yeonwoo',
        text: 'Give it two or three protein treatments and a trim, then ask for a test curl at the nape.',
      },
    ],
  },
  {
    who: 'junho',
    hoursAgo: 310,
    isPublic: true,
    question:
      'My sides stick straight out two weeks after every cut. Shorter, or a down perm?',
    answers: [
      {
        by: 'taeyang',
        text: 'Under 6 mm it cannot stick out, but you would need a cut every fortnight. Leave it at 12 mm with a down perm and you get a good month.',
      },
      {
        by: 'minjun',
        text: 'A down perm. Until then, dry the sides downwards and press them with your palm as they cool.',
      },
    ],
  },
  {
    who: 'dain',
    hoursAgo: 220,
    isPublic: true,
    question: '탈색 없이 애쉬 브라운이 가능할까요? 붉은 기가 많은 모발이에요.',
    answers: [
      {
        by: 'eunchae',
        text: '한 번에 회색빛까지는 어렵지만 붉은 기는 충분히 누를 수 있어요. 6주 간격으로 두세 번 쌓으면 훨씬 맑아져요.',
      },
    ],
  },
  {
    who: 'priya',
    hoursAgo: 150,
    isPublic: true,
    question:
      'I have natural curls and keep being offered straightening. What should I ask for instead?',
    answers: [
      {
        by: 'grace',
        text: 'Ask for a dry cut with long layers and no thinning shears. Come with your curls as you wear them, so that we can see how each one sits.',
      },
      {
        by: 'rowoon',
        text: 'And a moisture treatment. Much of what gets called frizz is a thirsty curl.',
      },
    ],
  },
  {
    who: 'bomi',
    hoursAgo: 80,
    isPublic: true,
    question: 'Tassel cut or blunt bob for a round face? I never use an iron.',
    answers: [
      {
        by: 'jisoo',
        text: 'A blunt bob, two fingers below the jaw. The tassel flick needs an iron most mornings, unless your hair is very straight.',
      },
    ],
  },
  {
    who: 'jiwoo',
    hoursAgo: 1700,
    isClosed: true,
    question: 'Can I go copper without bleach? My ends were lightened at home.',
    reference: 'c-curl-lob-copper',
    answers: [
      {
        by: 'seoyeon',
        text: 'Yes. Dark hair lifts warm anyway, which helps. I would use a gentler mix on the ends so that they do not grab.',
      },
      {
        by: 'yuna',
        text: 'A deep copper, yes. For anything brighter than your picture you would need one round.',
      },
    ],
  },
  {
    who: 'sua',
    to: 'seoyeon',
    hoursAgo: 140,
    photo: 'before-long-3',
    reference: 'goddess-wave-choco-brown',
    question:
      'I had highlights about a year ago. Is a digital perm still possible?',
    answers: [
      {
        by: 'seoyeon',
        text: 'Very likely. Book it with a cut, so that I can take off the weakest ends, and I will test a strand first.',
        messages: [
          'Great, I will book an afternoon.',
          'See you then. Skip the conditioner that morning.',
        ],
      },
    ],
  },
  {
    who: 'dasom',
    to: 'seoyeon',
    hoursAgo: 7,
    photo: 'before-long-6',
    reference: 'wavy-bob-choco-brown',
    question: 'How short can I go and still have this wave?',
    answers: [
      {
        by: 'seoyeon',
        text: 'Chin length is the limit, since the wave lifts it by about 3 cm.',
        messages: ['Could I still tie it back for the gym?'],
      },
    ],
  },
  {
    who: 'seulgi',
    to: 'seoyeon',
    hoursAgo: 2,
    photo: 'before-long-5',
    reference: 'goddess-wave-ombre',
    question:
      'I dyed it black six months ago. Could we reach this in one visit?',
  },
  {
    who: 'hyerin',
    hoursAgo: 4,
    photo: 'before-long-2',
    reference: 'hush-cut-choco-brown',
    question: 'Would a hush cut make thin ends look even thinner?',
  },
  {
    who: 'harin',
    hoursAgo: 15,
    question:
      'My school allows no dye or perms. What cut gives the most volume?',
  },
  {
    who: 'siwoo',
    hoursAgo: 9,
    photo: 'before-short-5',
    reference: 'shadow-perm-choco-brown',
    question: '직모에 숱이 적은 편인데 쉐도우펌이 어울릴까요?',
  },
  {
    who: 'serin',
    hoursAgo: 26,
    reference: 'long-layered-milk-tea',
    question:
      'How many rounds of bleach does milk tea take on hair that was never dyed?',
    answers: [
      {
        by: 'dohee',
        text: 'Usually two, and one if your hair is fine. Allow four hours.',
      },
    ],
  },
  {
    who: 'jiwoo',
    hoursAgo: 1.5,
    photo: 'before-long-3',
    reference: 'goddess-wave-ash-brown',
    question: 'My hair is fine and flat. Would this wave hold?',
    answers: [
      {
        by: 'seoyeon',
        text: 'Yes, with a digital perm and wide rods. I would take 3 cm off first so the weight does not pull it out, and warm the colour a little. Here is how it could look on you.',
        preview: 'goddess-wave-choco-brown-front',
        offer: {service: 'digitalPerm', price: 135_000, inDays: [3, 5, 6]},
        messages: [
          'I love it! Is it safe on my old bleached ends?',
          'Most of that goes with the trim. I will test a strand before we start.',
        ],
      },
    ],
  },
];
