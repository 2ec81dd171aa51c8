export default {
  add: ['Add a work', '작품 올리기'],
  beforePhoto: ['Before (optional)', '시술 전 사진 (선택)'],
  book: ['Book this look', '이 스타일로 예약'],
  caption: ['Caption', '설명'],
  colourTags: ['Colour tags', '컬러 태그'],
  deleteBody: [
    'Its photos are deleted too, and it leaves search and lookbooks.',
    '사진도 함께 삭제되고 검색과 룩북에서 사라져요.',
  ],
  deleteTitle: ['Delete this work?', '작품을 삭제할까요?'],
  edit: ['Edit work', '작품 수정'],
  hidden: ['Hidden', '숨김'],
  needsService: ['Add a service first', '시술 메뉴를 먼저 등록해 주세요'],
  needsServiceHint: [
    'Each work names its service, so that customers can book that look.',
    '작품마다 시술 메뉴가 연결돼야 고객이 바로 예약할 수 있어요.',
  ],
  noneHint: [
    'Customers choose by pictures of hair like theirs.',
    '고객은 사진을 보고 디자이너를 골라요.',
  ],
  orderHint: [
    'The first four show on your card in search. Tap a work to edit or move it.',
    '앞의 네 작품이 검색 카드에 보여요. 작품을 눌러 수정하거나 순서를 바꿀 수 있어요.',
  ],
  photosHint: [
    'The first is the cover: tap another to put it first. Show only people who agreed to it.',
    '첫 사진이 대표 사진이고, 다른 사진을 누르면 바뀌어요. 동의한 분의 사진만 올려 주세요.',
  ],
  publish: ['Publish', '올리기'],
  reviewOfVisit: ['Review of this visit', '이 방문의 리뷰'],
  service: ['Done with', '시술 메뉴'],
  serviceGone: [
    '{{name}} is no longer on the menu. You can book this look with another service.',
    '{{name}} 메뉴는 이제 없어요. 다른 시술로 이 스타일을 예약할 수 있어요.',
  ],
  shapeTags: ['Style tags', '스타일 태그'],
  startedFrom: ['Started from', '시술 전 모발'],
  title: ['Title', '제목'],
  traitsHint: [
    'This is how customers with the same hair find it.',
    '같은 모발의 고객이 이 정보로 작품을 찾아요.',
  ],
  verified: ['Verified visit', '방문 인증'],
  moves: {
    first: ['Move to the front', '맨 앞으로'],
    earlier: ['Move earlier', '한 칸 앞으로'],
    later: ['Move later', '한 칸 뒤로'],
    last: ['Move to the end', '맨 뒤로'],
  },
};
