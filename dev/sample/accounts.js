import {DAY, before} from '@gyeol/domain/korean-time';
import {users} from '../../server/db/schema/accounts.js';

const FAMILY_NAMES = {
  en: 'Kim Lee Park Choi Jung Kang Cho Yoon Jang Lim Han Oh'.split(' '),
  ko: [...'김이박최정강조윤장임한오'],
};

// A person with a Korean name uses Gyeol in Korean. Her address is her key's.
export function makeAccount(
  {now, day, random},
  {
    key,
    koreanName,
    age = random.integer(23, 44),
    daysHere = random.integer(450, 600),
    ...account
  },
) {
  const language = koreanName ? 'ko' : 'en';
  const displayName = koreanName ?? key[0].toUpperCase() + key.slice(1);
  const familyName = random.pick(FAMILY_NAMES[language]);
  const joinedAt = before(now, daysHere * DAY);
  return {
    key,
    id: random.uuid4(),
    email: `${key}@gyeol.example`,
    language,
    displayName,
    legalName: [familyName, displayName].join(koreanName ? '' : ' '),
    birthDate: day(-age * 366 - random.integer(0, 200)),
    verificationId: `sample-${key}`,
    verifiedAt: joinedAt,
    termsAcceptedAt: joinedAt,
    createdAt: joinedAt,
    ...account,
  };
}

export async function addAccounts({people, insert}, accounts) {
  await insert(users, accounts);
  for (const account of accounts) {
    people[account.key] = account;
  }
}
