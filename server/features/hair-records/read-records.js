import {isAdult} from '@gyeol/domain/age';
import {privatePhotoUrl} from '@gyeol/domain/photos';
import {and, desc, eq, getTableColumns, lt, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {pagedList} from '../../db/paged-list.js';
import {given, prepared, preparedQuery} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {hairRecords, publications} from '../../db/schema/hair-records.js';
import {found} from '../../http/problems.js';
import {
  lookPhotoIdOf,
  presentLook,
  reviewOf,
  sideOf,
} from '../bookings/read-bookings.js';
import {lockDesigner} from '../designers/lock-designer.js';

const RECORDS_IN_A_BRIEF = 20;

export const selectRecords = db =>
  db
    .select({
      ...getTableColumns(hairRecords),
      designerName: sql`(select display_name from users where id = hair_records.designer_id and deletion_requested_at is null)`,
      lookPhotoId: lookPhotoIdOf(sql`hair_records.portfolio_item_id`),
      review: reviewOf(sql`hair_records.booking_id`),
      publication: sql`(
        select json_build_object('id', id, 'status', status, 'work', work) from ${publications}
        where record_id = hair_records.id)`,
    })
    .from(hairRecords);

// The part of a record that a designer wrote, and that she may share with another.
const presentVisit = row => ({
  id: row.id,
  designerId: row.designerName && row.designerId,
  designerName: row.designerName,
  salonName: row.salonName,
  visitedAt: row.visitedAt,
  services: row.services.map(({id, type, name}) => ({id, type, name})),
  serviceType: row.serviceTypes[0],
  serviceTypes: row.serviceTypes,
  look: presentLook(row.lookTitle, row.lookPhotoId),
  formulas: row.formulas,
  productsUsed: row.productsUsed,
  notes: row.notes,
  photoUrl: privatePhotoUrl(row.photoIds[0]),
  photoUrls: row.photoIds.map(privatePhotoUrl),
  beforePhotoUrl: privatePhotoUrl(row.beforePhotoId),
  nextVisitWeeks: row.nextVisitWeeks,
  dueOn: row.dueOn,
  detailedAt: row.detailedAt,
  editedAt: row.editedAt,
  createdAt: row.createdAt,
});

function presentPublication({work, ...publication}) {
  const {photoIds, beforePhotoId, ...words} = work;
  return {
    ...publication,
    work: {
      ...words,
      photoUrls: photoIds.map(privatePhotoUrl),
      beforePhotoUrl: privatePhotoUrl(beforePhotoId),
    },
  };
}

// Prices stay between the two people of the visit.
const presentToEitherSide = row =>
  Object.assign(presentVisit(row), {
    bookingId: row.bookingId,
    customerId: row.customerId,
    services: row.services,
    price: row.price,
    publication: row.publication && presentPublication(row.publication),
  });

export const presentToCustomer = row =>
  Object.assign(presentToEitherSide(row), {
    ownNote: row.ownNote,
    ownPhotoUrls: row.ownPhotoIds.map(privatePhotoUrl),
    outcome: row.outcome,
    review: row.review,
  });

const readPage = pagedList(
  (db, {hasType}) => ({
    query: selectRecords(db),
    where: and(
      eq(hairRecords.customerId, given('customerId')),
      hasType
        ? sql`${given('type')} = any(${hairRecords.serviceTypes})`
        : undefined,
    ),
    columns: [hairRecords.visitedAt, hairRecords.id],
  }),
  {keyOf: record => [record.visitedAt, record.id]},
);

export const listRecords = ({db}, customer, {type, ...page}) =>
  readPage(db, {
    page,
    values: {customerId: customer.id, type},
    shape: {hasType: Boolean(type)},
    present: presentToCustomer,
  });

const VISIT_FILTERS = {
  customerId: eq(hairRecords.customerId, given('customerId')),
  designerId: eq(hairRecords.designerId, given('designerId')),
  before: lt(hairRecords.visitedAt, given('before')),
};

const readVisits = prepared((db, filters) =>
  selectRecords(db)
    .where(and(...filters.map(name => VISIT_FILTERS[name])))
    .orderBy(desc(hairRecords.visitedAt))
    .limit(RECORDS_IN_A_BRIEF),
);

export const readPastVisits = async (db, filters) =>
  (await readVisits(db, filters, Object.keys(filters))).map(presentVisit);

// What "Same as last time" fills in: this designer's latest formula of each type.
async function readLastTime(
  db,
  {customerId, designerId, visitedAt, serviceTypes},
) {
  const earlier = await readPastVisits(db, {
    customerId,
    designerId,
    before: visitedAt,
  });
  const alike = earlier.filter(
    visit =>
      visit.detailedAt &&
      visit.serviceTypes.some(type => serviceTypes.includes(type)),
  );
  if (alike.length === 0) {
    return null;
  }
  const {productsUsed, notes, nextVisitWeeks} = alike[0];
  const formulas = Object.fromEntries(
    alike
      .toReversed()
      .flatMap(visit => Object.entries(visit.formulas))
      .filter(([type]) => serviceTypes.includes(type)),
  );
  return {formulas, productsUsed, notes, nextVisitWeeks};
}

const readCustomer = preparedQuery((db, id) =>
  db
    .select(pick(users, 'displayName birthDate'))
    .from(users)
    .where(eq(users.id, id)),
);

export const readCustomerOf = async (db, {customerId}) =>
  found(await readCustomer(db, customerId));

const readOne = preparedQuery((db, id) =>
  selectRecords(db).where(eq(hairRecords.id, id)),
);

export async function readRecord({db}, user, recordId) {
  const row = found(await readOne(db, recordId));
  if (sideOf(user, row) === 'customer') {
    return presentToCustomer(row);
  }
  const customer = await readCustomerOf(db, row);
  return {
    ...presentToEitherSide(row),
    customerName: customer.displayName,
    mayAskToPublish: isAdult(customer.birthDate, row.visitedAt),
    lastTime: await readLastTime(db, row),
  };
}

// The designer's lock comes first, as it does when an account is removed.
export async function lockRecord(tx, user, recordId) {
  const select = () =>
    tx.select().from(hairRecords).where(eq(hairRecords.id, recordId));
  const record = found(await select());
  sideOf(user, record);
  if (record.designerId) {
    await lockDesigner(tx, record.designerId);
  }
  return found(await select().for('no key update'));
}
