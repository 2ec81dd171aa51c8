export default {
  allergy_consent: [
    'Agree to this, or clear the note.',
    '동의하거나 메모를 지워 주세요.',
  ],
  bad_characters: [
    'This holds a character that we can’t store.',
    '저장할 수 없는 문자가 있어요.',
  ],
  bad_email: [
    'Enter an address like you@example.com.',
    '이메일 주소를 확인해 주세요.',
  ],
  bad_phone: ['Enter a Korean phone number.', '전화번호를 확인해 주세요.'],
  below_minimum: ['This is below the lowest price.', '최저 가격보다 낮아요.'],
  choose_one: ['Please choose one.', '하나를 골라 주세요.'],
  consent_needed: [
    'We need your agreement to go on.',
    '계속하려면 동의가 필요해요.',
  ],
  in_the_future: ['This day hasn’t come yet.', '아직 오지 않은 날짜예요.'],
  invalid: ['This isn’t valid.', '올바르지 않은 값이에요.'],
  not_a_number: [
    'Enter a number, such as 2.5.',
    '2.5처럼 숫자로 입력해 주세요.',
  ],
  not_a_whole_number: ['Enter a whole number.', '정수로 입력해 주세요.'],
  out_of_range: [
    'Enter a number from {{min}} to {{max}}.',
    '{{min}}부터 {{max}} 사이로 입력해 주세요.',
  ],
  outside_korea: ['This position is outside Korea.', '국내 위치가 아니에요.'],
  photo_needed: ['Add a photo.', '사진을 넣어 주세요.'],
  required: ['Please fill this in.', '내용을 입력해 주세요.'],
  still_uploading: [
    'Wait for the upload to finish.',
    '사진을 올리는 중이에요.',
  ],
  too_few: ['Choose at least {{min}}.', '{{min}}개 이상 골라 주세요.'],
  too_long: ['Use {{max}} characters at most.', '{{max}}자까지 쓸 수 있어요.'],
  too_many: ['Choose {{max}} at most.', '{{max}}개까지 고를 수 있어요.'],
  too_short: ['Use at least {{min}} characters.', '{{min}}자 이상 써 주세요.'],
  upload_failed: [
    'Retry or remove the photo that failed.',
    '올리지 못한 사진을 다시 올리거나 지워 주세요.',
  ],
};
