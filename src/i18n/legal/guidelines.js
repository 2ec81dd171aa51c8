export const GUIDELINES = {
  icon: 'people-outline',
  en: {
    title: 'Community guidelines',
    summary: 'These apply to everything that anyone posts on Gyeol.',
    sections: {
      'Keep it about hair':
        'Gyeol is for hair services only. Don’t advertise anything else, or send the same thing again and again.',
      'Be respectful':
        'No insults, threats, harassment or remarks that demean a group. Some members are as young as 14, so nothing sexual or violent belongs here.',
      'Be honest':
        'Designers show only their own work and charge the price agreed. Don’t pose as someone else, or ask for payment outside the salon.',
      'Respect privacy':
        'Post only photos that you may use, of people who agreed. What a customer shares for a visit or a consultation is for that purpose alone.',
      'Keep appointments':
        'You can change or cancel until 3 hours before. After that, call the salon.',
      'When a rule is broken':
        'Report it from its menu. Three people’s reports hide it until a moderator decides, and we aim to decide within 24 hours. We may remove it or suspend the account. If you think we were wrong, tell us under Contact Us.',
    },
  },
  ko: {
    title: '커뮤니티 가이드라인',
    summary: '결에 올리는 모든 글과 사진에 적용되는 약속이에요.',
    sections: {
      '헤어 이야기만 나눠요':
        '결은 헤어 시술만 다뤄요. 다른 상품을 광고하거나 같은 글을 반복해서 올리지 마세요.',
      '서로 존중해요':
        '욕설, 협박, 괴롭힘, 특정 집단을 깎아내리는 말은 안 돼요. 만 14세 회원도 있으니 선정적이거나 폭력적인 내용은 올릴 수 없어요.',
      '정직하게 이용해요':
        '디자이너는 직접 한 시술만 올리고 약속한 가격을 받아요. 다른 사람을 사칭하거나 살롱 밖에서 결제를 요구하면 안 돼요.',
      '사생활을 지켜요':
        '사용할 권리가 있고 찍힌 사람이 동의한 사진만 올려 주세요. 고객이 공유한 정보는 그 시술과 상담에만 써야 해요.',
      '약속을 지켜요':
        '예약은 3시간 전까지 변경하거나 취소할 수 있어요. 그 뒤에는 살롱에 전화해 주세요.',
      '규칙을 어긴 글을 봤다면':
        '더 보기 메뉴에서 신고해 주세요. 세 명이 신고하면 운영자가 결정할 때까지 숨겨지고, 24시간 안에 처리하는 것이 목표예요. 글을 삭제하거나 계정을 정지할 수 있어요. 결정에 이의가 있으면 문의하기로 알려 주세요.',
    },
  },
};
