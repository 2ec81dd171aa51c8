export default {
  addEntry: ['Add an entry', '시술 이력 추가'],
  allergies: ['Allergies', '알레르기'],
  allergiesExample: [
    'For example: itching from PPD in dark dyes',
    '예: 어두운 염색약(PPD)에 가려움',
  ],
  allergyNote: ['Allergy note', '알레르기 메모'],
  consent: [
    'I agree that Gyeol stores this health information',
    '건강 정보(민감 정보) 저장에 동의해요',
  ],
  consentNote: [
    'It is encrypted, and a designer sees it only when you share your profile. Clear the note to withdraw.',
    '암호화해 보관하고, 프로필을 공유한 디자이너만 볼 수 있어요. 메모를 지우면 동의도 철회돼요.',
  ],
  deleteEntry: ['Delete this entry?', '이 이력을 삭제할까요?'],
  entryDate: ['When', '언제 했나요?'],
  entryPlace: ['Where', '어디서 했나요?'],
  entryType: ['What was done', '어떤 시술인가요?'],
  gender: ['Gender', '성별'],
  genderHint: ['Used to recommend styles.', '스타일 추천에 쓰여요.'],
  hideAllergies: ['Hide', '가리기'],
  history: ['Treatment history', '시술 이력'],
  historyHint: [
    'Visits booked here are added for you. Add what was done at home or elsewhere, bleach above all.',
    '결에서 받은 시술은 자동으로 더해져요. 집이나 다른 곳에서 한 시술, 특히 탈색을 적어 주세요.',
  ],
  neededToMatch: [
    'Choose your thickness and curl to find hair like yours.',
    '굵기와 곱슬기를 고르면 나와 비슷한 모발을 찾아 드려요.',
  ],
  noneOfType: ['Nothing of this type yet', '이 시술은 아직 기록이 없어요'],
  notGiven: ['Not given', '입력 안 함'],
  notRecorded: ['Not recorded', '기록 없음'],
  profile: ['Hair Profile', '헤어 프로필'],
  showAllergies: ['Show my allergy note', '알레르기 메모 보기'],
  ticked: [
    'Ticked traits match your hair profile',
    '체크된 항목은 내 헤어 프로필과 같아요',
  ],
  curl: {
    straight: ['Straight', '직모'],
    wavy: ['Wavy', '반곱슬'],
    curly: ['Curly', '곱슬'],
    coily: ['Coily', '강한 곱슬'],
  },
  entryAt: {
    home: ['{{type}} at home', '셀프 {{type}}'],
    elsewhere: ['{{type}} at another salon', '다른 살롱에서 {{type}}'],
    gyeol: ['{{type}} booked on Gyeol', '결에서 예약한 {{type}}'],
  },
  genders: {
    female: ['Female', '여성'],
    male: ['Male', '남성'],
    other: ['Other', '기타'],
    unspecified: ['Rather not say', '밝히지 않음'],
  },
  length: {
    short: ['Short', '짧은 머리'],
    medium: ['Medium length', '중간 길이'],
    long: ['Long', '긴 머리'],
  },
  places: {
    home: ['At home', '집에서'],
    elsewhere: ['At another salon', '다른 살롱에서'],
  },
  scalp: {
    normal: ['Normal', '중성'],
    oily: ['Oily', '지성'],
    dry: ['Dry', '건성'],
    sensitive: ['Sensitive', '민감성'],
  },
  signs: {
    length: {
      short: ['Above the jaw', '턱 위'],
      medium: ['To the shoulder', '어깨 근처'],
      long: ['To the chest', '쇄골 아래'],
    },
    thickness: {
      fine: ['You barely feel it', '느낌이 약해요'],
      medium: ['Like cotton thread', '실 같아요'],
      coarse: ['Firm and wiry', '뻣뻣해요'],
    },
    volume: {
      low: ['Scalp shows', '두피가 잘 보여요'],
      normal: ['Shows a little', '조금 보여요'],
      high: ['Hardly shows', '거의 안 보여요'],
    },
    curl: {
      straight: ['No bend', '곧은 결'],
      wavy: ['Loose S', '느슨한 S자'],
      curly: ['Ringlets', '동그란 컬'],
      coily: ['Tight coils', '촘촘한 컬'],
    },
    scalp: {
      normal: [
        'Comfortable for a day or two after washing',
        '감고 하루 이틀은 편안해요',
      ],
      oily: ['Greasy by the evening', '저녁이면 기름져요'],
      dry: ['Tight, with small flakes', '당기고 잔각질이 생겨요'],
      sensitive: ['Stings or reddens easily', '쉽게 따갑고 붉어져요'],
    },
  },
  tests: {
    length: ['As it hangs today.', '지금 풀었을 때의 길이예요.'],
    thickness: [
      'Roll one hair between your fingers.',
      '머리카락 한 올을 손끝으로 비벼 보세요.',
    ],
    volume: [
      'Look at your parting in a mirror.',
      '거울로 가르마를 살펴보세요.',
    ],
    curl: [
      'As it dries by itself, without a perm.',
      '펌 없이 그냥 말렸을 때의 모양이에요.',
    ],
  },
  thickness: {
    fine: ['Fine', '가는 모발'],
    medium: ['Medium thickness', '보통 굵기'],
    coarse: ['Coarse', '굵은 모발'],
  },
  traits: {
    length: ['Length', '길이'],
    thickness: ['Thickness', '굵기'],
    volume: ['Volume', '숱'],
    curl: ['Curl', '곱슬기'],
    scalp: ['Scalp', '두피'],
  },
  treatments: {
    cut: ['Cut', '커트'],
    perm: ['Perm', '펌'],
    colour: ['Colour', '염색'],
    care: ['Care', '클리닉'],
    bleach: ['Bleach', '탈색'],
  },
  volume: {
    low: ['Low volume', '적은 숱'],
    normal: ['Normal volume', '보통 숱'],
    high: ['High volume', '많은 숱'],
  },
};
