// Positions as points in space, in km from the Earth's centre. The straight line
// between two orders as the way over the surface does, and an index can find it.
const EARTH_RADIUS = 6371;

const radians = degrees => (degrees * Math.PI) / 180;

export const pointOf = ({lat, lng}) => [
  EARTH_RADIUS * Math.cos(radians(lat)) * Math.cos(radians(lng)),
  EARTH_RADIUS * Math.cos(radians(lat)) * Math.sin(radians(lng)),
  EARTH_RADIUS * Math.sin(radians(lat)),
];

export const straightLineFor = km =>
  2 * EARTH_RADIUS * Math.sin(km / (2 * EARTH_RADIUS));

export function kmBetween(one, other) {
  const there = pointOf(other);
  const line = Math.hypot(
    ...pointOf(one).map((value, axis) => value - there[axis]),
  );
  return 2 * EARTH_RADIUS * Math.asin(Math.min(1, line / (2 * EARTH_RADIUS)));
}

// A little wider than the circle, so that rounding never cuts its edge.
export function boxAround({lat, lng}, km) {
  const tall = (km * 1.01) / radians(EARTH_RADIUS);
  const wide = tall / Math.cos(radians(lat));
  return {
    south: lat - tall,
    north: lat + tall,
    west: lng - wide,
    east: lng + wide,
  };
}
