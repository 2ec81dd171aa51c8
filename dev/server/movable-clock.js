import {MINUTE} from '@gyeol/domain/korean-time';

export function createMovableClock(offset = 0, onMove) {
  return {
    now: () => new Date(Date.now() + offset),
    async advance(minutes) {
      offset += minutes * MINUTE;
      await onMove?.(offset);
    },
  };
}
