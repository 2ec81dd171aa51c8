export default {
  again: ['Book again', '다시 예약'],
  answerRule: [
    '{{name}} has up to 24 hours to answer. The time is held for you until then.',
    '{{name}} 디자이너가 24시간 안에 답해요. 그동안 이 시간은 비워 둘게요.',
  ],
  changeRule: [
    'Change or cancel until 3 hours before.',
    '예약 3시간 전까지 변경하거나 취소할 수 있어요.',
  ],
  changeServices: ['Change services', '시술 변경'],
  changeTime: ['Change time', '시간 변경'],
  chooseHint: ['Choose up to four', '네 가지까지 고를 수 있어요'],
  dayFull: [
    'Nothing fits on {{wanted}}. These times are for {{shown}}.',
    '{{wanted}}에는 가능한 시간이 없어 {{shown}} 시간을 보여 드려요.',
  ],
  firstVisit: ['first visit', '첫 방문'],
  look: ['Requested look', '요청한 스타일'],
  lookNamed: ['Look: {{title}}', '원하는 스타일: {{title}}'],
  menuPrice: [
    'You changed the suggested service or time, so the menu price applies.',
    '제안받은 시술이나 시간을 바꿔서 메뉴 가격이 적용돼요.',
  ],
  moved: ['New time requested', '새 시간으로 요청했어요'],
  moveWarning: [
    'You give up {{when}}, and {{name}} has to confirm the new time afresh.',
    '기존 {{when}} 예약은 없어지고, {{name}} 디자이너가 새 시간을 다시 확정해야 해요.',
  ],
  noteFor: [
    'Note for {{name}} (optional)',
    '{{name}} 디자이너에게 남길 말 (선택)',
  ],
  noteHint: [
    'The length you want, or anything that worries you',
    '원하는 길이나 걱정되는 점을 적어 주세요',
  ],
  noTimes: [
    'No free times in the next 12 weeks',
    '앞으로 12주 동안 빈 시간이 없어요',
  ],
  noTimesHint: [
    'A shorter visit may still fit.',
    '시술 시간이 더 짧으면 가능할 수도 있어요.',
  ],
  noTimeYet: ['No time picked yet', '시간을 골라 주세요'],
  nthVisit: ['{{place}} visit', '{{number}}번째 방문'],
  oldTimeStands: [
    'Your booking for {{when}} still stands.',
    '기존 {{when}} 예약은 그대로예요.',
  ],
  ownVisit: [
    'You have another visit that day, {{when}}.',
    '이날 {{when}}에 다른 예약이 있어요.',
  ],
  payAtSalon: ['Pay at the salon', '살롱에서 결제'],
  pickAnother: ['Pick another time', '다른 시간을 골라 주세요'],
  priceChanged: [
    'The price has changed from {{before}} to {{now}}.',
    '가격이 {{before}}에서 {{now}}으로 바뀌었어요.',
  ],
  profileEmpty: [
    'Your hair profile is still empty. Fill it in.',
    '헤어 프로필이 아직 비어 있어요. 지금 채워 보세요.',
  ],
  requestMove: ['Request new time', '새 시간 요청'],
  send: ['Send request', '예약 요청'],
  sent: ['Request sent', '예약을 요청했어요'],
  shareProfile: [
    'Share my hair profile with {{name}}',
    '{{name}} 디자이너에게 헤어 프로필 공유',
  ],
  shareProfileNote: [
    'With your allergy note. Only while the booking is confirmed.',
    '알레르기 메모도 함께, 예약이 확정된 동안만 보여요.',
  ],
  shareRecords: ['Also share my past records', '지난 헤어 기록도 공유'],
  shareRecordsNote: [
    'Formulas and photos from other designers. Never prices or your own notes.',
    '다른 디자이너의 레시피와 사진이 보여요. 가격과 내 메모는 빠져요.',
  ],
  step: ['Step {{place}} of {{total}}', '{{place}}/{{total}}단계'],
  suggestedPrice: [
    'At the price that the designer suggested.',
    '디자이너가 제안한 가격이에요.',
  ],
  tooManyServices: [
    'One visit can hold up to four services.',
    '한 번에 네 가지 시술까지 예약할 수 있어요.',
  ],
  total: ['Total, pay at the salon', '합계 (살롱에서 결제)'],
  waitingForYou: ['Waiting for you', '답변 필요'],
  with: ['with {{name}}', '{{name}} 디자이너'],
  parts: {
    morning: ['Morning', '오전'],
    afternoon: ['Afternoon', '오후'],
    evening: ['Evening', '저녁'],
  },
  states: {
    pending: ['Waiting for the designer', '디자이너 확인 중'],
    confirmed: ['Confirmed', '예약 확정'],
    declined: ['Declined', '거절됨'],
    cancelled: ['Cancelled', '취소됨'],
    completed: ['Completed', '시술 완료'],
    no_show: ['No-show', '노쇼'],
  },
  steps: {
    services: ['Choose services', '시술 선택'],
    time: ['Pick a time', '시간 선택'],
    summary: ['Check and send', '예약 확인'],
  },
};
