import { countCodePoints, normalizeLine } from '@gingham/contract';

const CONTROL_OR_UNPAIRED_SURROGATE = /[\p{Cc}\p{Cs}]/gu;
const GRAPHEME_SEGMENTER = new Intl.Segmenter();

function truncateText(text: string, maxLength: number): string {
  let prefix = '';
  for (const { segment } of GRAPHEME_SEGMENTER.segment(text)) {
    if (countCodePoints(prefix + segment) >= maxLength) break;
    prefix += segment;
  }
  return `${prefix.trimEnd()}…`;
}

/** Repairs a name tag so that it meets the contract's text rules. Returns null if it is blank. */
export function cleanName(tagValue: string | undefined, maxLength: number): string | null {
  if (tagValue === undefined) return null;
  const name = normalizeLine(tagValue.replace(CONTROL_OR_UNPAIRED_SURROGATE, ' '));
  if (name === '') return null;
  return countCodePoints(name) > maxLength ? truncateText(name, maxLength) : name;
}
