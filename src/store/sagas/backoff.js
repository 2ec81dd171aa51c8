const FIRST_WAIT = 1000;
const LONGEST_WAIT = 15_000;

export const backoff = failures =>
  Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** failures);
