export default {
  block: ['Block', '차단'],
  blockBody: [
    'No new messages, answers or bookings can pass between you. Bookings already made stay. You can undo this in Settings.',
    '서로 새 메시지, 답변, 예약을 주고받을 수 없어요. 이미 잡힌 예약은 그대로이고, 설정에서 해제할 수 있어요.',
  ],
  blocked: ['{{name}} is blocked', '{{name}}님을 차단했어요'],
  blockNamed: ['Block {{name}}', '{{name}}님 차단'],
  gyeolReplied: ['Gyeol replied', '결 운영팀 답변'],
  report: ['Report', '신고'],
  reported: [
    'Thank you. A moderator will look within 24 hours.',
    '신고가 접수됐어요. 24시간 안에 확인할게요.',
  ],
  reportHint: [
    'The author is never told who reported.',
    '누가 신고했는지는 작성자에게 알리지 않아요.',
  ],
  reportThis: ['Report this {{thing}}', '{{thing}} 신고'],
  sendReport: ['Send report', '신고하기'],
  toMend: ['What to put right', '보완할 내용'],
  unblocked: ['{{name}} is unblocked', '{{name}}님 차단을 해제했어요'],
  unblockNamed: ['Unblock {{name}}', '{{name}}님 차단 해제'],
  whatIsWrong: ['What is wrong?', '어떤 문제인가요?'],
  reasons: {
    spam: ['Spam', '스팸'],
    abuse: ['Abuse', '욕설·괴롭힘'],
    explicit: ['Explicit', '선정적 내용'],
    fraud: ['Fraud', '사기·허위'],
    other: ['Other', '기타'],
  },
  reasonNotes: {
    spam: [
      'Advertising, or the same thing again and again.',
      '광고이거나 같은 내용을 반복해요.',
    ],
    abuse: [
      'Insults, threats or harassment.',
      '욕설, 협박, 괴롭힘이 담겨 있어요.',
    ],
    explicit: [
      'Sexual or violent words or pictures.',
      '선정적이거나 폭력적인 글이나 사진이에요.',
    ],
    fraud: [
      'A scam, a false claim or someone else’s work.',
      '사기, 거짓 정보이거나 남의 작품을 도용했어요.',
    ],
    other: ['Tell us more in the note.', '메모에 자세히 적어 주세요.'],
  },
  states: {
    hidden: [
      'Hidden while a moderator checks it.',
      '운영자가 확인하는 동안 숨겨져 있어요.',
    ],
    removed: ['Removed by a moderator.', '운영자가 삭제했어요.'],
  },
  ticketStates: {
    open: ['Open', '답변 대기'],
    replied: ['Replied', '답변 완료'],
  },
};
