const visit = ({services, startsAt}, format) =>
  `${services} · ${format.dayTime(startsAt)}`;

// Every booking notice names the visit; some add a sentence.
const aboutVisit = (topic, wordings) => {
  const word = language => (details, format) => {
    const [title, more] = wordings[language](details, format);
    return [title, [visit(details, format), more].filter(Boolean).join('\n')];
  };
  return {topic, subject: 'booking', en: word('en'), ko: word('ko')};
};

export const BOOKING_NOTICES = {
  booking_requested: aboutVisit('bookings', {
    en: ({who, respondBy}, format) => [
      `${who} asked for an appointment`,
      `Answer by ${format.dayTime(respondBy)}.`,
    ],
    ko: ({who, respondBy}, format) => [
      `${who}님이 예약을 요청했어요`,
      `${format.dayTime(respondBy)}까지 답해 주세요.`,
    ],
  }),
  booking_confirmed: aboutVisit('bookings', {
    en: ({who}) => [`${who} confirmed your appointment`],
    ko: ({who}) => [`${who} 디자이너가 예약을 확정했어요`],
  }),
  booking_declined: aboutVisit('bookings', {
    en: ({who}) => [`${who} declined your request`],
    ko: ({who}) => [`${who} 디자이너가 예약을 받지 못했어요`],
  }),
  booking_lapsed: aboutVisit('bookings', {
    en: () => ['A request lapsed without an answer'],
    ko: () => ['답변 기한이 지나 예약 요청이 끝났어요'],
  }),
  booking_moved: aboutVisit('bookings', {
    en: ({who, respondBy}, format) => [
      `${who} asked for a new time`,
      `Answer by ${format.dayTime(respondBy)}.`,
    ],
    ko: ({who, respondBy}, format) => [
      `${who}님이 예약 시간을 바꿨어요`,
      `${format.dayTime(respondBy)}까지 답해 주세요.`,
    ],
  }),
  booking_cancelled: aboutVisit('bookings', {
    en: ({who}) => [`${who} cancelled the appointment`],
    ko: ({who}) => [`${who}님이 예약을 취소했어요`],
  }),
  booking_annulled: aboutVisit('bookings', {
    en: () => [
      'Your appointment was cancelled',
      'The other person’s account is no longer active.',
    ],
    ko: () => [
      '예약이 취소됐어요',
      '상대방의 계정을 더 이상 이용할 수 없어요.',
    ],
  }),
  booking_no_show: aboutVisit('bookings', {
    en: ({who}) => [
      `${who} marked your appointment as missed`,
      'If that is a mistake, call the salon within 7 days.',
    ],
    ko: ({who}) => [
      `${who} 디자이너가 노쇼로 표시했어요`,
      '잘못 표시됐다면 7일 안에 살롱에 연락해 주세요.',
    ],
  }),
  booking_reminder: aboutVisit('reminders', {
    en: ({who}) => [
      `Your visit with ${who} is coming up`,
      'You can change or cancel until 3 hours before.',
    ],
    ko: ({who}) => [
      `${who} 디자이너와의 예약이 다가와요`,
      '3시간 전까지 변경하거나 취소할 수 있어요.',
    ],
  }),
  booking_unfinished: aboutVisit('reminders', {
    en: ({who}) => [
      `Did ${who} come in?`,
      'Mark the visit completed to save the hair record.',
    ],
    ko: ({who}) => [
      `${who}님이 다녀가셨나요?`,
      '시술 완료로 표시하면 헤어 기록이 저장돼요.',
    ],
  }),
};
