export const report = (person, target, more) =>
  person.post('/reports', {...target, reason: 'abuse', ...more});

export const casePath = ({targetType, targetId}) =>
  `/moderation/reports/${targetType}/${targetId}`;

export const decide = (moderator, target, decision, reason = 'As judged') =>
  moderator.post(`${casePath(target)}/decision`, {decision, reason});

export const targetOf = (targetType, {id}) => ({targetType, targetId: id});

// Three new customers report it at the same moment.
export async function hideByReports({make}, target) {
  const reporters = await Promise.all([1, 2, 3].map(() => make.customer()));
  await Promise.all(reporters.map(reporter => report(reporter, target)));
  return reporters;
}

export const SALON_DETAILS = {
  salonName: 'Salon Dal',
  regionCode: '11440',
  address: '3 Donggyo-ro',
  phone: '02-333-0202',
};

export const applyForApproval = async (designer, changes) =>
  designer.post('/me/designer/verification', {
    ...SALON_DETAILS,
    licencePhotoId: (await designer.upload()).id,
    ...changes,
  });
