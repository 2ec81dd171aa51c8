import {
  anyApprovedDesigner,
  anyCustomer,
  anyMember,
  anyone,
  only,
} from './rules.js';
import {STYLE} from './scene.js';

export function consultationRequests({customer, designer, ...scene}) {
  const {thread: id, answer, suggestion} = scene;
  return {
    'GET /consultations': anyMember(customer),
    'GET /consultations/unread': anyMember(customer),
    'GET /consultations/open': anyApprovedDesigner(designer),
    'POST /consultations': only(customer, {
      body: {
        question: 'Would this suit me?',
        designerId: designer.id,
        reference: {lookbookItemId: scene.lookbookItem},
      },
    }),
    'GET /consultations/{id}': only(customer, {id}),
    'POST /consultations/{id}/read': anyMember(customer, {id}),
    'POST /consultations/{id}/close': only(customer, {id}),
    'PUT /consultations/{id}/public': only(customer, {
      id,
      body: {isPublic: true},
    }),
    'POST /consultations/{id}/answers': only(designer, {
      id: scene.unanswered,
      body: {text: 'It would'},
    }),
    'POST /answers/{id}/messages': only(customer, {
      id: answer,
      body: {text: 'Thank you'},
    }),
    'POST /answers/{id}/preview': only(designer, {id: answer}),
    'POST /answers/{id}/suggestions': only(designer, {
      id: answer,
      body: suggestion,
    }),
    'GET /advice': anyMember(customer),
    'GET /advice/{id}': anyMember(customer, {id: scene.advice}),
  };
}

export function styleRequests({customer, moderator, style: id, ...scene}) {
  const body = {
    ...STYLE,
    tags: ['curl:wavy'],
    photoIds: [moderator.sparePhoto],
  };
  return {
    'GET /styles': anyone(customer),
    'GET /styles/recommended': anyCustomer(customer),
    'GET /styles/video-categories': anyone(customer),
    'GET /styles/{id}': anyone(customer, {id}),
    'POST /styles/{id}/views': anyCustomer(customer, {id}),
    'GET /videos/{id}': anyone(customer, {
      id: scene.video,
      headers: {range: 'bytes=0-99'},
    }),
    'GET /moderation/styles': only(moderator),
    'GET /moderation/styles/{id}': only(moderator, {id}),
    'POST /styles': only(moderator, {body}),
    'PUT /styles/{id}': only(moderator, {id, body}),
    'PUT /styles/{id}/video': only(moderator, {id, file: scene.videoBytes}),
    'PUT /styles/{id}/retired': only(moderator, {id, body: {isRetired: true}}),
  };
}

export function moderationRequests({customer, moderator, ...scene}) {
  const {id} = scene.applicant;
  const params = {targetType: 'work', targetId: scene.work};
  const body = {reason: 'Looked into it'};
  return {
    'POST /reports': only(customer, {
      body: {targetType: 'answer', targetId: scene.answer, reason: 'abuse'},
    }),
    'GET /moderation/reports': only(moderator),
    'GET /moderation/reports/{targetType}/{targetId}': only(moderator, {
      params,
    }),
    'POST /moderation/reports/{targetType}/{targetId}/decision': only(
      moderator,
      {params, body: {...body, decision: 'suspend'}},
    ),
    'GET /moderation/suspensions': only(moderator),
    'POST /moderation/suspensions/{id}/lift': only(moderator, {
      id: scene.banned.id,
      body,
    }),
    'GET /moderation/designers': only(moderator),
    'GET /moderation/designers/{id}': only(moderator, {id}),
    'POST /moderation/designers/{id}/approve': only(moderator, {id}),
    'POST /moderation/designers/{id}/reject': only(moderator, {id, body}),
    'GET /moderation/tickets': only(moderator),
    'POST /moderation/tickets/{id}/reply': only(moderator, {
      id: scene.ticket,
      body: {reply: 'Done'},
    }),
    'GET /moderation/campaigns': only(moderator),
    'GET /moderation/log': only(moderator),
  };
}
