import { type Coordinates, getDistanceM } from '@gingham/contract';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const UNITS = {
  metric: { short: { symbol: 'm', metres: 1 }, long: { symbol: 'km', metres: 1000 } },
  imperial: { short: { symbol: 'ft', metres: 0.3048 }, long: { symbol: 'mi', metres: 1609.344 } },
};

const NO_BREAK_SPACE = '\u00A0';

interface DistanceFormat {
  unitSystem: UnitSystem;
  language: string;
  /** 0 drops the decimal place of a whole number of kilometres or miles. */
  minimumFractionDigits?: 0 | 1;
}

/** Whole metres or feet below 1,000 of them; above, kilometres or miles with one decimal place. */
export function formatDistance(distanceM: number, format: DistanceFormat): string {
  const { unitSystem, language, minimumFractionDigits = 1 } = format;
  const { short, long } = UNITS[unitSystem];
  const shortValue = Math.round(distanceM / short.metres);
  if (shortValue < 1000) return `${shortValue}${NO_BREAK_SPACE}${short.symbol}`;

  const longValue = (distanceM / long.metres).toLocaleString(language, {
    minimumFractionDigits,
    maximumFractionDigits: 1,
  });
  return `${longValue}${NO_BREAK_SPACE}${long.symbol}`;
}

/** Nearest first. Items without a position go last. */
export function sortByDistance<Item>(
  items: Item[],
  origin: Coordinates,
  getPosition: (item: Item) => Coordinates | undefined,
): Item[] {
  return items
    .map((item) => {
      const position = getPosition(item);
      return { item, distanceM: position ? getDistanceM(origin, position) : Number.MAX_VALUE };
    })
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ item }) => item);
}
