import {HOUR} from '@gyeol/domain/korean-time';
import {decideCase} from '../../server/features/moderation/decide.js';
import {fileReport} from '../../server/features/moderation/file-report.js';
import {attend} from './bookings.js';

async function reviewBy(stage, who, designer, inDays, review) {
  const {reviewId} = await attend(stage, {
    who,
    with: designer,
    services: ['mensCut'],
    inDays,
    review,
  });
  return {targetType: 'review', targetId: reviewId};
}

const lastWorkOf = ({workIds}) => ({
  targetType: 'work',
  targetId: Object.values(workIds).at(-1),
});

// A report is who made it, how many hours ago, the reason and a note.
const makeCases = async stage => [
  {
    target: await reviewBy(stage, 'rocky', 'wonjae', -8, {
      rating: 1,
      text: 'Why pay salon prices? Half-price vouchers for any salon, bank transfer only. Message me.',
    }),
    reports: [
      ['wonjae', 150, 'fraud', 'We have never sold vouchers.'],
      ['inho', 146, 'spam', ''],
    ],
    verdict: {
      decision: 'suspend',
      reason: 'Selling false vouchers in reviews.',
    },
  },
  {
    target: lastWorkOf(stage.people.dohee),
    reports: [['rina', 100, 'other', 'The colour looks edited.']],
    verdict: {
      decision: 'dismiss',
      reason: 'All three angles agree. No sign of editing.',
    },
  },
  {
    target: await reviewBy(stage, 'kangmin', 'hyunwoo', -3, {
      rating: 1,
      text: 'This clown should never be let near scissors. Only an idiot would book here.',
    }),
    reports: [
      [
        'hyunwoo',
        17,
        'abuse',
        'I welcome criticism, but this is only insults.',
      ],
      ['woojin', 11, 'abuse', ''],
      ['taemin', 4, 'abuse', 'Says nothing about the haircut.'],
    ],
  },
  {
    target: lastWorkOf(stage.people.kyuri),
    reports: [
      [
        'hyuna',
        8,
        'fraud',
        'I have seen these photos on another designer’s page.',
      ],
    ],
  },
  {
    target: {targetType: 'designer', targetId: stage.people.sunwoo.id},
    reports: [
      ['sejin', 2, 'other', 'The salon seems to have moved from this address.'],
    ],
  },
];

export async function seedReports(stage) {
  const {people, ago} = stage;
  for (const {target, reports, verdict} of await makeCases(stage)) {
    for (const [who, hoursAgo, reason, note] of reports) {
      await fileReport(ago(hoursAgo * HOUR), people[who], {
        ...target,
        reason,
        note,
      });
    }
    if (verdict) {
      const [, hoursAgo] = reports.at(-1);
      await decideCase(
        ago((hoursAgo - 3) * HOUR),
        people.moderator,
        target,
        verdict,
      );
    }
  }
}
