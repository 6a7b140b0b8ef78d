import dayjs from 'dayjs';

import { type CalendarDate, countDaysBetween, listWeekDates } from '@/engine/progress/calendar';

const TITLES_BY_DAY_OFFSET = new Map([
  [0, 'This week'],
  [-7, 'Last week'],
]);

export interface ArchiveWeek {
  title: string;
  dates: CalendarDate[];
}

function getMonday(date: CalendarDate): CalendarDate {
  return listWeekDates(date)[0] ?? date;
}

/** Keeps the order of `dates`. */
export function groupDatesByWeek(dates: readonly CalendarDate[], today: CalendarDate): ArchiveWeek[] {
  const currentMonday = getMonday(today);
  const datesByMonday = new Map<CalendarDate, CalendarDate[]>();
  for (const date of dates) {
    const monday = getMonday(date);
    datesByMonday.set(monday, [...(datesByMonday.get(monday) ?? []), date]);
  }
  return [...datesByMonday].map(([monday, weekDates]) => ({
    title:
      TITLES_BY_DAY_OFFSET.get(countDaysBetween(currentMonday, monday)) ??
      dayjs(monday).format('[Week of] D MMMM YYYY'),
    dates: weekDates,
  }));
}
