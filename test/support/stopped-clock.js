import {MINUTE, after} from '@gyeol/domain/korean-time';
import {WORLD_START} from './world.js';

// Moves only when told to, for rules that turn on an exact instant.
export function createStoppedClock() {
  let now = WORLD_START;
  return {
    now: () => now,
    set(instant) {
      now = new Date(instant);
    },
    async advance(minutes) {
      now = after(now, minutes * MINUTE);
    },
  };
}
