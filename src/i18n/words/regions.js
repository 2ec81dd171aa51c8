export default {
  allOf: ['All of {{name}}', '{{name}} 전체'],
  choose: ['Choose a district', '지역 선택'],
  district: ['District', '지역'],
  none: ['No such district', '그런 지역이 없어요'],
  noneHint: ['Try its city or province.', '시나 도 이름으로 찾아보세요.'],
  search: ['Search districts', '지역 이름으로 찾기'],
  where: ['Where to search', '검색 지역'],
};
