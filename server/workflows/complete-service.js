import {changeBooking} from '../features/bookings/change-booking.js';
import {createRecord} from '../features/hair-records/create-record.js';

export const completeService = (ctx, designer, bookingId) =>
  changeBooking(ctx, designer, bookingId, {action: 'complete'}, createRecord);
