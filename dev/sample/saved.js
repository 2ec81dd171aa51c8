import {DAY} from '@gyeol/domain/korean-time';
import {saveToLookbook} from '../../server/features/saved/lookbook.js';
import {addScrap} from '../../server/features/saved/scraps.js';

// The main customer's Lookbook and Scrapbook, newest first.
export async function seedSaved(
  {people, photos, random, ago},
  {styleIds, adviceIds},
) {
  const {jiwoo, seoyeon, haeun, nabi} = people;
  const lookbook = [
    {
      styleId: styleIds['goddess-wave-ash-brown'],
      note: 'This wave, once it is long enough',
    },
    {
      portfolioItemId: seoyeon.workIds['wavy-bob-milk-tea'],
      note: 'For summer? Ask how much bleach it takes',
    },
    {
      portfolioItemId: haeun.workIds['hush-cut-choco-brown'],
      note: 'The fringe, but fewer layers',
    },
    {
      photoId: await photos.upload(jiwoo, 'hime-cut-wine-side'),
      note: 'Seen in a magazine. Just the colour',
    },
    {styleId: styleIds['tassel-cut-ash-brown']},
    {styleId: styleIds['c-curl-lob-copper'], note: 'The one I showed Seoyeon'},
  ];
  const scraps = [
    ['designer', seoyeon.id],
    ['consultation', adviceIds[0]],
    ['style', styleIds['goddess-wave-choco-brown']],
    ['designer', nabi.id],
    ['style', styleIds['c-curl-lob-natural-black']],
  ];
  for (const [index, item] of lookbook.entries()) {
    await saveToLookbook(
      ago(2 ** (index + 1) * DAY),
      jiwoo,
      random.uuid4(),
      item,
    );
  }
  for (const [index, [targetType, targetId]] of scraps.entries()) {
    await addScrap(ago((index + 1) * DAY), jiwoo, {targetType, targetId});
  }
}
