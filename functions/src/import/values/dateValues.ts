import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

import { fromCityTime } from '../../../../domain/time/cityTime';
import { type MappedRow, readLine, readValue } from '../columns/mappedRow';
import { ImportError } from '../importError';

/** A leap year, which also centres two-digit years on the 21st century. */
const REFERENCE_DATE = new Date(2048, 0, 1);

const MIN_YEAR = 1970;
const MAX_DATE_LENGTH = 60;

const TIME = /(\d{1,2}) ?(?:[h:] ?(\d{2})?(?::\d{2}(?:\.\d+)?)?|\.(\d{2}))(?: ?([ap])m)?/i;
const TRAILING_TIME = new RegExp(`^(.+?)(?:T|,? (?:à |at |- )?)(${TIME.source})$`, 'i');
const WHOLE_TIME = new RegExp(`^${TIME.source}$`, 'i');
const ISO_WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const WEEKDAY_PREFIX = /^(lun|mar(di|\.)|mer|jeu|ven|sam|dim|mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;

/** A calendar day in local fields, with its HH:mm time if one is stated. */
interface CityDate {
  day: Date;
  time: string | undefined;
}

function parseTime(text: string): string | undefined {
  const [, hourText, colonMinutes, pointMinutes, meridiem] = WHOLE_TIME.exec(text) ?? [];
  const minutes = colonMinutes ?? pointMinutes ?? '00';
  const hour = meridiem ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hourText);
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  return /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(time) ? time : undefined;
}

/** Numeric dates are read day first, unless they start with a four-digit year. */
function parseDay(text: string, formats: string[]): Date | undefined {
  const words = text
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(er|st|nd|rd|th)\b/, '$1')
    .replace(/(?<=\d)[./]|[-,]/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
  const locales = /[a-z]/i.test(words) ? [fr, enUS] : [fr];
  for (const format of formats) {
    for (const locale of locales) {
      const day = parse(words, format, REFERENCE_DATE, { locale });
      if (isValid(day) && day.getFullYear() >= MIN_YEAR) {
        return day;
      }
    }
  }
  return undefined;
}

const DATE_FORMATS = ['d M yyyy', 'yyyy M d', 'd M yy', 'd MMMM yyyy', 'd MMMM yy', 'MMMM d yyyy'];

function parseDate(text: string): CityDate | number | undefined {
  if (text.length > MAX_DATE_LENGTH) {
    return undefined;
  }
  if (ISO_WITH_OFFSET.test(text)) {
    return parseISO(text).getTime() || undefined;
  }
  const [, dayText = text, timeText] = TRAILING_TIME.exec(text) ?? [];
  const day = parseDay(dayText, DATE_FORMATS);
  const time = timeText === undefined ? undefined : parseTime(timeText);
  return day === undefined || (timeText !== undefined && time === undefined) ? undefined : { day, time };
}

function toInstant(day: Date, time: string): number {
  return time === '24:00'
    ? toInstant(addDays(day, 1), '00:00')
    : fromCityTime(`${lightFormat(day, 'yyyy-MM-dd')}T${time}`);
}

/** A start without a time is the start of its day, and an end without a time is the end of its day. */
export function readPeriod(row: MappedRow): { startsAt: number; endsAt: number } {
  const start = readValue(row, 'startsAt', parseDate, 'invalidDate');
  const startTime = readValue(row, 'startTime', parseTime, 'invalidDate');
  const endTime = readValue(row, 'endTime', parseTime, 'invalidDate');
  if (!start) {
    throw new ImportError('missingValue', { field: 'startsAt' });
  }
  const startDay = typeof start === 'number' ? undefined : start.day;
  const end =
    readValue(row, 'endsAt', (text) => parseEnd(text, startDay), 'invalidDate') ??
    (startDay && endTime ? { day: startDay, time: endTime } : undefined);
  if (end === undefined) {
    throw new ImportError('missingValue', { field: 'endsAt' });
  }
  return {
    startsAt: typeof start === 'number' ? start : toInstant(start.day, start.time ?? startTime ?? '00:00'),
    endsAt: typeof end === 'number' ? end : toInstant(end.day, end.time ?? endTime ?? '24:00'),
  };
}

/** An end such as "12h30" is on the day of the start. "17.01" could be a day or a time, so it is neither. */
function parseEnd(text: string, startDay: Date | undefined): CityDate | number | undefined {
  const time = text.includes('.') ? undefined : parseTime(text);
  return startDay && time ? { day: startDay, time } : parseDate(text);
}

/** Returns MM-DD. The month needs two digits, because a spreadsheet turns "01.10" into the number 1.1. */
export function parseMonthDay(text: string): string | undefined {
  const isAmbiguous = text.length > MAX_DATE_LENGTH || /^\d+(\.\d|-\d+)$/.test(text);
  const day = isAmbiguous ? undefined : parseDay(text, ['d M', 'd MMMM', ...DATE_FORMATS]);
  return day && lightFormat(day, 'MM-dd');
}

/** One American date, such as 1/16/2027, means that the file's other dates cannot be read day first. */
export function assertDayFirstDates(row: MappedRow): void {
  for (const field of ['startsAt', 'endsAt', 'seasonStart', 'seasonEnd'] as const) {
    const text = readLine(row, field) ?? '';
    if (/^(0?[1-9]|1[0-2])\/((1[3-9]|2\d|3[01])\b|.*[ap]m$)/i.test(text)) {
      throw new ImportError('monthFirstDates', { row: row.number, field, value: text });
    }
  }
}
