const OSM_DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su', 'PH'];
const FRENCH_DAYS = ['lun.', 'mar.', 'mer.', 'jeu.', 'ven.', 'sam.', 'dim.', 'jours fériés'];
const WEEK_LENGTH = 7;
const MAX_LENGTH = 300;

const WEEKDAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
const DAY_RANGE = `(?:${WEEKDAY}(?:-${WEEKDAY})?|PH)`;
const TIME = '(?:(?:[01]?\\d|2[0-3]):[0-5]\\d|24:00)';
const TIME_RANGE = `${TIME}-${TIME}`;
const RULE = new RegExp(
  `^(?:(${DAY_RANGE}(?:,${DAY_RANGE})*) )?(off|closed|${TIME_RANGE}(?:,${TIME_RANGE})*)$`,
);

/** The English keywords of the OpenStreetMap syntax. "Mar" is omitted, since it also abbreviates "mardi". */
const OSM_KEYWORD = new RegExp(
  `\\b(${WEEKDAY}|PH|SH|Jan|Feb|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|sunrise|sunset|daily)\\b`,
);

/** The time ranges of each stated day, by index in `OSM_DAYS`. A closed day has none. */
type Schedule = Map<number, string[]>;

function expandDayRange(dayRange: string): number[] {
  const [first = 0, last = first] = dayRange.split('-').map((day) => OSM_DAYS.indexOf(day));
  const dayCount = ((last - first + WEEK_LENGTH) % WEEK_LENGTH) + 1;
  return dayRange === 'PH'
    ? [first]
    : Array.from({ length: dayCount }, (_, offset) => (first + offset) % WEEK_LENGTH);
}

/** A rule after a comma adds to the earlier ones, and a rule after a semicolon replaces them. */
function parseSchedule(text: string): Schedule | null {
  const schedule: Schedule = new Map();
  const compactText = text.replace(/ ?([,;-]) ?/g, '$1');
  for (const group of compactText.split(';').filter(Boolean)) {
    for (const [ruleIndex, rule] of group.split(/(?<=\d|off|closed),(?=[A-Z])/).entries()) {
      const [, days = 'Mo-Su', times] = RULE.exec(rule) ?? [];
      if (times === undefined || /(?<!\d)(\d+:\d+)-\1/.test(times)) {
        return null;
      }
      const ranges = times.includes(':') ? times.replace(/\b(?=\d:)/g, '0').split(',') : [];
      for (const day of days.split(',').flatMap(expandDayRange)) {
        const earlierRanges = schedule.get(day);
        // Contributors often write a semicolon where they mean to add hours, so a replacement is not trusted.
        if (ruleIndex === 0 && earlierRanges !== undefined && ranges.length > 0) {
          return null;
        }
        schedule.set(
          day,
          ranges.length === 0 ? [] : [...new Set([...(earlierRanges ?? []), ...ranges])].sort(),
        );
      }
    }
  }
  return schedule;
}

/** "11:30-23:00" becomes "11 h 30–23 h", with no-break spaces. */
function formatTimeRange(range: string): string {
  return range
    .replace(/-00:00$/, '-24:00')
    .replace(
      /(\d\d):(\d\d)/g,
      (_, hour: string, minutes: string) => `${Number(hour)} h${minutes === '00' ? '' : ` ${minutes}`}`,
    )
    .replace('-', '–')
    .replace(/^0 h–24 h$/, '24 h/24')
    .replaceAll(' ', '\u00a0');
}

function formatDays(first: number, last: number): string {
  if (last - first === WEEK_LENGTH - 1) {
    return 'tous les jours';
  }
  return [...new Set([FRENCH_DAYS[first], FRENCH_DAYS[last]])].join('–');
}

function formatSchedule(schedule: Schedule): string {
  const runs: { first: number; last: number; hours: string }[] = [];
  for (const [day, ranges] of [...schedule].sort(([left], [right]) => left - right)) {
    const hours = ranges.map(formatTimeRange).join(', ') || 'fermé';
    const run = runs.at(-1);
    if (run?.hours === hours && run.last === day - 1 && day < WEEK_LENGTH) {
      run.last = day;
    } else {
      runs.push({ first: day, last: day, hours });
    }
  }
  const text = runs.map(({ first, last, hours }) => `${formatDays(first, last)} ${hours}`).join(' · ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Translates weekly OpenStreetMap hours into French, and keeps free text as it is, without its quotes.
 * Returns undefined for any other OpenStreetMap form, rather than misstate it.
 */
export function translateOpeningHours(text: string): string | undefined {
  if (text.length > MAX_LENGTH) {
    return undefined;
  }
  const schedule = parseSchedule(text === '24/7' ? '00:00-24:00' : text);
  if (schedule === null) {
    return OSM_KEYWORD.test(text) ? undefined : text.replace(/^"([^"]*)"$/, '$1');
  }
  const translation = formatSchedule(schedule);
  return translation.length > MAX_LENGTH ? undefined : translation;
}
