export const RECORD_NOTICES = {
  record_saved: {
    topic: 'records',
    subject: 'record',
    en: ({who, services}) => [
      'Saved to your Hair History',
      `${services} with ${who}. How was it? You can review the visit now.`,
    ],
    ko: ({who, services}) => [
      '헤어 기록이 저장됐어요',
      `${who} 디자이너의 ${services}, 어떠셨나요? 지금 리뷰를 남길 수 있어요.`,
    ],
  },
  record_detailed: {
    topic: 'records',
    subject: 'record',
    en: ({who, services}) => [`${who} updated your hair record`, services],
    ko: ({who, services}) => [
      `${who} 디자이너가 헤어 기록을 채웠어요`,
      services,
    ],
  },
  visit_due: {
    topic: 'reminders',
    subject: 'record',
    en: ({services, weeks}) => [
      'Time for your next visit',
      `${services} was ${weeks} weeks ago.`,
    ],
    ko: ({services, weeks}) => [
      '다시 방문할 때가 됐어요',
      `${services} 시술 후 ${weeks}주가 지났어요.`,
    ],
  },
  publication_asked: {
    topic: 'records',
    subject: 'record',
    en: ({who}) => [
      `${who} would like to show your result`,
      'See exactly what would appear in the portfolio, then decide.',
    ],
    ko: ({who}) => [
      `${who} 디자이너가 사진 공개를 요청했어요`,
      '포트폴리오에 보일 내용을 확인하고 결정해 주세요.',
    ],
  },
  publication_agreed: {
    topic: 'records',
    subject: 'record',
    en: ({who}) => [
      `${who} agreed to be in your portfolio`,
      'The work is up, marked Verified visit.',
    ],
    ko: ({who}) => [
      `${who}님이 사진 공개에 동의했어요`,
      '방문 인증 작품으로 올라갔어요.',
    ],
  },
  publication_refused: {
    topic: 'records',
    subject: 'record',
    en: ({who}) => [
      `${who} is keeping the photos private`,
      'They are not shown in your portfolio.',
    ],
    ko: ({who}) => [
      `${who}님이 사진을 공개하지 않기로 했어요`,
      '포트폴리오에는 보이지 않아요.',
    ],
  },
  review_posted: {
    topic: 'reviews',
    subject: 'review',
    en: ({who, rating, services}) => [
      `${who} left a ${rating}-star review`,
      services,
    ],
    ko: ({who, rating, services}) => [
      `${who}님이 별 ${rating}개 리뷰를 남겼어요`,
      services,
    ],
  },
  review_replied: {
    topic: 'reviews',
    subject: 'review',
    en: ({who, services}) => [`${who} replied to your review`, services],
    ko: ({who, services}) => [
      `${who} 디자이너가 리뷰에 답글을 남겼어요`,
      services,
    ],
  },
};
