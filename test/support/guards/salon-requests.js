import {COLOUR, everyDay} from '../factories.js';
import {anyCustomer, anyDesigner, anyMember, anyone, only} from './rules.js';
import {SALON} from './scene.js';

export const POSITION = {lat: 37.556789, lng: 126.923456};

export function designerRequests({customer, designer, rejected, ...scene}) {
  const {id} = designer;
  const [cut, perm] = designer.services;
  const search = {
    ...POSITION,
    q: 'cut',
    type: 'cut',
    priceMax: 90_000,
    date: scene.day(2),
  };
  const work = {
    title: 'Bob',
    serviceId: cut.id,
    photoIds: [designer.sparePhoto],
    styleTags: ['blunt-bob'],
  };
  return {
    'GET /designers': anyone(customer, {query: {...search, sort: 'distance'}}),
    'GET /search/count': anyone(customer, {query: search}),
    'GET /search/looser': anyone(customer, {query: search}),
    'GET /search/compare': anyone(customer, {query: {...search, ids: id}}),
    'GET /search/popular': anyone(customer),
    'POST /search/terms': anyCustomer(customer, {body: {q: 'perm'}}),
    'GET /designers/{id}': anyone(customer, {id}),
    'GET /designers/{id}/portfolio': anyone(customer, {id}),
    'GET /designers/{id}/reviews': anyone(customer, {id}),
    'GET /designers/{id}/review-summary': anyone(customer, {id}),
    'GET /designers/{id}/free-times': anyone(customer, {
      id,
      query: {serviceIds: cut.id, from: scene.day(), to: scene.day(7)},
    }),

    'GET /me/designer': anyDesigner(designer),
    'PUT /me/designer': only(designer, {
      body: {...SALON, position: POSITION, photoId: designer.sparePhoto},
    }),
    'POST /me/designer/verification': only(rejected, {
      body: {...SALON, licencePhotoId: rejected.sparePhoto},
    }),
    'POST /services': anyDesigner(designer, {body: COLOUR}),
    'PUT /services/{id}': only(designer, {id: perm.id, body: COLOUR}),
    'DELETE /services/{id}': only(designer, {id: perm.id}),

    'GET /works/{id}': anyone(customer, {id: scene.work}),
    'GET /me/works': anyDesigner(designer),
    'POST /works': only(designer, {body: work}),
    'PUT /works/{id}': only(designer, {id: scene.work, body: work}),
    'POST /works/{id}/move': only(designer, {
      id: scene.work,
      body: {to: 'last'},
    }),
    'DELETE /works/{id}': only(designer, {id: scene.work}),

    'GET /schedule/hours': anyDesigner(designer),
    'PUT /schedule/hours': anyDesigner(designer, {
      body: {week: everyDay([540, 1260])},
    }),
    'GET /schedule/days/{date}': anyDesigner(designer, {
      params: {date: scene.day(3)},
    }),
    'GET /schedule/days/{date}/cautions': anyDesigner(designer, {
      params: {date: scene.day(3)},
    }),
    'POST /schedule/blocks': anyDesigner(designer, {
      body: {
        startsAt: scene.at(3, '11:00'),
        endsAt: scene.at(3, '12:00'),
        kind: 'personal',
        collisions: {bookingIds: [scene.confirmed], cancelReason: 'I am ill'},
      },
    }),
    'DELETE /schedule/blocks/{id}': only(designer, {id: scene.blockedTime}),
  };
}

export function visitRequests({customer, designer, ...scene}) {
  const {confirmed: id, pending, begun, record, review} = scene;
  const serviceId = designer.services[0].id;
  const reason = {reason: 'Something came up'};
  const startsAt = scene.at(5, '13:00');
  const opinion = {
    rating: 4,
    photoIds: [customer.sparePhoto],
    keywords: ['gentle'],
  };
  return {
    'POST /bookings': anyCustomer(customer, {
      headers: {'idempotency-key': 'a-key'},
      body: {
        designerId: designer.id,
        serviceIds: [serviceId],
        startsAt,
        portfolioItemId: scene.work,
      },
    }),
    'GET /bookings': anyMember(customer),
    'GET /bookings/{id}': only(customer, {id}),
    'POST /bookings/{id}/confirm': only(designer, {id: pending}),
    'POST /bookings/{id}/decline': only(designer, {id: pending, body: reason}),
    'POST /bookings/{id}/no-show': only(designer, {id: begun}),
    'POST /bookings/{id}/complete': only(designer, {id: begun}),
    'POST /bookings/{id}/cancel': only(customer, {id, body: reason}),
    'GET /bookings/{id}/free-times': only(customer, {
      id,
      query: {from: scene.day(), to: scene.day(7)},
    }),
    'POST /bookings/{id}/reschedule': only(customer, {id, body: {startsAt}}),
    'PUT /bookings/{id}/sharing': only(customer, {
      id,
      body: {profileShared: false},
    }),
    'GET /bookings/{id}/hair-profile': only(designer, {id}),
    'GET /bookings/{id}/profile-views': only(customer, {id}),

    'POST /bookings/{id}/review': only(customer, {
      id: scene.completed,
      body: opinion,
    }),
    'GET /reviews/{id}': only(customer, {id: review}),
    'PUT /reviews/{id}': only(customer, {id: review, body: opinion}),
    'DELETE /reviews/{id}': only(customer, {id: review}),
    'PUT /reviews/{id}/reply': only(designer, {
      id: review,
      body: {text: 'Thank you'},
    }),

    'GET /me/next-visit': anyCustomer(customer),
    'GET /hair-records': anyCustomer(customer),
    'GET /hair-records/{id}': only(customer, {id: record}),
    'PATCH /hair-records/{id}': only(customer, {
      id: record,
      body: {outcome: 'irritated'},
    }),
    'DELETE /hair-records/{id}': only(customer, {id: record}),
    'PUT /hair-records/{id}/details': only(designer, {
      id: record,
      body: {formulas: {cut: {lengthOff: 3, guard: 6}}, nextVisitWeeks: 6},
    }),
    'POST /hair-records/{id}/publication': only(designer, {
      id: record,
      body: {title: 'Bob', serviceId, photoIds: [scene.recordPhoto]},
    }),
    'PUT /publications/{id}': only(customer, {
      id: scene.publication,
      body: {status: 'agreed'},
    }),
  };
}
