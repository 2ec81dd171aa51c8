export const STYLE = {
  title: 'Soft bob',
  titleKo: '소프트 단발',
  description: 'A chin-length bob.',
  descriptionKo: '턱선 길이의 단발이에요.',
  category: 'cut',
  genderFit: 'any',
};

export const addStyle = async (moderator, changes) =>
  moderator.post('/styles', {
    ...STYLE,
    photoIds: [(await moderator.upload()).id],
    ...changes,
  });
