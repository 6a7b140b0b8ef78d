import {
  DAY_MS,
  DAYS_PER_WEEK,
  findNameIndex,
  HOUR_MS,
  MINUTE_MS,
  MONTH_NAMES,
  SECOND_MS,
  WEEKDAY_NAMES,
} from './calendar';

/** The meaning of one item of a date string. Offsets add up; any other field may occur in only one item. */
export interface DateItem {
  date?: { year: number | undefined; month: number; day: number };
  year?: number;
  /** Milliseconds since midnight. NaN if a component is out of range. */
  timeOfDay?: number;
  /** `direction` is 1 for "next", -1 for "last" and otherwise 0. */
  weekday?: { index: number; direction: number };
  monthOffset?: number;
  millisecondOffset?: number;
}

type Groups = Partial<Record<string, string>>;

const UNIT_OFFSETS = new Map<string, DateItem>([
  ['year', { monthOffset: 12 }],
  ['month', { monthOffset: 1 }],
  ['fortnight', { millisecondOffset: 2 * DAYS_PER_WEEK * DAY_MS }],
  ['week', { millisecondOffset: DAYS_PER_WEEK * DAY_MS }],
  ['day', { millisecondOffset: DAY_MS }],
  ['hour', { millisecondOffset: HOUR_MS }],
  ['minute', { millisecondOffset: MINUTE_MS }],
  ['min', { millisecondOffset: MINUTE_MS }],
  ['second', { millisecondOffset: SECOND_MS }],
  ['sec', { millisecondOffset: SECOND_MS }],
]);

const ZONE_HOUR_OFFSETS = new Map([
  ...Object.entries({ utc: 0, gmt: 0, z: 0, wet: 0, west: 1, bst: 1, cet: 1, cest: 2, eet: 2, eest: 3, msk: 3 }),
  ...Object.entries({ est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7, hst: -10 }),
  ...Object.entries({ sast: 2, ist: 5.5, sgt: 8, kst: 9, jst: 9, nzst: 12, nzdt: 13 }),
]);

const WORD_VALUES = new Map(Object.entries({ last: -1, this: 0, next: 1, yesterday: -1, today: 0, tomorrow: 1 }));
const FIRST_TWENTIETH_CENTURY_SHORT_YEAR = 69;

function parseYear(digits: string): number {
  const year = Number(digits);
  return digits.length === 2 ? year + (year < FIRST_TWENTIETH_CENTURY_SHORT_YEAR ? 2000 : 1900) : year;
}

export function readCalendarDate({ year, month = '', day }: Groups): DateItem {
  const monthNumber = Number(month) || findNameIndex(MONTH_NAMES, month) + 1;
  return { date: { year: year ? parseYear(year) : undefined, month: monthNumber, day: Number(day) } };
}

export function readTimeOfDay({
  hour,
  minute = '0',
  second = '0',
  meridiem,
  zoneSign,
  zoneHour,
  zoneMinute,
}: Groups): DateItem {
  const isHourValid = meridiem ? Number(hour) >= 1 && Number(hour) <= 12 : Number(hour) <= 23;
  const isValid = isHourValid && Number(minute) < 60 && Number(second) < 60;
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem === 'pm' ? 12 : 0) : Number(hour);
  const zoneOffset = Number(zoneHour ?? 0) * HOUR_MS + Number(zoneMinute ?? 0) * MINUTE_MS;
  return {
    timeOfDay: isValid ? hourOfDay * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * SECOND_MS : NaN,
    millisecondOffset: zoneSign === '+' ? -zoneOffset : zoneOffset,
  };
}

function readOffset({ count = '1', unit = 'day', ago }: Groups): DateItem {
  const factor = (WORD_VALUES.get(count) ?? Number(count.replace(' ', ''))) * (ago ? -1 : 1);
  const { monthOffset = 0, millisecondOffset = 0 } = UNIT_OFFSETS.get(unit) ?? {};
  return { monthOffset: monthOffset * factor, millisecondOffset: millisecondOffset * factor };
}

function readZoneName({ zone = '' }: Groups): DateItem {
  return { millisecondOffset: -(ZONE_HOUR_OFFSETS.get(zone) ?? 0) * HOUR_MS };
}

function readWeekday({ ordinal = 'this', weekday = '' }: Groups): DateItem {
  return { weekday: { index: findNameIndex(WEEKDAY_NAMES, weekday), direction: WORD_VALUES.get(ordinal) ?? 0 } };
}

function createNamePattern(names: readonly string[]): string {
  return names.map((name) => `${name}|${name.slice(0, 3)}`.toLowerCase()).join('|');
}

const MONTH_NAME = `(?<month>${createNamePattern(MONTH_NAMES)}|sept)`;
const CLOCK_TIME = String.raw`(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d(?:\.\d+)?))?`;
const ZONE_OFFSET = String.raw`(?<zoneSign>[-+])(?<zoneHour>\d\d?):?(?<zoneMinute>\d\d)?\b`;
const UNIT_NAME = `(?<unit>${[...UNIT_OFFSETS.keys()].join('|')})s?`;

/** Regular expression sources with the reader of their groups. The first that matches is used. */
const ITEM_RULES: [string, (groups: Groups) => DateItem][] = [
  [String.raw`(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)(?:t(?=\d))?`, readCalendarDate],
  [String.raw`(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)\b`, readCalendarDate],
  [String.raw`(?<month>\d\d?)/(?<day>\d\d?)(?:/(?<year>\d+))?`, readCalendarDate],
  [String.raw`(?<day>\d\d?)[ -]?${MONTH_NAME}\b\.?(?:-(?<year>\d+))?`, readCalendarDate],
  [String.raw`${MONTH_NAME}\.? (?<day>\d\d?)\b`, readCalendarDate],
  [String.raw`${CLOCK_TIME} ?(?:(?<meridiem>[ap]m)|${ZONE_OFFSET})?`, readTimeOfDay],
  [String.raw`(?<hour>\d\d?) ?(?<meridiem>[ap]m)`, readTimeOfDay],
  [String.raw`(?<count>(?:[-+] ?)?\d+|last|this|next)? ?${UNIT_NAME}(?<ago> ago)?\b`, readOffset],
  [String.raw`(?<count>yesterday|today|tomorrow)\b`, readOffset],
  [String.raw`(?:(?<ordinal>last|this|next) )?(?<weekday>${createNamePattern(WEEKDAY_NAMES)})\b`, readWeekday],
  [String.raw`(?<year>\d{4})\b`, ({ year }) => ({ year: Number(year) })],
  [String.raw`(?<zone>${[...ZONE_HOUR_OFFSETS.keys()].join('|')})\b`, readZoneName],
  [String.raw`now\b| `, () => ({})],
];

export function readFirstItem(text: string): { item: DateItem; length: number } | undefined {
  for (const [source, readItem] of ITEM_RULES) {
    const match = new RegExp(source, 'y').exec(text);
    if (match) {
      return { item: readItem(match.groups ?? {}), length: match[0].length };
    }
  }
  return undefined;
}
