import anyAscii from 'any-ascii';

/** Without it, aliases of large cities win: "san" would rank Shanghai first. */
const MAIN_NAME_FACTOR = 20;

const CANONICAL_WORDS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['sint', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
]);

/** Transliterates `text` into words of lower-case ASCII letters and digits. */
export function foldWords(text: string): string[] {
  // Symbols are removed first, because anyAscii would spell out their names.
  const letters = text.normalize('NFKC').replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  return letters
    .split(' ')
    .map((word) =>
      anyAscii(word)
        .toLowerCase()
        .replace(/[^a-z0-9]/g, ''),
    )
    .filter((word) => word !== '');
}

/** Joins folded words without separators, so "L'Aquila", "l aquila" and "laquila" are equal. */
export function toSearchKey(words: string[]): string {
  // The last word may be incomplete: "bad st" is the start of "Bad Staffelstein".
  const lastIndex = words.length - 1;
  return words
    .map((word, index) => (index < lastIndex ? (CANONICAL_WORDS.get(word) ?? word) : word))
    .join('');
}

interface PlaceNames {
  name: string;
  aliases: string[];
  population: number;
}

interface SearchKey {
  key: string;
  weight: number;
  isAlias: boolean;
}

export function listSearchKeys({ name, aliases, population }: PlaceNames): SearchKey[] {
  const nameWords = foldWords(name);
  // The literal spelling matches a query that ends inside a replaced word: "sank".
  const nameKeys = [toSearchKey(nameWords), nameWords.join('')];
  const aliasKeys = aliases.map((alias) => toSearchKey(foldWords(alias)));

  return [...new Set([...nameKeys, ...aliasKeys])]
    .filter((key) => key !== '')
    .map((key) => {
      const isAlias = !nameKeys.includes(key);
      return { key, weight: (population + 1) * (isAlias ? 1 : MAIN_NAME_FACTOR), isAlias };
    });
}
