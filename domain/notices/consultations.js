// What people wrote stays in the thread: these say only that something came.
const aboutThread = titles => ({
  topic: 'consultations',
  subject: 'consultation',
  en: details => [titles.en(details), 'Open the consultation to read it.'],
  ko: details => [titles.ko(details), '상담에서 내용을 확인해 주세요.'],
});

export const CONSULTATION_NOTICES = {
  consultation_asked: aboutThread({
    en: ({who}) => `${who} asked for your advice`,
    ko: ({who}) => `${who}님이 상담을 요청했어요`,
  }),
  consultation_answered: aboutThread({
    en: ({who}) => `${who} answered your question`,
    ko: ({who}) => `${who} 디자이너가 답변했어요`,
  }),
  consultation_message: aboutThread({
    en: ({who}) => `${who} sent a message`,
    ko: ({who}) => `${who}님이 메시지를 보냈어요`,
  }),
  consultation_suggestion: aboutThread({
    en: ({who}) => `${who} suggested a booking`,
    ko: ({who}) => `${who} 디자이너가 예약을 제안했어요`,
  }),
};
