import { DAY_MS, DAYS_PER_WEEK, MONTH_NAMES, SECOND_MS, WEEKDAY_NAMES } from './calendar';

interface NumericField {
  getValue: (date: Date) => number;
  width: number;
  padding?: string;
}

const ISO_THURSDAY = 4;
const NANOSECOND_DIGIT_COUNT = 9;
const DIRECTIVE_PATTERN = /%([-_0^]*)(\d{0,3})(:z|[^])/g;

const getDayOfYear = (date: Date): number =>
  Math.floor((date.getTime() - Date.UTC(date.getUTCFullYear())) / DAY_MS) + 1;
const getIsoWeekday = (date: Date): number => date.getUTCDay() || DAYS_PER_WEEK;
const getTwelveHour = (date: Date): number => date.getUTCHours() % 12 || 12;

/** An ISO week belongs to the year that contains its Thursday. */
const getIsoThursday = (date: Date): Date => new Date(date.getTime() + (ISO_THURSDAY - getIsoWeekday(date)) * DAY_MS);

/** `weekdayIndex` counts from the first day of the week. The days before the first such day are in week 0. */
const getWeekNumber = (date: Date, weekdayIndex: number): number =>
  Math.floor((getDayOfYear(date) + 6 - weekdayIndex) / DAYS_PER_WEEK);

const NUMERIC_FIELDS = new Map<string, NumericField>([
  ['Y', { getValue: (date) => date.getUTCFullYear(), width: 4 }],
  ['y', { getValue: (date) => date.getUTCFullYear() % 100, width: 2 }],
  ['C', { getValue: (date) => Math.floor(date.getUTCFullYear() / 100), width: 2 }],
  ['G', { getValue: (date) => getIsoThursday(date).getUTCFullYear(), width: 4 }],
  ['q', { getValue: (date) => Math.floor(date.getUTCMonth() / 3) + 1, width: 1 }],
  ['m', { getValue: (date) => date.getUTCMonth() + 1, width: 2 }],
  ['V', { getValue: (date) => Math.ceil(getDayOfYear(getIsoThursday(date)) / DAYS_PER_WEEK), width: 2 }],
  ['U', { getValue: (date) => getWeekNumber(date, date.getUTCDay()), width: 2 }],
  ['W', { getValue: (date) => getWeekNumber(date, getIsoWeekday(date) - 1), width: 2 }],
  ['j', { getValue: getDayOfYear, width: 3 }],
  ['d', { getValue: (date) => date.getUTCDate(), width: 2 }],
  ['e', { getValue: (date) => date.getUTCDate(), width: 2, padding: ' ' }],
  ['u', { getValue: getIsoWeekday, width: 1 }],
  ['w', { getValue: (date) => date.getUTCDay(), width: 1 }],
  ['H', { getValue: (date) => date.getUTCHours(), width: 2 }],
  ['k', { getValue: (date) => date.getUTCHours(), width: 2, padding: ' ' }],
  ['I', { getValue: getTwelveHour, width: 2 }],
  ['l', { getValue: getTwelveHour, width: 2, padding: ' ' }],
  ['M', { getValue: (date) => date.getUTCMinutes(), width: 2 }],
  ['S', { getValue: (date) => date.getUTCSeconds(), width: 2 }],
  ['s', { getValue: (date) => Math.floor(date.getTime() / SECOND_MS), width: 1 }],
]);

const TEXT_FIELDS = new Map<string, (date: Date) => string | undefined>([
  ['A', (date) => WEEKDAY_NAMES[date.getUTCDay()]],
  ['a', (date) => WEEKDAY_NAMES[date.getUTCDay()]?.slice(0, 3)],
  ['B', (date) => MONTH_NAMES[date.getUTCMonth()]],
  ['b', (date) => MONTH_NAMES[date.getUTCMonth()]?.slice(0, 3)],
  ['p', (date) => (date.getUTCHours() < 12 ? 'AM' : 'PM')],
  ['P', (date) => (date.getUTCHours() < 12 ? 'am' : 'pm')],
]);

/** Directives that stand for another format. */
const FORMAT_ALIASES = new Map([
  ['c', '%a %b %e %T %Y'],
  ['D', '%m/%d/%y'],
  ['F', '%Y-%m-%d'],
  ['h', '%b'],
  ['R', '%H:%M'],
  ['r', '%I:%M:%S %p'],
  ['T', '%H:%M:%S'],
  ['X', '%T'],
  ['x', '%D'],
  ['Z', 'UTC'],
  ['z', '+0000'],
  [':z', '+00:00'],
  ['n', '\n'],
  ['t', '\t'],
  ['%', '%'],
]);

const PADDING_BY_FLAG = new Map([
  ['-', ''],
  ['_', ' '],
  ['0', '0'],
]);

function formatNanoseconds(date: Date, digitCount: number): string {
  return String(date.getUTCMilliseconds()).padStart(3, '0').padEnd(digitCount, '0').slice(0, digitCount);
}

/** Follows GNU strftime(3) in the C locale and UTC. `time` is in milliseconds since the epoch. */
export function formatTime(format: string, time: number): string {
  const date = new Date(time);
  return format.replace(DIRECTIVE_PATTERN, (directive, flags: string, width: string, conversion: string) => {
    if (conversion === 'N') {
      return formatNanoseconds(date, Number(width || NANOSECOND_DIGIT_COUNT));
    }
    const numericField = NUMERIC_FIELDS.get(conversion);
    if (numericField) {
      const padding = PADDING_BY_FLAG.get(flags.slice(-1)) ?? numericField.padding ?? '0';
      return String(numericField.getValue(date)).padStart(Number(width || numericField.width), padding);
    }
    const alias = FORMAT_ALIASES.get(conversion);
    const text = alias === undefined ? (TEXT_FIELDS.get(conversion)?.(date) ?? directive) : formatTime(alias, time);
    return (flags.includes('^') ? text.toUpperCase() : text).padStart(Number(width));
  });
}
