import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const LOCALE_BY_LANGUAGE: Record<string, Locale> = { en: enGB, de, fr };

export function formatDate(timestamp: string, language: string): string {
  return format(parseISO(timestamp), 'PP', { locale: LOCALE_BY_LANGUAGE[language] });
}

/** "3 days ago" for a UTC date such as 2027-01-05, or null if that date is today in UTC. */
export function formatDaysAgo(utcDate: string, now: Date, language: string): string | null {
  const utcToday = now.toISOString().slice(0, 10);
  if (utcDate >= utcToday) return null;
  // `new Date` reads a date as UTC. A local day can last 23 hours, which would be shown as such.
  return formatDistanceStrict(new Date(utcDate), new Date(utcToday), {
    addSuffix: true,
    locale: LOCALE_BY_LANGUAGE[language],
  });
}

/** "in 5 minutes", rounded up. */
export function formatDelay(seconds: number, language: string): string {
  return formatDistanceStrict(seconds * 1000, 0, {
    addSuffix: true,
    roundingMethod: 'ceil',
    locale: LOCALE_BY_LANGUAGE[language],
  });
}
