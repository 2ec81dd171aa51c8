import {MOST_SERVICES} from '@gyeol/domain/designers';
import {and, eq, isNull} from 'drizzle-orm';
import {services} from '../../db/schema/designers.js';
import {conflict, found} from '../../http/problems.js';
import {changeDesigner} from './change-designer.js';

const isOnMenuOf = designer =>
  and(eq(services.designerId, designer.id), isNull(services.archivedAt));

export const addService = ({db, clock}, designer, service) =>
  changeDesigner(db, designer.id, async tx => {
    if ((await tx.$count(services, isOnMenuOf(designer))) >= MOST_SERVICES) {
      throw conflict('list_full', {max: MOST_SERVICES});
    }
    return found(
      await tx
        .insert(services)
        .values({...service, designerId: designer.id, createdAt: clock.now()})
        .returning(),
    );
  });

export const changeService = ({db}, designer, serviceId, changes) =>
  changeDesigner(db, designer.id, async tx =>
    found(
      await tx
        .update(services)
        .set(changes)
        .where(and(eq(services.id, serviceId), isOnMenuOf(designer)))
        .returning(),
    ),
  );

export const archiveService = (ctx, designer, serviceId) =>
  changeService(ctx, designer, serviceId, {archivedAt: ctx.clock.now()});
