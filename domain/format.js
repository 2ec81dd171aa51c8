// How dates, spans and money read to a person, in Korean time and either language.
import moment from 'moment';
import {
  DAY,
  HOUR,
  KOREA_OFFSET,
  MINUTE,
  dayOf,
  daysBetween,
  instantAt,
  toMillis,
} from './korean-time.js';

const WORDS = {
  en: {
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    day: 'ddd D MMM',
    dayTime: 'ddd D MMM, HH:mm',
    longDay: 'dddd D MMM',
    shortDate: 'D MMM',
    date: 'D MMM YYYY',
    month: 'MMMM YYYY',
    nearDays: ['Today', 'Tomorrow'],
    units: {
      minute: ' min',
      hour: ' h',
      day: ' day',
      week: ' week',
      month: ' month',
      year: ' year',
    },
    plural: 's',
    ago: span => `${span} ago`,
    justNow: 'just now',
    won: amount => `₩${amount}`,
  },
  ko: {
    weekdays: ['일', '월', '화', '수', '목', '금', '토'],
    day: 'M월 D일 (ddd)',
    dayTime: 'M월 D일 (ddd) HH:mm',
    longDay: 'M월 D일 ddd요일',
    shortDate: 'M월 D일',
    date: 'YYYY년 M월 D일',
    month: 'YYYY년 M월',
    nearDays: ['오늘', '내일'],
    units: {
      minute: '분',
      hour: '시간',
      day: '일',
      week: '주',
      month: '개월',
      year: '년',
    },
    plural: '',
    ago: span => `${span} 전`,
    justNow: '방금',
    won: amount => `${amount}원`,
  },
};

const twoDigits = number => String(number).padStart(2, '0');
const groupDigits = number => String(number).replace(/\B(?=(\d{3})+$)/g, ',');
const asInstant = when => (when.length === 10 ? instantAt(when) : when);

// The largest unit in which the span is still a useful number.
export function roughSpan(span) {
  const days = Math.floor(span / DAY);
  if (span < HOUR) {
    return {count: Math.max(0, Math.floor(span / MINUTE)), unit: 'minute'};
  }
  if (days < 1) {
    return {count: Math.floor(span / HOUR), unit: 'hour'};
  }
  if (days < 14) {
    return {count: days, unit: 'day'};
  }
  if (days < 91) {
    return {count: Math.floor(days / 7), unit: 'week'};
  }
  return days < 731
    ? {count: Math.floor(days / 30.3), unit: 'month'}
    : {count: Math.floor(days / 365.25), unit: 'year'};
}

function createFormat(words) {
  // Each takes an instant or a day.
  const writer = pattern => when => {
    const local = moment.utc(toMillis(asInstant(when)) + KOREA_OFFSET);
    return local.format(
      pattern.replace(/\bddd\b/, `[${words.weekdays[local.day()]}]`),
    );
  };
  const time = writer('HH:mm');
  const day = writer(words.day);
  const weekday = writer('ddd');

  function span(length) {
    const {count, unit} = roughSpan(length);
    const isPlural = count !== 1 && unit !== 'minute' && unit !== 'hour';
    return `${count}${words.units[unit]}${isPlural ? words.plural : ''}`;
  }

  function nearDay(when, now) {
    const ahead = daysBetween(dayOf(now), dayOf(asInstant(when)));
    const isThisWeek = ahead > 0 && ahead < 7;
    return words.nearDays[ahead] ?? (isThisWeek ? weekday(when) : day(when));
  }

  return {
    weekdays: words.weekdays,
    time,
    day,
    weekday,
    span,
    nearDay,
    longDay: writer(words.longDay),
    shortDate: writer(words.shortDate),
    date: writer(words.date),
    month: writer(words.month),
    dayTime: writer(words.dayTime),
    nearDayTime: (instant, now) => `${nearDay(instant, now)} ${time(instant)}`,
    timeRange: (from, to) =>
      `${time(from)}–${time(to).replace('00:00', '24:00')}`,
    clock: minute =>
      `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`,
    duration: minutes =>
      [
        minutes >= 60 && `${Math.floor(minutes / 60)}${words.units.hour}`,
        (minutes % 60 > 0 || minutes === 0) &&
          `${minutes % 60}${words.units.minute}`,
      ]
        .filter(Boolean)
        .join(' '),
    ago(when, now) {
      const passed = toMillis(now) - toMillis(asInstant(when));
      return passed < MINUTE ? words.justNow : words.ago(span(passed));
    },
    number: groupDigits,
    won: amount => words.won(groupDigits(amount)),
    phone: digits =>
      digits.replace(/^(02|050\d|0\d\d)?(\d{3,4})(\d{4})$/, (_, ...parts) =>
        parts.slice(0, 3).filter(Boolean).join('-'),
      ),
  };
}

export const FORMATS = {en: createFormat(WORDS.en), ko: createFormat(WORDS.ko)};
