import {TARGET_NAMES} from '../reports.js';

const aboutAccount = (subject, wordings) => ({
  topic: 'account',
  subject,
  ...wordings,
});

const inEnglish = targetType => TARGET_NAMES[targetType].en.toLowerCase();
const inKorean = targetType => TARGET_NAMES[targetType].ko;

export const TRUST_NOTICES = {
  designer_approved: aboutAccount('verification', {
    en: () => [
      'You are approved',
      'Customers can find and book you once you have a service and hours.',
    ],
    ko: () => [
      '디자이너 인증이 완료됐어요',
      '시술 메뉴와 영업시간이 있으면 고객이 찾고 예약할 수 있어요.',
    ],
  }),
  designer_rejected: aboutAccount('verification', {
    en: () => ['We couldn’t approve you yet', 'Mend this and send it again.'],
    ko: () => [
      '디자이너 인증이 반려됐어요',
      '아래 내용을 고쳐 다시 제출해 주세요.',
    ],
  }),
  content_hidden: aboutAccount('content', {
    en: ({targetType}) => [
      `Your ${inEnglish(targetType)} is hidden for now`,
      'Several people reported it. A moderator will look within 24 hours.',
    ],
    ko: ({targetType}) => [
      `${inKorean(targetType)} 임시 숨김 안내`,
      '여러 건의 신고가 접수되어 24시간 안에 운영자가 확인해요.',
    ],
  }),
  content_restored: aboutAccount('content', {
    en: ({targetType}) => [
      `Your ${inEnglish(targetType)} is visible again`,
      'A moderator found that it keeps to the guidelines.',
    ],
    ko: ({targetType}) => [
      `${inKorean(targetType)} 숨김 해제 안내`,
      '운영자가 확인한 결과 가이드라인에 어긋나지 않았어요.',
    ],
  }),
  content_removed: aboutAccount('content', {
    en: ({targetType}) => [
      `Your ${inEnglish(targetType)} was removed`,
      'A moderator found that it breaks the guidelines.',
    ],
    ko: ({targetType}) => [
      `${inKorean(targetType)} 삭제 안내`,
      '운영자가 확인한 결과 가이드라인에 어긋났어요.',
    ],
  }),
  account_suspended: aboutAccount('content', {
    en: () => [
      'Your account is suspended',
      'You can still sign in to contact us or ask for deletion.',
    ],
    ko: () => [
      '계정 이용이 정지됐어요',
      '로그인해서 문의하거나 탈퇴를 요청할 수 있어요.',
    ],
  }),
  suspension_lifted: aboutAccount('content', {
    en: () => ['Your account is active again', 'You can use Gyeol as before.'],
    ko: () => ['계정 정지가 풀렸어요', '전처럼 결을 이용할 수 있어요.'],
  }),
  ticket_replied: aboutAccount('ticket', {
    en: () => ['We replied to your message', 'Read it under Contact us.'],
    ko: () => ['문의에 답변이 달렸어요', '문의하기에서 확인해 주세요.'],
  }),
  queue_hidden: aboutAccount('reports', {
    en: ({targetType}) => [
      `Hidden by reports: ${inEnglish(targetType)}`,
      'It stays hidden until a moderator decides.',
    ],
    ko: ({targetType}) => [
      `신고 누적으로 숨김: ${inKorean(targetType)}`,
      '운영자가 결정할 때까지 숨겨져요.',
    ],
  }),
  queue_overdue: aboutAccount('reports', {
    en: ({targetType, dueAt}, format) => [
      `A report nears 24 hours: ${inEnglish(targetType)}`,
      `Decide by ${format.dayTime(dueAt)}.`,
    ],
    ko: ({targetType, dueAt}, format) => [
      `처리 기한이 임박한 신고: ${inKorean(targetType)}`,
      `${format.dayTime(dueAt)}까지 처리해 주세요.`,
    ],
  }),
};
