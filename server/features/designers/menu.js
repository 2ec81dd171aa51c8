import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {sql} from 'drizzle-orm';
import {given, preparedRow} from '../../db/prepared.js';

// The services on offer, as a JSON list in menu order.
export const menuOf = designerId => sql`(
  select coalesce(json_agg(
    json_build_object('id', id, 'designerId', designer_id, 'type', type, 'name', name,
      'price', price, 'durationMin', duration_min)
    order by array_position(${`{${SERVICE_TYPES}}`}::text[], type), price, id), '[]')
  from services where designer_id = ${designerId} and archived_at is null)`;

const read = preparedRow({menu: menuOf(given('designerId'))});

export const readMenu = async (db, designerId) =>
  (await read(db, {designerId})).menu;
