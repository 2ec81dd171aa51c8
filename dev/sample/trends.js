import {HOUR, before} from '@gyeol/domain/korean-time';
import {LOOKS} from '../../server/catalogue/looks.js';
import {lookbookItems} from '../../server/db/schema/saved.js';
import {styleInterest} from '../../server/db/schema/styles.js';
import {noteSearch} from '../../server/features/styles/trends.js';

// Both lists run from most wanted to least.
const TRENDING = [
  'hush-cut-choco-brown',
  'goddess-wave-choco-brown',
  'tassel-cut-ash-brown',
  'c-curl-lob-copper',
  'shadow-perm-choco-brown',
  'wavy-bob-milk-tea',
  'two-block-ash-grey',
  'wavy-bob-rose-pink',
];
const SEARCHES = [
  'Hush cut',
  'Tassel cut',
  'Ash brown',
  'Shadow perm',
  'Goddess wave',
  'Milk tea',
];
const MOST_SEARCHERS = 10;

const lately = random => random.integer(1, 120) * HOUR;

// The server's sweep turns views and saves into trend scores.
export async function seedStyleInterest(
  {now, random, insert},
  crowd,
  styleIds,
) {
  const interest = LOOKS.flatMap(({name}) => {
    const rank = TRENDING.indexOf(name);
    const viewers = rank < 0 ? random.integer(2, 14) : 50 - rank * 4;
    return random.sample(crowd, viewers).map(({id}, index) => {
      const viewedAt = before(now, lately(random));
      return {
        userId: id,
        styleId: styleIds[name],
        viewedAt,
        savedAt: index % 5 === 4 ? viewedAt : null,
      };
    });
  });
  await insert(styleInterest, interest);
  await insert(
    lookbookItems,
    interest
      .filter(({savedAt}) => savedAt)
      .map(({userId, styleId, savedAt}) => ({
        userId,
        styleId,
        createdAt: savedAt,
      })),
  );
}

export async function seedSearches({random, ago}, crowd) {
  for (const [rank, term] of SEARCHES.entries()) {
    for (const customer of random.sample(crowd, MOST_SEARCHERS - rank)) {
      await noteSearch(ago(lately(random)), customer, term);
    }
  }
}
