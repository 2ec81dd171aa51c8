export default {
  addDetails: ['Add details', '내용 추가'],
  addIfYouLike: [
    '{{visit}}. Add details if you like.',
    '{{visit}}\n필요하면 내용을 추가해 주세요.',
  ],
  afterPhotos: ['After photos', '시술 후 사진'],
  agree: ['Agree', '동의'],
  ask: ['Ask {{name}}', '{{name}}님께 요청'],
  asked: ['{{name}} has been asked', '{{name}}님께 요청했어요'],
  askHint: [
    '{{name}} sees exactly this and decides. You can ask once, and can’t edit the work afterwards.',
    '{{name}}님이 이 내용을 그대로 보고 결정해요. 요청은 한 번만 할 수 있고, 이후에는 수정할 수 없어요.',
  ],
  askToPublish: ['Ask to publish', '사진 공개 요청'],
  consentHint: [
    'Anyone can see exactly this in {{name}}’s portfolio, beside your review of the visit if you write one. You can withdraw at any time.',
    '{{name}} 디자이너의 포트폴리오에서 누구나 이 내용을 보게 돼요. 이 방문의 리뷰를 쓰면 함께 보이고, 언제든 철회할 수 있어요.',
  ],
  deleteAll: ['Delete everything', '모두 삭제'],
  deleteBody: [
    'It and its photos go for everyone, the designer too. The booking and your review stay.',
    '기록과 사진이 삭제되고 디자이너도 볼 수 없어요. 예약 내역과 리뷰는 남아요.',
  ],
  deleted: ['Record deleted', '기록을 삭제했어요'],
  deleteKeep: [
    'Delete, and keep the type and date',
    '삭제하고 시술 종류와 날짜는 남기기',
  ],
  deleteKeepNote: [
    'Your treatment history stays right.',
    '시술 이력이 정확하게 유지돼요.',
  ],
  deleteTitle: ['Delete this record?', '이 기록을 삭제할까요?'],
  designerFree: [
    '{{name}} is free {{when}}',
    '{{name}} 디자이너 {{when}} 가능',
  ],
  due: ['Due {{date}}', '{{date}} 방문 권장'],
  editDetails: ['Edit details', '내용 수정'],
  editedOn: [
    'Edited by the designer on {{date}}',
    '{{date}}에 디자이너가 수정함',
  ],
  form: ['Service record', '시술 기록'],
  howItHeld: ['How did it hold?', '시술 후 어땠나요?'],
  irritatedBody: [
    'Your next designer reads that note first. If the irritation lasts, see a doctor.',
    '다음 디자이너가 가장 먼저 읽는 메모예요. 증상이 계속되면 병원에 가 보세요.',
  ],
  irritatedTitle: [
    'Add this to your allergy note?',
    '알레르기 메모에 적어 둘까요?',
  ],
  later: ['Later', '나중에'],
  nextVisit: ['Next visit', '다음 방문'],
  noBleach: ['None', '안 함'],
  noDetailsYet: [
    'Saved for you when the visit was completed. {{name}} can add the formula, aftercare and photos until {{date}}.',
    '시술이 끝나 자동으로 저장됐어요. {{name}} 디자이너가 {{date}}까지 레시피와 관리법, 사진을 추가할 수 있어요.',
  ],
  notes: ['Notes and aftercare', '메모와 관리법'],
  open: ['Open the hair record', '헤어 기록 보기'],
  openUntil: [
    'You can add to this until {{when}}.',
    '{{when}}까지 내용을 추가할 수 있어요.',
  ],
  ownPart: ['Your note and photos', '내 메모와 사진'],
  ownPartNote: ['Only you see these.', '나만 볼 수 있어요.'],
  photosFirst: [
    'Add after photos, and you can ask {{name}} to show them in your portfolio as a Verified visit.',
    '시술 후 사진을 넣으면 {{name}}님께 방문 인증 작품 공개를 요청할 수 있어요.',
  ],
  photosHint: [
    'Private to {{name}} and you.',
    '{{name}}님과 나만 볼 수 있어요.',
  ],
  photosPublished: [
    'Removing a photo also ends the request or the work that shows it.',
    '사진을 지우면 그 사진이 들어간 공개 요청이나 작품도 내려가요.',
  ],
  private: [
    'Other designers see this only if you share it.',
    '다른 디자이너는 내가 공유할 때만 볼 수 있어요.',
  ],
  products: ['Products used', '사용 제품'],
  refuse: ['Keep private', '공개 안 함'],
  sameAsLast: ['Same as last time', '지난번과 동일'],
  saveDetails: ['Save details', '내용 저장'],
  savedTo: [
    'Saved to {{name}}’s Hair History',
    '{{name}}님의 헤어 기록에 저장됐어요',
  ],
  showBefore: ['Include the before photo', '시술 전 사진도 포함'],
  title: ['Hair record', '헤어 기록'],
  updateAllergies: ['Update note', '메모 수정'],
  weeks: ['{{weeks}} weeks', '{{weeks}}주 후'],
  weeksAfter: [
    {
      one: '{{count}} week after this visit',
      other: '{{count}} weeks after this visit',
    },
    '이번 방문 {{count}}주 후',
  ],
  withdraw: ['Withdraw my consent', '동의 철회'],
  withdrawHint: [
    'The work comes down at once, and can’t be put up again.',
    '작품이 바로 내려가고 다시 올릴 수 없어요.',
  ],
  amounts: {
    developer: ['{{value}}%', '{{value}}%'],
    minutes: ['{{value}} min', '{{value}}분'],
    bleachRounds: ['{{value}}×', '{{value}}회'],
    rodSize: ['{{value}} mm', '{{value}}mm'],
    lengthOff: ['{{value}} cm', '{{value}}cm'],
    guard: ['{{value}} mm', '{{value}}mm'],
  },
  brief: {
    bleachRounds: ['bleach {{value}}', '탈색 {{value}}'],
    rodSize: ['{{value}} rods', '롯드 {{value}}'],
    lengthOff: ['{{value}} off', '{{value}} 커트'],
    guard: ['{{value}} guard', '탭 {{value}}'],
  },
  forCustomer: {
    asked: [
      '{{name}} asks to show these photos in the portfolio. See what would appear.',
      '{{name}} 디자이너가 이 사진의 공개를 요청했어요. 보일 내용을 확인해 주세요.',
    ],
    agreed: [
      'You agreed to show this in {{name}}’s portfolio.',
      '{{name}} 디자이너의 포트폴리오 공개에 동의했어요.',
    ],
  },
  forDesigner: {
    asked: [
      'Waiting for {{name}} to decide about your portfolio.',
      '{{name}}님의 공개 결정을 기다리고 있어요.',
    ],
    agreed: [
      '{{name}} agreed to show this as a Verified visit.',
      '{{name}}님이 방문 인증 작품 공개에 동의했어요.',
    ],
    refused: [
      '{{name}} is keeping these photos private.',
      '{{name}}님이 사진을 공개하지 않기로 했어요.',
    ],
  },
  formulaOf: {
    colour: ['Colour formula', '염색 레시피'],
    perm: ['Perm formula', '펌 레시피'],
    cut: ['Cut', '커트'],
    care: ['Care', '클리닉'],
  },
  inputs: {
    minutes: ['Minutes', '방치 시간 (분)'],
    bleachRounds: ['Bleach rounds', '탈색 횟수'],
    rodSize: ['Rod size (mm)', '롯드 (mm)'],
    lengthOff: ['Taken off (cm)', '자른 길이 (cm)'],
    guard: ['Guard (mm)', '클리퍼 탭 (mm)'],
  },
  outcomes: {
    held_well: ['Held well', '오래 유지됐어요'],
    faded_early: ['Faded early', '오래 못 갔어요'],
    irritated: ['Scalp was irritated', '두피가 따가웠어요'],
  },
  parts: {
    shades: ['Shades', '염모제'],
    developer: ['Developer', '산화제'],
    minutes: ['Time', '방치 시간'],
    bleachRounds: ['Bleach', '탈색'],
    solution: ['Solution', '펌제'],
    rodSize: ['Rod size', '롯드'],
    lengthOff: ['Length taken off', '자른 길이'],
    guard: ['Guard', '클리퍼 탭'],
    treatment: ['Treatment', '트리트먼트'],
  },
};
