import type { Coordinates } from '@gingham/contract';
import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getTimes } from 'suncalc';

/** Minutes until the next sunset, or null during polar day and polar night. */
export function getMinutesUntilSunset({ lat, lng }: Coordinates, now: Date): number | null {
  const nextSunset = [now, addDays(now, 1)]
    .map((day) => getTimes(day, lat, lng).sunset)
    .find((sunset) => sunset !== null && sunset > now);
  return nextSunset ? differenceInMinutes(nextSunset, now, { roundingMethod: 'ceil' }) : null;
}
