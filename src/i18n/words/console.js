export default {
  address: ['Address', '주소'],
  addService: ['Add a service', '시술 메뉴 추가'],
  archive: ['Remove from menu', '메뉴에서 내리기'],
  archiveBody: [
    'Bookings already made keep it, at the price agreed.',
    '이미 잡힌 예약은 약속한 가격 그대로 남아요.',
  ],
  archiveTitle: [
    'Remove {{name}} from your menu?',
    '{{name}} 메뉴를 내릴까요?',
  ],
  atSalon: [
    'I’m at the salon: use this position',
    '지금 살롱에 있어요: 현재 위치 사용',
  ],
  atSalonNote: [
    'Until you set one, distances are measured to the district’s centre.',
    '위치를 정하기 전에는 지역 중심까지의 거리로 보여요.',
  ],
  bio: ['Bio', '소개'],
  bioHint: [
    'What are you best at, and for what kind of hair?',
    '어떤 모발에 어떤 시술을 잘하는지 알려 주세요.',
  ],
  done: ['Done', '완료'],
  editService: ['Edit service', '시술 메뉴 수정'],
  getReady: ['Get ready meanwhile', '기다리는 동안 준비해요'],
  getReadyNote: [
    'Customers see none of it until you are approved.',
    '인증이 끝나기 전에는 고객에게 보이지 않아요.',
  ],
  length: ['Length (minutes)', '소요 시간 (분)'],
  licence: ['Licence photo', '미용사 면허증 사진'],
  licenceHint: [
    'The name on it must match. Only you and our moderators can see it.',
    '인증한 이름과 같아야 해요. 본인과 운영자만 볼 수 있어요.',
  ],
  noPosition: [
    'We couldn’t get your position, so nothing was changed.',
    '위치를 가져오지 못해 그대로 두었어요.',
  ],
  noServicesHint: [
    'You appear in search once you have one.',
    '메뉴가 하나 이상 있어야 검색에 나와요.',
  ],
  phone: ['Salon phone', '살롱 전화번호'],
  price: ['Price (₩)', '가격 (원)'],
  profile: ['Profile and salon', '프로필과 살롱'],
  salonName: ['Salon name', '살롱 이름'],
  serviceName: ['Name', '메뉴 이름'],
  serviceType: ['Type', '종류'],
  submit: ['Send for review', '심사 요청'],
  submitted: ['Sent for review', '심사를 요청했어요'],
  verification: ['Designer Verification', '디자이너 인증'],
  viewAsCustomer: ['View as customers do', '고객 화면으로 보기'],
  works: ['Works', '작품'],
  yourPhoto: ['Your photo', '프로필 사진'],
  standing: {
    unsent: ['Pending: send your licence', '인증 대기: 면허증을 보내 주세요'],
    pending: ['Pending review', '심사 중이에요'],
    rejected: ['Rejected', '반려됐어요'],
  },
  standingActions: {
    unsent: ['Start verification', '인증 시작'],
    pending: ['Change what I sent', '제출 내용 수정'],
    rejected: ['Resubmit', '다시 제출'],
  },
  standingNotes: {
    unsent: [
      'Your identity is verified. Add a licence photo and your salon’s details.',
      '본인 인증은 끝났어요. 면허증 사진과 살롱 정보를 등록해 주세요.',
    ],
    pending: [
      'A moderator is checking your licence. We’ll email you the result.',
      '운영자가 면허증을 확인하고 있어요. 결과는 메일로 알려 드려요.',
    ],
  },
  tasks: {
    services: ['Add services and prices', '시술 메뉴와 가격 등록'],
    hours: ['Set weekly hours', '영업시간 설정'],
    works: ['Add your first work', '첫 작품 올리기'],
    profile: ['Add a photo and a bio', '사진과 소개 쓰기'],
  },
};
