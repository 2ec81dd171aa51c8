export default {
  account_leaving: [
    'Your account is due to be deleted.',
    '계정 삭제가 예정돼 있어요.',
  ],
  account_suspended: ['Your account is suspended.', '계정 이용이 정지됐어요.'],
  adults_only: [
    'This is only for people aged 19 or over.',
    '만 19세 이상만 가능해요.',
  ],
  already_answered: ['You have already answered.', '이미 답변했어요.'],
  already_asked: ['You have already asked.', '이미 요청했어요.'],
  already_registered: [
    'You already have an account. Sign in with the email that you used before.',
    '이미 가입한 계정이 있어요. 그때 쓴 이메일로 로그인해 주세요.',
  ],
  already_reported: ['You have already reported this.', '이미 신고했어요.'],
  already_reviewed: [
    'This visit has had its review.',
    '이미 리뷰를 쓴 방문이에요.',
  ],
  blocked: [
    'One of you has blocked the other.',
    '차단된 사이에서는 할 수 없어요.',
  ],
  booking_not_confirmed: [
    'A shared hair profile opens once you confirm.',
    '예약을 확정하면 공유된 헤어 프로필을 볼 수 있어요.',
  ],
  code_expired: [
    'That code no longer works. Ask for a new one.',
    '인증번호가 만료됐어요. 새로 받아 주세요.',
  ],
  code_wrong: [
    {
      one: 'That code is wrong. {{count}} try left.',
      other: 'That code is wrong. {{count}} tries left.',
    },
    '인증번호가 달라요. {{count}}번 더 입력할 수 있어요.',
  ],
  consultation_closed: ['This consultation is closed.', '종료된 상담이에요.'],
  consultation_private: ['This consultation is private.', '비공개 상담이에요.'],
  designer_not_approved: [
    'You can do this once you are approved.',
    '디자이너 인증이 끝나면 할 수 있어요.',
  ],
  designer_unavailable: [
    'This designer isn’t available.',
    '지금은 이용할 수 없는 디자이너예요.',
  ],
  enough_answers: [
    'Five designers have already answered.',
    '이미 다섯 명이 답변했어요.',
  ],
  file_too_large: [
    'This file is over {{megabytes}} MB.',
    '파일이 {{megabytes}}MB를 넘어요.',
  ],
  identity_refused: [
    'Your identity couldn’t be verified. We have kept nothing about you.',
    '본인 인증에 실패했어요. 입력한 정보는 저장하지 않았어요.',
  ],
  identity_required: [
    'Verify your identity first.',
    '먼저 본인 인증을 해 주세요.',
  ],
  identity_unavailable: [
    'The identity check is taking too long.',
    '본인 인증 응답이 늦어지고 있어요.',
  ],
  invalid_input: ['Check the marked fields.', '표시된 항목을 확인해 주세요.'],
  list_full: [
    'You have reached the limit of {{max}}.',
    '최대 {{max}}개까지 가능해요.',
  ],
  look_unavailable: [
    'That look was taken down. Book from the profile instead.',
    '그 작품이 내려갔어요. 프로필에서 예약해 주세요.',
  ],
  mail_unavailable: [
    'We couldn’t send the email. Please try again.',
    '메일을 보내지 못했어요. 다시 시도해 주세요.',
  ],
  no_show_is_final: [
    'A no-show can be changed only for 7 days.',
    '노쇼는 7일 안에만 바꿀 수 있어요.',
  ],
  not_found: [
    'This is gone, or isn’t yours to see.',
    '삭제됐거나 볼 수 없는 내용이에요.',
  ],
  not_started: [
    'The appointment hasn’t started yet.',
    '아직 예약 시간 전이에요.',
  ],
  offline: [
    'We can’t reach Gyeol. Check your connection.',
    '서버에 연결할 수 없어요. 인터넷을 확인해 주세요.',
  ],
  own_content: ['You can’t report your own post.', '내 글은 신고할 수 없어요.'],
  photo_damaged: [
    'This photo is damaged or cut short.',
    '사진 파일이 손상됐어요.',
  ],
  photo_too_many_pixels: [
    'This photo has too many pixels.',
    '사진 해상도가 너무 높아요.',
  ],
  photo_type: [
    'Use a JPEG, PNG or HEIC photo.',
    'JPEG, PNG, HEIC 사진만 올릴 수 있어요.',
  ],
  photo_unavailable: [
    'A photo is no longer available. Remove it and add it again.',
    '쓸 수 없는 사진이 있어요. 지우고 다시 넣어 주세요.',
  ],
  preview_needs_photos: [
    'A preview needs the customer’s own photo and a reference photo.',
    '미리보기에는 고객 사진과 참고 사진이 모두 필요해요.',
  ],
  preview_no_tries_left: [
    'This answer has no preview tries left.',
    '미리보기 시도 횟수를 다 썼어요.',
  ],
  preview_unavailable: [
    'Previews are unavailable.',
    '지금은 미리보기를 쓸 수 없어요.',
  ],
  price_changed: [
    'Check the new price, then send again.',
    '바뀐 가격을 확인하고 다시 요청해 주세요.',
  ],
  profile_not_shared: [
    'The customer hasn’t shared a hair profile. Ask about allergies in person.',
    '고객이 헤어 프로필을 공유하지 않았어요. 알레르기는 직접 물어봐 주세요.',
  ],
  record_is_final: [
    'Details can be added only for 7 days.',
    '내용은 7일 안에만 더할 수 있어요.',
  ],
  report_was_dismissed: [
    'A moderator has looked at your report, and this hasn’t changed since.',
    '운영자가 이미 확인했고, 그 뒤로 내용이 바뀌지 않았어요.',
  ],
  request_lapsed: ['The time to answer has passed.', '답변 기한이 지났어요.'],
  resend_too_soon: [
    'We have just sent a code. Wait a moment.',
    '방금 보냈어요. 잠시만 기다려 주세요.',
  ],
  review_is_final: [
    'A review can be edited only for 30 days.',
    '리뷰는 30일 안에만 수정할 수 있어요.',
  ],
  schedule_collision: [
    'This collides with bookings.',
    '이미 잡힌 예약과 겹쳐요.',
  ],
  server_error: [
    'Something went wrong on our side. Please try again.',
    '문제가 생겼어요. 다시 시도해 주세요.',
  ],
  service_unavailable: [
    'A service you chose is no longer on the menu.',
    '고른 시술 중에 메뉴에서 빠진 것이 있어요.',
  ],
  sharing_ended: [
    'The hair profile is no longer shared.',
    '헤어 프로필 공유가 끝났어요.',
  ],
  signed_out: ['Please sign in again.', '다시 로그인해 주세요.'],
  slot_taken: [
    'Sorry, slot just taken. Please pick another time.',
    '방금 마감된 시간이에요. 다른 시간을 골라 주세요.',
  ],
  suggestion_expired: ['This suggestion has expired.', '제안 기한이 지났어요.'],
  suggestion_used: [
    'You have already booked from this suggestion.',
    '이미 이 제안으로 예약했어요.',
  ],
  ticket_expired: [
    'Your sign-up timed out. Please start again.',
    '가입 시간이 지났어요. 처음부터 다시 해 주세요.',
  ],
  time_not_offered: [
    'That time is no longer offered. Please pick another.',
    '지금은 예약할 수 없는 시간이에요. 다른 시간을 골라 주세요.',
  ],
  too_late_to_change: [
    'A confirmed booking can be changed or cancelled only until 3 hours before it starts. Please call the salon.',
    '확정된 예약은 시작 3시간 전까지만 변경하거나 취소할 수 있어요. 살롱에 전화해 주세요.',
  ],
  too_many_pending: [
    'You have {{max}} requests waiting. Wait for an answer, or withdraw one.',
    '대기 중인 요청이 {{max}}건이에요. 답을 기다리거나 하나를 취소해 주세요.',
  ],
  too_many_requests: [
    'That was a lot at once. Please try again later.',
    '요청이 너무 많아요. 잠시 후 다시 시도해 주세요.',
  ],
  under_age: [
    'You must be 14 or older to use Gyeol. We have kept nothing about you.',
    '만 14세 이상만 가입할 수 있어요. 입력한 정보는 저장하지 않았어요.',
  ],
  under_moderation: [
    'This is hidden, so nothing can be added.',
    '숨김 처리된 동안에는 글을 쓸 수 없어요.',
  ],
  verified_work_is_fixed: [
    'A verified work stays as the customer agreed to it.',
    '방문 인증 작품은 수정할 수 없어요.',
  ],
  video_type: ['Use an MP4 video.', 'MP4 영상만 올릴 수 있어요.'],
  visit_not_completed: [
    'You can review a visit once it is completed.',
    '시술이 끝난 뒤에 리뷰를 쓸 수 있어요.',
  ],
  visits_overlap: [
    'You already have a visit at that time.',
    '그 시간에 이미 다른 예약이 있어요.',
  ],
  wrong_role: [
    'Your kind of account can’t do this.',
    '이 계정으로는 할 수 없어요.',
  ],
  wrong_status: [
    'This has changed since you opened it.',
    '그사이 상태가 바뀌었어요.',
  ],
};
