import type { Coordinates } from '@gingham/contract';
import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getTimes } from 'suncalc';

/** Minutes until the next sunset, or null during polar day and polar night. */
export function getMinutesUntilSunset({ lat, lng }: Coordinates, now: Date): number | null {
  // A solar day can be shorter than a calendar day, so steps of a whole day could skip one.
  const nextSunset = [now, addHours(now, 12), addHours(now, 24)]
    .map((day) => getTimes(day, lat, lng).sunset)
    .find((sunset) => sunset !== null && sunset > now);
  return nextSunset ? differenceInMinutes(nextSunset, now, { roundingMethod: 'ceil' }) : null;
}
