export const REVIEW_RULES = {
  icon: 'star-outline',
  en: {
    title: 'Review rules',
    summary: 'Every review comes from a visit that was booked on Gyeol.',
    sections: {
      'Who can review':
        'Only the customer of a completed visit, once for each visit. Customers under 19 review without photos.',
      'What to write':
        'Your own experience, good or bad. Leave out insults and other people’s private details. Nobody may offer or accept anything in return for a rating.',
      'Editing and deleting':
        'You can edit for 30 days, and the review then reads “edited”. You can delete it at any time, but can’t write another for that visit.',
      'What designers can do':
        'A designer can reply once and edit that reply. Designers can report a review, but can’t remove or reorder any.',
      'How ratings are counted':
        'A rating is the plain average of all reviews. One that reports have hidden still counts until a moderator removes it, so reporting a fair review gains nothing.',
      'If you leave Gyeol':
        'Your reviews stay, without your name, photos or hair traits.',
    },
  },
  ko: {
    title: '리뷰 정책',
    summary: '모든 리뷰는 결에서 예약하고 시술받은 고객이 써요.',
    sections: {
      '누가 쓸 수 있나요':
        '시술을 마친 고객만, 방문마다 한 번 쓸 수 있어요. 만 19세 미만은 사진 없이 써요.',
      '무엇을 쓰나요':
        '좋았든 아쉬웠든 직접 겪은 일을 써 주세요. 욕설과 다른 사람의 개인정보는 빼 주세요. 별점을 대가로 무언가를 주고받으면 안 돼요.',
      '수정과 삭제':
        '30일 동안 수정할 수 있고 ‘수정됨’이 표시돼요. 언제든 삭제할 수 있지만 그 방문의 리뷰를 다시 쓸 수는 없어요.',
      '디자이너가 할 수 있는 일':
        '답글을 하나 달고 수정할 수 있어요. 리뷰를 신고할 수는 있지만 지우거나 순서를 바꿀 수는 없어요.',
      '평점 계산':
        '평점은 모든 리뷰의 단순 평균이에요. 신고로 숨겨진 리뷰도 운영자가 삭제하기 전까지는 평점에 들어가요.',
      탈퇴하면: '리뷰는 이름, 사진, 모발 정보 없이 남아요.',
    },
  },
};
