export default {
  accept: [
    'I accept the guidelines, review rules and privacy notice',
    '가이드라인, 리뷰 정책, 개인정보 처리방침에 동의해요',
  ],
  ages: ['For ages 14 and over', '만 14세 이상'],
  backToStart: ['Back to the start', '처음으로'],
  code: ['Six-digit code', '여섯 자리 인증번호'],
  codeLead: [
    'We sent a six-digit code to {{email}}. It works for 10 minutes.',
    '{{email}} 주소로 여섯 자리 인증번호를 보냈어요. 10분 동안 쓸 수 있어요.',
  ],
  codeTitle: ['Check your email', '메일함을 확인해 주세요'],
  create: ['Create account', '가입하기'],
  email: ['Email', '이메일'],
  headline: [
    'Find the designer\nwho knows your hair',
    '내 머릿결을 아는\n디자이너를 찾아요',
  ],
  identityText: [
    'An identity agency checks that it’s you. You do this only once.',
    '인증 기관에서 본인 여부를 확인해요. 처음 한 번만 하면 돼요.',
  ],
  identityTitle: ['Verify your identity', '본인 인증이 필요해요'],
  lead: [
    'Sign in or sign up with a six-digit code.',
    '여섯 자리 인증번호로 로그인하거나 가입해요.',
  ],
  resend: ['Send a new code', '인증번호 다시 받기'],
  resendIn: [
    'You can ask for a new code in {{seconds}} s',
    '{{seconds}}초 후에 다시 받을 수 있어요',
  ],
  resent: ['A new code is on its way', '새 인증번호를 보냈어요'],
  role: ['I’m here as', '가입 유형'],
  sendCode: ['Send code', '인증번호 받기'],
  signUp: ['Sign up', '회원가입'],
  stopped: ['We can’t sign you up', '가입을 진행할 수 없어요'],
  verifiedAs: ['Verified as {{name}}', '{{name}}님, 본인 인증을 마쳤어요'],
  verify: ['Verify identity', '본인 인증하기'],
  waiting: ['Waiting for the agency', '인증 기관의 응답을 기다리는 중'],
  districtHints: {
    customer: ['Search starts here.', '이 지역부터 검색해요.'],
    designer: ['Where your salon is.', '살롱이 있는 지역이에요.'],
  },
  pages: {
    privacy: ['Privacy', '개인정보 처리방침'],
    guidelines: ['Guidelines', '가이드라인'],
    reviews: ['Review rules', '리뷰 정책'],
  },
  promises: {
    real: [
      'Everyone on Gyeol is a real person, aged 14 or over.',
      '결은 본인 인증을 마친 만 14세 이상만 이용해요.',
    ],
    little: [
      'The agency tells us your name and birth date.',
      '인증 기관에서 이름과 생년월일을 전달받아요.',
    ],
    hidden: ['Other members see neither.', '다른 회원에게는 공개되지 않아요.'],
  },
  roleNotes: {
    customer: [
      'Find a designer, book, and keep my hair record.',
      '디자이너를 찾아 예약하고 헤어 기록을 남겨요.',
    ],
    designer: [
      'Offer services. We check your licence next.',
      '시술을 제공해요. 가입 후 면허를 확인해요.',
    ],
  },
};
