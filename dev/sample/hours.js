// The hours at which a day opens, breaks, resumes and closes.
const SHIFTS = [
  [10, 13, 14, 20],
  [11, 14, 15, 21],
  [9.5, 12.5, 13.5, 18.5],
  [10.5, 14, 14.5, 19.5],
  [12, 16, 17, 22],
];
const DAYS_CLOSED = [[1], [2], [0], [1, 2], [3], [0, 1]];

export function weekOf([opens, breaks, resumes, closes], daysClosed) {
  const ranges = [
    [opens * 60, breaks * 60],
    [resumes * 60, closes * 60],
  ];
  return Array.from({length: 7}, (_, weekday) =>
    daysClosed.includes(weekday) ? [] : ranges,
  );
}

export const chooseWeek = random =>
  weekOf(random.pick(SHIFTS), random.pick(DAYS_CLOSED));
