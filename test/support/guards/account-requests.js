import {anyAccount, anyCustomer, anyMember, anyone, only} from './rules.js';

export const accountRequests = ({customer, stranger, ...scene}) => ({
  'GET /health': anyone(stranger),
  'GET /openapi.json': anyone(stranger),
  'POST /attributions': anyone(stranger, {
    body: {campaign: 'summer', advertisingIdHash: 'b'.repeat(64)},
  }),

  'POST /auth/code': anyone(stranger, {
    body: {email: customer.email, language: 'en'},
  }),
  'POST /auth/verify': anyone(stranger, {body: scene.mailed}),
  'POST /auth/identity/start': anyone(stranger, {
    body: {ticket: scene.returning.ticket},
  }),
  'GET /auth/identity/return': anyone(stranger, {
    query: {code: 'a-code', state: 'a-state'},
  }),
  'POST /auth/identity/finish': anyone(stranger, {body: scene.returning}),
  'POST /auth/sign-up': anyone(stranger, {
    body: {
      ticket: scene.verified.ticket,
      displayName: 'Haneul',
      role: 'designer',
      regionCode: '11440',
      acceptsTerms: true,
    },
  }),
  'POST /auth/sign-out': anyAccount(customer),

  'GET /me': anyAccount(customer),
  'PATCH /me': anyMember(customer, {
    body: {displayName: 'Jiwoo', regionCode: '11680', mutedTopics: []},
  }),
  'GET /me/deletion': anyAccount(customer),
  'POST /me/deletion': anyAccount(customer),
  'DELETE /me/deletion': anyAccount(customer),
  'GET /me/blocks': anyMember(customer),
  'PUT /me/blocks/{id}': anyMember(customer, {id: scene.designer.id}),
  'DELETE /me/blocks/{id}': anyMember(customer, {id: scene.blocked.id}),

  'GET /notices': anyMember(customer),
  'GET /notices/unread': anyMember(customer),
  'POST /notices/read': anyMember(customer, {
    body: {upTo: scene.at(0, '23:00')},
  }),
  'GET /tickets': anyAccount(customer),
  'POST /tickets': anyAccount(customer, {
    body: {subject: 'Hello', message: 'A question'},
  }),

  'POST /media': anyMember(customer, {file: scene.photoBytes}),
  'GET /media/public/{id}': anyone(stranger, {id: scene.stylePhoto}),
  'GET /media/private/{id}': only(customer, {id: scene.recordPhoto}),
  'GET /media/signed/{id}': only(customer, {
    id: scene.threadPhoto,
    query: scene.signedLink,
  }),
  'GET /media/{id}/link': only(customer, {id: scene.threadPhoto}),

  'GET /me/hair-profile': anyCustomer(customer),
  'PUT /me/hair-profile': anyCustomer(customer, {body: {curl: 'curly'}}),
  'GET /me/allergies': anyCustomer(customer),
  'PUT /me/allergies': anyCustomer(customer, {
    body: {text: 'Phenylenediamine', consent: true},
  }),
  'POST /me/treatments': anyCustomer(customer, {
    body: {type: 'perm', date: scene.day(-30), place: 'home'},
  }),
  'DELETE /me/treatments/{id}': only(customer, {id: scene.treatment}),

  'GET /lookbook': anyCustomer(customer),
  'PUT /lookbook/{id}': only(customer, {
    id: scene.lookbookItem,
    body: {styleId: scene.style},
  }),
  'DELETE /lookbook/{id}': anyCustomer(customer, {id: scene.lookbookItem}),
  'GET /scraps': anyCustomer(customer),
  'PUT /scraps/{targetType}/{targetId}': anyCustomer(customer, {
    params: {targetType: 'consultation', targetId: scene.advice},
  }),
  'DELETE /scraps/{targetType}/{targetId}': anyCustomer(customer, {
    params: {targetType: 'designer', targetId: scene.designer.id},
  }),
});
