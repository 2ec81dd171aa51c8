export default {
  add: ['Add a style', '스타일 추가'],
  chooseVideo: ['Choose a video', '영상 고르기'],
  edit: ['Edit style', '스타일 수정'],
  hasVideo: ['Has a video. Tap to replace it.', '등록된 영상 바꾸기'],
  photosHint: ['The first is the cover.', '첫 번째 사진이 대표 사진이에요.'],
  restore: ['Bring back', '다시 올리기'],
  retire: ['Retire', '내리기'],
  retireBody: [
    'It leaves Home, and shows as unavailable in lookbooks. You can bring it back.',
    '홈에서 사라지고 룩북에는 볼 수 없음으로 표시돼요. 다시 올릴 수 있어요.',
  ],
  retired: ['Retired', '내림'],
  retireTitle: ['Retire this style?', '이 스타일을 내릴까요?'],
  video: ['Video', '영상'],
  videoHint: [
    'An MP4 of up to 50 MB.',
    '50MB 이하의 MP4 파일만 올릴 수 있어요.',
  ],
  fields: {
    title: ['Title in English', '영어 제목'],
    titleKo: ['Title in Korean', '한국어 제목'],
    description: ['Description in English', '영어 설명'],
    descriptionKo: ['Description in Korean', '한국어 설명'],
  },
};
