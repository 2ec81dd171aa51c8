import {HOUR} from '@gyeol/domain/korean-time';
import {adAttributions} from '../../server/db/schema/support.js';
import {
  openTicket,
  replyToTicket,
} from '../../server/features/support/tickets.js';

const TICKETS = [
  {
    who: 'jiwoo',
    hoursAgo: 290,
    subject: 'Who can read my allergy note?',
    message: 'I added a note about hair dye. Can every designer see it?',
    reply:
      'No. Only a designer with whom you have a confirmed booking can, and only if you share your hair profile for it. The booking shows each time that they looked.',
  },
  {
    who: 'seoyeon',
    hoursAgo: 200,
    subject: 'Bookings made by phone',
    message:
      'Some regulars still ring me. How do I keep those times from being booked?',
    reply:
      'Block the time in your schedule as a phone booking. Customers then see it as taken.',
  },
  {
    who: 'minji',
    hoursAgo: 21,
    subject: '리뷰를 고치고 싶어요',
    message:
      '두 달 전에 쓴 리뷰에 사진을 추가하고 싶은데 수정 버튼이 보이지 않아요.',
  },
  {
    who: 'taeyang',
    hoursAgo: 9,
    subject: 'Moving to a new address',
    message:
      'My shop moves two streets down next month. Will my reviews stay with me?',
  },
  {
    who: 'dahye',
    hoursAgo: 14,
    subject: 'Did my licence arrive?',
    message:
      'I sent my licence and hope to open next week. Do you need anything else?',
    reply:
      'It arrived, and we need nothing else. You will get a notice once it has been checked.',
  },
];

const DEVICES_BY_CAMPAIGN = {
  'hush-cut-reels': 184,
  'hongdae-station': 97,
  'first-perm': 52,
  'busan-launch': 23,
};

export async function seedTickets({people, ago}) {
  for (const {who, hoursAgo, reply, ...ticket} of TICKETS) {
    const {id} = await openTicket(ago(hoursAgo * HOUR), people[who], ticket);
    if (reply) {
      await replyToTicket(
        ago((hoursAgo - 2) * HOUR),
        people.moderator,
        id,
        reply,
      );
    }
  }
}

export const seedCampaigns = ({insert, random}) =>
  insert(
    adAttributions,
    Object.entries(DEVICES_BY_CAMPAIGN).flatMap(([campaign, length]) =>
      Array.from({length}, () => ({campaign, deviceHash: random.hex(64)})),
    ),
  );
