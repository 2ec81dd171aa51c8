export const distanceText = km => `${km.toFixed(1)} km`;

// Opens Booking on the time that a search's card shows, and on the service
// that it was worked out for if she asked for a type.
export const bookingFromCard = ({id, nextFreeAt, serviceId, prices}, type) => ({
  designerId: id,
  ...(nextFreeAt && {near: nextFreeAt}),
  ...(type && prices[type] !== null && {serviceIds: serviceId}),
});
